import { NO_UNIT } from '@flower/domain/prices';
import type { ReceiptQuery } from '@flower/domain/receipts';
import { router } from 'expo-router';

export type ReceiptFilter = Partial<Record<Exclude<keyof ReceiptQuery, 'limit' | 'cursor' | 'shopId'>, string>>;

/** Opens the receipts behind a figure: the counted ones, unless the filter names another status. */
export function showReceipts(title: string, filter: ReceiptFilter): void {
  router.push({ pathname: '/receipt-list', params: { title, status: 'counted', ...filter } });
}

/** Opens the receipts behind a price. */
export function showPricedReceipts(
  title: string,
  { itemName, unit }: { itemName: string; unit: string | null },
  filter?: ReceiptFilter,
): void {
  const priced = { pricedItem: itemName, unit: unit ?? NO_UNIT };
  showReceipts(title, { ...filter, ...priced });
}
