import { chunks } from '@flower/domain/lists';
import type { Amounts, TaxType } from '@flower/domain/money';
import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import type { List } from './lists';
import { numbersOn, type Side } from './parties';

const INVOICES_AT_ONCE = 250;

export interface OurInvoice {
  invoiceId: string;
  selfIssue: boolean;
  supplierName: string;
  supplierNo: string | null;
  buyerName: string;
  buyerNo: string | null;
  yearMonth: string;
  taxType: TaxType;
  ours: Amounts;
}

/** The invoices of the businesses on one side of a list. */
export function ofParties(db: Db, list: List, side: Side): SQL {
  const [column, table] = side === 'buyerNo' ? [invoices.shopId, shops] : [invoices.wholesalerId, wholesalers];
  const numbered = inArray(table.bizRegNo, numbersOn(list, side));
  return inArray(column, db.select({ id: table.id }).from(table).where(numbered));
}

/** The invoices of a list's tax type, from its first month to its last. */
export function ofPeriod({ rows, taxType }: List): SQL | undefined {
  const months = rows.map(({ yearMonth }) => yearMonth).sort();
  return and(eq(invoices.taxType, taxType), between(invoices.yearMonth, months[0]!, months.at(-1)!));
}

/** A closed invoice goes by the registration numbers that it was issued under. */
export async function loadOurInvoices({ db, giveWay }: Services, which: SQL | undefined): Promise<OurInvoice[]> {
  const { id, yearMonth, taxType, supplyAmount, vatAmount, totalAmount, supplier, buyer } = invoices;
  const ids = (await db.select({ id }).from(invoices).where(which).orderBy(yearMonth, id)).map((row) => row.id);
  const loaded: OurInvoice[] = [];
  for (const some of chunks(ids, INVOICES_AT_ONCE)) {
    await giveWay();
    const rows = await db
      .select({
        invoiceId: id,
        selfIssue: sql<boolean>`${invoices.status} = 'self_issue'`,
        supplierName: wholesalers.name,
        supplierNo: sql<string | null>`coalesce(${supplier}->>'bizRegNo', ${wholesalers.bizRegNo})`,
        buyerName: sql<string>`coalesce(${shops.name}, ${buyer}->>'name', '')`,
        buyerNo: sql<string | null>`coalesce(${buyer}->>'bizRegNo', ${shops.bizRegNo})`,
        yearMonth,
        taxType,
        ours: { supplyAmount, vatAmount, totalAmount },
      })
      .from(invoices)
      .innerJoin(wholesalers, eq(wholesalers.id, invoices.wholesalerId))
      .leftJoin(shops, eq(shops.id, invoices.shopId))
      .where(inArray(id, some))
      .orderBy(yearMonth, id);
    loaded.push(...rows);
  }
  return loaded;
}
