import { useScheme } from '@/hooks/ui/usePalette';
import { SERIES_COLORS } from '@/utils/ui/palette';

/** How many series get a colour of their own. */
export const NAMED_SERIES = SERIES_COLORS.light.length - 1;

/** The colour of the series at an index. All past the named ones, and -1, share a muted one. */
export function useSeriesColors(): (index: number) => string {
  const colors = SERIES_COLORS[useScheme()];
  return (index) => colors[index] ?? colors[NAMED_SERIES]!;
}
