import { useExporting } from '@/store/exporting';

/** Whether an export is still on its way, wherever it was started. */
export function useIsExporting(): boolean {
  return useExporting(({ running }) => running !== null);
}
