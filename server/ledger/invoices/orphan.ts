import { and, eq, gt, inArray, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { invoiceNudges } from '../../db/schema/collecting';
import { invoiceEvents, invoiceRevisions, invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { freezeAsAsked, wasAskedFor } from './askedOrphans';
import { closeConfirmed } from './close';
import { revisionOf } from './content';
import { dropHandouts } from './handouts';
import { selectInvoices } from './read';

/** For account deletion only: it leaves no record, and sums no invoice again. */
export async function eraseReceipts(tx: Tx, which: SQL): Promise<void> {
  const ids = (await tx.select({ id: receipts.id }).from(receipts).where(which)).map(({ id }) => id);
  if (ids.length === 0) return;
  await tx.update(receipts).set({ duplicateOf: null }).where(inArray(receipts.duplicateOf, ids));
  await tx.delete(receipts).where(inArray(receipts.id, ids));
}

/**
 * For account deletion, before the shop's row goes. These invoices' receipts go. Closed ones stay, with their history
 * and PDFs, and belong to no shop. One that the wholesaler has confirmed is closed first, and one that it was asked
 * for stays open. Any other open revision falls back to the last closed one, or is removed if there is none.
 */
export async function orphanInvoices(tx: Tx, ids: string[]): Promise<void> {
  const named = inArray(invoices.id, ids);
  const open = and(named, isNull(invoices.closedAt));
  const unasked = and(open, not(wasAskedFor));

  await closeConfirmed(tx, await selectInvoices(tx, and(open, isNotNull(invoices.word))));
  await freezeAsAsked(tx, and(open, wasAskedFor));
  await eraseReceipts(tx, inArray(receipts.invoiceId, ids));
  await tx.update(invoices).set({ pdfKey: null }).where(unasked);
  await dropHandouts(tx, ids);
  await tx.delete(invoices).where(and(unasked, eq(invoices.revision, 1)));

  await tx
    .update(invoices)
    .set(revisionOf(invoiceRevisions))
    .from(invoiceRevisions)
    .where(
      and(
        unasked,
        eq(invoiceRevisions.invoiceId, invoices.id),
        eq(invoiceRevisions.revision, sql`${invoices.revision} - 1`),
      ),
    );
  await tx.execute(
    sql`delete from ${invoiceRevisions} using ${invoices} where ${and(
      named,
      eq(invoiceRevisions.invoiceId, invoices.id),
      eq(invoiceRevisions.revision, invoices.revision),
    )}`,
  );
  const { invoiceId, revision } = invoiceEvents;
  const ofDroppedRevision = and(named, eq(invoiceId, invoices.id), gt(revision, invoices.revision));
  await tx.execute(sql`delete from ${invoiceEvents} using ${invoices} where ${ofDroppedRevision}`);

  await tx
    .update(invoiceEvents)
    .set({ before: null })
    .where(and(inArray(invoiceEvents.invoiceId, ids), isNotNull(invoiceEvents.before)));
  await tx.update(invoiceRevisions).set({ stampedPhotoUrl: null }).where(inArray(invoiceRevisions.invoiceId, ids));
  await tx.update(invoices).set({ shopId: null, stampedPhotoUrl: null }).where(named);
  await tx.delete(invoiceNudges).where(inArray(invoiceNudges.invoiceId, ids));
}
