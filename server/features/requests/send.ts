import { isMonthRunning } from '@flower/domain/invoiceRules';
import { ASK_KINDS } from '@flower/domain/invoiceWord';
import type { InvoiceRequest, RequestPreview, RequestScope } from '@flower/domain/requests';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Tx } from '../../core/change';
import { isLinkLive } from '../../core/links';
import { newSecret } from '../../core/secrets';
import type { Services } from '../../core/services';
import { invoices } from '../../db/schema/invoices';
import { invoiceRequests } from '../../db/schema/requests';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { needsAsking, recordAsks } from '../../ledger/invoices/asks';
import { changeInSteps } from '../../ledger/invoices/change';
import { createInvoices } from '../../ledger/invoices/create';
import { inInvoiceScope } from '../../ledger/invoices/read';
import { askState } from '../../ledger/invoices/standing';
import { idsOf } from '../../ledger/invoices/words';
import { fileRequest } from '../documents/hometaxFiles';
import { readOutgoing } from '../documents/outgoing';
import { changeRequest } from './change';
import { checkLinksCanBeMailed, dispatch } from './delivery';
import { inRequestScope, readRequests } from './read';

const { delivery, recipient, askedAt } = invoiceRequests;
const isDraft = sql`${delivery} = 'draft'`;

/** The partner's one draft, locked until this change ends so that it cannot go out without the rows being added. */
async function holdDraft(tx: Tx, yearMonth: string, wholesalerId: string): Promise<string> {
  const [draft] = await tx
    .insert(invoiceRequests)
    .values({ wholesalerId, yearMonth, token: newSecret() })
    .onConflictDoUpdate({
      target: [invoiceRequests.wholesalerId, invoiceRequests.yearMonth],
      targetWhere: isDraft,
      set: { yearMonth },
    })
    .returning({ id: invoiceRequests.id });
  return draft!.id;
}

/** Rows are frozen a few at a time. If that is cut short, or two operators do it at once, they still make one request. */
async function fillDraft(services: Services, caller: Caller, yearMonth: string, wholesalerId: string): Promise<void> {
  const candidates = await services.db
    .select({ id: invoices.id })
    .from(invoices)
    .innerJoin(wholesalers, eq(wholesalers.id, invoices.wholesalerId))
    .innerJoin(shops, eq(shops.id, invoices.shopId))
    .where(
      and(inInvoiceScope({ yearMonth, wholesalerId, status: 'requested' }), inArray(askState, ['to_ask', 'confirmed'])),
    )
    .orderBy(shops.name, invoices.id);
  await changeInSteps(services, caller, idsOf(candidates), async (tx, current) => {
    const wanted = current.filter(needsAsking);
    if (wanted.length > 0) await recordAsks(tx, wanted, await holdDraft(tx, yearMonth, wholesalerId));
  });
  await services.giveWay();
}

/** Sends the drafts, and any request that never arrived and has another address to go to by now. */
async function dispatchWaiting(services: Services, caller: Caller, scope: RequestScope): Promise<string[]> {
  const { db, settings, giveWay } = services;
  const isWaiting = and(isNull(askedAt), inArray(delivery, ['draft', 'by_hand', 'undelivered']));
  const hasNewAddress = (to: string | null) =>
    to ? and(isWaiting, isLinkLive, sql`${recipient} is distinct from ${to}`) : sql`false`;
  const sent = [];
  for (const request of await db
    .select()
    .from(invoiceRequests)
    .where(and(inRequestScope(scope), isWaiting))
    .orderBy(invoiceRequests.createdAt)) {
    const isNew = request.delivery === 'draft';
    const went = await changeRequest(services, caller, request.id, async (tx) => {
      if (!(await dispatch(tx, settings, request, isNew ? () => isDraft : hasNewAddress))) return false;
      if (isNew) await fileRequest(tx, request);
      return true;
    });
    if (went) sent.push(request.id);
    await giveWay();
  }
  return sent;
}

/** Brings the partners' invoices up to date, and asks each partner for whatever it has not been asked yet. */
export async function sendRequests(services: Services, caller: Caller, scope: RequestScope): Promise<InvoiceRequest[]> {
  checkLinksCanBeMailed(services.settings);
  const theirs = { ...scope, status: 'requested' } as const;
  await createInvoices(services, caller, theirs);
  const partners = await services.db
    .selectDistinct({ id: invoices.wholesalerId })
    .from(invoices)
    .where(inInvoiceScope(theirs));
  for (const { id } of partners) await fillDraft(services, caller, scope.yearMonth, id);
  return readRequests(services, await dispatchWaiting(services, caller, scope));
}

export async function previewRequests(services: Services, scope: RequestScope): Promise<RequestPreview> {
  const { rows, ...cautions } = await readOutgoing(services, scope);
  const addresses = [...new Map(rows.map(({ wholesalerId, supplier }) => [wholesalerId, supplier.email])).values()];
  const counts = ASK_KINDS.map((kind) => [kind, rows.filter((row) => row.kind === kind).length]);
  return {
    ...cautions,
    wholesalerCount: addresses.length,
    byHandCount: addresses.filter((email) => !email || !services.settings.SMTP_URL).length,
    counts: Object.fromEntries(counts),
    isMonthRunning: isMonthRunning(scope.yearMonth),
  };
}
