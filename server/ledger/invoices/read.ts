import type { Page } from '@flower/domain/api';
import { monthPeriod } from '@flower/domain/dates';
import { invoiceDueDate } from '@flower/domain/dueDate';
import {
  invoicePdfUrl,
  type Invoice,
  type InvoiceDetail,
  type InvoiceQuery,
  type InvoiceScope,
} from '@flower/domain/invoices';
import { chunks } from '@flower/domain/lists';
import { and, between, desc, eq, gte, inArray, isNotNull, isNull, lte, sql, type Column, type SQL } from 'drizzle-orm';
import { inScope, scopedShopId } from '../../core/access';
import type { Actor, Caller } from '../../core/actors';
import { keyset, pageRows } from '../../core/http/paging';
import type { Services } from '../../core/services';
import { perDatabase, type Db } from '../../db/database';
import { found } from '../../db/results';
import { invoiceEvents, invoiceHandouts, invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { ofWholesaler } from '../wholesalers/directory';
import { loadInvoiceContent, loadPastContents, revisionOf } from './content';
import { isLockedPdf } from './pdfKeys';
import { countWaiting, matchingFilter, stage, underReviewCount } from './stages';
import { askState, isRenumbered } from './standing';

const READ_AT_ONCE = 100;
const newestFirst = keyset('desc', { yearMonth: invoices.yearMonth, id: invoices.id });

const { supplier, buyer, receiptList, ...revisionFields } = revisionOf(invoices);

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
  asked: invoices.asked,
  askState,
  renumbered: isRenumbered,
  seenAmounts: sql<number[]>`(
    select coalesce(jsonb_agg(h.total_amount order by h.at), '[]')
    from ${invoiceHandouts} h where h.invoice_id = ${invoices.id})`,
  stage,
  waitingCount: countWaiting('camera'),
  scannedCount: countWaiting('scan_proxy'),
  underReviewCount,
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

const pdfFacts = (key: string | null) => ({ pdfAttached: key !== null, pdfLocked: isLockedPdf(key) });

function toInvoice({ pdfKey, waitingCount, ...row }: Awaited<ReturnType<typeof invoicesQuery>>[number]): Invoice {
  return {
    ...row,
    ...pdfFacts(pdfKey),
    ...(row.closedAt ? { lateCount: waitingCount, waitingCount: 0 } : { lateCount: 0, waitingCount }),
    pdfUrl: invoicePdfUrl(row.id),
    dueDate: invoiceDueDate(row.yearMonth),
  };
}

/** The invoices that match a condition on `invoices`, as the API returns them, newest month first. */
export async function selectInvoices(db: Db, which: SQL | undefined, limit?: number): Promise<Invoice[]> {
  const query = invoicesQuery(db, which);
  return (await (limit ? query.limit(limit) : query)).map(toInvoice);
}

/** The same, for thousands: in short steps, and by shop. The condition is on the invoice's own columns. */
export async function selectManyInvoices({ db, giveWay }: Services, which: SQL | undefined): Promise<Invoice[]> {
  const rows = await db.select({ id: invoices.id }).from(invoices).where(which).orderBy(invoices.shopId, invoices.id);
  const all: Invoice[] = [];
  for (const ids of chunks(
    rows.map(({ id }) => id),
    READ_AT_ONCE,
  )) {
    all.push(...(await selectInvoices(db, inArray(invoices.id, ids))));
    await giveWay();
  }
  return all;
}

export function inInvoiceScope({ yearMonth, shopId, wholesalerId, status }: Partial<InvoiceScope>): SQL | undefined {
  return and(
    yearMonth ? eq(invoices.yearMonth, yearMonth) : undefined,
    shopId ? eq(invoices.shopId, shopId) : undefined,
    ofWholesaler(invoices.wholesalerId, wholesalerId),
    status && eq(invoices.status, status),
  );
}

const nullWhen = (column: Column, wanted: boolean | undefined): SQL | undefined =>
  wanted === undefined ? undefined : (wanted ? isNull : isNotNull)(column);

export async function listInvoices(db: Db, caller: Caller, query: InvoiceQuery): Promise<Page<Invoice>> {
  const { yearMonth, from, to, wholesalerId, status } = query;
  const month = yearMonth ? monthPeriod(yearMonth) : undefined;
  const theirReceipts = and(
    inScope(receipts.shopId, caller, query.shopId),
    ofWholesaler(receipts.wholesalerId, wholesalerId),
    month && between(receipts.purchaseDate, month.from, month.to),
  );
  const which = and(
    inScope(invoices.shopId, caller, query.shopId),
    inInvoiceScope({ yearMonth, wholesalerId }),
    from ? gte(invoices.yearMonth, from) : undefined,
    to ? lte(invoices.yearMonth, to) : undefined,
    status && eq(invoices.status, status),
    query.only && (await matchingFilter(db, query.only, theirReceipts)),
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
        .map((old) => ({ ...old, pdfUrl: invoicePdfUrl(id, old.revision), ...pdfFacts(old.pdfKey) })),
      // A file that was taken off may have been another shop's.
      events: events.map((event) =>
        caller.role === 'operator'
          ? { ...event, pdfUrl: event.pdfKey && `${invoicePdfUrl(id)}?event=${event.id}` }
          : { ...event, pdfUrl: null, actorEmail: null },
      ),
    };
  };
  // One snapshot, so that the total and the receipts agree.
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
