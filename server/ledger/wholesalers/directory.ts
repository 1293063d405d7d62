import { RECEIPT_TOPICS } from '@flower/domain/live';
import { eq, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { lockAllShops } from '../../db/locks';
import { wholesalers } from '../../db/schema/wholesalers';
import type { Services } from '../../core/services';

export type WholesalerRow = typeof wholesalers.$inferSelect;

/** A list's optional wholesaler filter. A merged wholesaler's id finds the rows of the one that took its place. */
export function ofWholesaler(column: Column, id: string | Placeholder | undefined): SQL | undefined {
  return id
    ? eq(
        column,
        sql`(select coalesce(wholesaler.merged_into, wholesaler.id) from ${wholesalers} wholesaler where wholesaler.id = ${id})`,
      )
    : undefined;
}

/** Puts writers of the directory in a row, so that two cannot add the same wholesaler. Readers do not wait. */
export async function lockDirectory(tx: Db): Promise<void> {
  await tx.execute(sql`lock table ${wholesalers} in share row exclusive mode`);
}

/** Runs a change to wholesalers that shops' receipts and invoices may refer to, then tells every open screen. */
export async function changeWholesalers<Result>(
  { db, live }: Services,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const result = await db.transaction(async (tx) => {
    await lockAllShops(tx);
    await lockDirectory(tx);
    return work(tx);
  });
  live.changed('everyone', ['wholesalers', ...RECEIPT_TOPICS]);
  return result;
}
