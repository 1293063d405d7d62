import { usePriceBook } from '@/hooks/reports/useReports';

/** Keeps the device's copy of the price book current, so that it is there the first time she opens it with no signal. */
export function PriceBookWork(): null {
  usePriceBook();
  return null;
}
