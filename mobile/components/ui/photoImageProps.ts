import type { PhotoSource } from '@/hooks/capture/usePhotoSource';

/** The picture inside a Photo, which a phone and a browser each draw in their own way. */
export interface PhotoImageProps {
  source: PhotoSource;
  label: string;
  fit: 'cover' | 'contain';
  /** Keeps every pixel, for zooming in. */
  fullSize?: boolean;
  onLoad: (size: { width: number; height: number }) => void;
  onError: () => void;
}
