import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PhotoImageProps } from './photoImageProps';

export function PhotoImage({ source, label, fit, fullSize, onLoad, onError }: PhotoImageProps): ReactElement {
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      accessibilityLabel={label}
      contentFit={fit}
      allowDownscaling={!fullSize}
      style={StyleSheet.absoluteFill}
      onLoad={(event) => onLoad(event.source)}
      onError={onError}
    />
  );
}
