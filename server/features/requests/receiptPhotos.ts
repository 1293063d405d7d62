import { sheetsOf } from '@flower/domain/receipts';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import type { Ask } from '../../ledger/invoices/asks';
import { idsOf } from '../../ledger/invoices/words';
import { receiptFields } from '../../ledger/receipts/read';
import { isCountedReceipt } from '../../ledger/receipts/states';

/** Every sheet of a row's receipts, by receipt. One that has turned out not to be this wholesaler's is shown no more. */
export async function sheetsOfRow(db: Db, row: Ask): Promise<Map<string, string[]>> {
  const itsWholesaler = db.select({ id: invoices.wholesalerId }).from(invoices).where(eq(invoices.id, row.invoiceId));
  const shown = await db
    .select({ id: receipts.id, photoUrl: receipts.photoUrl, pageUrls: receiptFields.pageUrls })
    .from(receipts)
    .where(and(inArray(receipts.id, idsOf(row.receipts)), eq(receipts.wholesalerId, itsWholesaler), isCountedReceipt));
  return new Map(shown.map((receipt) => [receipt.id, sheetsOf(receipt)]));
}
