import { COVERAGE_FILTERS, COVERAGES, fallsUnder, type CoverageFilter } from '@flower/domain/coverage';
import { sum, TAX_TYPES } from '@flower/domain/money';
import { isCounted, isUnreadable, isWaiting } from '@flower/domain/receipts';
import type { Spend, TaxReport } from '@flower/domain/reports';
import { and, gt, isNull, sql } from 'drizzle-orm';
import { countOf, sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { coverageNow, coverageWhenDue } from '../../ledger/receipts/coverage';
import { isUndueReceipt } from './coverage';
import { inShopMonths, inShopPeriod, type ShopPeriod } from './scope';

function taxGroups(db: Db, scope: ShopPeriod) {
  const { taxType, status, duplicate, source, totalAmount, vatAmount } = receipts;
  return db
    .select({
      ...{ taxType, status, duplicate, source, whenDue: coverageWhenDue, isUndue: isUndueReceipt() },
      totalAmount: sumOf(totalAmount),
      beforeReturns: sumOf(totalAmount, gt(totalAmount, 0)),
      vatAmount: sumOf(vatAmount),
      receiptCount: countOf(),
    })
    .from(receipts)
    .where(inShopPeriod(scope))
    .groupBy(sql`1, 2, 3, 4, 5, 6`);
}

const spendOf = (groups: Spend[]): Spend => ({
  totalAmount: sum(groups.map((group) => group.totalAmount)),
  receiptCount: sum(groups.map((group) => group.receiptCount)),
});

function byKey<Key extends string, Value>(keys: readonly Key[], valueOf: (key: Key) => Value): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;
}

/** A period's spending by tax type and by the evidence behind it, and what it still lacks. */
export async function taxReport(db: Db, scope: ShopPeriod): Promise<TaxReport> {
  const groups = await taxGroups(db, scope);
  const counted = groups.filter(isCounted);
  const under = (filter: CoverageFilter): typeof groups =>
    counted.filter(({ whenDue, isUndue }) => fallsUnder(coverageNow(whenDue!, isUndue), filter));
  return {
    ...spendOf(counted),
    taxTypes: byKey(TAX_TYPES, (taxType) => {
      const ofType = counted.filter((group) => group.taxType === taxType);
      const spend = spendOf(ofType);
      const vatAmount = sum(ofType.map((group) => group.vatAmount));
      return { ...spend, supplyAmount: spend.totalAmount - vatAmount, vatAmount };
    }),
    coverage: byKey(COVERAGE_FILTERS, (filter) => spendOf(under(filter))),
    beforeReturns: byKey(COVERAGES, (kind) => sum(under(kind).map((group) => group.beforeReturns))),
    processingCount: spendOf(groups.filter(isWaiting)).receiptCount,
    unreadableCount: spendOf(groups.filter(isUnreadable)).receiptCount,
    openInvoiceCount: await db.$count(invoices, and(inShopMonths(scope), isNull(invoices.closedAt))),
  };
}
