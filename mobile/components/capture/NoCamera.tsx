import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PickSource } from '@/utils/device/pickReceiptFiles';
import type { CameraState } from './Viewfinder';

interface Props {
  state: CameraState;
  onRetry: () => void;
  onPick: (source: PickSource) => void;
}

/** Why there is no live picture, and the ways round it. */
export function NoCamera({ state, onRetry, onPick }: Props): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  // A page cannot open the browser's settings, so it says where they are.
  const inBrowser = Platform.OS === 'web';
  const denied = state === 'denied';
  const message = denied ? t(inBrowser ? 'deniedInBrowser' : 'denied') : t(state === 'declined' ? state : 'noCamera');
  return (
    <ScrollView className="absolute inset-0 bg-card" contentContainerClassName="grow">
      <EmptyState icon="camera-outline" message={message}>
        <View className="w-full max-w-xs gap-2">
          {denied && !inBrowser ? (
            <Button label={t('openSettings')} icon="settings-outline" onPress={openSettings} />
          ) : (
            <Button label={t('common:retry')} icon="refresh" onPress={onRetry} />
          )}
          <Button label={t('library')} variant="secondary" icon="images-outline" onPress={() => onPick('library')} />
          <Button label={t('files')} variant="quiet" icon="document-outline" onPress={() => onPick('files')} />
        </View>
      </EmptyState>
    </ScrollView>
  );
}
