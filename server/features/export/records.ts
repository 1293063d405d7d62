import type { CoverageFilter } from '@flower/domain/coverage';
import type { Invoice } from '@flower/domain/invoices';
import { chunks } from '@flower/domain/lists';
import type { Amounts } from '@flower/domain/money';
import type { Receipt } from '@flower/domain/receipts';
import { and, eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import { shopStamp } from '../../core/stamps';
import { rawRows, type Db } from '../../db/database';
import { found } from '../../db/results';
import { invoiceRevisions, invoices } from '../../db/schema/invoices';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { shopStamps } from '../../db/schema/stamps';
import { wholesalers } from '../../db/schema/wholesalers';
import { receiptFields } from '../../ledger/receipts/read';
import { inShopMonths, inShopPeriod, type ShopPeriod } from '../reports/scope';

const ROWS_A_STEP = 50;

export type LedgerLine = [
  itemName: string,
  quantity: number | null,
  unit: string | null,
  unitPrice: number | null,
  amount: number,
];

/** A wholesaler as the directory has it now. */
export interface Supplier {
  id: string;
  name: string;
  marketName: string;
  bizRegNo: string | null;
}

export interface ExportedReceipt
  extends
    Amounts,
    Pick<
      Receipt,
      'id' | 'purchaseDate' | 'status' | 'duplicate' | 'source' | 'taxType' | 'evidence' | 'photoUrl' | 'pageUrls'
    > {
  supplier: Supplier | null;
  coverage: CoverageFilter | null;
  lines: LedgerLine[];
}

/** A counted receipt. */
export type Purchase = ExportedReceipt & { supplier: Supplier; coverage: CoverageFilter };

/** A closed revision. */
export interface IssuedInvoice
  extends
    Amounts,
    Pick<
      Invoice,
      'id' | 'revision' | 'yearMonth' | 'taxType' | 'receiptCount' | 'approvalNo' | 'medium' | 'stampedPhotoUrl'
    > {
  supplier: Supplier;
  /** The supplier's registration number as it stands on this revision. */
  issuedUnder: string | null;
}

export interface ExportedShop {
  name: string;
  bizRegNo: string;
  /** Differs after any change to her receipts or invoices. */
  stamp: number;
}

const among = (column: Column, ids: string[]): SQL => sql`${column} = any(${`{${ids}}`}::text::uuid[])`;

const supplierOf = (table: typeof receipts | typeof invoices): SQL<Supplier> => sql`(
  select json_build_object('id', w.id, 'name', w.name, 'marketName', w.market_name, 'bizRegNo', w.biz_reg_no)
  from ${wholesalers} w where w.id = ${table}.wholesaler_id)`;

/** The ids are taken at one instant, so that a record which is corrected between two steps still comes once. */
async function idsInSteps(db: Db, selection: SQL): Promise<string[][]> {
  const [row] = await rawRows<{ ids: string[] }>(db, sql`select to_json(array(select id ${selection})) as ids`);
  return chunks(row!.ids, ROWS_A_STEP);
}

export async function readShop(db: Db, shopId: string): Promise<ExportedShop> {
  const [shop] = await db
    .select({ name: shops.name, bizRegNo: shops.bizRegNo, stamp: shopStamp })
    .from(shops)
    .leftJoin(shopStamps, eq(shopStamps.shopId, shops.id))
    .where(eq(shops.id, shopId));
  return found(shop);
}

/** Receipts of every status, oldest first, a few at a time. */
export async function* readReceipts(db: Db, scope: ShopPeriod): AsyncGenerator<ExportedReceipt[]> {
  const { id, purchaseDate, status, duplicate, source, taxType, evidence, coverage } = receiptFields;
  const { photoUrl, pageUrls, supplyAmount, vatAmount, totalAmount } = receiptFields;
  const fields = {
    ...{ id, purchaseDate, status, duplicate, source, taxType, evidence, coverage },
    ...{ photoUrl, pageUrls, supplyAmount, vatAmount, totalAmount },
    supplier: supplierOf(receipts),
    lines: sql<LedgerLine[]>`to_json(array(
      select json_build_array(line.item_name, line.quantity, line.unit, line.unit_price, line.amount)
      from ${receiptLines} line where line.receipt_id = ${receipts}.id order by line.position))`,
  };
  const order = sql`${purchaseDate}, ${receipts.createdAt}, ${id}`;
  for (const ids of await idsInSteps(db, sql`from ${receipts} where ${inShopPeriod(scope)} order by ${order}`))
    yield await db.select(fields).from(receipts).where(among(id, ids)).orderBy(order);
}

function revisionFields(table: typeof invoices | typeof invoiceRevisions) {
  const { id, yearMonth, taxType } = invoices;
  const { revision, supplyAmount, vatAmount, totalAmount, receiptCount, approvalNo, medium, stampedPhotoUrl } = table;
  return {
    ...{ id, yearMonth, taxType, supplier: supplierOf(invoices) },
    ...{ revision, supplyAmount, vatAmount, totalAmount, receiptCount, approvalNo, medium, stampedPhotoUrl },
    issuedUnder: sql<string | null>`${table.supplier} ->> 'bizRegNo'`,
  };
}

/** The closed revisions of a few invoices at a time. An invoice's later revisions follow its earlier ones. */
export async function* readIssued(db: Db, scope: ShopPeriod): AsyncGenerator<IssuedInvoice[]> {
  for (const ids of await idsInSteps(db, sql`from ${invoices} where ${inShopMonths(scope)}`)) {
    yield await db.transaction(
      async (tx) => [
        ...(await tx
          .select(revisionFields(invoiceRevisions))
          .from(invoiceRevisions)
          .innerJoin(invoices, eq(invoices.id, invoiceRevisions.invoiceId))
          .where(among(invoices.id, ids))
          .orderBy(invoiceRevisions.revision)),
        ...(await tx
          .select(revisionFields(invoices))
          .from(invoices)
          .where(and(among(invoices.id, ids), isNotNull(invoices.closedAt)))),
      ],
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  }
}
