import { isVoid } from '@flower/domain/invoiceRules';
import type { Invoice, Receiving } from '@flower/domain/invoices';
import { isKnownIssued, type Witness, type Word } from '@flower/domain/invoiceWord';
import { amountsFromSupply, amountsFromTotal } from '@flower/domain/money';
import { REVISION_REASONS } from '@flower/domain/revisionReasons';
import { and, eq, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { NOW } from '../../db/columns';
import { invoiceHandouts, invoices } from '../../db/schema/invoices';
import { invoiceAsks } from '../../db/schema/requests';
import { recordInvoiceEvents, type InvoiceEvent } from './change';
import type { ClosingMove } from './closingChecks';
import { liveContent } from './content';
import { dropHandouts, pdfForTotal } from './handouts';
import { openNextRevision } from './revise';
import { closedBill } from './standing';
import { idsOf, overtakeAsks, saveStandings, withWord } from './words';

/** `by` is whose word it closes on, where that is neither the word that it has nor the caller's own. */
export type ClosingItem = { invoice: Invoice; closing: Receiving; by?: Witness };
type Handout = typeof invoiceHandouts.$inferSelect;

/** An invoice with what is said of it as it closes. It is `outdated` if what was issued is not what it is today. */
type Closed = Invoice & { word: Word; outdated: boolean };

function asClosed(tx: Tx, { invoice, closing, by }: ClosingItem): Closed {
  const { issuedAmount: amount = invoice.totalAmount, issuedUnder } = closing;
  const isToday = amount === invoice.totalAmount;
  const outdated = !isToday || (invoice.renumbered && issuedUnder === 'earlier');
  const standsOnWord = isKnownIssued({ ...invoice, totalAmount: amount }) && (outdated || !invoice.renumbered);
  const own = tx.actor.role === 'owner' ? 'owner' : 'operator';
  const word: Word = {
    by: by ?? (standsOnWord ? invoice.word!.by : own),
    amount,
    isIssued: true,
    differs: !isToday && !invoice.seenAmounts.includes(amount),
    note: null,
  };
  const approvalNo = closing.approvalNo ?? withWord(invoice, word).approvalNo;
  return { ...invoice, word, outdated, approvalNo, medium: closing.medium ?? (approvalNo ? 'electronic' : null) };
}

/**
 * The wholesaler issued what it was given earlier, so the invoice closes on that one's parties, receipts and PDF. If that
 * figure has no PDF, one attached since is taken to be what the wholesaler issued. A figure that it was never given goes
 * on record beside today's receipts.
 */
async function takeWhatWasIssued(tx: Tx, { id, taxType, word }: Closed, given: Handout | undefined): Promise<void> {
  const stated = taxType === 'taxable' ? amountsFromTotal(word.amount) : amountsFromSupply(word.amount, taxType);
  const { supplyAmount, vatAmount, totalAmount } = given ?? stated;
  await tx
    .update(invoices)
    .set({
      ...{ supplyAmount, vatAmount, totalAmount },
      receiptList: given?.receiptList,
      receiptCount: given?.receiptList.length,
      supplier: given?.supplier ?? undefined,
      buyer: given?.buyer ?? undefined,
      pdfKey: given?.pdfKey ?? undefined,
    })
    .where(eq(invoices.id, id));
}

/** The wholesaler's books now hold what was closed, unless a correction of that is already on its way. */
async function followBooks(tx: Tx, closed: Closed[]): Promise<void> {
  const { invoiceId, isCurrent, answer, kind } = invoiceAsks;
  const moved = closed.filter(({ asked, word }) => asked && asked.totalAmount !== word.amount);
  const outdatedIds = idsOf(moved.filter(({ outdated }) => outdated));
  const awaited = and(inArray(invoiceId, outdatedIds), isCurrent, isNull(answer), ne(kind, 'new'));
  const underWay =
    outdatedIds.length > 0 ? idsOf(await tx.select({ id: invoiceId }).from(invoiceAsks).where(awaited)) : [];
  const follows = ({ id }: Closed): boolean => !underWay.includes(id);
  await overtakeAsks(tx, [
    ...moved.filter(follows),
    ...closed.filter(({ renumbered, outdated }) => renumbered && !outdated),
  ]);
  await tx
    .update(invoices)
    .set({ asked: closedBill })
    .where(inArray(invoices.id, idsOf(closed.filter(follows))));
}

/** The hand-out of a correction that is on its way, which the next revision takes over. */
const isStillAsked = sql`exists (select from ${invoices} i where i.id = ${invoiceHandouts}.invoice_id
  and ${invoiceHandouts}.total_amount = nullif((i.asked ->> 'totalAmount')::bigint, i.total_amount))`;

function eventOf(invoice: Closed, move: ClosingMove, handouts: Handout[]): InvoiceEvent {
  const { id, word, asked, outdated } = invoice;
  const action = isVoid(invoice) && !outdated ? 'cancelled' : move === 'issue' ? 'issued' : 'received';
  const own = handouts.filter(({ invoiceId }) => invoiceId === id).map(({ pdfKey, ...handout }) => handout);
  return {
    invoice,
    action,
    by: word.by,
    amount: word.amount,
    before: move === 'receive' ? { asked, handouts: own } : null,
  };
}

function reasonToCorrect({ word, totalAmount }: Closed): string {
  if (word.differs) return REVISION_REASONS.issuedOtherwise.ko;
  return REVISION_REASONS[word.amount === totalAmount ? 'renumbered' : 'changedAfterIssue'].ko;
}

/** Closes invoices that may be closed, each with its own copy of both parties and its receipts. */
export async function closeAll(tx: Tx, move: ClosingMove, items: ClosingItem[]): Promise<void> {
  if (items.length === 0) return;
  const closed = items.map((item) => asClosed(tx, item));
  const outdated = closed.filter((invoice) => invoice.outdated);
  const needed = idsOf(move === 'receive' ? closed : outdated);
  const handouts =
    needed.length > 0 ? await tx.select().from(invoiceHandouts).where(inArray(invoiceHandouts.invoiceId, needed)) : [];
  await saveStandings(tx, closed);
  await tx
    .update(invoices)
    .set({
      ...liveContent,
      ...(move === 'issue' && { status: 'issued', issuedAt: NOW }),
      closedAt: NOW,
      pdfKey: pdfForTotal(invoices.totalAmount),
    })
    .where(inArray(invoices.id, idsOf(closed)));
  await recordInvoiceEvents(
    tx,
    closed.map((invoice) => eventOf(invoice, move, handouts)),
  );

  const laterPdfs = [];
  for (const invoice of outdated) {
    const at = (total: number) =>
      handouts.find(({ invoiceId, totalAmount }) => invoiceId === invoice.id && totalAmount === total);
    const [given, later] = [at(invoice.word.amount), at(invoice.totalAmount)];
    await takeWhatWasIssued(tx, invoice, given);
    if (given?.pdfKey && later?.pdfKey && later !== given) laterPdfs.push(later.pdfKey);
  }
  await followBooks(tx, closed);
  await dropHandouts(tx, idsOf(closed), or(inArray(invoiceHandouts.pdfKey, laterPdfs), isStillAsked));
  // The issued figure goes into the history, and today's stays open after it.
  for (const invoice of outdated) await openNextRevision(tx, invoice, { reason: reasonToCorrect(invoice) });
}

/** Issues those among these invoices that are confirmed, each as it was confirmed. Returns them as they were. */
export async function closeConfirmed(tx: Tx, current: Invoice[]): Promise<Invoice[]> {
  const confirmed = current.filter(({ askState }) => askState === 'confirmed');
  await closeAll(
    tx,
    'issue',
    confirmed.map((invoice) => ({ invoice, closing: { issuedAmount: invoice.word!.amount, issuedUnder: 'earlier' } })),
  );
  return confirmed;
}
