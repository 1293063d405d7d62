import { sum, type TaxType } from '@flower/domain/money';
import type { Spend, TaxReport } from '@flower/domain/reports';
import { and, eq, sql } from 'drizzle-orm';
import { sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { isCountedReceipt } from '../../ledger/receipts/states';
import { coverageOf, isOverPlainLimit, isUndueReceipt } from './coverage';
import { inShopPeriod, type ShopPeriod } from './scope';

/** Sums first and joins after, so that each invoice is looked up once and not once for each of its receipts. */
function taxGroups(db: Db, scope: ShopPeriod) {
  const { invoiceId, taxType, evidence } = receipts;
  const alike = db
    .select({
      invoiceId,
      taxType,
      evidence,
      undue: isUndueReceipt().as('undue'),
      overLimit: sql<boolean>`${isOverPlainLimit}`.as('over_limit'),
      total: sql`sum(${receipts.totalAmount})`.as('total'),
      vat: sql`sum(${receipts.vatAmount})`.as('vat'),
      receipts: sql`count(*)`.as('receipts'),
    })
    .from(receipts)
    .where(and(inShopPeriod(scope), isCountedReceipt))
    .groupBy(sql`1, 2, 3, 4, 5`)
    .as('alike');
  return db
    .select({
      taxType: alike.taxType,
      coverage: coverageOf(alike.evidence, alike.undue),
      overLimit: alike.overLimit,
      totalAmount: sumOf(alike.total),
      vatAmount: sumOf(alike.vat),
      receiptCount: sumOf(alike.receipts),
    })
    .from(alike)
    .leftJoin(invoices, and(eq(invoices.id, alike.invoiceId), eq(invoices.shopId, scope.shopId)))
    .groupBy(sql`1, 2, 3`);
}

const spendOf = (groups: Spend[]): Spend => ({
  totalAmount: sum(groups.map((group) => group.totalAmount)),
  receiptCount: sum(groups.map((group) => group.receiptCount)),
});

/** A period's spending by tax type, and by the evidence behind it. */
export async function taxReport(db: Db, scope: ShopPeriod): Promise<TaxReport> {
  const groups = await taxGroups(db, scope);
  const covered = (coverage: string): typeof groups => groups.filter((group) => group.coverage === coverage);
  const amountsOf = (taxType: TaxType): TaxReport['taxTypes'][TaxType] => {
    const ofType = groups.filter((group) => group.taxType === taxType);
    const spend = spendOf(ofType);
    const vatAmount = sum(ofType.map((group) => group.vatAmount));
    return { ...spend, supplyAmount: spend.totalAmount - vatAmount, vatAmount };
  };
  return {
    ...spendOf(groups),
    taxTypes: { exempt: amountsOf('exempt'), taxable: amountsOf('taxable') },
    coverage: {
      invoiced: spendOf(covered('invoiced')),
      waiting: spendOf(covered('waiting')),
      other: spendOf(covered('other')),
      none: spendOf(covered('none')),
      atRisk: spendOf(covered('none').filter((group) => group.overLimit)),
    },
  };
}
