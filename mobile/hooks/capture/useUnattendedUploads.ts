import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useCaptureQueueStore } from '@/store/captures/queue';
import { arrangeUnattended } from '@/store/captures/unattended';
import { askToRemind } from '@/utils/device/reminder';
import { useHeldUpCount } from './useCaptureQueue';

const CAMERA_SCREENS = /^\/(capture|retake)/;

/** Has the system carry on with waiting photos after she leaves, and remind her of any that stay. */
export function useUnattendedUploads(): void {
  useEffect(
    () => useCaptureQueueStore.subscribe((now, before) => now.captures !== before.captures && void arrangeUnattended()),
    [],
  );

  // The question makes sense once photos are stuck, and must not come between her and the shutter.
  const atCamera = CAMERA_SCREENS.test(usePathname());
  const ask = useHeldUpCount() > 0 && !atCamera;
  useEffect(() => {
    if (ask) askToRemind().then(arrangeUnattended, () => undefined);
  }, [ask]);
}
