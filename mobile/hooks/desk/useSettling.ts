import type { Invoice, Settlement } from '@flower/domain/invoices';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import { useState } from 'react';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { api } from '@/utils/api/client';

// Each acts on the revision that was open when its sheet was, and is refused if a colleague has opened another since.

export function useSettleInvoice({ id, revision, totalAmount }: Invoice): ApiMutation<Settlement, Invoice> {
  const [shownRevision] = useState(revision);
  return useApiMutation(
    (settlement) => api.post(`/invoices/${id}/settle`, { ...settlement, shownAmount: totalAmount, shownRevision }),
    RECEIPT_TOPICS,
  );
}

export function useRecordCancellation({ id, revision }: Invoice): ApiMutation<void, Invoice> {
  const [shownRevision] = useState(revision);
  return useApiMutation(() => api.post(`/invoices/${id}/cancel`, { shownRevision }), RECEIPT_TOPICS);
}
