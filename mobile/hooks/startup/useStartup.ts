import Ionicons from '@expo/vector-icons/Ionicons';
import type { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { usePreferences } from '@/store/preferences';
import { restoreSession, useSession } from '@/store/session';
import { queryClient } from '@/store/live/queryClient';
import { FONTS } from '@/utils/device/fonts';
import { standingOf } from '@/hooks/account/useMe';
import { prefetchReceipts } from '@/hooks/receipts/useReceipts';
import { prefetchHomeReport } from '@/hooks/reports/useReports';

void SplashScreen.preventAutoHideAsync();

async function restore(): Promise<void> {
  await Promise.allSettled([restoreSession(), usePreferences.persist.rehydrate()]);
  // Home is then drawn once, with its figures. Nothing waits for these: with no copy on the device they ask the server.
  if (standingOf(useSession.getState().me) === 'owner') void Promise.all([prefetchHomeReport(), prefetchReceipts()]);
}

/** Reads what the device remembers, behind the splash screen. A browser does not wait for the fonts. */
export function useStartup(): { ready: boolean; queryClient: QueryClient } {
  const [fontsLoaded, fontError] = useFonts({ ...FONTS, ...Ionicons.font });
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || fontError !== null || Platform.OS === 'web');

  useEffect(() => {
    void restore().then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  return { ready, queryClient };
}
