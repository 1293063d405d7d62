import { TOPICS } from '@flower/domain/live';
import { eq } from 'drizzle-orm';
import { lockShops } from '../../db/locks';
import { users } from '../../db/schema/accounts';
import { photos } from '../../db/schema/media';
import { receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { orphanInvoices } from '../../ledger/invoices/orphan';
import { dropUnusedPhotos } from '../../core/photos';
import type { Services } from '../../core/services';
import { removeDiscardedFiles } from '../../core/discard';
import type { Caller } from '../../core/sessions';

/** Removes all that an owner has, except her closed invoices. Chat, scan requests and deliveries go with the shop's row. */
export async function deleteAccount({ db, live, jobs }: Services, { userId, shopId }: Caller): Promise<void> {
  await db.transaction(async (tx) => {
    if (shopId) await lockShops(tx, [shopId]);
    // Holds off a new photo or shop, either of which would keep the user's row from going.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    if (shopId) {
      await orphanInvoices(tx, shopId);
      await tx.delete(receipts).where(eq(receipts.shopId, shopId));
    }
    await tx.delete(shops).where(eq(shops.ownerId, userId));
    await dropUnusedPhotos(tx, eq(photos.ownerId, userId));
    await tx.delete(users).where(eq(users.id, userId));
  });
  live.closeUser(userId);
  live.changed([], TOPICS);
  void jobs.wake(removeDiscardedFiles);
}
