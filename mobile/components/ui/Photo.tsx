import { thumbnailUrl } from '@flower/domain/media';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type ViewProps } from 'react-native';
import { usePalette } from '@/hooks/ui/usePalette';
import { usePhotoSource } from '@/hooks/capture/usePhotoSource';
import { useSocketEvent } from '@/hooks/api/useSocket';
import { Icon } from './Icon';
import { PhotoImage } from './PhotoImage';
import type { PhotoImageProps } from './photoImageProps';

interface Props extends Partial<Pick<PhotoImageProps, 'onLoad' | 'fullSize'>>, Pick<ViewProps, 'className' | 'style'> {
  /** A path on the server, or a file on the device. */
  url: string;
  label: string;
  thumbnail?: boolean;
}

/** A photo that fills the box that `className` or `style` gives it. */
export function Photo({ url, label, thumbnail, className = '', style, onLoad, fullSize }: Props): ReactElement {
  const { t } = useTranslation();
  const source = usePhotoSource(thumbnail && url.startsWith('/') ? thumbnailUrl(url) : url);
  const [failed, setFailed] = useState<string>();
  const [loaded, setLoaded] = useState<string>();
  const { brand } = usePalette();
  const [tries, setTries] = useState(0);
  useSocketEvent('connect', () => failed === url && setTries(tries + 1));

  return (
    <View
      className={`items-center justify-center overflow-hidden ${thumbnail ? 'bg-ink/10' : ''} ${className}`}
      style={style}
    >
      {failed === url && (
        <View role="img" aria-label={t('photoUnavailable')}>
          <Icon name="image-outline" size={28} />
        </View>
      )}
      {!thumbnail && url.startsWith('/') && loaded !== url && failed !== url && (
        <ActivityIndicator aria-hidden color={brand} />
      )}
      {source && (
        <PhotoImage
          key={tries}
          source={source}
          label={label}
          fit={thumbnail ? 'cover' : 'contain'}
          fullSize={fullSize}
          onError={() => setFailed(url)}
          onLoad={(size) => {
            setFailed(undefined);
            if (!thumbnail) setLoaded(url);
            onLoad?.(size);
          }}
        />
      )}
    </View>
  );
}
