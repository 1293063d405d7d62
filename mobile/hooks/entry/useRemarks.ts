import type { ChatMessage } from '@flower/domain/chat';
import type { ReceiptDetail } from '@flower/domain/receipts';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { api } from '@/utils/api/client';

export function useAskOwner(receiptId: string): ApiMutation<string> {
  const [id] = useState(() => uuid.v4());
  return useApiMutation((text) => api.post(`/receipts/${receiptId}/question`, { id, text }), ['messages', 'receipts']);
}

/** The team's last question about a receipt, and what has been said about it since, oldest first. */
export function useLastExchange({ id, shopId, messageCount }: ReceiptDetail): ChatMessage[] {
  const options = { params: { shopId, receiptId: id }, enabled: messageCount > 0 };
  const newestFirst = useApiQuery('messages', '/messages', options).data?.items ?? [];
  const open = newestFirst.findIndex(({ about }) => about?.kind !== 'mention');
  return newestFirst[open]?.about?.kind === 'question' ? newestFirst.slice(0, open + 1).reverse() : [];
}
