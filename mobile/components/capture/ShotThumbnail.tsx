import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Tappable } from '@/components/ui/Tappable';
import { flawOf, type Shot } from '@/utils/capture/shot';
import { FileTile } from './FileTile';

interface Props {
  shot: Shot;
  number: number;
  onPress: () => void;
  className: string;
}

export function ShotThumbnail({ shot, number, onPress, className }: Props): ReactElement {
  const { t } = useTranslation('capture');
  const { uri, fileName } = shot.sheets[0]!;
  const flaw = flawOf(shot);
  return (
    <Tappable
      role="button"
      aria-label={[fileName ?? t('keptPhoto', { number }), flaw && t(flaw)].filter(Boolean).join('. ')}
      onPress={onPress}
      className="active:opacity-60"
    >
      {fileName ? <FileTile className={className} /> : <Photo url={uri} label="" thumbnail className={className} />}
      {flaw ? (
        <View className="absolute bottom-0 right-0 rounded-md bg-glow p-0.5">
          <Icon name="warning-outline" size={16} tone="onGlow" />
        </View>
      ) : null}
    </Tappable>
  );
}
