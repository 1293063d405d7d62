import { HAS_SHORTCUTS } from '@/utils/device/keys';
import { useIsWide } from './useIsWide';

/** Whether she is likely at a desk, where keys are worth naming and a focused field raises no keyboard. */
export function useHasKeyboard(): boolean {
  return useIsWide() && HAS_SHORTCUTS;
}
