import type { Invoice, ListedReceipt, Party } from '@flower/domain/invoices';
import { and, asc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { perDatabase, type Db } from '../../db/database';
import { invoiceRevisions, invoices, REVISION_COLUMNS, type RevisionColumn } from '../../db/schema/invoices';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { earlierAmount } from './standing';

/** Everything that a PDF or a Hometax row says of one revision. */
export interface InvoiceContent
  extends
    Pick<Invoice, 'id' | 'shopId' | 'wholesalerId' | 'yearMonth' | 'taxType'>,
    Omit<typeof invoiceRevisions.$inferSelect, 'invoiceId' | 'supplier' | 'buyer' | 'receiptList'> {
  supplier: Party;
  buyer: Party;
  /** Oldest purchase first. */
  receipts: ListedReceipt[];
  /** A later revision has taken its place. */
  replaced: boolean;
  /** For an open one: what the wholesaler has issued or been asked for already, by request or on an earlier form. */
  earlierAmount: number | null;
}

const party = (table: typeof shops | typeof wholesalers, id: string, email: string): SQL<Party> => sql`(
  select jsonb_build_object(
    'name', p.name, 'bizRegNo', p.biz_reg_no, 'representative', p.representative, 'address', p.address,
    'businessType', p.business_type, 'businessItem', p.business_item, 'email', p.${sql.raw(email)})
  from ${table} p where p.id = ${invoices}.${sql.raw(id)})`;

/** An invoice's parties and receipts as they are now. Closing stores these, and from then on only the copy is read. */
export const liveContent = {
  supplier: party(wholesalers, 'wholesaler_id', 'email'),
  buyer: party(shops, 'shop_id', 'invoice_email'),
  receiptList: sql<ListedReceipt[]>`(
    select coalesce(jsonb_agg(jsonb_build_object(
      'id', r.id, 'purchaseDate', r.purchase_date, 'itemName', coalesce(l.names[1], ''), 'lineCount', l.count,
      'supplyAmount', r.supply_amount, 'vatAmount', r.vat_amount, 'totalAmount', r.total_amount
    ) order by r.purchase_date, r.created_at, r.id), '[]')
    from ${receipts} r, lateral (
      select array_agg(item_name order by abs(amount) desc, position) as names, count(*)
      from ${receiptLines} where receipt_id = r.id) l
    where r.invoice_id = ${invoices}.id)`,
};

/** The columns that make up a revision, from either table that holds one. */
export function revisionOf<Table extends typeof invoices | typeof invoiceRevisions>(
  table: Table,
): Pick<Table, RevisionColumn> {
  return Object.fromEntries(REVISION_COLUMNS.map((name) => [name, table[name]])) as Pick<Table, RevisionColumn>;
}

const { id, shopId, wholesalerId, yearMonth, taxType } = invoices;
const identity = { id, shopId, wholesalerId, yearMonth, taxType };
const parties = {
  supplier: sql<Party>`coalesce(${invoices.supplier}, ${liveContent.supplier})`,
  buyer: sql<Party>`coalesce(${invoices.buyer}, ${liveContent.buyer})`,
};

function contentsQuery(db: Db, which: SQL | undefined) {
  const { supplier, buyer, receiptList, ...columns } = revisionOf(invoices);
  return db
    .select({
      ...identity,
      ...columns,
      ...parties,
      receipts: sql<ListedReceipt[]>`coalesce(${receiptList}, ${liveContent.receiptList})`,
      replaced: sql<boolean>`false`,
      earlierAmount,
    })
    .from(invoices)
    .where(which)
    .orderBy(asc(yearMonth), asc(id));
}

const contentById = perDatabase((db) => contentsQuery(db, eq(id, sql.placeholder('id'))).prepare('invoice_content'));

/** The current revision of each invoice that matches a condition on `invoices`, read at one instant. */
export function loadInvoiceContents(db: Db, which: SQL | undefined): Promise<InvoiceContent[]> {
  return contentsQuery(db, which);
}

/** The replaced revisions of each invoice that matches, oldest first. */
export function loadPastContents(db: Db, which: SQL | undefined): Promise<InvoiceContent[]> {
  const { supplier, buyer, receiptList, ...columns } = revisionOf(invoiceRevisions);
  return db
    .select({
      ...identity,
      ...columns,
      supplier: sql<Party>`${supplier}`,
      buyer: sql<Party>`${buyer}`,
      receipts: sql<ListedReceipt[]>`${receiptList}`,
      replaced: sql<boolean>`true`,
      earlierAmount: sql<null>`null`,
    })
    .from(invoiceRevisions)
    .innerJoin(invoices, eq(invoiceRevisions.invoiceId, id))
    .where(which)
    .orderBy(asc(id), asc(invoiceRevisions.revision));
}

/** One revision of one invoice; the current one unless another is named. */
export async function loadInvoiceContent(
  db: Db,
  invoiceId: string,
  revision?: number,
): Promise<InvoiceContent | undefined> {
  const [current] = await contentById(db).execute({ id: invoiceId });
  if (revision === undefined || current?.revision === revision) return current;
  return (await loadPastContents(db, and(eq(id, invoiceId), eq(invoiceRevisions.revision, revision))))[0];
}

/** Just the parties of each of these invoices, by its id. */
export async function loadParties(
  db: Db,
  ids: string[],
): Promise<Map<string, Pick<InvoiceContent, 'supplier' | 'buyer'>>> {
  const rows = await db
    .select({ id, ...parties })
    .from(invoices)
    .where(inArray(id, ids));
  return new Map(rows.map((row) => [row.id, row]));
}
