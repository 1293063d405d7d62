import { checkMove, earlierAmounts } from '@flower/domain/invoiceRules';
import type { Closing, Invoice } from '@flower/domain/invoices';
import { chunks } from '@flower/domain/lists';
import { groupDigits } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { NOW } from '../../db/columns';
import { found } from '../../db/results';
import { invoiceHandouts, invoices } from '../../db/schema/invoices';
import { changeInvoices, recordInvoiceEvents, withInvoice } from './change';
import { liveContent } from './content';
import { dropHandouts, pdfForTotal } from './handouts';
import { selectInvoices } from './read';
import { openNextRevision } from './revise';

type ClosingMove = 'issue' | 'receive';
type ClosingItem = { invoice: Invoice; closing: Closing };

const INVOICES_AT_ONCE = 25;
const CHANGED_AFTER_ISSUE = '발행 후 금액 변경';

function checkClosing({ invoice, closing }: ClosingItem, move: ClosingMove): void {
  checkMove(invoice, move);
  const { issuedAmount, shownAmount = invoice.totalAmount } = closing;
  const total = groupDigits(invoice.totalAmount);
  if (shownAmount !== invoice.totalAmount) throw new Refusal('invoice_amount_moved', { params: { total } });
  const earlier = earlierAmounts(invoice);
  if (issuedAmount === undefined && earlier.length > 0) {
    const params = { seen: earlier.map(groupDigits).join(' / '), total };
    throw new Refusal('invoice_changed_since_seen', { params, field: 'issuedAmount' });
  }
  if (issuedAmount !== undefined && ![invoice.totalAmount, ...earlier].includes(issuedAmount)) {
    throw new Refusal('invoice_amount_unknown', { field: 'issuedAmount' });
  }
}

/**
 * The wholesaler issued a figure that it was given earlier, so the invoice closes on that one's receipts and PDF. If that
 * figure has no PDF, one attached since is taken to be what the wholesaler issued. Returns the PDF left for the correction.
 */
async function takeEarlierAmount(tx: Tx, invoice: Invoice, issuedAmount: number): Promise<string[]> {
  const handouts = await tx.select().from(invoiceHandouts).where(eq(invoiceHandouts.invoiceId, invoice.id));
  const handoutAt = (total: number) => handouts.find((handout) => handout.totalAmount === total);
  const { supplyAmount, vatAmount, totalAmount, receiptList, pdfKey } = found(handoutAt(issuedAmount));
  await tx
    .update(invoices)
    .set({
      supplyAmount,
      vatAmount,
      totalAmount,
      receiptList,
      receiptCount: receiptList.length,
      pdfKey: pdfKey ?? undefined,
    })
    .where(eq(invoices.id, invoice.id));
  const laterPdf = handoutAt(invoice.totalAmount)?.pdfKey;
  return pdfKey && laterPdf ? [laterPdf] : [];
}

/** Closes invoices that passed `checkClosing`, each with its own copy of both parties and its receipts. */
async function closeAll(tx: Tx, move: ClosingMove, items: ClosingItem[]): Promise<void> {
  if (items.length === 0) return;
  const ids = items.map(({ invoice }) => invoice.id);
  const approvalNos = JSON.stringify(
    Object.fromEntries(items.map(({ invoice, closing }) => [invoice.id, closing.approvalNo])),
  );
  await tx
    .update(invoices)
    .set({
      ...liveContent,
      ...(move === 'issue' && { status: 'issued', issuedAt: NOW }),
      closedAt: NOW,
      pdfKey: pdfForTotal(invoices.totalAmount),
      approvalNo: sql`${approvalNos}::text::jsonb ->> ${invoices.id}::text`,
    })
    .where(inArray(invoices.id, ids));
  const subjects = items.map(({ invoice }) => invoice);
  await recordInvoiceEvents(tx, move === 'issue' ? 'issued' : 'received', subjects);
  const outdated = items.filter(
    ({ invoice, closing }) => (closing.issuedAmount ?? invoice.totalAmount) !== invoice.totalAmount,
  );
  const laterPdfs = [];
  for (const { invoice, closing } of outdated)
    laterPdfs.push(...(await takeEarlierAmount(tx, invoice, closing.issuedAmount!)));
  await dropHandouts(tx, ids, laterPdfs);
  // The issued figure goes into the history, and today's stays open after it.
  for (const { invoice } of outdated) await openNextRevision(tx, invoice, { reason: CHANGED_AFTER_ISSUE });
}

export function closeInvoice(
  services: Services,
  caller: Caller,
  id: string,
  move: ClosingMove,
  closing: Closing,
): Promise<Invoice> {
  return withInvoice(services, caller, id, (tx, invoice) => {
    checkClosing({ invoice, closing }, move);
    return closeAll(tx, move, [{ invoice, closing }]);
  });
}

/** Issues each invoice that can be. Returns the refusal of each of the others, by id. */
export async function issueSelection(
  services: Services,
  caller: Caller,
  selection: (Closing & { id: string })[],
): Promise<Map<string, Refusal>> {
  const closings = new Map(selection.map((closing) => [closing.id, closing]));
  const refusals = new Map<string, Refusal>();

  for (const ids of chunks([...closings.keys()], INVOICES_AT_ONCE)) {
    await changeInvoices(services, caller, ids, async (tx) => {
      const current = await selectInvoices(tx, inArray(invoices.id, ids));
      const allowed = ids.flatMap((id) => {
        try {
          const item = { invoice: found(current.find((invoice) => invoice.id === id)), closing: closings.get(id)! };
          checkClosing(item, 'issue');
          return item;
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          refusals.set(id, error);
          return [];
        }
      });
      await closeAll(tx, 'issue', allowed);
    });
    await services.giveWay();
  }
  return refusals;
}
