import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { OverlayButton } from './OverlayButton';

interface Props {
  zoomed: boolean;
  onZoom: (zoomed: boolean) => void;
  onFiles: () => void;
}

/** Lies on the foot of the live picture. */
export function CameraTools({ zoomed, onZoom, onFiles }: Props): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <View className="absolute inset-x-0 bottom-2 flex-row justify-center gap-2">
      <OverlayButton icon="document-outline" label={t('files')} onPress={onFiles} />
      {Platform.OS !== 'web' && (
        <OverlayButton
          icon={zoomed ? 'remove-circle-outline' : 'add-circle-outline'}
          label={t(zoomed ? 'zoomOut' : 'zoomIn')}
          worded
          onPress={() => onZoom(!zoomed)}
        />
      )}
    </View>
  );
}
