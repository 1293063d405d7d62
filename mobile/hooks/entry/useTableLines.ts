import { useWindowDimensions } from 'react-native';

/** Whether the form has room for a line's four cells side by side, as on an upright tablet and anything wider. */
export function useTableLines(): boolean {
  return useWindowDimensions().width >= 600;
}
