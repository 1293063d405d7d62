import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { Shot } from '@/hooks/capture/useCaptureSession';

/** Covers the live picture with the photo just taken, and says if it looks hard to read. */
export function ShotPreview({ shot: { uri, flaw } }: { shot: Shot }): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <View testID={flaw === undefined ? undefined : 'judged-photo'} className="absolute inset-0 bg-black">
      <Photo url={uri} label={t('preview')} className="flex-1" />
      {flaw ? (
        <View role="alert" className="absolute inset-x-3 top-3 flex-row items-center gap-2 rounded-xl bg-glow p-3">
          <Icon name="warning-outline" tone="onGlow" />
          <Text tone="onGlow" bold className="flex-1">
            {t(flaw)}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
