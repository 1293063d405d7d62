import type { DeletionScope, Receipt } from '@flower/domain/receipts';

/** The ids that go with a receipt: both its halves and, with the purchase, those of `others` that are its copies. */
export function deletedWith({ id, otherHalf }: Receipt, scope: DeletionScope, others: Receipt[]): string[] {
  const paper = otherHalf ? [id, otherHalf.id] : [id];
  const copies = others.filter(({ duplicateOf }) => scope === 'purchase' && duplicateOf && paper.includes(duplicateOf));
  return [...paper, ...copies.map((copy) => copy.id)];
}
