import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useReceipt } from '@/hooks/receipts/useReceipts';
import { hasArrived } from '@/store/sendEntry';
import {
  awaitsSplit,
  forgetEntry,
  loadUnsavedEntries,
  useUnsavedEntries,
  type UnsavedEntry,
} from '@/store/unsavedEntries';

/**
 * The entries that wait for her to save or discard them. While a receipt is open, only failed saves are worth
 * interrupting her for. One that turns out to have reached the server goes by itself.
 */
export function useLeftEntries(openId?: string): UnsavedEntry[] {
  const left = useUnsavedEntries(
    useShallow((entries) =>
      Object.values(entries).filter(
        ({ receiptId, sending, halfTyped }) =>
          !sending && receiptId !== openId && !(openId && halfTyped) && !awaitsSplit(entries, receiptId),
      ),
    ),
  );
  useFocusEffect(useCallback(() => void loadUnsavedEntries(), []));

  const sent = left.find(({ halfTyped }) => !halfTyped);
  const { data: now } = useReceipt(sent?.receiptId ?? '', sent !== undefined);
  useEffect(() => {
    if (sent && now && hasArrived(sent, now)) forgetEntry(sent.receiptId);
  }, [sent, now]);
  return left;
}
