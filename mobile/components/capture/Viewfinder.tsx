import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import type { ShotSheet } from '@/utils/capture/shot';

/** `unlit` is a working camera that has no torch. After `declined`, unlike `denied`, the system will ask her again. */
export type CameraState = 'starting' | 'ready' | 'unlit' | 'declined' | 'denied' | 'missing';

/**
 * Lets her fill the frame from further away, where every lens can focus. It is a share of the camera's greatest zoom,
 * which is not told: a power of it on iOS, and a multiple on Android.
 */
const ZOOM = Platform.OS === 'ios' ? 0.14 : 0.25;

export interface Camera {
  take: () => Promise<ShotSheet>;
}

export interface ViewfinderProps {
  torch: boolean;
  zoomed: boolean;
  /** Must keep its identity between renders. */
  onState: (state: CameraState) => void;
  ref: Ref<Camera>;
}

/** The live picture of the back camera, filling its parent. It asks for the permission when it appears. */
export function Viewfinder({ torch, zoomed, onState, ref }: ViewfinderProps): ReactElement | null {
  const view = useRef<CameraView>(null);
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  const granted = permission?.granted;
  const refused = permission?.canAskAgain ? 'declined' : 'denied';

  useEffect(() => onState(granted === false ? refused : 'starting'), [granted, refused, onState]);

  // She may come back from the phone's settings having allowed it.
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && void checkPermission());
    return () => foreground.remove();
  }, [checkPermission]);

  useImperativeHandle(ref, () => ({
    take: async () => ({ uri: (await view.current!.takePictureAsync({ quality: 0.9, shutterSound: false })).uri }),
  }));

  if (!granted) return null;
  return (
    <CameraView
      ref={view}
      facing="back"
      enableTorch={torch}
      zoom={zoomed ? ZOOM : 0}
      onCameraReady={() => onState('ready')}
      onMountError={() => onState('missing')}
      style={StyleSheet.absoluteFill}
    />
  );
}
