import type { ReceiptDetail } from '@flower/domain/receipts';
import { useReceipt } from '@/hooks/receipts/useReceipts';
import { awaitsSplit, useUnsavedEntries } from '@/store/unsavedEntries';
import { hasCode } from '@/utils/api/errors';

/** What has become of a receipt since she opened it. */
export function useLatestReceipt(opened: ReceiptDetail): { now: ReceiptDetail; gone: boolean } {
  const exists = useUnsavedEntries((entries) => !awaitsSplit(entries, opened.id));
  const { data, error } = useReceipt(opened.id, exists);
  return { now: data && data.version >= opened.version ? data : opened, gone: hasCode(error, 'not_found') };
}
