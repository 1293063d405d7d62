import type { CoverageFilter } from '@flower/domain/coverage';
import { monthOf } from '@flower/domain/dates';
import type { Party } from '@flower/domain/invoices';
import type { Amounts, TaxType } from '@flower/domain/money';
import type { Receipt } from '@flower/domain/receipts';
import { and, between, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { invoiceRevisions, invoices } from '../../db/schema/invoices';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { receiptFields } from '../../ledger/receipts/read';
import { coverageField } from '../../ledger/receipts/coverage';
import type { ShopPeriod } from '../reports/scope';

export type LedgerLine = [itemName: string, quantity: number | null, unitPrice: number | null, amount: number];

export interface ExportedReceipt
  extends
    Amounts,
    Pick<
      Receipt,
      | 'id'
      | 'purchaseDate'
      | 'status'
      | 'taxType'
      | 'evidence'
      | 'wholesalerId'
      | 'wholesalerName'
      | 'photoUrl'
      | 'pageUrls'
    > {
  bizRegNo: string | null;
  coverage: CoverageFilter | null;
  /** Null until it is entered. */
  lines: LedgerLine[] | null;
}

/** A revision that the wholesaler really issued. */
export interface IssuedInvoice extends Amounts {
  id: string;
  revision: number;
  wholesalerId: string;
  yearMonth: string;
  taxType: TaxType;
  receiptCount: number;
  supplier: Party;
}

export interface ExportRecords {
  shop: { name: string; bizRegNo: string };
  /** Of every status, oldest first. */
  receipts: ExportedReceipt[];
  /** An invoice's later revisions follow its earlier ones. */
  issued: IssuedInvoice[];
}

function readReceipts(tx: Db, { shopId, from, to }: ShopPeriod): Promise<ExportedReceipt[]> {
  const { id, purchaseDate, status, taxType, evidence, wholesalerId, photoUrl, supplyAmount, vatAmount, totalAmount } =
    receipts;
  const { itemName, quantity, unitPrice, amount, position } = receiptLines;
  return tx
    .select({
      ...{ id, purchaseDate, status, taxType, evidence, wholesalerId, photoUrl, supplyAmount, vatAmount, totalAmount },
      pageUrls: receiptFields.pageUrls,
      wholesalerName: wholesalers.name,
      bizRegNo: wholesalers.bizRegNo,
      coverage: coverageField,
      lines: sql<LedgerLine[] | null>`(
        select json_agg(json_build_array(${itemName}, ${quantity}, ${unitPrice}, ${amount}) order by ${position})
        from ${receiptLines} where ${receiptLines.receiptId} = ${id})`,
    })
    .from(receipts)
    .leftJoin(wholesalers, eq(wholesalers.id, wholesalerId))
    .where(and(eq(receipts.shopId, shopId), between(purchaseDate, from, to)))
    .orderBy(purchaseDate, receipts.createdAt, id);
}

async function readIssued(tx: Db, { shopId, from, to }: ShopPeriod): Promise<IssuedInvoice[]> {
  const { id, wholesalerId, yearMonth, taxType } = invoices;
  const inPeriod = and(eq(invoices.shopId, shopId), between(yearMonth, monthOf(from), monthOf(to)));
  const fieldsOf = ({
    revision,
    supplyAmount,
    vatAmount,
    totalAmount,
    receiptCount,
    supplier,
  }: typeof invoices | typeof invoiceRevisions) => ({
    ...{ id, wholesalerId, yearMonth, taxType, revision, supplyAmount, vatAmount, totalAmount, receiptCount },
    supplier: sql`${supplier}` as SQL<Party>,
  });
  const replaced = await tx
    .select(fieldsOf(invoiceRevisions))
    .from(invoiceRevisions)
    .innerJoin(invoices, eq(id, invoiceRevisions.invoiceId))
    .where(inPeriod)
    .orderBy(invoiceRevisions.revision);
  const closed = await tx
    .select(fieldsOf(invoices))
    .from(invoices)
    .where(and(inPeriod, isNotNull(invoices.closedAt)));
  return [...replaced, ...closed];
}

/** Reads everything at one instant, so that the sheets agree with each other while the team is at work. */
export function readExportRecords(db: Db, scope: ShopPeriod): Promise<ExportRecords> {
  return db.transaction(
    async (tx) => {
      const [shop] = await tx
        .select({ name: shops.name, bizRegNo: shops.bizRegNo })
        .from(shops)
        .where(eq(shops.id, scope.shopId));
      return { shop: found(shop), receipts: await readReceipts(tx, scope), issued: await readIssued(tx, scope) };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
