import { TOPICS } from '@flower/domain/live';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import { change } from '../../core/change';
import { defineEvent } from '../../core/events';
import { dropUnusedPhotos } from '../../core/photos';
import type { Services } from '../../core/services';
import { users } from '../../db/schema/accounts';
import { photos } from '../../db/schema/media';
import { shops } from '../../db/schema/shops';
import { orphanInvoices } from '../../ledger/invoices/orphan';

const accountDeleted = defineEvent(TOPICS);

/** Removes all that an owner has, except her closed invoices. Chat, scan requests and deliveries go with the shop's row. */
export function deleteAccount(services: Services, caller: Caller): Promise<void> {
  const { userId, shopId } = caller;
  return change(services, caller, shopId ? [shopId] : [], async (tx) => {
    // Holds off a new photo or shop, either of which would keep the user's row from going.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    if (shopId) await orphanInvoices(tx, shopId);
    await tx.delete(shops).where(eq(shops.ownerId, userId));
    await dropUnusedPhotos(tx, eq(photos.ownerId, userId));
    await tx.delete(users).where(eq(users.id, userId));
    await tx.emit(accountDeleted);
    tx.afterCommit(({ live }) => live.closeUser(userId));
  });
}
