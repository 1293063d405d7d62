import { RECEIPT_TOPICS } from '@flower/domain/live';
import { Refusal } from '@flower/domain/problems';
import type { NewReceipt, Receipt } from '@flower/domain/receipts';
import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../../core/sessions';
import { placeholders } from '../../db/columns';
import { perDatabase, type Db } from '../../db/database';
import { lockShop } from '../../db/locks';
import { onViolation } from '../../db/results';
import { deletedReceipts, receipts } from '../../db/schema/receipts';
import { ownShopId } from '../../core/access';
import { attachPhoto } from '../../core/photos';
import type { Services } from '../../core/services';
import { resolveWholesaler } from '../../features/wholesalers/wholesalers';
import { findReceipt, receiptFields } from './read';

/** A receipt's wholesaler, with the tax type that the wholesaler presets. */
export async function wholesalerFields(
  tx: Db,
  wholesalerId: string | null | undefined,
): Promise<Pick<Receipt, 'wholesalerId' | 'taxType'>> {
  const wholesaler = wholesalerId ? await resolveWholesaler(tx, wholesalerId) : undefined;
  return { wholesalerId: wholesaler?.id ?? null, taxType: wholesaler?.defaultTaxType ?? 'exempt' };
}

const deletedById = perDatabase((tx) =>
  tx
    .select()
    .from(deletedReceipts)
    .where(eq(deletedReceipts.id, sql.placeholder('id')))
    .prepare('deleted_receipt'),
);

const insertReceipt = perDatabase((tx) =>
  tx
    .insert(receipts)
    .values(
      placeholders('id', 'shopId', 'wholesalerId', 'photoUrl', 'purchaseDate', 'taxType', 'source', 'scanRequestId'),
    )
    .returning(receiptFields)
    .prepare('add_receipt'),
);

/** Adds a photographed receipt to a locked shop. The sender makes the id, so sending it again returns the same one. */
export async function addReceipt(
  tx: Db,
  caller: Caller,
  shop: { id: string; ownerId: string },
  input: NewReceipt & Partial<Pick<Receipt, 'source' | 'scanRequestId'>>,
): Promise<Receipt> {
  const existing = await findReceipt(tx, caller, input.id);
  if (existing?.shopId === shop.id) return existing;
  const [deleted] = await deletedById(tx).execute({ id: input.id });
  if (deleted) throw new Refusal(deleted.shopId === shop.id ? 'receipt_deleted' : 'receipt_id_taken');

  await attachPhoto(tx, caller, input.photoUrl, shop.ownerId);
  const { source = 'camera', scanRequestId = null } = input;
  const [created] = await insertReceipt(tx)
    .execute({ ...input, ...(await wholesalerFields(tx, input.wholesalerId)), shopId: shop.id, source, scanRequestId })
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
