// A duplicate always names an original that is counted or waiting, so that no purchase is left uncounted and unseen.
import { Refusal } from '@flower/domain/problems';
import { isCounted, isLive, type Receipt } from '@flower/domain/receipts';
import { probableDuplicates } from '@flower/domain/duplicates';
import { inArray } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { receipts } from '../../db/schema/receipts';
import { applyChange, BACK_IN_QUEUE } from './change';
import { findLookalikes } from './lookalikes';
import { findReceipt, paperIds, readPaper, readReceipt } from './read';

async function resembledReceipt(tx: Tx, copy: Receipt): Promise<Receipt | undefined> {
  const lookalikes = (await findLookalikes(tx, copy, copy))
    .filter(({ shopId }) => shopId === copy.shopId)
    .map((other) => ({ ...other, toldApart: false }));
  if (isCounted(copy)) return probableDuplicates(lookalikes, copy.totalAmount)[0];
  // With no total to go by, a visit tells only if it left one paper.
  const papers = new Set(lookalikes.map(({ id, paperId }) => paperId ?? id));
  return lookalikes.find(({ samePhoto }) => samePhoto || papers.size === 1);
}

/** The id of the receipt that this one duplicates: the one named, or else the one that it resembles. */
export async function findOriginal(tx: Tx, copy: Receipt, namedId: string | null): Promise<string> {
  const original = namedId ? await findReceipt(tx, tx.actor, namedId) : await resembledReceipt(tx, copy);
  if (original?.shopId !== copy.shopId || !isLive(original) || paperIds(copy).includes(original.id)) {
    throw new Refusal('no_original', { field: 'duplicateOf' });
  }
  return original.id;
}

export async function passCopies(tx: Tx, fromIds: string[], originalId: string): Promise<void> {
  await tx.update(receipts).set({ duplicateOf: originalId }).where(inArray(receipts.duplicateOf, fromIds));
}

/** When originals stop counting, their oldest copy returns to the queue and becomes the original of the rest. */
export async function promoteCopy(tx: Tx, originalIds: string[]): Promise<void> {
  const [oldest] = await tx
    .select({ id: receipts.id })
    .from(receipts)
    .where(inArray(receipts.duplicateOf, originalIds))
    .orderBy(receipts.createdAt)
    .limit(1);
  if (!oldest) return;
  for (const half of await readPaper(tx, tx.actor, await readReceipt(tx, tx.actor, oldest.id))) {
    await applyChange(tx, half, { action: 'requeued', fields: BACK_IN_QUEUE });
  }
  await passCopies(tx, originalIds, oldest.id);
}
