import { MAX_SHEET_ROWS } from '@flower/domain/exports';
import { Refusal } from '@flower/domain/problems';
import { and, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { isCountedReceipt } from '../../ledger/receipts/states';
import { inShopPeriod, type ShopPeriod } from '../reports/scope';

const HEADING_AND_TOTAL = 2;

/** Refuses before any byte leaves. The ledger, with a row for each line, is the longest sheet. */
export async function checkWorkbookFits(db: Db, scope: ShopPeriod): Promise<void> {
  const purchases = db
    .select({ id: receipts.id })
    .from(receipts)
    .where(and(inShopPeriod(scope), isCountedReceipt));
  const lineCount = await db.$count(receiptLines, inArray(receiptLines.receiptId, purchases));
  if (lineCount + HEADING_AND_TOTAL > MAX_SHEET_ROWS) throw new Refusal('workbook_too_long');
}
