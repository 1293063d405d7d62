import { isOpen } from '@flower/domain/invoiceRules';
import type { Invoice, Settlement } from '@flower/domain/invoices';
import { billOf, type Word } from '@flower/domain/invoiceWord';
import { Refusal } from '@flower/domain/problems';
import { REVISION_REASONS } from '@flower/domain/revisionReasons';
import type { Caller } from '../../core/actors';
import type { Services } from '../../core/services';
import { found } from '../../db/results';
import { recordInvoiceEvents, withInvoice } from './change';
import { checkShown } from './closingChecks';
import { loadInvoiceContent } from './content';
import { openNextRevision } from './revise';
import { overtakeAsks, saveStandings, withWord } from './words';

/**
 * Ends a difference in favour of the receipts: the next request or form asks the wholesaler to come to their total, in
 * a new revision if the invoice was closed. Where the wholesaler is right, correcting the receipts ends it by itself.
 */
export function settleInvoice(
  services: Services,
  caller: Caller,
  id: string,
  settlement: Settlement,
): Promise<Invoice> {
  return withInvoice(services, caller, id, async (tx, invoice) => {
    if (invoice.askState !== 'differing') throw new Refusal('invoice_not_differing');
    checkShown(invoice, settlement);
    const books = invoice.asked ?? billOf(found(await loadInvoiceContent(tx, id)));
    const { issuedAmount: amount = books.totalAmount, note = null } = settlement;
    const staysClosed = !isOpen(invoice) && amount === invoice.totalAmount;
    const word: Word | null = staysClosed ? { by: 'operator', amount, isIssued: true, differs: false, note } : null;
    await overtakeAsks(tx, [invoice]);
    await saveStandings(tx, [{ ...withWord(invoice, word), asked: { ...books, totalAmount: amount } }]);
    await recordInvoiceEvents(tx, [{ invoice, action: 'settled', amount, note }]);
    if (!isOpen(invoice) && !staysClosed)
      await openNextRevision(tx, invoice, { reason: REVISION_REASONS.issuedOtherwise.ko });
  });
}
