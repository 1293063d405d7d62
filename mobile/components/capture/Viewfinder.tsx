import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { Picture } from '@/hooks/capture/useCaptureSession';

/** `unlit` is a working camera that has no torch. */
export type CameraState = 'starting' | 'ready' | 'unlit' | 'denied' | 'missing';

export interface Camera {
  take: () => Promise<Picture>;
}

export interface ViewfinderProps {
  torch: boolean;
  /** Must keep its identity between renders. */
  onState: (state: CameraState) => void;
  ref: Ref<Camera>;
}

/** The live picture of the back camera, filling its parent. It asks for the permission when it appears. */
export function Viewfinder({ torch, onState, ref }: ViewfinderProps): ReactElement | null {
  const view = useRef<CameraView>(null);
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  const granted = permission?.granted;

  useEffect(() => onState(granted === false ? 'denied' : 'starting'), [granted, onState]);

  // She may come back from the phone's settings having allowed it.
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && void checkPermission());
    return () => foreground.remove();
  }, [checkPermission]);

  useImperativeHandle(ref, () => ({
    take: async () => ({ uri: (await view.current!.takePictureAsync({ quality: 0.9 })).uri, sized: false }),
  }));

  if (!granted) return null;
  return (
    <CameraView
      ref={view}
      facing="back"
      enableTorch={torch}
      onCameraReady={() => onState('ready')}
      onMountError={() => onState('missing')}
      style={StyleSheet.absoluteFill}
    />
  );
}
