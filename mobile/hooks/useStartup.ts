import type { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { usePreferences } from '@/store/preferences';
import { restoreSession } from '@/store/session';
import { queryClient } from '@/utils/api/queryClient';
import { FONTS } from '@/utils/fonts';

void SplashScreen.preventAutoHideAsync();

/** Reads what the device remembers, behind the splash screen. A browser does not wait for the fonts. */
export function useStartup(): { ready: boolean; queryClient: QueryClient } {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || fontError !== null || Platform.OS === 'web');

  useEffect(() => {
    void Promise.allSettled([restoreSession(), usePreferences.persist.rehydrate()]).then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  return { ready, queryClient };
}
