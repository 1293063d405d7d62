import type { Role } from '@flower/domain/accounts';
import type { Page } from '@flower/domain/api';
import {
  otherSide,
  SERVICE_SENDER,
  type ChatMessage,
  type MessageQuery,
  type NewMessage,
  type Notice,
} from '@flower/domain/chat';
import { MESSAGE_NEW } from '@flower/domain/live';
import { Refusal } from '@flower/domain/problems';
import { messageText, type AboutReceipt } from '@flower/domain/receiptMessages';
import type { Receipt } from '@flower/domain/receipts';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { inScope } from '../../core/access';
import type { Caller } from '../../core/actors';
import { change, lockedShop, type Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import { keyset, pageRows } from '../../core/http/paging';
import { OPERATORS_ROOM, shopRoom } from '../../core/live/live';
import { attachPhoto } from '../../core/photos';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { messages } from '../../db/schema/chat';
import { receipts } from '../../db/schema/receipts';
import { findReceipt } from '../../ledger/receipts/read';
import { announceUnread, extendThread, threadOf } from './threads';

type MessageValues = typeof messages.$inferInsert;
type Subject = Omit<AboutReceipt, 'purchaseDate' | 'wholesalerName'>;

const receiptMentioned = defineEvent(['receipts']);
const newestFirst = keyset('desc', { seq: messages.seq });

export async function listMessages(db: Db, caller: Caller, query: MessageQuery): Promise<Page<ChatMessage>> {
  const ofReceipt = query.receiptId ? eq(messages.receiptId, query.receiptId) : undefined;
  const rows = await db
    .select({ ...getTableColumns(messages), foundId: receipts.id })
    .from(messages)
    .leftJoin(receipts, and(eq(receipts.id, messages.receiptId), eq(receipts.shopId, messages.shopId)))
    .where(and(inScope(messages.shopId, caller, query.shopId), ofReceipt, newestFirst.after(query.cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(pageRows(query));
  const marked = rows.map(({ foundId, ...message }) =>
    foundId === message.receiptId ? message : { ...message, isReceiptGone: true as const },
  );
  return newestFirst.page(marked, query);
}

async function appendMessage(tx: Tx, values: MessageValues): Promise<ChatMessage> {
  const { id: shopId } = lockedShop(tx, values.shopId);
  const message = (await tx.insert(messages).values(values).returning())[0]!;
  const reader: Role = otherSide(message.senderRole);
  const count = await extendThread(tx, message, reader);
  if (message.receiptId) await tx.emit(receiptMentioned);
  tx.afterCommit(({ live }) => {
    live.io.to([OPERATORS_ROOM, shopRoom(shopId)]).emit(MESSAGE_NEW, message);
    announceUnread(live, reader, { shopId, count });
  });
  return message;
}

function appendNotice(
  tx: Tx,
  values: Pick<MessageValues, 'shopId' | 'body' | 'about' | 'receiptId'>,
): Promise<ChatMessage> {
  return appendMessage(tx, { id: randomUUID(), senderId: SERVICE_SENDER, senderRole: 'operator', ...values });
}

/** Posts a notice from the care team, which stands or falls with the change. */
export function postNotice(tx: Tx, shopId: string, { ko, en }: Notice): Promise<ChatMessage> {
  return appendNotice(tx, { shopId, body: ko, about: { kind: 'notice', en } });
}

/** What ties a message to a receipt. */
export function linkTo(receipt: Receipt, subject: Subject): { receiptId: string; about: AboutReceipt } {
  const { id, purchaseDate, wholesalerName, unlistedWholesaler } = receipt;
  return { receiptId: id, about: { ...subject, purchaseDate, wholesalerName: wholesalerName ?? unlistedWholesaler } };
}

/** Its body is Korean, like every notice's. The app words it from `about` in her own language. */
export function postReceiptNotice(tx: Tx, receipt: Receipt, subject: Subject): Promise<ChatMessage> {
  const link = linkTo(receipt, subject);
  return appendNotice(tx, { shopId: receipt.shopId, body: messageText({ body: '', ...link }, 'ko'), ...link });
}

/** The message that the caller has already sent under this id, if any. */
export async function findRepeat(tx: Tx, caller: Caller, shopId: string, id: string): Promise<ChatMessage | undefined> {
  const [repeated] = await tx
    .select()
    .from(messages)
    .where(and(eq(messages.shopId, shopId), eq(messages.id, id)));
  if (repeated && repeated.senderId !== caller.userId) throw new Refusal('message_id_taken');
  return repeated;
}

export function appendOwnMessage(
  tx: Tx,
  caller: Caller,
  values: Omit<MessageValues, 'senderId' | 'senderRole'>,
): Promise<ChatMessage> {
  return appendMessage(tx, { ...values, senderId: caller.userId, senderRole: caller.role });
}

export async function sendMessage(services: Services, caller: Caller, input: NewMessage): Promise<ChatMessage> {
  const { id, body, attachmentUrl, receiptId } = input;
  const shopId = threadOf(caller, input.shopId);
  return change(services, caller, [shopId], async (tx) => {
    const repeated = await findRepeat(tx, caller, shopId, id);
    if (repeated) return repeated;
    if (attachmentUrl) await attachPhoto(tx, attachmentUrl, lockedShop(tx, shopId).ownerId, 'attachmentUrl');
    // Words about a receipt that has just gone are still delivered, with no link.
    const receipt = receiptId ? await findReceipt(tx, caller, receiptId) : undefined;
    const link = receipt?.shopId === shopId && linkTo(receipt, { kind: 'mention' });
    return appendOwnMessage(tx, caller, { id, shopId, body, attachmentUrl, ...link });
  });
}
