import { PACE_DAYS, type EntryPace } from '@flower/domain/entryPace';
import { and, count, desc, eq, gt, sql } from 'drizzle-orm';
import { fromNow } from '../../db/columns';
import type { Db } from '../../db/database';
import { receiptChanges, receipts } from '../../db/schema/receipts';

/** Keeps the cost the same however busy the week was. */
const CHANGES_READ = 1000;

export async function readEntryPace(db: Db): Promise<EntryPace> {
  const { id, receiptId, action, at } = receiptChanges;
  const latest = db
    .select({ receiptId, action, at })
    .from(receiptChanges)
    .orderBy(desc(id))
    .limit(CHANGES_READ)
    .as('latest');
  const seconds = sql`extract(epoch from ${latest.at} - ${receipts.createdAt})`;
  const [pace] = await db
    .select({
      enteredCount: count(),
      medianSeconds: sql<number | null>`(percentile_cont(0.5) within group (order by ${seconds}))::int`,
    })
    .from(latest)
    .innerJoin(receipts, eq(receipts.id, latest.receiptId))
    .where(and(eq(latest.action, 'entered'), gt(latest.at, fromNow(-PACE_DAYS * 86_400_000))));
  return pace!;
}
