import { monthPeriod, thisMonth } from '@flower/domain/dates';
import { monthsEnding } from '@flower/domain/periods';
import type { MonthlyQuery, MonthlyReport } from '@flower/domain/reports';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { countOf, sumOf } from '../db/columns';
import { perDatabase, type Db } from '../db/database';
import { receipts } from '../db/schema/receipts';
import { isCountedReceipt } from '../receipts/read';
import { inShopPeriod, isProcessing } from './scope';

/** Sums days first, as the index yields them, so that only a few hundred dates are turned into months. */
function totalsByMonth(name: string, which?: SQL) {
  return perDatabase((db) => {
    const days = db
      .select({
        date: receipts.purchaseDate,
        total: sql`sum(${receipts.totalAmount}) filter (where ${isCountedReceipt})`.as('total'),
        counted: countOf(isCountedReceipt).as('counted'),
        processing: countOf(isProcessing).as('processing'),
      })
      .from(receipts)
      .where(and(inShopPeriod, which))
      .groupBy(receipts.purchaseDate)
      .as('days');
    const yearMonth = sql<string>`to_char(${days.date}::timestamp, 'YYYY-MM')`;
    return db
      .select({
        yearMonth,
        totalAmount: sumOf(days.total),
        receiptCount: sumOf(days.counted),
        processingCount: sumOf(days.processing),
      })
      .from(days)
      .groupBy(yearMonth)
      .prepare(name);
  });
}

const shopMonths = totalsByMonth('shop_months');
const stallMonths = totalsByMonth('stall_months', eq(receipts.wholesalerId, sql.placeholder('wholesalerId')));

export async function monthlyReport(db: Db, shopId: string, query: MonthlyQuery): Promise<MonthlyReport> {
  const { to: last = thisMonth(), wholesalerId } = query;
  const months = monthsEnding(last, query.months);
  const totals = wholesalerId ? stallMonths : shopMonths;
  const rows = await totals(db).execute({ shopId, wholesalerId, from: `${months[0]}-01`, to: monthPeriod(last).to });
  const empty = { totalAmount: 0, receiptCount: 0, processingCount: 0 };
  return {
    months: months.map((yearMonth) => rows.find((row) => row.yearMonth === yearMonth) ?? { yearMonth, ...empty }),
  };
}
