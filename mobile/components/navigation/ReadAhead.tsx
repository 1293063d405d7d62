import { useEffect } from 'react';
import { prefetchOwnInvoices } from '@/hooks/invoices/useOwnInvoices';
import { prefetchTwoYears, usePriceBook } from '@/hooks/reports/useReports';

/** Reads what an owner's tabs open on, and keeps her price book current for the first time she opens it with no signal. */
export function ReadAhead(): null {
  usePriceBook();
  useEffect(() => void Promise.all([prefetchTwoYears(), prefetchOwnInvoices()]), []);
  return null;
}
