import { sum, type TaxType } from '@flower/domain/money';
import type { Spend, TaxReport } from '@flower/domain/reports';
import { and, eq, sql } from 'drizzle-orm';
import { countOf, sumOf } from '../db/columns';
import { perDatabase, type Db } from '../db/database';
import { invoices } from '../db/schema/invoices';
import { receipts } from '../db/schema/receipts';
import { isCountedReceipt } from '../receipts/read';
import { coverageOf, firstUndueDate, isOverPlainLimit, isUndueReceipt } from './coverage';
import { inShopPeriod, SHOP_ID, type ShopPeriod } from './scope';

const taxGroups = perDatabase((db) =>
  db
    .select({
      taxType: receipts.taxType,
      coverage: coverageOf(receipts.evidence, isUndueReceipt(sql.placeholder('undueFrom'))),
      overLimit: sql<boolean>`${isOverPlainLimit}`,
      totalAmount: sumOf(receipts.totalAmount),
      vatAmount: sumOf(receipts.vatAmount),
      receiptCount: countOf(),
    })
    .from(receipts)
    .leftJoin(invoices, and(eq(invoices.id, receipts.invoiceId), eq(invoices.shopId, SHOP_ID)))
    .where(and(inShopPeriod, isCountedReceipt))
    .groupBy(sql`1, 2, 3`)
    .prepare('tax_groups'),
);

const spendOf = (groups: Spend[]): Spend => ({
  totalAmount: sum(groups.map((group) => group.totalAmount)),
  receiptCount: sum(groups.map((group) => group.receiptCount)),
});

/** A period's spending by tax type, and by the evidence behind it. */
export async function taxReport(db: Db, scope: ShopPeriod): Promise<TaxReport> {
  const groups = await taxGroups(db).execute({ ...scope, undueFrom: firstUndueDate() });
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
