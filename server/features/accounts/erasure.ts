import { TOPICS } from '@flower/domain/live';
import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { SYSTEM } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import { dropUnusedPhotos } from '../../core/photos';
import type { Services } from '../../core/services';
import { defineTask } from '../../core/tasks';
import { closedAccounts, users } from '../../db/schema/accounts';
import { messages, threads } from '../../db/schema/chat';
import { photos } from '../../db/schema/media';
import { shops } from '../../db/schema/shops';
import { eraseSomeRecords } from '../../ledger/erasure';

const MESSAGES_PER_STEP = 500;
const PHOTOS_PER_STEP = 50;

const shopErased = defineEvent(TOPICS);

async function eraseSomeMessages(tx: Tx, shopId: string): Promise<boolean> {
  const { seq } = messages;
  const oldest = tx
    .select({ seq })
    .from(messages)
    .where(eq(messages.shopId, shopId))
    .orderBy(seq)
    .limit(MESSAGES_PER_STEP);
  await tx.delete(threads).where(eq(threads.shopId, shopId));
  return (await tx.delete(messages).where(inArray(seq, oldest)).returning({ seq })).length > 0;
}

/** Scan requests, and whatever else names the shop, go with its row. */
async function eraseShop(tx: Tx, userId: string): Promise<boolean> {
  const [erased] = await tx.delete(shops).where(eq(shops.ownerId, userId)).returning({ id: shops.id });
  if (erased) await tx.emit(shopErased);
  return erased !== undefined;
}

/** Resolves to whether any may be left. */
async function eraseSomePhotos(tx: Tx, userId: string): Promise<boolean> {
  const some = await tx
    .select({ url: photos.url })
    .from(photos)
    .where(eq(photos.ownerId, userId))
    .orderBy(photos.sha256)
    .limit(PHOTOS_PER_STEP);
  const urls = some.map(({ url }) => url);
  await dropUnusedPhotos(tx, inArray(photos.url, urls));
  return urls.length === PHOTOS_PER_STEP;
}

/** One short transaction on a closed account. Resolves to whether another is needed. */
export async function eraseStep(services: Services, userId: string): Promise<boolean> {
  const [shop] = await services.db.select({ id: shops.id }).from(shops).where(eq(shops.ownerId, userId));
  return change(services, SYSTEM, shop ? [shop.id] : [], async (tx) => {
    if (shop && ((await eraseSomeRecords(tx, shop.id)) || (await eraseSomeMessages(tx, shop.id)))) return true;
    // Holds off a photo or shop that was already on its way, either of which would keep the user's row from going.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    if ((await eraseShop(tx, userId)) || (await eraseSomePhotos(tx, userId))) return true;
    await tx.delete(users).where(eq(users.id, userId));
    return false;
  });
}

/** It names no account, so that no trace of one waits in the queue. */
export const eraseAccounts = defineTask({
  name: 'erase closed accounts',
  payload: z.object({}),
  maxTries: Infinity,
  async handle(services) {
    const closed = await services.db.select().from(closedAccounts);
    for (const { userId } of closed) {
      await eraseStep(services, userId);
      await services.giveWay();
    }
    return closed.length > 0 ? 'continue' : undefined;
  },
});
