import { UNREADABLE_ITEM } from '@flower/domain/entry';
import { isCounted, type ReceiptDetail } from '@flower/domain/receipts';
import { matchKey } from '@flower/domain/text';
import { and, eq, inArray, notExists } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import { boughtLines, shopSpellings } from '../../db/schema/items';

/** Apart from the receipts' topics, so that a photo sent from the market does not fetch the price book again. */
const pricesChanged = defineEvent(['prices']);

const LEAST_QUANTITY = 0.001;

function linesOf(receipt: ReceiptDetail): (typeof boughtLines.$inferInsert & { name: string })[] {
  const { id: receiptId, shopId, purchaseDate, createdAt: registeredAt, taxType } = receipt;
  return receipt.lines
    .map(({ itemName, unit, quantity, amount, printedAmount }, position) => ({
      ...{ receiptId, position, shopId, purchaseDate, registeredAt, unit },
      name: itemName,
      spelling: matchKey(itemName),
      wholesalerId: receipt.wholesalerId!,
      quantity: quantity !== null && quantity >= LEAST_QUANTITY && amount > 0 ? quantity : 0,
      paidTenths: printedAmount === null ? amount * (taxType === 'taxable' ? 11 : 10) : printedAmount * 10,
    }))
    .filter(({ spelling }) => spelling !== matchKey(UNREADABLE_ITEM));
}

/** Takes out what a receipt had put in, and the spellings that only it used. */
export async function forgetReceipt(tx: Tx, receipt: ReceiptDetail): Promise<void> {
  if (!isCounted(receipt)) return;
  const { shopId, spelling } = shopSpellings;
  const spellings = linesOf(receipt).map((line) => line.spelling);
  const uses = tx
    .select()
    .from(boughtLines)
    .where(and(eq(boughtLines.shopId, shopId), eq(boughtLines.spelling, spelling)));
  await tx.delete(boughtLines).where(eq(boughtLines.receiptId, receipt.id));
  await tx.delete(shopSpellings).where(and(eq(shopId, receipt.shopId), inArray(spelling, spellings), notExists(uses)));
  await tx.emit(pricesChanged);
}

export async function followReceipt(
  tx: Tx,
  { before, after }: Record<'before' | 'after', ReceiptDetail>,
): Promise<void> {
  await forgetReceipt(tx, before);
  const lines = isCounted(after) ? linesOf(after) : [];
  if (lines.length === 0) return;
  await tx.insert(boughtLines).values(lines);
  await tx.insert(shopSpellings).values(lines).onConflictDoNothing();
  await tx.emit(pricesChanged);
}
