import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsSheetOpen } from '@/hooks/ui/useSheetStack';
import { useToast } from '@/store/toast';
import { ToastBanner } from './ToastBanner';

const SHOWN_MS = { good: 3000, bad: 7000 };

/** Announces and times each toast. While a sheet is open, the uppermost one draws it. */
export function ToastHost(): ReactElement | null {
  const toast = useToast((state) => state.toast);
  const covered = useIsSheetOpen();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return covered ? null : <ToastBanner />;
}
