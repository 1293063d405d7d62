import type { Page } from '@flower/domain/api';
import { invoiceDueDate } from '@flower/domain/dueDate';
import { invoicePdfUrl, type Invoice, type InvoiceDetail, type InvoiceQuery } from '@flower/domain/invoices';
import { and, desc, eq, gte, isNotNull, isNull, lte, sql, type Column, type SQL } from 'drizzle-orm';
import { inScope, scopedShopId } from '../../core/access';
import type { Actor, Caller } from '../../core/actors';
import { keyset, pageRows } from '../../core/http/paging';
import { perDatabase, type Db } from '../../db/database';
import { found } from '../../db/results';
import { invoiceEvents, invoiceHandouts, invoices } from '../../db/schema/invoices';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { ofWholesaler } from '../wholesalers/directory';
import { loadInvoiceContent, loadPastContents, revisionOf } from './content';
import { countWaiting, matchesFilter, stage } from './stages';

const newestFirst = keyset('desc', { yearMonth: invoices.yearMonth, id: invoices.id });

const { supplier, buyer, receiptList, pdfKey, ...revisionFields } = revisionOf(invoices);

const invoiceFields = {
  id: invoices.id,
  shopId: invoices.shopId,
  shopName: sql<string>`coalesce(${shops.name}, ${buyer}->>'name')`,
  wholesalerId: invoices.wholesalerId,
  wholesalerName: wholesalers.name,
  isPartner: wholesalers.isPartner,
  yearMonth: invoices.yearMonth,
  taxType: invoices.taxType,
  ...revisionFields,
  pdfAttached: sql<boolean>`${pdfKey} is not null`,
  seenAmounts: sql<number[]>`(
    select coalesce(jsonb_agg(h.total_amount order by h.at), '[]')
    from ${invoiceHandouts} h where h.invoice_id = ${invoices.id})`,
  stage,
  lateCount: countWaiting(isNotNull(invoices.closedAt)),
  waitingCount: countWaiting(isNull(invoices.closedAt)),
  orphaned: sql<boolean>`${invoices.shopId} is null`,
  createdAt: invoices.createdAt,
};

function invoicesQuery(db: Db, which: SQL | undefined) {
  return db
    .select(invoiceFields)
    .from(invoices)
    .innerJoin(wholesalers, eq(wholesalers.id, invoices.wholesalerId))
    .leftJoin(shops, eq(shops.id, invoices.shopId))
    .where(which)
    .orderBy(...newestFirst.orderBy);
}

function toInvoice(row: Omit<Invoice, 'pdfUrl' | 'dueDate'>): Invoice {
  return { ...row, pdfUrl: invoicePdfUrl(row.id), dueDate: invoiceDueDate(row.yearMonth) };
}

/** The invoices that match a condition on `invoices`, as the API returns them, newest month first. */
export async function selectInvoices(db: Db, which: SQL | undefined, limit?: number): Promise<Invoice[]> {
  const query = invoicesQuery(db, which);
  return (await (limit ? query.limit(limit) : query)).map(toInvoice);
}

const nullWhen = (column: Column, wanted: boolean | undefined): SQL | undefined =>
  wanted === undefined ? undefined : (wanted ? isNull : isNotNull)(column);

export async function listInvoices(db: Db, caller: Caller, query: InvoiceQuery): Promise<Page<Invoice>> {
  const { yearMonth, from, to, wholesalerId, status } = query;
  const which = and(
    inScope(invoices.shopId, caller, query.shopId),
    yearMonth ? eq(invoices.yearMonth, yearMonth) : undefined,
    from ? gte(invoices.yearMonth, from) : undefined,
    to ? lte(invoices.yearMonth, to) : undefined,
    ofWholesaler(invoices.wholesalerId, wholesalerId),
    status && eq(invoices.status, status),
    query.only && matchesFilter(query.only),
    nullWhen(invoices.closedAt, query.open),
    nullWhen(invoices.shopId, query.orphaned),
    newestFirst.after(query.cursor),
  );
  return newestFirst.page(await selectInvoices(db, which, pageRows(query)), query);
}

const invoiceById = perDatabase((db) => invoicesQuery(db, eq(invoices.id, sql.placeholder('id'))).prepare('invoice'));

/** The invoice, or a 404 if it is missing or another shop's. */
export async function readInvoice(db: Db, actor: Actor, id: string): Promise<Invoice> {
  const shopId = scopedShopId(actor);
  const [row] = await invoiceById(db).execute({ id });
  return toInvoice(found(!shopId || row?.shopId === shopId ? row : undefined));
}

export function readInvoiceDetail(db: Db, caller: Caller, id: string): Promise<InvoiceDetail> {
  const read = async (tx: Db): Promise<InvoiceDetail> => {
    const invoice = await readInvoice(tx, caller, id);
    const content = found(await loadInvoiceContent(tx, id));
    const past = invoice.revision > 1 ? await loadPastContents(tx, eq(invoices.id, id)) : [];
    const events = await tx
      .select()
      .from(invoiceEvents)
      .where(eq(invoiceEvents.invoiceId, id))
      .orderBy(desc(invoiceEvents.id));
    return {
      ...content,
      ...invoice,
      history: past
        .reverse()
        .map((old) => ({ ...old, pdfUrl: invoicePdfUrl(id, old.revision), pdfAttached: old.pdfKey !== null })),
      events: caller.role === 'operator' ? events : events.map((event) => ({ ...event, actorEmail: null })),
    };
  };
  // One snapshot, so that the total and the receipts agree.
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
