import { RECEIPT_TOPICS } from '@flower/domain/live';
import { Refusal } from '@flower/domain/problems';
import type { Wholesaler } from '@flower/domain/wholesalers';
import { eq, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { Actor } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import type { Services } from '../../core/services';
import { perDatabase, type Db } from '../../db/database';
import { directoryVersions, wholesalers } from '../../db/schema/wholesalers';
import { directoryChanged } from '../events';

export type WholesalerRow = typeof wholesalers.$inferSelect;

/** Operators' screens follow at once. An owner's receipts and reports show a new name when they are next read. */
const wholesalersEdited = defineEvent(['wholesalers', ...RECEIPT_TOPICS], 'operators');

/**
 * A list's optional wholesaler filter. A merged wholesaler's id and the kept one's find the same rows, including those
 * that a merge has yet to move.
 */
export function ofWholesaler(column: Column, id: string | Placeholder | undefined): SQL | undefined {
  if (!id) return undefined;
  const keptId = sql`(select coalesce(named.merged_into, named.id) from ${wholesalers} named where named.id = ${id})`;
  return sql`${column} = any(array(
    select same.id from ${wholesalers} same where same.id = ${keptId} or same.merged_into = ${keptId}))`;
}

const wholesalerById = perDatabase((db) =>
  db
    .select()
    .from(wholesalers)
    .where(eq(wholesalers.id, sql.placeholder('id')))
    .prepare('wholesaler'),
);

export async function findWholesaler(db: Db, id: string): Promise<WholesalerRow | undefined> {
  return (await wholesalerById(db).execute({ id }))[0];
}

/** The wholesaler that an id stands for today: a merged wholesaler's id leads to the one that took its place. */
export async function resolveWholesaler(db: Db, id: string, field = 'wholesalerId'): Promise<Wholesaler> {
  const row = await findWholesaler(db, id);
  if (!row) throw new Refusal('unknown_wholesaler', { field });
  return row.mergedInto ? resolveWholesaler(db, row.mergedInto) : row;
}

/** Puts writers of the directory in a row, so that two cannot add the same wholesaler. Readers do not wait. */
export async function lockDirectory(tx: Tx): Promise<void> {
  await tx.execute(sql`lock table ${wholesalers} in share row exclusive mode`);
}

/** Under `lockDirectory`: the `listedIn` for the rows that phones are now told to fetch. */
export async function nextDirectoryVersion(tx: Tx): Promise<number> {
  await tx.emit(directoryChanged);
  return (await tx.insert(directoryVersions).values({}).returning())[0]!.number;
}

/** Runs a change to wholesalers that shops' receipts and invoices may refer to. */
export function changeWholesalers<Result>(
  services: Services,
  actor: Actor,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return change(services, actor, 'all', async (tx) => {
    await lockDirectory(tx);
    await tx.emit(wholesalersEdited);
    return work(tx);
  });
}
