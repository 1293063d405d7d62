import { Refusal } from '@flower/domain/problems';
import type { Wholesaler } from '@flower/domain/wholesalers';
import { eq, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { Actor } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { perDatabase, type Db } from '../../db/database';
import { wholesalers } from '../../db/schema/wholesalers';
import { directoryChanged, invoicesChanged } from '../events';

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

/** Runs a change to wholesalers that shops' receipts and invoices may refer to. */
export function changeWholesalers<Result>(
  services: Services,
  actor: Actor,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return change(services, actor, 'all', async (tx) => {
    await lockDirectory(tx);
    await tx.emit(directoryChanged);
    await tx.emit(invoicesChanged);
    return work(tx);
  });
}
