import { monthPeriod, thisMonth } from '@flower/domain/dates';
import { monthsEnding } from '@flower/domain/periods';
import { COUNTED_STATUSES } from '@flower/domain/receipts';
import type { MonthlyQuery, MonthlyReport } from '@flower/domain/reports';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { sumOf } from '../../db/columns';
import { perDatabase, type Db } from '../../db/database';
import { receipts } from '../../db/schema/receipts';
import { ofWholesaler } from '../../ledger/wholesalers/directory';
import { inShopPeriod } from './scope';

/** Sums days first, as the index yields them, so that only a few hundred dates are turned into months. */
function totalsByMonth(name: string, which?: SQL) {
  return perDatabase((db) => {
    const days = db
      .select({
        date: receipts.purchaseDate,
        status: receipts.status,
        total: sql`sum(${receipts.totalAmount})`.as('total'),
        receipts: sql`count(*)`.as('receipts'),
      })
      .from(receipts)
      .where(and(inShopPeriod, which))
      .groupBy(receipts.purchaseDate, receipts.status)
      .as('days');
    const month = sql`date_trunc('month', ${days.date}::timestamp)`;
    const counted = inArray(days.status, [...COUNTED_STATUSES]);
    return db
      .select({
        yearMonth: sql<string>`to_char(${month}, 'YYYY-MM')`,
        totalAmount: sumOf(days.total, counted),
        receiptCount: sumOf(days.receipts, counted),
        processingCount: sumOf(days.receipts, eq(days.status, 'uploaded')),
      })
      .from(days)
      .groupBy(month)
      .prepare(name);
  });
}

const shopMonths = totalsByMonth('shop_months');
const wholesalerMonths = totalsByMonth(
  'wholesaler_months',
  ofWholesaler(receipts.wholesalerId, sql.placeholder('wholesalerId')),
);

export async function monthlyReport(db: Db, shopId: string, query: MonthlyQuery): Promise<MonthlyReport> {
  const { to: last = thisMonth(), wholesalerId } = query;
  const months = monthsEnding(last, query.months);
  const totals = wholesalerId ? wholesalerMonths : shopMonths;
  const rows = await totals(db).execute({ shopId, wholesalerId, from: `${months[0]}-01`, to: monthPeriod(last).to });
  const empty = { totalAmount: 0, receiptCount: 0, processingCount: 0 };
  return {
    months: months.map((yearMonth) => rows.find((row) => row.yearMonth === yearMonth) ?? { yearMonth, ...empty }),
  };
}
