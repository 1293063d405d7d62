import { COUNTED_STATUSES, type Receipt } from '@flower/domain/receipts';
import { and, eq, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Tx } from '../../core/change';
import { NOW } from '../../db/columns';
import { distinctReceipts, receipts } from '../../db/schema/receipts';
import { isCountedReceipt } from './states';

const twin = alias(receipts, 'twin');
type Side = typeof receipts | typeof twin;

const paperOf = (side: Side): SQL => sql`coalesce(${side.paperId}, ${side.id})`;
const paperTotal = (side: Side): SQL =>
  sql`coalesce((select sum(half.total_amount) from ${receipts} half where half.paper_id = ${side.paperId}), ${side.totalAmount})`;

/** Two counted papers of one shop, wholesaler, date and total that nobody has told apart. */
const areTwins = and(
  eq(twin.shopId, receipts.shopId),
  eq(twin.wholesalerId, receipts.wholesalerId),
  eq(twin.purchaseDate, receipts.purchaseDate),
  isCountedReceipt,
  inArray(twin.status, [...COUNTED_STATUSES]),
  sql`${paperOf(twin)} <> ${paperOf(receipts)}`,
  sql`(${twin.totalAmount} = ${receipts.totalAmount} or ${paperTotal(twin)} = ${paperTotal(receipts)})`,
  sql`not exists (select from ${distinctReceipts} told where told.receipt_id = ${receipts.id} and told.other_id = ${twin.id})`,
);

/**
 * Once these receipts have joined others under one wholesaler and date, puts before the operators the later of each
 * two that became probable duplicates. Returns how many were queued.
 */
export async function flagMergeDuplicates(tx: Tx, movedIds: string[]): Promise<number> {
  const moved = sql`${sql.param(movedIds)}::uuid[]`;
  const isLater = sql`(${receipts.createdAt}, ${receipts.id}) > (${twin.createdAt}, ${twin.id})`;
  const later = tx
    .select({ id: sql`case when ${isLater} then ${receipts.id} else ${twin.id} end` })
    .from(receipts)
    .innerJoin(twin, areTwins)
    .where(sql`${receipts.id} = any(${moved}) and ${twin.id} <> all(${moved})`);
  const queued = await tx
    .update(receipts)
    .set({ recheck: sql`coalesce(${receipts.recheck}, 'duplicate')`, queuedAt: NOW })
    .where(inArray(receipts.id, later))
    .returning({ id: receipts.id });
  return queued.length;
}

/** Takes out of the queue the probable duplicates whose twin was this receipt, which has since gone or changed. */
export async function dropSpentRechecks(tx: Tx, { shopId, purchaseDate }: Receipt): Promise<void> {
  const twins = tx.select({ id: twin.id }).from(twin).where(areTwins);
  await tx
    .update(receipts)
    .set({ recheck: null })
    .where(
      and(
        eq(receipts.shopId, shopId),
        eq(receipts.purchaseDate, purchaseDate),
        eq(receipts.recheck, 'duplicate'),
        notExists(twins),
      ),
    );
}
