import type { EntryDraft } from '@flower/domain/entryDraft';
import type { Reading } from '@flower/domain/reading/reading';
import { isWaiting, type Receipt } from '@flower/domain/receipts';
import { hasSuggestions, withReading } from '@flower/domain/suggestions';
import { useQuery } from '@tanstack/react-query';
import { useWholesalerDirectory } from '@/hooks/wholesalers/useWholesalerDirectory';
import { readingQuery } from '@/store/readings';

export function useReading(receipt: Receipt | undefined, wholesalerId?: string): Reading | undefined {
  return useQuery(readingQuery(receipt, wholesalerId)).data;
}

export type FillIn = (draft: EntryDraft) => EntryDraft;

/** What puts the reading into a draft, once there is one. A reading is of a whole paper, so a half has none. */
export function useFillIn(receipt: Receipt): FillIn | undefined {
  const reading = useReading(receipt);
  const directory = useWholesalerDirectory();
  if (!isWaiting(receipt) || receipt.paperId || !hasSuggestions(reading)) return undefined;
  const wholesaler = directory.data?.find(({ id }) => id === reading.wholesalerId);
  // A wholesaler that only the paper names brings its tax type from the directory.
  if (reading.wholesalerId && !receipt.wholesalerId && !wholesaler) return undefined;
  return (draft) => withReading(draft, reading, wholesaler?.defaultTaxType);
}
