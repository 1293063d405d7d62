import { isOpen } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import { billOf, isKnownIssued, type Word } from '@flower/domain/invoiceWord';
import type { Refusal } from '@flower/domain/problems';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../../core/actors';
import type { Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { invoices } from '../../db/schema/invoices';
import { invoiceAsks } from '../../db/schema/requests';
import { approvalClaims } from './approvals';
import { closeConfirmedOrphans } from './askedOrphans';
import { changeInSteps, recordInvoiceEvents } from './change';
import { closeAll } from './close';
import { checkReviewsShown, passing } from './closingChecks';
import { loadInvoiceContents, loadParties } from './content';
import { recordHandouts } from './handouts';
import { idsOf, overtakeAsks, saveStandings, withWord } from './words';

/** What Hometax's list holds for one invoice's parties, month and tax type. */
export interface Listed {
  invoiceId: string;
  /** The net of its rows. */
  totalAmount: number;
  /** Given only where the total agrees and the VAT does not. */
  vatAmount?: number;
  approvalNo: string | null;
}

/** An owner's list speaks only for her own self-issue invoices. */
function mayRecord(actor: Actor, invoice: Invoice): boolean {
  return (
    (!invoice.orphaned || isOpen(invoice)) &&
    (actor.role !== 'owner' || (invoice.shopId === actor.shopId && invoice.status === 'self_issue'))
  );
}

function isNews({ word, approvalNo }: Invoice, row: Listed): boolean {
  return (
    word?.by !== 'hometax' ||
    word.amount !== row.totalAmount ||
    word.vatAmount !== row.vatAmount ||
    (!approvalNo && !word.differs && !!row.approvalNo)
  );
}

/** The list answers these invoices' current rows, so that nobody waits for the wholesaler to. */
async function answerRows(tx: Tx, heard: Invoice[], amount: SQL): Promise<void> {
  if (heard.length === 0) return;
  const { invoiceId, isCurrent, answer, totalAmount } = invoiceAsks;
  await tx
    .update(invoiceAsks)
    .set({
      answer: sql`${invoices.word} || jsonb_build_object('amount', ${amount}, 'differs', ${amount} <> ${totalAmount})`,
    })
    .from(invoices)
    .where(
      and(
        eq(invoices.id, invoiceId),
        inArray(invoiceId, idsOf(heard)),
        isCurrent,
        sql`${answer} @> '{"isIssued": false}' is not true`,
      ),
    );
}

/** Takes Hometax's word for each of these. Returns them as that leaves them. */
async function hearHometax(tx: Tx, heard: Invoice[], rowOf: (invoice: Invoice) => Listed): Promise<Invoice[]> {
  if (heard.length === 0) return [];
  const { invoiceId, before, answer, isCurrent } = invoiceAsks;
  const awaited = await tx
    .select({ invoiceId, before, isCurrent })
    .from(invoiceAsks)
    .where(and(inArray(invoiceId, idsOf(heard)), isNull(answer)));
  const parties = await loadParties(tx, idsOf(heard));

  const outcomes = heard.map((invoice) => {
    const { totalAmount: amount, vatAmount, approvalNo } = rowOf(invoice);
    const own = awaited.filter((ask) => ask.invoiceId === invoice.id);
    const isAsAsked = amount === invoice.asked?.totalAmount;
    // The list shows the books as they were before a correction that is still on its way.
    const isBehind =
      isOpen(invoice) &&
      !isAsAsked &&
      own.some((ask) => ask.isCurrent) &&
      own.some((ask) => ask.before?.totalAmount === amount);
    const differs =
      vatAmount !== undefined ||
      (amount !== invoice.totalAmount && !(isOpen(invoice) && (isBehind || (isAsAsked && !invoice.word?.differs))));
    const word: Word = {
      by: 'hometax',
      amount,
      vatAmount,
      isIssued: true,
      differs,
      note: differs ? (invoice.word?.note ?? null) : null,
    };
    const after = withWord(invoice, word);
    if (!isBehind) after.asked = billOf({ ...parties.get(invoice.id)!, totalAmount: amount });
    if (isOpen(invoice) || !differs) after.approvalNo = approvalNo ?? after.approvalNo;
    if (!isOpen(invoice) && !differs) after.medium = 'electronic';
    return { ...after, word, isAsAsked, isBehind };
  });

  // Issued as it stands today, though that never went out: its receipts are kept in case it changes before it closes.
  const unseen = outcomes.filter(
    (invoice) =>
      isOpen(invoice) &&
      invoice.word.amount === invoice.totalAmount &&
      (invoice.renumbered || !invoice.seenAmounts.includes(invoice.totalAmount)),
  );
  if (unseen.length > 0) await recordHandouts(tx, await loadInvoiceContents(tx, inArray(invoices.id, idsOf(unseen))));
  await saveStandings(tx, outcomes);
  const otherwise = outcomes.filter(({ isAsAsked, isBehind }) => !isAsAsked && !isBehind);
  await answerRows(
    tx,
    outcomes.filter(({ isAsAsked }) => isAsAsked),
    sql`coalesce((${answer} ->> 'amount')::bigint, ${invoiceAsks.totalAmount})`,
  );
  await answerRows(tx, otherwise, sql`(${invoices.word} ->> 'amount')::bigint`);
  await overtakeAsks(tx, otherwise);
  await recordInvoiceEvents(
    tx,
    outcomes.map((invoice) => ({
      invoice,
      action: invoice.word.differs ? 'differed' : 'confirmed',
      by: 'hometax',
      amount: invoice.word.amount,
    })),
  );
  return outcomes;
}

/**
 * Records what Hometax's list says of these invoices. One that agrees is confirmed and gets its approval number, and is
 * received if it is self-issue, unless the list is the wholesaler's or a receipt is under review. One that does not is left
 * differing. Safe to repeat. Returns the refusal of each that could not be recorded, by id.
 */
export async function recordListed(services: Services, actor: Actor, listed: Listed[]): Promise<Map<string, Refusal>> {
  const rows = new Map(listed.map((row) => [row.invoiceId, row]));
  const rowOf = ({ id }: Invoice): Listed => rows.get(id)!;
  const refusals = new Map<string, Refusal>();

  await changeInSteps(services, actor, [...rows.keys()], async (tx, current) => {
    const own = current.filter((invoice) => mayRecord(actor, invoice));
    const claim = await approvalClaims(
      tx,
      own.map((invoice) => rowOf(invoice).approvalNo),
    );
    const allowed = passing(own, refusals, (invoice) => claim(invoice.id, rowOf(invoice).approvalNo));
    const heard = await hearHometax(
      tx,
      allowed.filter((invoice) => isNews(invoice, rowOf(invoice))),
      rowOf,
    );
    await closeConfirmedOrphans(tx, heard);
    if (actor.role === 'link') return;
    const issued = allowed
      .filter(({ orphaned }) => !orphaned)
      .map((invoice) => heard.find(({ id }) => id === invoice.id) ?? invoice)
      .filter((invoice) => isOpen(invoice) && invoice.status === 'self_issue' && isKnownIssued(invoice));
    const received = passing(issued, refusals, (invoice) => checkReviewsShown(invoice, 0));
    await closeAll(
      tx,
      'receive',
      received.map((invoice) => ({ invoice, closing: { medium: 'electronic' }, by: 'hometax' })),
    );
  });
  return refusals;
}
