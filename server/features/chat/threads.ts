import type { Role } from '@flower/domain/accounts';
import type { Page } from '@flower/domain/api';
import {
  otherSide,
  type ChatMessage,
  type ReadMark,
  type Thread,
  type ThreadQuery,
  type ThreadRead,
  type ThreadUnread,
} from '@flower/domain/chat';
import { MESSAGE_READ, THREAD_UNREAD } from '@flower/domain/live';
import { Refusal } from '@flower/domain/problems';
import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { inScope, scopedShopId } from '../../core/access';
import type { Caller } from '../../core/actors';
import { change, lockedShop, type Tx } from '../../core/change';
import { keyset, pageRows } from '../../core/http/paging';
import { OPERATORS_ROOM, shopRoom, type Live } from '../../core/live/live';
import type { Services } from '../../core/services';
import { NOW, sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { messages, threads } from '../../db/schema/chat';
import { shops } from '../../db/schema/shops';

const UNREAD_BY = { owner: 'unreadByOwner', operator: 'unreadByTeam' } as const;
const latestFirst = keyset('desc', { lastSeq: threads.lastSeq });
const unreadFirst = keyset('desc', { unreadCount: threads.unreadByTeam, lastSeq: threads.lastSeq });

/** The shop whose thread an event is about: an owner's own, or the one that an operator names. */
export function threadOf(caller: Caller, requested: string | null | undefined): string {
  const shopId = scopedShopId(caller, requested ?? undefined);
  if (!shopId) throw new Refusal('required', { field: 'shopId' });
  return shopId;
}

export function announceUnread(live: Live, reader: Role, unread: ThreadUnread): void {
  live.io.to(reader === 'owner' ? shopRoom(unread.shopId) : OPERATORS_ROOM).emit(THREAD_UNREAD, unread);
}

/** Notes a new message in its thread, and returns how many its reader now has unread. */
export async function extendThread(tx: Tx, { shopId, seq }: ChatMessage, reader: Role): Promise<number> {
  const unread = UNREAD_BY[reader];
  const [thread] = await tx
    .insert(threads)
    .values({ shopId, lastSeq: seq, [unread]: 1 })
    .onConflictDoUpdate({ target: threads.shopId, set: { lastSeq: seq, [unread]: sql`${threads[unread]} + 1` } })
    .returning();
  return thread![unread];
}

/** Marks the other side's messages as read. The care team reads as one. */
export async function markRead(services: Services, caller: Caller, mark: ReadMark): Promise<void> {
  const { live } = services;
  const shopId = threadOf(caller, mark.shopId);
  const unread = UNREAD_BY[caller.role];
  const { marked, count } = await change(services, caller, [shopId], async (tx) => {
    lockedShop(tx, shopId);
    const marked = await tx
      .update(messages)
      .set({ readAt: NOW })
      .where(
        and(
          eq(messages.shopId, shopId),
          isNull(messages.readAt),
          eq(messages.senderRole, otherSide(caller.role)),
          mark.upTo === undefined ? undefined : lte(messages.seq, mark.upTo),
        ),
      )
      .returning({ seq: messages.seq, readAt: messages.readAt });
    const [thread] = await tx
      .update(threads)
      .set({ [unread]: sql`${threads[unread]} - ${marked.length}` })
      .where(eq(threads.shopId, shopId))
      .returning();
    return { marked, count: thread?.[unread] ?? 0 };
  });
  if (marked[0]) {
    const upTo = marked.reduce((last, { seq }) => Math.max(last, seq), 0);
    const read: ThreadRead = { shopId, readerRole: caller.role, upTo, readAt: marked[0].readAt! };
    live.io.to([OPERATORS_ROOM, shopRoom(shopId)]).emit(MESSAGE_READ, read);
  }
  announceUnread(live, caller.role, { shopId, count });
}

/** An owner's unread messages, or the care team's over all threads. */
export async function countUnread(db: Db, caller: Caller): Promise<{ count: number }> {
  const [total] = await db
    .select({ count: sumOf(threads[UNREAD_BY[caller.role]]) })
    .from(threads)
    .where(inScope(threads.shopId, caller));
  return total!;
}

export async function listThreads(db: Db, query: ThreadQuery): Promise<Page<Thread>> {
  const order = query.unreadFirst ? unreadFirst : latestFirst;
  const rows = await db
    .select({
      shopId: threads.shopId,
      shopName: shops.name,
      shopBizRegNo: shops.bizRegNo,
      shopStatus: shops.status,
      unreadCount: threads.unreadByTeam,
      lastSeq: threads.lastSeq,
      lastMessage: messages,
    })
    .from(threads)
    .innerJoin(shops, eq(shops.id, threads.shopId))
    .innerJoin(messages, eq(messages.seq, threads.lastSeq))
    .where(order.after(query.cursor))
    .orderBy(...order.orderBy)
    .limit(pageRows(query));
  return order.page(rows, query);
}
