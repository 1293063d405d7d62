// A merge takes effect in the directory at once, and moves records one shop at a time. Any change to a shop first
// moves that shop's, so nothing is ever written to half-merged records.
import type { ReceiptAction } from '@flower/domain/history';
import { Refusal } from '@flower/domain/problems';
import { mergedWholesaler, type RunningMerge, type Wholesaler } from '@flower/domain/wholesalers';
import { and, count, eq, inArray, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { SYSTEM, type Caller } from '../core/actors';
import { change, shopsLocked, type Tx } from '../core/change';
import { defineEvent, on } from '../core/events';
import type { Services } from '../core/services';
import { defineTask, enqueue, type TaskResult } from '../core/tasks';
import { NOW } from '../db/columns';
import { perDatabase, type Db } from '../db/database';
import { found } from '../db/results';
import { invoices } from '../db/schema/invoices';
import { receiptChanges, receipts } from '../db/schema/receipts';
import { pendingMerges, wholesalers } from '../db/schema/wholesalers';
import { invoicesChanged } from './events';
import { beginInvoiceMerge, mergeInvoices } from './invoices/wholesalerChanges';
import { flagMergeDuplicates } from './receipts/rechecks';
import { changeWholesalers, findWholesaler, nextDirectoryVersion, resolveWholesaler } from './wholesalers/directory';

const RECORDED_AS: ReceiptAction = 'merged';
/** A merge of up to this many shops is complete when its call returns. */
const SHOPS_WITHIN_CALL = 50;

const mergeAdvanced = defineEvent(['wholesalers'], 'operators');

const takePending = perDatabase((db) =>
  db
    .delete(pendingMerges)
    .where(sql`${pendingMerges.shopId} = any(${sql.placeholder('shopIds')}::uuid[])`)
    .returning()
    .prepare('take_pending_merges'),
);

async function moveRecords(tx: Tx, shopIds: string[], fromId: string, actorEmail: string): Promise<void> {
  const from = found(await findWholesaler(tx, fromId));
  const into = await resolveWholesaler(tx, from.mergedInto!);
  await mergeInvoices(tx, fromId, into.id, shopIds);
  // The version stays: an entry that is being typed against the old id still saves, to the right wholesaler.
  const moved = await tx
    .update(receipts)
    .set({ wholesalerId: into.id, updatedAt: NOW })
    .where(and(inArray(receipts.shopId, shopIds), eq(receipts.wholesalerId, fromId)))
    .returning({ id: receipts.id });
  const movedIds = moved.map(({ id }) => id);
  const changes = JSON.stringify({ wholesalerName: [from.name, into.name] });
  await tx.execute(sql`
    insert into ${receiptChanges} (receipt_id, actor_email, action, changes)
    select unnest(${sql.param(movedIds)}::uuid[]), ${actorEmail}, ${RECORDED_AS}, ${changes}::text::jsonb`);
  await flagMergeDuplicates(tx, movedIds);
  await tx.emit(invoicesChanged);
  await tx.emit(mergeAdvanced);
}

export const mergeLockedShops = on(shopsLocked, async (tx) => {
  const shopIds = tx.shops.map(({ id }) => id);
  const pending = await takePending(tx).execute({ shopIds });
  for (const [fromId, actorEmail] of new Map(pending.map((row) => [row.fromId, row.actorEmail]))) {
    await moveRecords(tx, shopIds, fromId, actorEmail);
  }
});

async function mergeStep(services: Services, { fromId }: { fromId: string }): Promise<TaskResult> {
  const [next] = await services.db.select().from(pendingMerges).where(eq(pendingMerges.fromId, fromId)).limit(1);
  if (!next) return;
  // Locking the shop is what moves its records.
  await change(services, SYSTEM, [next.shopId], async () => undefined);
  return 'continue';
}

export const merging = defineTask({
  name: 'merge wholesalers',
  payload: z.object({ fromId: z.string() }),
  handle: mergeStep,
});

async function beginMerge(tx: Tx, caller: Caller, fromId: string, intoId: string): Promise<Wholesaler> {
  const from = found(await findWholesaler(tx, fromId));
  const into = await resolveWholesaler(tx, intoId, 'intoId');
  if (from.mergedInto === into.id) return into;
  if (from.mergedInto) throw new Refusal('wholesaler_merged');
  const kept = mergedWholesaler(from, into);
  const mergedEarlier = tx
    .select({ id: wholesalers.id })
    .from(wholesalers)
    .where(inArray(wholesalers.mergedInto, [fromId, kept.id]));
  if (await tx.$count(pendingMerges, inArray(pendingMerges.fromId, mergedEarlier))) throw new Refusal('merge_running');
  await beginInvoiceMerge(tx, fromId, kept.id);

  const listedIn = await nextDirectoryVersion(tx);
  await tx
    .update(wholesalers)
    .set({ ...kept, listedIn })
    .where(eq(wholesalers.id, kept.id));
  await tx
    .update(wholesalers)
    .set({ mergedInto: kept.id, listedIn })
    .where(or(eq(wholesalers.id, fromId), eq(wholesalers.mergedInto, fromId)));
  await tx.execute(sql`
    insert into ${pendingMerges} (shop_id, from_id, actor_email)
    select shop_id, ${fromId}::uuid, ${caller.email} from (
      select shop_id from ${receipts} where wholesaler_id = ${fromId}
      union select shop_id from ${invoices} where wholesaler_id = ${fromId} and shop_id is not null) concerned`);
  await enqueue(tx, merging, [{ fromId }]);
  return kept;
}

/** Moves a wholesaler's receipts and invoices to another, which its id stands for from then on. Safe to repeat. */
export async function mergeWholesalers(
  services: Services,
  caller: Caller,
  fromId: string,
  intoId: string,
): Promise<Wholesaler> {
  const kept = await changeWholesalers(services, caller, (tx) => beginMerge(tx, caller, fromId, intoId));
  if ((await services.db.$count(pendingMerges, eq(pendingMerges.fromId, fromId))) <= SHOPS_WITHIN_CALL) {
    while ((await mergeStep(services, { fromId })) === 'continue') await services.giveWay();
  }
  return kept;
}

export function listRunningMerges(db: Db): Promise<RunningMerge[]> {
  const kept = alias(wholesalers, 'kept');
  return db
    .select({ fromId: wholesalers.id, fromName: wholesalers.name, intoName: kept.name, shopsLeft: count() })
    .from(pendingMerges)
    .innerJoin(wholesalers, eq(wholesalers.id, pendingMerges.fromId))
    .innerJoin(kept, eq(kept.id, wholesalers.mergedInto))
    .groupBy(wholesalers.id, kept.id);
}
