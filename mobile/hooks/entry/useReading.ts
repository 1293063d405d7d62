import type { EntryDraft } from '@flower/domain/entryDraft';
import type { Reading } from '@flower/domain/reading/reading';
import { isWaiting, type Receipt } from '@flower/domain/receipts';
import { hasSuggestions, withReading } from '@flower/domain/suggestions';
import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useWholesalerDirectory } from '@/hooks/wholesalers/useWholesalerDirectory';
import { readingQuery } from '@/store/readings';
import { awaitsSplit, useUnsavedEntries } from '@/store/unsavedEntries';

function useReadingQuery(receipt: Receipt | undefined, wholesalerId?: string): UseQueryOptions<Reading> {
  const exists = useUnsavedEntries((entries) => receipt && !awaitsSplit(entries, receipt.id));
  return readingQuery(exists ? receipt : undefined, wholesalerId);
}

export function useReading(receipt: Receipt | undefined, wholesalerId?: string): Reading | undefined {
  return useQuery(useReadingQuery(receipt, wholesalerId)).data;
}

/** Which way up the machine found each sheet. The last answer stays meanwhile, as the rest of a split has its sheets. */
export function useReadSheets(receipt: Receipt | undefined): Reading['sheets'] {
  return useQuery({ ...useReadingQuery(receipt), placeholderData: keepPreviousData }).data?.sheets ?? [];
}

export type FillIn = (draft: EntryDraft) => EntryDraft;

/** What puts the reading into a draft, once there is one. */
export function useFillIn(receipt: Receipt): FillIn | undefined {
  const read = useReading(receipt);
  // She settled the wholesaler and date of a split paper on its first half.
  const reading = read && receipt.paperId ? { ...read, wholesalerId: null, purchaseDate: null } : read;
  const directory = useWholesalerDirectory();
  if (!isWaiting(receipt) || !hasSuggestions(reading)) return undefined;
  const wholesaler = directory.data?.find(({ id }) => id === reading.wholesalerId);
  // A wholesaler that only the paper names brings its tax type from the directory.
  if (reading.wholesalerId && !receipt.wholesalerId && !wholesaler) return undefined;
  return (draft) => withReading(draft, reading, wholesaler?.defaultTaxType);
}
