import { useWindowDimensions } from 'react-native';

/** Whether the window has room for a side rail and two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 900;
}
