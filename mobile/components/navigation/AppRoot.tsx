import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ShopCorrection } from '@/components/auth/ShopCorrection';
import { TapShield } from '@/components/ui/TapShield';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { ToastHost } from '@/components/ui/ToastHost';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useMe } from '@/hooks/account/useMe';
import { useScheme } from '@/hooks/ui/usePalette';
import { useStartup } from '@/hooks/startup/useStartup';
import { dressChrome } from '@/utils/device/chrome';
import '@/utils/format/i18n';
import { PALETTES } from '@/utils/ui/palette';
import { GuardedRoutes } from './GuardedRoutes';
import { ScreenTrail } from './ScreenTrail';
import { SignedInWork } from './SignedInWork';

export function AppRoot(): ReactElement | null {
  const { ready, queryClient } = useStartup();
  const userId = useMe()?.user.id;
  const scheme = useScheme();
  const language = useLanguage();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: PALETTES[scheme].page },
    }),
    [scheme],
  );
  useEffect(() => dressChrome(scheme, language), [scheme, language]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={navigationTheme}>
          <ThemeScope>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {userId && <SignedInWork key={userId} />}
            <GuardedRoutes />
            <ScreenTrail />
            {userId && <ShopCorrection />}
            <ToastHost />
            <TapShield />
          </ThemeScope>
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
