import { thumbnailUrl } from '@flower/domain/media';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useSocketEvent } from '@/hooks/useSocket';
import { Icon } from './Icon';

interface Props
  extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'allowDownscaling'>, Pick<ViewProps, 'className' | 'style'> {
  /** A path on the server, or a file on the device. */
  url: string;
  label: string;
  thumbnail?: boolean;
}

/** A photo that fills the box that `className` or `style` gives it. */
export function Photo({ url, label, thumbnail, className = '', style, onLoad, ...image }: Props): ReactElement {
  const { t } = useTranslation();
  const source = usePhotoSource(thumbnail && url.startsWith('/') ? thumbnailUrl(url) : url);
  const [failed, setFailed] = useState<string>();
  const [loaded, setLoaded] = useState<string>();
  const { brand } = usePalette();
  const [tries, setTries] = useState(0);
  useSocketEvent('connect', () => failed === url && setTries(tries + 1));

  // In a browser expo-image makes a blob of each photo that it fetches, and never lets go of it.
  const blob = useRef('');
  useEffect(() => () => void (blob.current && URL.revokeObjectURL(blob.current)), [url]);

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
      <Image
        // In a browser it would also keep showing the last photo until, or unless, the next one loads.
        key={Platform.OS === 'web' ? `${url} ${tries}` : tries}
        source={source}
        recyclingKey={url}
        accessibilityLabel={label}
        contentFit={thumbnail ? 'cover' : 'contain'}
        style={StyleSheet.absoluteFill}
        onError={() => setFailed(url)}
        onLoad={(event) => {
          if (Platform.OS === 'web' && source?.headers) blob.current = event.source.url;
          setFailed(undefined);
          if (!thumbnail) setLoaded(url);
          onLoad?.(event);
        }}
        {...image}
      />
    </View>
  );
}
