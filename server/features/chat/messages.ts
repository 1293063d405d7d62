import type { Role } from '@flower/domain/accounts';
import type { Page, PageQuery } from '@flower/domain/api';
import { MESSAGE_NEW, otherSide, SERVICE_SENDER, type ChatMessage, type NewMessage } from '@flower/domain/chat';
import { Refusal } from '@flower/domain/problems';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../../core/sessions';
import type { Db } from '../../db/database';
import { lockShop } from '../../db/locks';
import { messages } from '../../db/schema/chat';
import { inScope } from '../../core/access';
import { keyset, pageRows } from '../../core/http/paging';
import { OPERATORS_ROOM, shopRoom, type Live } from '../../core/live/live';
import { attachPhoto } from '../../core/photos';
import type { Services } from '../../core/services';
import { announceUnread, extendThread, threadOf } from './threads';

const newestFirst = keyset('desc', { seq: messages.seq });

/** Tells both sides of a stored message. Call it after the commit. */
export type Announce = (live: Live) => void;

export async function listMessages(
  db: Db,
  caller: Caller,
  query: PageQuery & { shopId?: string },
): Promise<Page<ChatMessage>> {
  const rows = await db
    .select()
    .from(messages)
    .where(and(inScope(messages.shopId, caller, query.shopId), newestFirst.after(query.cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(pageRows(query));
  return newestFirst.page(rows, query);
}

/** The caller holds the shop's lock. */
async function appendMessage(
  tx: Db,
  values: typeof messages.$inferInsert,
): Promise<{ message: ChatMessage; announce: Announce }> {
  const message = (await tx.insert(messages).values(values).returning())[0]!;
  const { shopId } = message;
  const reader: Role = otherSide(message.senderRole);
  const count = await extendThread(tx, message, reader);
  return {
    message,
    announce: (live) => {
      live.io.to([OPERATORS_ROOM, shopRoom(shopId)]).emit(MESSAGE_NEW, message);
      announceUnread(live, reader, { shopId, count });
    },
  };
}

/** Posts a notice from the care team inside the caller's transaction. */
export async function postNotice(tx: Db, shopId: string, body: string): Promise<Announce> {
  await lockShop(tx, shopId);
  const notice = { id: randomUUID(), shopId, senderId: SERVICE_SENDER, senderRole: 'operator' as const, body };
  return (await appendMessage(tx, notice)).announce;
}

export async function sendMessage({ db, live }: Services, caller: Caller, input: NewMessage): Promise<ChatMessage> {
  const shopId = threadOf(caller, input.shopId);
  const sent = await db.transaction(async (tx): Promise<{ message: ChatMessage; announce?: Announce }> => {
    const { ownerId } = await lockShop(tx, shopId);
    const [repeated] = await tx
      .select()
      .from(messages)
      .where(and(eq(messages.shopId, shopId), eq(messages.id, input.id)));
    if (repeated?.senderId === caller.userId) return { message: repeated };
    if (repeated) throw new Refusal('message_id_taken');
    if (input.attachmentUrl) await attachPhoto(tx, caller, input.attachmentUrl, ownerId, 'attachmentUrl');
    return appendMessage(tx, { ...input, shopId, senderId: caller.userId, senderRole: caller.role });
  });
  sent.announce?.(live);
  return sent.message;
}
