import { matchesSearch } from '@flower/domain/search';
import { readAmount } from '@flower/domain/typed';
import { paperTotal, type ReceiptItem } from './receiptRows';

/** The dots that a 천지인 keypad shows on its way to a vowel. */
const VOWEL_DOTS = /[\u318d\u119e\u11a2]+$/;

/** What to search for, given the box's text, whose last syllable may be half composed. */
export function searchPhrase(typed: string): string {
  return typed.normalize('NFC').replace(VOWEL_DOTS, '').trim();
}

/** The server's search, as far as a row allows: it has its first item and its total, but not its other lines. */
export function foundOnDevice(phrase: string | undefined): (item: ReceiptItem) => boolean {
  if (!phrase) return () => true;
  const matches = matchesSearch(phrase);
  const won = Math.abs(readAmount(phrase) ?? 0);
  return (item) => {
    const stored = item.status === 'uploading' ? undefined : item;
    const names = [item.wholesalerName, item.unlistedWholesaler, item.note, stored?.firstItem];
    const amounts = stored ? [stored.totalAmount, paperTotal(stored)] : [];
    return (
      names.some((name) => name && matches({ name })) || amounts.some((amount) => amount && Math.abs(amount) === won)
    );
  };
}
