import type { Receipt } from '@flower/domain/receipts';
import { router } from 'expo-router';

export function openChatAbout({ id: receiptId, shopId }: Receipt, asOperator: boolean): void {
  router.push(
    asOperator
      ? { pathname: '/thread/[id]', params: { id: shopId, receiptId } }
      : { pathname: '/chat', params: { receiptId } },
  );
}
