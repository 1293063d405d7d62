// Lets a count over all shops be kept, and be redone for just those that changed, on any of several servers.
import { chunks } from '@flower/domain/lists';
import { sql, type SQL } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { perDatabase, rawRows, type Db } from '../db/database';
import { shops } from '../db/schema/shops';
import { shopStamps } from '../db/schema/stamps';
import type { Services } from './services';
import { sharedRun } from './sharedRun';

const SHOPS_AT_ONCE = 50;

function stamping(db: Db, which?: SQL) {
  const stamp = sql<number>`${sql.placeholder('stamp')}::int`.as('stamp');
  return db
    .insert(shopStamps)
    .select(db.select({ shopId: shops.id, stamp }).from(shops).where(which))
    .onConflictDoUpdate({ target: shopStamps.shopId, set: { stamp: sql`excluded.stamp` } });
}

const stampSome = perDatabase((db) =>
  stamping(db, sql`${shops.id} = any(${sql.placeholder('shopIds')}::uuid[])`).prepare('stamp_shops'),
);

/** Within a change that holds these shops' locks. */
export async function stampShops(tx: Db, shopIds: string[] | 'all'): Promise<void> {
  await (shopIds === 'all' ? stamping(tx) : stampSome(tx)).execute({ shopIds, stamp: randomInt(1, 2 ** 31) });
}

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
            select coalesce(json_object_agg(id, coalesce(stamp, 0)), '{}')
            from ${shops} left join ${shopStamps} on shop_id = id) end as stamps
          from (select concat((select count(*) from ${shops}), '/', sum(stamp)) as version from ${shopStamps}) whole`,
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
