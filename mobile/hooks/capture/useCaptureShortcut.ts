import * as QuickActions from 'expo-quick-actions';
import { useQuickActionRouting, type RouterAction } from 'expo-quick-actions/router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Offers Capture on the app icon's long-press menu, and opens it from there. */
export function useCaptureShortcut(): void {
  const title = useTranslation().t('tabs.capture');
  useQuickActionRouting();
  useEffect(() => {
    const icon = Platform.OS === 'ios' ? 'capturePhoto' : undefined;
    void QuickActions.setItems<RouterAction>([{ id: 'capture', title, icon, params: { href: '/capture' } }]);
  }, [title]);
}
