import { useWindowDimensions } from 'react-native';

/** Whether the list beside the side rail and the month's pane has room to lay a row out on one line. */
export function useOneLineRows(): boolean {
  return useWindowDimensions().width >= 1200;
}
