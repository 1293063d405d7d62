import type { ListedReceipt } from '@flower/domain/receipts';
import { useMemo } from 'react';
import type { PagedResult } from '@/hooks/api/usePagedList';
import { useCaptureQueueStore } from '@/store/captures/queue';
import type { ReceiptGroups } from '@/utils/receipts/headings';
import { listFigures } from '@/utils/receipts/listFigures';
import { onceEach } from '@/utils/receipts/receiptRows';
import { useReceipts, type ReceiptFilter } from './useReceipts';

export interface GroupedList {
  list: PagedResult<ListedReceipt>;
  groups: ReceiptGroups;
}

/** The server's list and its sums. What she deletes leaves both at once, even if the list cannot be read again. */
export function useReceiptGroups(filter?: ReceiptFilter, enabled = true): GroupedList {
  const list = useReceipts(filter, enabled);
  const deleted = useCaptureQueueStore((queue) => queue.deleted);
  const { items, data } = list;
  const groups = useMemo(() => {
    const gone = items.filter(({ id }) => deleted.includes(id));
    return { added: [], dated: items.filter(onceEach(deleted)), ...listFigures(data?.pages ?? [], gone) };
  }, [items, data, deleted]);
  return { list, groups };
}
