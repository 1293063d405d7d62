import { Refusal } from '@flower/domain/problems';
import { LINK_DAYS, type InvoiceRequest } from '@flower/domain/requests';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Actor, Caller, LinkHolder } from '../../core/actors';
import type { Tx } from '../../core/change';
import { isLinkLive } from '../../core/links';
import { newSecret } from '../../core/secrets';
import type { Services } from '../../core/services';
import { enqueue } from '../../core/tasks';
import { fromNow, NOW } from '../../db/columns';
import { invoiceRequests } from '../../db/schema/requests';
import { isRemindedByHand } from '../../ledger/invoices/reminding';
import { resolveWholesaler } from '../../ledger/wholesalers/directory';
import { isLoopback, type Settings } from '../../settings';
import { changeRequest, noteRequest, updateRequest, type RequestFields } from './change';
import { REACHED, sendRequestLetters } from './letter';
import { readRequest, type RequestRow } from './read';

const LINK_MS = LINK_DAYS * 86_400_000;
/** A resend this soon after the last, to the same address, is a second click. */
const SAME_RESEND_MS = 5_000;

const { delivery, sending, token, expiresAt, recipient, openedAt } = invoiceRequests;

/** A link to where the server happens to listen is of no use in mail that leaves this machine. */
export function checkLinksCanBeMailed({ SMTP_URL, PUBLIC_URL }: Settings): void {
  if (SMTP_URL && !isLoopback(SMTP_URL) && !PUBLIC_URL) throw new Refusal('public_url_missing');
}

/**
 * If `condition` holds: gives the request a live link, a new one in place of a dead one, and e-mails it or leaves it for
 * an operator to pass on. Resolves to whether it did.
 */
export async function dispatch(
  tx: Tx,
  settings: Settings,
  { id, wholesalerId }: Pick<RequestRow, 'id' | 'wholesalerId'>,
  condition: (to: string | null) => SQL | undefined,
): Promise<boolean> {
  const to = settings.SMTP_URL ? (await resolveWholesaler(tx, wholesalerId)).email : null;
  const fields: RequestFields = {
    token: sql`case when ${isLinkLive} then ${token} else ${newSecret()} end`,
    expiresAt: fromNow(LINK_MS),
    delivery: to ? 'sending' : 'by_hand',
    sending: sql`${sending} + 1`,
    recipient: to,
    failure: null,
  };
  const sent = await updateRequest(tx, id, fields, condition(to));
  if (sent && to)
    await enqueue(tx, sendRequestLetters, [{ requestId: id, sending: sent.sending, isFirst: !sent.askedAt }]);
  return !!sent;
}

/** Sends the same request again, to the address that the wholesaler has now. */
export async function resendRequest(services: Services, caller: Caller, id: string): Promise<InvoiceRequest> {
  checkLinksCanBeMailed(services.settings);
  const request = await readRequest(services, id);
  const isNoRepeat = (to: string | null): SQL => sql`(${recipient} = ${to} and (${delivery} = 'sending'
    or ${delivery} = 'sent' and ${sending} > 1 and ${expiresAt} > ${fromNow(LINK_MS - SAME_RESEND_MS)})) is not true`;
  await changeRequest(services, caller, id, (tx) => dispatch(tx, services.settings, request, isNoRepeat));
  return readRequest(services, id);
}

async function noteAndRead(
  services: Services,
  actor: Actor,
  id: string,
  fields: RequestFields,
  condition?: SQL,
): Promise<InvoiceRequest> {
  await noteRequest(services, actor, id, fields, condition);
  return readRequest(services, id);
}

/** Ends the link, and stops an e-mail that has not gone. What was asked stays asked. */
export function revokeLink(services: Services, caller: Caller, id: string): Promise<InvoiceRequest> {
  const stopped = sql`case ${delivery} when 'sending' then 'by_hand' else ${delivery} end`;
  return noteAndRead(services, caller, id, { expiresAt: fromNow(-1), delivery: stopped }, isLinkLive);
}

/** The operator's statement that she has passed the message on. */
export async function markHanded(services: Services, caller: Caller, id: string): Promise<InvoiceRequest> {
  const waitsForHer = and(inArray(delivery, ['by_hand', 'sending', 'undelivered']), isLinkLive);
  const request = await noteAndRead(services, caller, id, { ...REACHED, delivery: 'handed' }, waitsForHer);
  if (!request.isLinkLive) throw new Refusal('link_dead');
  return request;
}

/** The operator's statement that she has passed on the reminder that was due. */
export function markReminded(services: Services, caller: Caller, id: string): Promise<InvoiceRequest> {
  return noteAndRead(services, caller, id, { remindedAt: NOW, delivery: 'handed' }, isRemindedByHand());
}

export async function markOpened(services: Services, holder: LinkHolder): Promise<void> {
  const isNews = and(eq(invoiceRequests.id, holder.recordId), isNull(openedAt));
  if (await services.db.$count(invoiceRequests, isNews))
    await noteRequest(services, holder, holder.recordId, { ...REACHED, openedAt: NOW }, isNews);
}
