import { useEffect } from 'react';
import { prefetchTwoYears, usePriceBook } from '@/hooks/reports/useReports';

/** Reads an owner's monthly report and keeps her price book current, for the first time she opens them with no signal. */
export function ReadAhead(): null {
  usePriceBook();
  useEffect(() => void prefetchTwoYears(), []);
  return null;
}
