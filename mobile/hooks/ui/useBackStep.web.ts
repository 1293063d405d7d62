import { useIsFocused } from 'expo-router';
import { useBrowserBack } from './useBrowserBack';

export function useBackStep(closeStep: (() => void) | null | undefined): void {
  useBrowserBack((useIsFocused() && closeStep) || undefined);
}
