import type { Role } from '@flower/domain/accounts';
import type { Page, PageQuery } from '@flower/domain/api';
import { MESSAGE_NEW, otherSide, SERVICE_SENDER, type ChatMessage, type NewMessage } from '@flower/domain/chat';
import { Refusal } from '@flower/domain/problems';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { inScope } from '../../core/access';
import type { Caller } from '../../core/actors';
import { change, lockedShop, type Tx } from '../../core/change';
import { keyset, pageRows } from '../../core/http/paging';
import { OPERATORS_ROOM, shopRoom } from '../../core/live/live';
import { attachPhoto } from '../../core/photos';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { messages } from '../../db/schema/chat';
import { announceUnread, extendThread, threadOf } from './threads';

const newestFirst = keyset('desc', { seq: messages.seq });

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

async function appendMessage(tx: Tx, values: typeof messages.$inferInsert): Promise<ChatMessage> {
  const { id: shopId } = lockedShop(tx, values.shopId);
  const message = (await tx.insert(messages).values(values).returning())[0]!;
  const reader: Role = otherSide(message.senderRole);
  const count = await extendThread(tx, message, reader);
  tx.afterCommit(({ live }) => {
    live.io.to([OPERATORS_ROOM, shopRoom(shopId)]).emit(MESSAGE_NEW, message);
    announceUnread(live, reader, { shopId, count });
  });
  return message;
}

/** Posts a notice from the care team, which stands or falls with the change. */
export function postNotice(tx: Tx, shopId: string, body: string): Promise<ChatMessage> {
  return appendMessage(tx, { id: randomUUID(), shopId, senderId: SERVICE_SENDER, senderRole: 'operator', body });
}

export async function sendMessage(services: Services, caller: Caller, input: NewMessage): Promise<ChatMessage> {
  const shopId = threadOf(caller, input.shopId);
  return change(services, caller, [shopId], async (tx) => {
    const [repeated] = await tx
      .select()
      .from(messages)
      .where(and(eq(messages.shopId, shopId), eq(messages.id, input.id)));
    if (repeated?.senderId === caller.userId) return repeated;
    if (repeated) throw new Refusal('message_id_taken');
    if (input.attachmentUrl)
      await attachPhoto(tx, input.attachmentUrl, lockedShop(tx, shopId).ownerId, 'attachmentUrl');
    return appendMessage(tx, { ...input, shopId, senderId: caller.userId, senderRole: caller.role });
  });
}
