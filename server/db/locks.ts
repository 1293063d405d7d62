import { asc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { perDatabase, type Db } from './database';
import { found } from './results';
import { shops } from './schema/shops';

const LEDGER_LOCK = 1;

type LockedShop = { id: string; ownerId: string };

function locking(tx: Db, which: SQL) {
  return tx
    .select({ id: shops.id, ownerId: shops.ownerId })
    .from(shops)
    .where(sql`(select pg_advisory_xact_lock_shared(${sql.raw(String(LEDGER_LOCK))})) is not null and ${which}`)
    .orderBy(asc(shops.id))
    .for('no key update');
}

/**
 * Every transaction that changes a shop's receipts or invoices takes this first, which puts those changes in a row.
 * Returns the shops that still exist.
 */
export async function lockShops(tx: Db, shopIds: string[]): Promise<LockedShop[]> {
  return locking(tx, inArray(shops.id, shopIds));
}

const lockOne = perDatabase((tx) => locking(tx, eq(shops.id, sql.placeholder('shopId'))).prepare('lock_shop'));

export async function lockShop(tx: Db, shopId: string): Promise<LockedShop> {
  return found((await lockOne(tx).execute({ shopId }))[0]);
}

/** Waits for every holder of a shop's lock and keeps new ones out, for a change that crosses shops. */
export async function lockAllShops(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${LEDGER_LOCK})`);
}
