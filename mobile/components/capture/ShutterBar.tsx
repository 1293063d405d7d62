import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import type { CameraState } from './Viewfinder';

interface Props {
  camera: CameraState;
  torch: boolean;
  onTorch: (on: boolean) => void;
  onShoot: () => Promise<void>;
  onLibrary: () => void;
}

export function ShutterBar({ camera, torch, onTorch, onShoot, onLibrary }: Props): ReactElement {
  const { t } = useTranslation('capture');
  const live = camera === 'ready' || camera === 'unlit';
  return (
    <View className="h-20 flex-row items-center justify-around">
      <IconButton icon="images-outline" label={t('library')} onPress={onLibrary} className="bg-card" />
      <Tappable
        role="button"
        aria-label={t('shoot')}
        disabled={!live}
        onPress={onShoot}
        className={`h-20 w-20 rounded-full border-4 border-brand p-1 active:opacity-60 ${live ? '' : 'opacity-40'}`}
      >
        <View className="flex-1 rounded-full bg-brand" />
      </Tappable>
      <IconButton
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        label={t(torch ? 'torchOff' : 'torchOn')}
        tone={torch ? 'onGlow' : 'ink'}
        disabled={camera !== 'ready'}
        onPress={() => onTorch(!torch)}
        className={torch ? 'bg-glow' : 'bg-card'}
      />
    </View>
  );
}
