import { asc, inArray, sql } from 'drizzle-orm';
import type { Db } from './database';
import { found } from './results';
import { shops } from './schema/shops';

const LEDGER_LOCK = 1;

/**
 * Every transaction that changes a shop's receipts or invoices takes this first, which puts those changes in a row.
 * Returns the shops that still exist.
 */
export async function lockShops(tx: Db, shopIds: string[]): Promise<{ id: string; ownerId: string }[]> {
  return tx
    .select({ id: shops.id, ownerId: shops.ownerId })
    .from(shops)
    .where(
      sql`(select pg_advisory_xact_lock_shared(${sql.raw(String(LEDGER_LOCK))})) is not null and ${inArray(shops.id, shopIds)}`,
    )
    .orderBy(asc(shops.id))
    .for('no key update');
}

export async function lockShop(tx: Db, shopId: string): Promise<{ id: string; ownerId: string }> {
  return found((await lockShops(tx, [shopId]))[0]);
}

/** Waits for every holder of a shop's lock and keeps new ones out, for a change that crosses shops. */
export async function lockAllShops(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${LEDGER_LOCK})`);
}
