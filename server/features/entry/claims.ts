import { LEASE_MS, type EntryTask } from '@flower/domain/queue';
import { isWaiting } from '@flower/domain/receipts';
import { and, eq, gt, isNull, lte, ne, notInArray, or, sql, type SQL } from 'drizzle-orm';
import { isCaller, type Caller } from '../../core/actors';
import { on } from '../../core/events';
import type { Services } from '../../core/services';
import { fromNow, NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { receiptClaims, receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { receiptChanged, receiptSplit } from '../../ledger/events';
import { readReceipt } from '../../ledger/receipts/read';
import { isWaitingReceipt } from '../../ledger/receipts/states';

// A claim keeps a receipt from being handed to anyone else. It does not guard the save: the version does.

/** Joins a receipt to another operator's running claim on it. */
export function othersClaim(caller: Caller): SQL | undefined {
  return and(
    eq(receiptClaims.receiptId, receipts.id),
    gt(receiptClaims.expiresAt, NOW),
    ne(receiptClaims.tokenHash, caller.tokenHash),
  );
}

/** Takes or renews the claim on a waiting receipt. False if someone else has it or it waits no longer. */
async function claim(db: Db, caller: Caller, id: string): Promise<boolean> {
  const lease = { tokenHash: caller.tokenHash, operatorEmail: caller.email, expiresAt: fromNow(LEASE_MS) };
  const taken = await db
    .insert(receiptClaims)
    .select(
      sql`select ${receipts.id}, ${lease.tokenHash}, ${lease.operatorEmail}, ${lease.expiresAt}
          from ${receipts} where ${receipts.id} = ${id} and ${isWaitingReceipt} for key share`,
    )
    .onConflictDoUpdate({
      target: receiptClaims.receiptId,
      set: lease,
      setWhere: or(lte(receiptClaims.expiresAt, NOW), eq(receiptClaims.tokenHash, caller.tokenHash)),
    })
    .returning({ id: receiptClaims.receiptId });
  return taken.length > 0;
}

/** A claim ends with the wait. The rest of a split stays with whoever split it. */
export const claimReactions = [
  on(receiptChanged, async (tx, { before, after }) => {
    if (isWaiting(before) && !isWaiting(after))
      await tx.delete(receiptClaims).where(eq(receiptClaims.receiptId, after.id));
  }),
  on(receiptSplit, async (tx, { rest }) => isCaller(tx.actor) && claim(tx, tx.actor, rest.id)),
];

async function readTask(db: Db, caller: Caller, id: string): Promise<EntryTask> {
  const [context] = await db
    .select({ shopName: shops.name, heldBy: receiptClaims.operatorEmail })
    .from(receipts)
    .innerJoin(shops, eq(shops.id, receipts.shopId))
    .leftJoin(receiptClaims, and(isWaitingReceipt, othersClaim(caller)))
    .where(eq(receipts.id, id));
  return { ...found(context), receipt: await readReceipt(db, caller, id) };
}

const tellOperators = ({ live }: Services): void => live.changed([], ['queue']);

export async function openTask(services: Services, caller: Caller, id: string): Promise<EntryTask> {
  if (await claim(services.db, caller, id)) tellOperators(services);
  return readTask(services.db, caller, id);
}

/** Claims the oldest receipt that nobody else has. */
export async function nextTask(services: Services, caller: Caller, except: string[]): Promise<EntryTask | null> {
  const { db } = services;
  for (;;) {
    const [oldest] = await db
      .select({ id: receipts.id })
      .from(receipts)
      .leftJoin(receiptClaims, othersClaim(caller))
      .where(and(isWaitingReceipt, isNull(receiptClaims.receiptId), notInArray(receipts.id, except)))
      .orderBy(receipts.queuedAt, receipts.id)
      .limit(1);
    if (!oldest) return null;
    // Whoever loses a race for this one tries the next.
    if (!(await claim(db, caller, oldest.id))) continue;
    tellOperators(services);
    return readTask(db, caller, oldest.id);
  }
}

export async function releaseTask(services: Services, caller: Caller, id: string): Promise<void> {
  await services.db
    .delete(receiptClaims)
    .where(and(eq(receiptClaims.receiptId, id), eq(receiptClaims.tokenHash, caller.tokenHash)));
  tellOperators(services);
}
