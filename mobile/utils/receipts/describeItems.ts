import { UNREADABLE_ITEM } from '@flower/domain/entry';
import { i18n } from '@/utils/format/i18n';

/** `작약`, or `작약 외 2건` for the first of three lines. */
export function describeItems(firstItem: string, lineCount = 1): string {
  const item = firstItem === UNREADABLE_ITEM ? i18n.t('receipts:detail.unnamedItem') : firstItem;
  return lineCount > 1 ? i18n.t('receipts:list.andOthers', { item, number: lineCount - 1 }) : item;
}
