import { RECEIPT_TOPICS } from '@flower/domain/live';
import { Refusal } from '@flower/domain/problems';
import type { NewReceipt, Receipt } from '@flower/domain/receipts';
import { eq } from 'drizzle-orm';
import type { Caller } from '../accounts/sessions';
import type { Db } from '../db/database';
import { lockShop } from '../db/locks';
import { onViolation } from '../db/results';
import { deletedReceipts, receipts } from '../db/schema/receipts';
import { ownShopId } from '../http/access';
import { attachPhoto } from '../media/photos';
import type { Services } from '../services';
import { resolveWholesaler } from '../wholesalers/wholesalers';
import { findReceipt, receiptFields } from './read';

/** A receipt's stall, with the tax type that the stall presets. */
export async function stallFields(
  tx: Db,
  wholesalerId: string | null | undefined,
): Promise<Pick<Receipt, 'wholesalerId' | 'taxType'>> {
  const stall = wholesalerId ? await resolveWholesaler(tx, wholesalerId) : undefined;
  return { wholesalerId: stall?.id ?? null, taxType: stall?.defaultTaxType ?? 'exempt' };
}

/** Adds a photographed receipt to a locked shop. The sender makes the id, so sending it again returns the same one. */
export async function addReceipt(
  tx: Db,
  caller: Caller,
  shop: { id: string; ownerId: string },
  input: NewReceipt & Partial<Pick<Receipt, 'source' | 'scanRequestId'>>,
): Promise<Receipt> {
  const existing = await findReceipt(tx, caller, input.id);
  if (existing?.shopId === shop.id) return existing;
  const [deleted] = await tx.select().from(deletedReceipts).where(eq(deletedReceipts.id, input.id));
  if (deleted) throw new Refusal(deleted.shopId === shop.id ? 'receipt_deleted' : 'receipt_id_taken');

  await attachPhoto(tx, caller, input.photoUrl, shop.ownerId);
  const [created] = await tx
    .insert(receipts)
    .values({ ...input, ...(await stallFields(tx, input.wholesalerId)), shopId: shop.id })
    .returning(receiptFields)
    .catch(onViolation('receipts_pkey', 'receipt_id_taken'));
  return created!;
}

export async function registerReceipt({ db, live }: Services, caller: Caller, input: NewReceipt): Promise<Receipt> {
  const receipt = await db.transaction(async (tx) =>
    addReceipt(tx, caller, await lockShop(tx, ownShopId(caller)), input),
  );
  live.changed(receipt.shopId, RECEIPT_TOPICS);
  return receipt;
}
