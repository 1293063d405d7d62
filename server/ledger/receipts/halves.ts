import type { Receipt } from '@flower/domain/receipts';
import { and, eq, ne } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { receipts } from '../../db/schema/receipts';

/**
 * Ends a split whose other half is rejected or deleted, since this receipt then stands for the whole paper and a
 * retake of the other would be a duplicate. Returns whether the receipt is whole.
 */
export async function endBrokenSplit(tx: Tx, { id, shopId, paperId }: Receipt): Promise<boolean> {
  if (!paperId) return true;
  const halves = and(eq(receipts.shopId, shopId), eq(receipts.paperId, paperId));
  if (await tx.$count(receipts, and(halves, ne(receipts.id, id), ne(receipts.status, 'rejected')))) return false;
  await tx.update(receipts).set({ paperId: null }).where(halves);
  return true;
}
