import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { Receipt, ReceiptDetail } from '@flower/domain/receipts';
import type { Parting } from '@flower/domain/sheets';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { api } from '@/utils/api/client';

type Seen = Pick<Receipt, 'id'> & { version?: number };

export function useJoin(): ApiMutation<[kept: Seen, gone: Seen], ReceiptDetail> {
  const [saveId] = useState(() => uuid.v4());
  return useApiMutation(
    ([{ id, version }, gone]) =>
      api.post(`/receipts/${id}/join`, { saveId, version, otherId: gone.id, otherVersion: gone.version }),
    RECEIPT_TOPICS,
  );
}

/** Resolves with what is left of the receipt. */
export function useParting(receiptId: string): ApiMutation<Parting, ReceiptDetail> {
  const [saveId] = useState(() => uuid.v4());
  return useApiMutation(
    async (parting) => (await api.post(`/receipts/${receiptId}/part`, { ...parting, saveId })).kept,
    RECEIPT_TOPICS,
  );
}
