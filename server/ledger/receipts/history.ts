import type { Page, PageQuery } from '@flower/domain/api';
import { recordedSchema, type ReceiptAction, type ReceiptChangeRecord } from '@flower/domain/history';
import type { ReceiptDetail } from '@flower/domain/receipts';
import { and, eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { isCaller, type Actor } from '../../core/actors';
import type { Tx } from '../../core/change';
import { keyset, pageRows } from '../../core/http/paging';
import type { Db } from '../../db/database';
import { receiptChanges } from '../../db/schema/receipts';

const newestFirst = keyset('desc', { id: receiptChanges.id });

/** Who made a change, as the history shows it. */
function actorName(actor: Actor): string {
  return isCaller(actor) ? actor.email : actor.role;
}

export async function recordChange(
  tx: Tx,
  action: ReceiptAction,
  before: ReceiptDetail,
  after: ReceiptDetail,
): Promise<void> {
  const old: Record<string, unknown> = recordedSchema.parse(before);
  const changed = Object.entries(recordedSchema.parse(after))
    .filter(([field, value]) => !isDeepStrictEqual(old[field], value))
    .map(([field, value]): [string, [unknown, unknown]] => [field, [old[field], value]]);
  if (changed.length === 0 && (action === 'corrected' || action === 'edited')) return;
  await tx
    .insert(receiptChanges)
    .values({ receiptId: after.id, actorEmail: actorName(tx.actor), action, changes: Object.fromEntries(changed) });
}

export async function listChanges(db: Db, receiptId: string, query: PageQuery): Promise<Page<ReceiptChangeRecord>> {
  const rows = await db
    .select()
    .from(receiptChanges)
    .where(and(eq(receiptChanges.receiptId, receiptId), newestFirst.after(query.cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(pageRows(query));
  return newestFirst.page(rows, query);
}
