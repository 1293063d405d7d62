import { shiftDate } from '@flower/domain/dates';
import { MAX_SHEET_ROWS } from '@flower/domain/exports';
import { Refusal } from '@flower/domain/problems';
import { and, sql } from 'drizzle-orm';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { isCountedReceipt } from '../../ledger/receipts/states';
import { inShopPeriod, type ShopPeriod } from '../reports/scope';
import { scopeOf, takeStep, type ExportWork } from './job';

const HEADING_AND_TOTAL = 2;
const LIMITS = { maxRows: MAX_SHEET_ROWS, receiptsAStep: 500 };

/** The lines of the period's first days, up to and with the day of so many receipts. */
async function countFirstDays(db: Db, scope: ShopPeriod, receiptCount: number): Promise<{ to: string; lines: number }> {
  const [{ to } = scope] = await db
    .select({ to: receipts.purchaseDate })
    .from(receipts)
    .where(inShopPeriod(scope))
    .orderBy(receipts.purchaseDate)
    .offset(receiptCount - 1)
    .limit(1);
  const purchases = db
    .select({ id: receipts.id })
    .from(receipts)
    .where(and(inShopPeriod({ ...scope, to }), isCountedReceipt));
  return { to, lines: await db.$count(receiptLines, sql`${receiptLines.receiptId} = any(array${purchases})`) };
}

/** Refuses before any byte leaves. The ledger, with a row for each line, is the longest sheet. */
export async function checkWorkbookFits(
  services: Services,
  job: ExportWork,
  { maxRows, receiptsAStep } = LIMITS,
): Promise<void> {
  const left = scopeOf(job);
  let rows = HEADING_AND_TOTAL;
  for (;;) {
    const { to, lines } = await takeStep(services, job, () => countFirstDays(services.db, left, receiptsAStep));
    rows += lines;
    if (rows > maxRows) throw new Refusal('workbook_too_long');
    if (to === left.to) return;
    left.from = shiftDate(to, 1);
  }
}
