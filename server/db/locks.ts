import { asc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { perDatabase, type Db } from './database';
import { shops } from './schema/shops';

const LEDGER_LOCK = 1;

export interface LockedShop {
  id: string;
  ownerId: string;
}

function locking(tx: Db, which: SQL) {
  return tx
    .select({ id: shops.id, ownerId: shops.ownerId })
    .from(shops)
    .where(sql`(select pg_advisory_xact_lock_shared(${sql.raw(String(LEDGER_LOCK))})) is not null and ${which}`)
    .orderBy(asc(shops.id))
    .for('no key update');
}

const lockOne = perDatabase((tx) => locking(tx, eq(shops.id, sql.placeholder('shopId'))).prepare('lock_shop'));

/** Puts the changes to these shops in a row. Returns the shops that still exist. */
export async function lockShops(tx: Db, shopIds: string[]): Promise<LockedShop[]> {
  if (shopIds.length === 0) return [];
  return shopIds.length === 1 ? lockOne(tx).execute({ shopId: shopIds[0] }) : locking(tx, inArray(shops.id, shopIds));
}

/** Waits for every holder of a shop's lock and keeps new ones out, for a change that crosses shops. */
export async function lockAllShops(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${LEDGER_LOCK})`);
}
