import { monthOf, monthPeriod, seoulDate, shiftMonth, type Period } from '@flower/domain/dates';
import { firstUndueMonth, invoiceDueDate } from '@flower/domain/dueDate';
import { periodBefore } from '@flower/domain/periods';
import type { HomeReport } from '@flower/domain/reports';
import { and, eq, gte, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import { countOf, sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { hasDeadline, isToCollect } from '../../ledger/invoices/uncollected';
import { isCountedReceipt, isUnreadableReceipt, isWaitingReceipt } from '../../ledger/receipts/states';
import { inShopPeriod, type ShopPeriod } from './scope';

const awaitsRetake = and(isUnreadableReceipt, eq(receipts.source, 'camera'));

const firstMonthOf = (which: SQL | undefined): SQL<string | null> =>
  sql`min(${invoices.yearMonth}) filter (where ${which})`;

function homeFigures(db: Db, { shopId, from, to }: ShopPeriod, sameDays: Period, undueMonth: string) {
  const { purchaseDate, totalAmount } = receipts;
  const spent = db
    .select({
      totalAmount: sumOf(totalAmount, gte(purchaseDate, from)).as('total_amount'),
      receiptCount: countOf(gte(purchaseDate, from)).as('receipt_count'),
      lastMonth: sumOf(totalAmount, lt(purchaseDate, from)).as('last_month'),
      sameDays: sumOf(totalAmount, lte(purchaseDate, sameDays.to)).as('same_days'),
    })
    .from(receipts)
    .where(and(inShopPeriod({ shopId, from: sameDays.from, to }), isCountedReceipt))
    .as('spent');
  const uncounted = db
    .select({
      processingCount: countOf(isWaitingReceipt).as('processing_count'),
      retakeCount: countOf(awaitsRetake).as('retake_count'),
    })
    .from(receipts)
    .where(and(eq(receipts.shopId, shopId), or(isWaitingReceipt, awaitsRetake)))
    .as('uncounted');
  const forms = db
    .select({
      formCount: countOf().as('form_count'),
      overdueCount: countOf(and(hasDeadline, lt(invoices.yearMonth, undueMonth))).as('overdue_count'),
      firstMonth: firstMonthOf(hasDeadline).as('first_month'),
      nextMonth: firstMonthOf(and(hasDeadline, gte(invoices.yearMonth, undueMonth))).as('next_month'),
    })
    .from(invoices)
    .where(and(eq(invoices.shopId, shopId), isToCollect))
    .as('forms');
  return db.select().from(spent).crossJoin(uncounted).crossJoin(forms);
}

export async function homeReport(db: Db, shopId: string, today = seoulDate()): Promise<HomeReport> {
  const yearMonth = monthOf(today);
  const period = monthPeriod(yearMonth);
  const lastMonth = monthPeriod(shiftMonth(yearMonth, -1));
  const sameDays = periodBefore(period, today);
  const [row] = await homeFigures(db, { shopId, ...period }, sameDays, firstUndueMonth(today));
  const { spent, uncounted, forms } = row!;
  return {
    yearMonth,
    totalAmount: spent.totalAmount,
    receiptCount: spent.receiptCount,
    lastMonth: { ...lastMonth, totalAmount: spent.lastMonth },
    sameDays: { ...sameDays, totalAmount: spent.sameDays },
    ...uncounted,
    formCount: forms.formCount,
    formsDueDate: forms.firstMonth && invoiceDueDate(forms.firstMonth),
    formsOverdueCount: forms.overdueCount,
    formsNextDueDate: forms.nextMonth && invoiceDueDate(forms.nextMonth),
  };
}
