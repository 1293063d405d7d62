import { sheetsOf } from '@flower/domain/receipts';
import { and, eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { receipts, receiptSheets } from '../../db/schema/receipts';
import type { Ask } from '../../ledger/invoices/asks';
import { idsOf } from '../../ledger/invoices/words';
import { receiptFields } from '../../ledger/receipts/read';
import { isCountedReceipt } from '../../ledger/receipts/states';

/** Those of these photos that also show a paper not known to be this wholesaler's. */
async function sharedWithOthers(db: Db, urls: string[], wholesalerId: SQLWrapper): Promise<string[]> {
  const isAnothers = sql`(${receipts.wholesalerId} is distinct from ${wholesalerId}
    or (not ${isCountedReceipt} and ${receipts.paperId} is null))`;
  const { photoUrl, receiptId } = receiptSheets;
  const shared = await db
    .select({ url: receipts.photoUrl })
    .from(receipts)
    .where(and(inArray(receipts.photoUrl, urls), isAnothers))
    .union(
      db
        .select({ url: photoUrl })
        .from(receiptSheets)
        .innerJoin(receipts, eq(receipts.id, receiptId))
        .where(and(inArray(photoUrl, urls), isAnothers)),
    );
  return shared.map(({ url }) => url);
}

/** Every sheet of a row's receipts, by receipt. One that has turned out not to be this wholesaler's is shown no more. */
export async function sheetsOfRow(db: Db, row: Ask): Promise<Map<string, string[]>> {
  const itsWholesaler = db.select({ id: invoices.wholesalerId }).from(invoices).where(eq(invoices.id, row.invoiceId));
  const shown = await db
    .select({ id: receipts.id, photoUrl: receipts.photoUrl, pageUrls: receiptFields.pageUrls })
    .from(receipts)
    .where(and(inArray(receipts.id, idsOf(row.receipts)), eq(receipts.wholesalerId, itsWholesaler), isCountedReceipt));
  const hidden = await sharedWithOthers(db, shown.flatMap(sheetsOf), itsWholesaler);
  return new Map(shown.map((receipt) => [receipt.id, sheetsOf(receipt).filter((url) => !hidden.includes(url))]));
}
