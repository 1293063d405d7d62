import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createEntryRun, type EntryRun } from '@/store/entryRun';
import { useQueueSummary } from '@/hooks/queue/useQueue';
import { useWholesalerDirectory } from '@/hooks/wholesalers/useWholesalerDirectory';
import { useSoldItems } from './useReceiptEntry';

export function useEntryRun(firstId: string): EntryRun {
  const [store] = useState(() => createEntryRun(firstId));
  const run = useStore(store);
  const { fill, close } = run;
  // News of the queue, or of a connection that is back, may mean that there is something to claim.
  const { dataUpdatedAt } = useQueueSummary();
  useEffect(fill, [fill, dataUpdatedAt]);
  useEffect(() => close, [close]);
  useWholesalerDirectory();
  useSoldItems(run.ahead?.receipt.wholesalerId);
  return run;
}
