import { chunks } from '@flower/domain/lists';
import { LISTED_FIELDS } from '@flower/domain/wholesalerDirectory';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Tx } from '../../core/change';
import { invoices } from '../../db/schema/invoices';
import { wholesalers } from '../../db/schema/wholesalers';
import { invoicesChanged } from '../../ledger/events';
import { followPartnership } from '../../ledger/invoices/wholesalerChanges';
import { nextDirectoryVersion, type WholesalerRow } from '../../ledger/wholesalers/directory';

const ROWS_PER_STATEMENT = 1000;
const AS_GIVEN = Object.fromEntries(
  Object.keys(getTableColumns(wholesalers))
    .filter((field) => field !== 'id')
    .map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
);

export interface WholesalerWrite {
  /** Left out for a new one. */
  before?: WholesalerRow;
  after: typeof wholesalers.$inferInsert;
}

const showsOnPhones = ({ before, after }: WholesalerWrite): boolean =>
  LISTED_FIELDS.some((field) => before?.[field] !== after[field]);

async function endPartnership(tx: Tx, id: string): Promise<void> {
  const waiting = await tx
    .selectDistinct({ shopId: invoices.shopId })
    .from(invoices)
    .where(and(eq(invoices.wholesalerId, id), eq(invoices.status, 'requested')));
  await followPartnership(tx, id);
  const shopIds = waiting.flatMap(({ shopId }) => shopId ?? []);
  // Every shop is locked, so an event would reach every phone.
  tx.afterCommit(({ live }) => live.changed(shopIds, invoicesChanged.topics));
}

/** Within `changeWholesalers`: writes whole rows. Phones hear only of those whose listing changes. */
export async function saveWholesalers(tx: Tx, writes: WholesalerWrite[]): Promise<void> {
  const listedIn = writes.some(showsOnPhones) ? await nextDirectoryVersion(tx) : undefined;
  const rows = writes.map((write) => (showsOnPhones(write) ? { ...write.after, listedIn } : write.after));
  for (const some of chunks(rows, ROWS_PER_STATEMENT)) {
    await tx.insert(wholesalers).values(some).onConflictDoUpdate({ target: wholesalers.id, set: AS_GIVEN });
  }
  for (const { before, after } of writes) {
    if (before?.isPartner && !after.isPartner) await endPartnership(tx, before.id);
  }
}
