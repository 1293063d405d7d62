import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { PhotoSource } from '@/hooks/capture/usePhotoSource';
import type { PhotoImageProps } from './photoImageProps';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

/** An `<img>` cannot send the sign-in, so a photo on the server is fetched and shown from memory. */
function useShownUrl(source: PhotoSource, onError: () => void): string | undefined {
  const [fetched, setFetched] = useState<{ source: PhotoSource; url: string }>();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    if (!source.headers) return;
    let url: string | undefined;
    let wanted = true;
    async function load(): Promise<void> {
      const reply = await fetch(source.uri, { headers: source.headers });
      if (!reply.ok) throw new Error(reply.statusText);
      const blob = await reply.blob();
      if (wanted) setFetched({ source, url: (url = URL.createObjectURL(blob)) });
    }
    // In a task of its own, so that the row which asks for it is painted first.
    const start = setTimeout(() => load().catch(() => wanted && fail()));
    return () => {
      wanted = false;
      clearTimeout(start);
      if (url) URL.revokeObjectURL(url);
    };
  }, [source]);
  if (!source.headers) return source.uri;
  return fetched?.source === source ? fetched.url : undefined;
}

/** A plain `<img>`: expo-image's renders several times for each photo, which a scrolling list cannot afford. */
export function PhotoImage({ source, label, fit, onLoad, onError }: PhotoImageProps): ReactElement | null {
  const url = useShownUrl(source, onError);
  if (!url) return null;
  return (
    <img
      key={url}
      src={url}
      alt={label}
      draggable={false}
      style={{ ...FILL, objectFit: fit, color: 'transparent' }}
      onLoad={({ currentTarget: { naturalWidth: width, naturalHeight: height } }) => onLoad({ width, height })}
      onError={onError}
    />
  );
}
