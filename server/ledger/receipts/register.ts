import { Refusal } from '@flower/domain/problems';
import { sheetsOf, type NewReceipt, type Receipt } from '@flower/domain/receipts';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ownShopId } from '../../core/access';
import type { Caller } from '../../core/actors';
import { change, lockedShop, type Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { placeholders } from '../../db/columns';
import { perDatabase } from '../../db/database';
import { onViolation } from '../../db/results';
import { deletedReceipts, receipts } from '../../db/schema/receipts';
import { receiptAdded } from '../events';
import { resolveWholesaler } from '../wholesalers/directory';
import { findReceipt, readReceipt, receiptFields, type StoredReceipt } from './read';
import { addLaterSheets, attachSheets } from './sheets';

/** A receipt's wholesaler, with the tax type that the wholesaler presets. */
export async function wholesalerFields(
  tx: Tx,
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
      placeholders(
        'id',
        'shopId',
        'wholesalerId',
        'photoUrl',
        'purchaseDate',
        'taxType',
        'source',
        'scanRequestId',
        'note',
        'unlistedWholesaler',
      ),
    )
    .returning(receiptFields)
    .prepare('add_receipt'),
);

/** Adds a photographed receipt to a locked shop. The sender makes the id, so sending it again returns the same one. */
export async function addReceipt(
  tx: Tx,
  shopId: string,
  input: NewReceipt & Partial<Pick<Receipt, 'source' | 'scanRequestId'>>,
): Promise<Receipt> {
  lockedShop(tx, shopId);
  const existing = await findReceipt(tx, tx.actor, input.id);
  if (existing?.shopId === shopId) return existing;
  const [deleted] = await deletedById(tx).execute({ id: input.id });
  if (deleted) throw new Refusal(deleted.shopId === shopId ? 'receipt_deleted' : 'receipt_id_taken');

  const sheets = sheetsOf(input);
  await attachSheets(tx, shopId, sheets);
  const { source = 'camera', scanRequestId = null, note = null, unlistedWholesaler = null } = input;
  const wholesaler = await wholesalerFields(tx, input.wholesalerId);
  const [row] = await insertReceipt(tx)
    .execute({ ...input, ...wholesaler, shopId, source, scanRequestId, note, unlistedWholesaler })
    .catch(onViolation('receipts_pkey', 'receipt_id_taken'));
  await addLaterSheets(tx, input.id, sheets);
  const created = { ...row!, pageUrls: sheets.slice(1) };
  await tx.emit(receiptAdded, created);
  return created;
}

/** Makes a second receipt of some of a receipt's sheets. It waits in that one's place in the queue. */
export async function branchReceipt(
  tx: Tx,
  from: StoredReceipt,
  sheets: string[],
  { id = randomUUID(), ...fields }: Partial<typeof receipts.$inferInsert>,
): Promise<StoredReceipt> {
  if ((await deletedById(tx).execute({ id })).length > 0) throw new Refusal('receipt_id_taken');
  const { shopId, wholesalerId, unlistedWholesaler, note, purchaseDate, taxType, source, scanRequestId, queuedAt } =
    from;
  await tx
    .insert(receipts)
    .values({
      ...{ shopId, wholesalerId, unlistedWholesaler, note, purchaseDate, taxType, source, scanRequestId, queuedAt },
      ...fields,
      id,
      photoUrl: sheets[0]!,
    })
    .catch(onViolation('receipts_pkey', 'receipt_id_taken'));
  await addLaterSheets(tx, id, sheets);
  return readReceipt(tx, tx.actor, id);
}

export function registerReceipt(services: Services, caller: Caller, input: NewReceipt): Promise<Receipt> {
  const shopId = ownShopId(caller);
  return change(services, caller, [shopId], (tx) => addReceipt(tx, shopId, input));
}
