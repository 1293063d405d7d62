// Lets a count over all shops be kept, and be redone for just those that changed, on any of several servers.
import { chunks } from '@flower/domain/lists';
import { sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { placeholders } from '../db/columns';
import { perDatabase, rawRows, type Db } from '../db/database';
import { shops } from '../db/schema/shops';
import { ledgerStamp, shopStamps } from '../db/schema/stamps';
import type { Services } from './services';
import { sharedRun } from './sharedRun';

const SHOPS_AT_ONCE = 50;

const stampSome = perDatabase((db) => {
  const { shopIds, stamp } = placeholders('shopIds', 'stamp');
  const stamped = db
    .select({ shopId: shops.id, stamp: sql<number>`${stamp}::int`.as('stamp') })
    .from(shops)
    .where(sql`${shops.id} = any(${shopIds}::uuid[])`);
  return db
    .insert(shopStamps)
    .select(stamped)
    .onConflictDoUpdate({ target: shopStamps.shopId, set: { stamp: sql`excluded.stamp` } })
    .prepare('stamp_shops');
});

/** Within a change that holds these shops' locks. */
export async function stampShops(tx: Db, shopIds: string[] | 'all'): Promise<void> {
  const stamp = randomInt(1, 2 ** 31);
  if (shopIds !== 'all') await stampSome(tx).execute({ shopIds, stamp });
  else await tx.insert(ledgerStamp).values({ stamp }).onConflictDoUpdate({ target: ledgerStamp.only, set: { stamp } });
}

const commonStamp = sql`coalesce((select stamp from ${ledgerStamp}), 0)`;

/** Moves with each change that a shop's invoices may show. For a query that has left-joined `shopStamps`. */
export const shopStamp = sql<number>`coalesce(${shopStamps.stamp}, 0) # ${commonStamp}`;

/** Counts for these shops, or with null for the records that deleted shops have left. */
type Count<Row> = (shopIds: string[] | null) => Promise<Row[]>;

/** Returns a reader of every shop's rows, as of its call. It gives the same array for as long as no shop has changed. */
export function keptCount<Row extends { shopId: string | null }>(
  { db, giveWay }: Services,
  count: Count<Row>,
): () => Promise<Row[]> {
  let kept = { version: '', stamps: {} as Record<string, number>, rows: [] as Row[] };

  async function refresh(): Promise<Row[]> {
    const [now] = await rawRows<{ version: string; stamps: Record<string, number> | null }>(
      db,
      sql`select version, case when version <> ${kept.version} then (
            select coalesce(json_object_agg(id, ${shopStamp}), '{}')
            from ${shops} left join ${shopStamps} on shop_id = id) end as stamps
          from (select concat((select count(*) from ${shops}), '/', sum(stamp), '/', ${commonStamp}) as version
            from ${shopStamps}) whole`,
    );
    const { version, stamps } = now!;
    if (!stamps) return kept.rows;
    const isUnchanged = (shopId: string | null): boolean => shopId !== null && stamps[shopId] === kept.stamps[shopId];
    const parts = [kept.rows.filter(({ shopId }) => isUnchanged(shopId)), await count(null)];
    const changed = Object.keys(stamps).filter((shopId) => !isUnchanged(shopId));
    for (const [step, shopIds] of chunks(changed, SHOPS_AT_ONCE).entries()) {
      if (step > 0) await giveWay();
      parts.push(await count(shopIds));
    }
    kept = { version, stamps, rows: parts.flat() };
    return kept.rows;
  }

  return sharedRun(refresh);
}
