import type { ChatMessage } from '@flower/domain/chat';
import type { Receipt } from '@flower/domain/receipts';
import { useRef } from 'react';
import uuid from 'react-native-uuid';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { api } from '@/utils/api/client';
import { showSaved } from './useReceipts';

/** The chat's messages about a receipt, newest first. */
export function useReceiptMessages({ id, shopId }: Receipt): ChatMessage[] {
  return useApiQuery('messages', '/messages', { params: { shopId, receiptId: id } }).data?.items ?? [];
}

/** "This is wrong". The same words sent again are said once; words that she has changed since are a new message. */
export function useComplaint(receiptId: string): ApiMutation<string> {
  const last = useRef<{ id: string; text: string }>(undefined);
  return useApiMutation(
    async (text) => {
      if (last.current?.text !== text) last.current = { id: uuid.v4(), text };
      showSaved(await api.post(`/receipts/${receiptId}/complaint`, last.current));
    },
    ['receipts', 'messages'],
  );
}
