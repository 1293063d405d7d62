import { COVERAGE_FILTERS, COVERAGES, fallsUnder, type CoverageFilter } from '@flower/domain/coverage';
import { sum, TAX_TYPES } from '@flower/domain/money';
import type { Spend, TaxReport } from '@flower/domain/reports';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { countOf, sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { coverageNow, joinedCoverageWhenDue } from '../../ledger/receipts/coverage';
import { isCountedReceipt, isUnreadableReceipt, isWaitingReceipt } from '../../ledger/receipts/states';
import { isUndueReceipt } from './coverage';
import { inShopMonths, inShopPeriod, type ShopPeriod } from './scope';

function countedGroups(db: Db, scope: ShopPeriod) {
  const { taxType, totalAmount, vatAmount } = receipts;
  return db
    .select({
      ...{ taxType, whenDue: joinedCoverageWhenDue, isUndue: isUndueReceipt() },
      totalAmount: sumOf(totalAmount),
      beforeReturns: sumOf(totalAmount, gt(totalAmount, 0)),
      vatAmount: sumOf(vatAmount),
      receiptCount: countOf(),
    })
    .from(receipts)
    .leftJoin(invoices, and(eq(invoices.id, receipts.invoiceId), inShopMonths(scope)))
    .where(and(inShopPeriod(scope), isCountedReceipt))
    .groupBy(sql`1, 2, 3`);
}

/** What the period's figures still lack. */
function gaps(db: Db, scope: ShopPeriod) {
  return db
    .select({
      processingCount: countOf(isWaitingReceipt),
      unreadableCount: countOf(isUnreadableReceipt),
      openInvoiceCount: db.$count(invoices, and(inShopMonths(scope), isNull(invoices.closedAt))),
    })
    .from(receipts)
    .where(and(inShopPeriod(scope), or(isWaitingReceipt, isUnreadableReceipt)));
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
  const counted = await countedGroups(db, scope);
  const [lacking] = await gaps(db, scope);
  const under = (filter: CoverageFilter): typeof counted =>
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
    ...lacking!,
  };
}
