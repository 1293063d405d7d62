import { monthPeriod, thisMonth } from '@flower/domain/dates';
import { monthsEnding } from '@flower/domain/periods';
import type { MonthlyQuery, MonthlyReport } from '@flower/domain/reports';
import { and, sql } from 'drizzle-orm';
import { countOf, sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { receipts } from '../../db/schema/receipts';
import { isCountedReceipt, isWaitingReceipt } from '../../ledger/receipts/states';
import { ofWholesaler } from '../../ledger/wholesalers/directory';
import { inShopPeriod, type ShopPeriod } from './scope';

/** Sums days first, as the index yields them, so that only a few hundred dates are turned into months. */
function totalsByMonth(db: Db, scope: ShopPeriod, wholesalerId?: string) {
  const days = db
    .select({
      date: receipts.purchaseDate,
      total: sumOf(receipts.totalAmount, isCountedReceipt).as('total'),
      counted: countOf(isCountedReceipt).as('counted'),
      waiting: countOf(isWaitingReceipt).as('waiting'),
    })
    .from(receipts)
    .where(and(inShopPeriod(scope), ofWholesaler(receipts.wholesalerId, wholesalerId)))
    .groupBy(receipts.purchaseDate)
    .as('days');
  const month = sql`date_trunc('month', ${days.date}::timestamp)`;
  return db
    .select({
      yearMonth: sql<string>`to_char(${month}, 'YYYY-MM')`,
      totalAmount: sumOf(days.total),
      receiptCount: sumOf(days.counted),
      processingCount: sumOf(days.waiting),
    })
    .from(days)
    .groupBy(month);
}

export async function monthlyReport(db: Db, shopId: string, query: MonthlyQuery): Promise<MonthlyReport> {
  const { to: last = thisMonth(), wholesalerId } = query;
  const months = monthsEnding(last, query.months);
  const rows = await totalsByMonth(db, { shopId, from: `${months[0]}-01`, to: monthPeriod(last).to }, wholesalerId);
  const empty = { totalAmount: 0, receiptCount: 0, processingCount: 0 };
  return {
    months: months.map((yearMonth) => rows.find((row) => row.yearMonth === yearMonth) ?? { yearMonth, ...empty }),
  };
}
