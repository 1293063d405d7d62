// expo-camera asks a browser for no size, and gets 640 × 480: too little to read a receipt.
import { receiptSize } from '@flower/domain/media';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { JPEG_QUALITY } from '@/utils/capture/photos';
import type { ViewfinderProps } from './Viewfinder';

const BACK_CAMERA = { facingMode: { ideal: 'environment' }, width: { ideal: 2304 }, height: { ideal: 1728 } };

async function openCamera(): Promise<MediaStreamTrack> {
  return (await navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA })).getVideoTracks()[0]!;
}

const hasTorch = (track: MediaStreamTrack | undefined): boolean =>
  Boolean((track?.getCapabilities?.() as { torch?: boolean } | undefined)?.torch);

export function Viewfinder({ torch, onState, ref }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    let closed = false;
    onState('starting');
    const opening = openCamera().then(
      (opened) => {
        if (!closed) {
          opened.onended = () => onState('missing');
          video.current!.srcObject = new MediaStream([opened]);
          setTrack(opened);
        }
        return opened;
      },
      ({ name }: Error) => void (closed || onState(name === 'NotAllowedError' ? 'denied' : 'missing')),
    );
    return () => {
      closed = true;
      void opening.then((opened) => opened?.stop());
    };
  }, [onState]);

  useEffect(() => {
    if (hasTorch(track)) track?.applyConstraints({ advanced: [{ torch } as object] }).catch(() => onState('unlit'));
  }, [track, torch, onState]);

  useImperativeHandle(ref, () => ({
    async take() {
      const live = video.current!;
      const { width, height } = receiptSize({ width: live.videoWidth, height: live.videoHeight });
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')!.drawImage(live, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
      const uri = URL.createObjectURL(jpeg);
      return { uri, sizedUri: uri };
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      playsInline
      muted
      onPlaying={() => onState(hasTorch(track) ? 'ready' : 'unlit')}
      className="absolute inset-0 h-full w-full object-cover"
    />
  );
}
