import { monthOf, monthPeriod, seoulDate, shiftMonth } from '@flower/domain/dates';
import { invoiceDueDate } from '@flower/domain/dueDate';
import { periodBefore } from '@flower/domain/periods';
import type { HomeReport } from '@flower/domain/reports';
import { and, between, eq, gte, isNull, lt, lte, not, sql } from 'drizzle-orm';
import { countOf, sumOf } from '../../db/columns';
import { perDatabase, type Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { isCountedReceipt, isWaitingReceipt } from '../../ledger/receipts/states';
import { FROM, inShop, SHOP_ID, TO } from './scope';

const awaitsRetake = and(eq(receipts.status, 'rejected'), not(receipts.duplicate), eq(receipts.source, 'camera'));

const homeQuery = perDatabase((db) => {
  const { purchaseDate, totalAmount } = receipts;
  const spent = db
    .select({
      totalAmount: sumOf(totalAmount, gte(purchaseDate, FROM)).as('total_amount'),
      receiptCount: countOf(gte(purchaseDate, FROM)).as('receipt_count'),
      lastMonth: sumOf(totalAmount, lt(purchaseDate, FROM)).as('last_month'),
      sameDays: sumOf(totalAmount, lte(purchaseDate, sql.placeholder('sameDay'))).as('same_days'),
    })
    .from(receipts)
    .where(and(inShop, isCountedReceipt, between(purchaseDate, sql.placeholder('since'), TO)))
    .as('spent');
  const uncounted = db
    .select({
      processingCount: countOf(isWaitingReceipt).as('processing_count'),
      retakeCount: countOf(awaitsRetake).as('retake_count'),
    })
    .from(receipts)
    .where(and(inShop, sql`${receipts.status} in ('uploaded', 'rejected')`))
    .as('uncounted');
  const forms = db
    .select({
      formCount: countOf().as('form_count'),
      // Only a first revision has a due date to miss.
      firstMonth: sql<string | null>`min(${invoices.yearMonth}) filter (where ${invoices.revision} = 1)`.as(
        'first_month',
      ),
    })
    .from(invoices)
    .where(and(eq(invoices.shopId, SHOP_ID), eq(invoices.status, 'self_issue'), isNull(invoices.closedAt)))
    .as('forms');
  return db.select().from(spent).crossJoin(uncounted).crossJoin(forms).prepare('home_report');
});

export async function homeReport(db: Db, shopId: string, today = seoulDate()): Promise<HomeReport> {
  const yearMonth = monthOf(today);
  const period = monthPeriod(yearMonth);
  const lastMonth = monthPeriod(shiftMonth(yearMonth, -1));
  const sameDays = periodBefore(period, today);
  const [row] = await homeQuery(db).execute({ shopId, ...period, since: lastMonth.from, sameDay: sameDays.to });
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
  };
}
