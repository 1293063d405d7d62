import { checkMove, earlierAmounts } from '@flower/domain/invoiceRules';
import type { Closing, Invoice } from '@flower/domain/invoices';
import { groupDigits } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';

export type ClosingMove = 'issue' | 'receive';

/** Refuses a decision that was made on a screen which no longer shows the invoice as it is. */
export function checkShown(invoice: Invoice, shown: Pick<Closing, 'shownAmount' | 'shownRevision'>): void {
  const { shownAmount = invoice.totalAmount, shownRevision = invoice.revision } = shown;
  if (shownAmount !== invoice.totalAmount) {
    throw new Refusal('invoice_amount_moved', { params: { total: groupDigits(invoice.totalAmount) } });
  }
  if (shownRevision !== invoice.revision) throw new Refusal('invoice_revised_since');
}

export function checkReviewsShown({ underReviewCount }: Invoice, shownCount = underReviewCount): void {
  if (underReviewCount > shownCount) throw new Refusal('invoice_under_review');
}

/** An invoice never closes silently on a figure or a number that the wholesaler did not see, or says is wrong. */
export function checkClosing(invoice: Invoice, closing: Closing, move: ClosingMove): void {
  checkMove(invoice, move);
  checkShown(invoice, closing);
  checkReviewsShown(invoice, closing.shownUnderReview);
  const { issuedAmount, issuedUnder } = closing;
  const total = groupDigits(invoice.totalAmount);
  const earlier = earlierAmounts(invoice);
  const field = 'issuedAmount';
  if (issuedAmount === undefined && invoice.askState === 'differing' && invoice.word?.by !== 'owner') {
    throw new Refusal('invoice_differs', { params: { said: groupDigits(invoice.word!.amount), total }, field });
  }
  if (issuedAmount === undefined && earlier.length > 0) {
    throw new Refusal('invoice_changed_since_seen', {
      params: { seen: earlier.map(groupDigits).join(' / '), total },
      field,
    });
  }
  const issued = issuedAmount ?? invoice.totalAmount;
  if (issued === invoice.totalAmount) {
    if (invoice.renumbered && !issuedUnder) throw new Refusal('invoice_renumbered', { field: 'issuedUnder' });
  } else if (!invoice.seenAmounts.includes(issued)) {
    if (move === 'issue') throw new Refusal('invoice_amount_unknown', { field });
    if (issued === 0) throw new Refusal('bad_amount', { field });
  }
}

/** The items that pass `check`. The refusal of each of the others goes into `refusals`, by id. */
export function passing<Item extends { id: string }>(
  items: Item[],
  refusals: Map<string, Refusal>,
  check: (item: Item) => void,
): Item[] {
  return items.filter((item) => {
    try {
      check(item);
      refusals.delete(item.id);
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.set(item.id, error);
      return false;
    }
  });
}
