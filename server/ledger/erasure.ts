import { and, desc, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Tx } from '../core/change';
import { invoices } from '../db/schema/invoices';
import { receiptLines, receipts } from '../db/schema/receipts';
import { invoicesChanged } from './events';
import { eraseReceipts, orphanInvoices } from './invoices/orphan';

const INVOICES_PER_STEP = 10;
const RECEIPTS_PER_STEP = 40;
const LINES_PER_STEP = 400;

/** The ids of as many rows as fit in `room`, and always of the first. */
function fitting(rows: { id: string; size: number }[], room: number): string[] {
  let taken = 0;
  return rows.filter(({ size }, index) => (taken += size) <= room || index === 0).map(({ id }) => id);
}

async function orphanSome(tx: Tx, which: SQL | undefined): Promise<boolean> {
  const latest = await tx
    .select({ id: invoices.id, size: tx.$count(receipts, eq(receipts.invoiceId, invoices.id)) })
    .from(invoices)
    .where(which)
    .orderBy(desc(invoices.yearMonth))
    .limit(INVOICES_PER_STEP);
  if (latest.length === 0) return false;
  await orphanInvoices(tx, fitting(latest, RECEIPTS_PER_STEP));
  await tx.emit(invoicesChanged);
  return true;
}

async function eraseSomeReceipts(tx: Tx, shopId: string): Promise<boolean> {
  const latest = await tx
    .select({ id: receipts.id, size: tx.$count(receiptLines, eq(receiptLines.receiptId, receipts.id)) })
    .from(receipts)
    .where(eq(receipts.shopId, shopId))
    .orderBy(desc(receipts.purchaseDate))
    .limit(RECEIPTS_PER_STEP);
  if (latest.length === 0) return false;
  await eraseReceipts(tx, inArray(receipts.id, fitting(latest, LINES_PER_STEP)));
  return true;
}

/**
 * Takes a few receipts or invoices from a closed account's shop, and resolves to whether it found any. An open invoice
 * goes first and with all its receipts, so that none is ever closed on a part of them.
 */
export async function eraseSomeRecords(tx: Tx, shopId: string): Promise<boolean> {
  const ofShop = eq(invoices.shopId, shopId);
  return (
    (await orphanSome(tx, and(ofShop, isNull(invoices.closedAt)))) ||
    (await eraseSomeReceipts(tx, shopId)) ||
    orphanSome(tx, ofShop)
  );
}
