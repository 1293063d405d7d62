import { isCounted, type Receipt } from '@flower/domain/receipts';
import { isUndated } from '@flower/domain/undated';
import { formatDay, formatWon } from '@/utils/format/format';
import { i18n } from '@/utils/format/i18n';

/** A receipt in a few words: its wholesaler, its date, and its total or where it stands. */
export function summarize(receipt: Receipt): string {
  const state = isCounted(receipt) ? formatWon(receipt.totalAmount) : i18n.t(`entry:status.${receipt.status}`);
  const date = !isUndated(receipt) && formatDay(receipt.purchaseDate);
  return [receipt.wholesalerName, date, state].filter(Boolean).join(' · ');
}
