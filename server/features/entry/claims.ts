import { LEASE_MS, type EntryTask, type NextTaskReply } from '@flower/domain/queue';
import { isUnderReview, isWaiting, type Receipt } from '@flower/domain/receipts';
import { and, eq, gt, isNull, lte, not, notInArray, or, sql, type SQL } from 'drizzle-orm';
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
import { isQueuedReceipt } from '../../ledger/receipts/states';

// A claim keeps a receipt from being handed to anyone else. It does not guard the save: the version does.

/** One window of an operator's sign-in. */
export type Claimant = Caller & { tab?: string };

function isOwnClaim({ tokenHash, tab }: Claimant): SQL {
  return sql`(${receiptClaims.tokenHash} = ${tokenHash} and ${receiptClaims.tab} is not distinct from ${tab ?? null})`;
}

/** Joins a receipt to someone else's running claim on it. */
export function othersClaim(claimant: Claimant): SQL | undefined {
  return and(eq(receiptClaims.receiptId, receipts.id), gt(receiptClaims.expiresAt, NOW), not(isOwnClaim(claimant)));
}

/** Takes or renews the claim on a queued receipt. False if someone else has it or it has left the queue. */
async function claim(db: Db, claimant: Claimant, id: string): Promise<boolean> {
  const lease = {
    tokenHash: claimant.tokenHash,
    operatorEmail: claimant.email,
    expiresAt: fromNow(LEASE_MS),
    tab: claimant.tab ?? null,
  };
  const taken = await db
    .insert(receiptClaims)
    .select(
      sql`select ${receipts.id}, ${lease.tokenHash}, ${lease.operatorEmail}, ${lease.expiresAt}, ${lease.tab}::uuid
          from ${receipts} where ${receipts.id} = ${id} and ${isQueuedReceipt} for key share`,
    )
    .onConflictDoUpdate({
      target: receiptClaims.receiptId,
      set: lease,
      setWhere: or(lte(receiptClaims.expiresAt, NOW), isOwnClaim(claimant)),
    })
    .returning({ id: receiptClaims.receiptId });
  return taken.length > 0;
}

const isQueued = (receipt: Receipt): boolean => isWaiting(receipt) || isUnderReview(receipt);

/** A claim ends with the wait. The rest of a split stays with whoever split it, in the same window. */
export const claimReactions = [
  on(receiptChanged, async (tx, { before, after }) => {
    if (isQueued(before) && !isQueued(after))
      await tx.delete(receiptClaims).where(eq(receiptClaims.receiptId, after.id));
  }),
  on(receiptSplit, async (tx, { rest }) => {
    if (!isCaller(tx.actor)) return;
    const [held] = await tx
      .select()
      .from(receiptClaims)
      .where(and(eq(receiptClaims.receiptId, rest.otherHalf!.id), eq(receiptClaims.tokenHash, tx.actor.tokenHash)));
    await claim(tx, { ...tx.actor, tab: held?.tab ?? undefined }, rest.id);
  }),
];

async function readTask(db: Db, claimant: Claimant, id: string): Promise<EntryTask> {
  const [context] = await db
    .select({ shopName: shops.name, heldBy: receiptClaims.operatorEmail })
    .from(receipts)
    .innerJoin(shops, eq(shops.id, receipts.shopId))
    .leftJoin(receiptClaims, and(isQueuedReceipt, othersClaim(claimant)))
    .where(eq(receipts.id, id));
  return { ...found(context), receipt: await readReceipt(db, claimant, id) };
}

const tellOperators = ({ live }: Services): void => live.changed([], ['queue']);

export async function openTask(services: Services, claimant: Claimant, id: string): Promise<EntryTask> {
  if (await claim(services.db, claimant, id)) tellOperators(services);
  return readTask(services.db, claimant, id);
}

async function msUntilClaimLapses(db: Db, claimant: Claimant): Promise<number | undefined> {
  const [first] = await db
    .select({ ms: sql`ceil(extract(epoch from min(${receiptClaims.expiresAt}) - now()) * 1000)`.mapWith(Number) })
    .from(receipts)
    .innerJoin(receiptClaims, othersClaim(claimant))
    .where(isQueuedReceipt);
  return first?.ms ?? undefined;
}

/** Claims the oldest receipt that nobody else has. */
export async function nextTask(services: Services, claimant: Claimant, except: string[]): Promise<NextTaskReply> {
  const { db } = services;
  for (;;) {
    const [oldest] = await db
      .select({ id: receipts.id })
      .from(receipts)
      .leftJoin(receiptClaims, othersClaim(claimant))
      .where(and(isQueuedReceipt, isNull(receiptClaims.receiptId), notInArray(receipts.id, except)))
      .orderBy(receipts.queuedAt, receipts.id)
      .limit(1);
    if (!oldest) return { task: null, retryAfterMs: await msUntilClaimLapses(db, claimant) };
    // Whoever loses a race for this one tries the next.
    if (!(await claim(db, claimant, oldest.id))) continue;
    tellOperators(services);
    return { task: await readTask(db, claimant, oldest.id) };
  }
}

export async function releaseTask(services: Services, claimant: Claimant, id: string): Promise<void> {
  await services.db.delete(receiptClaims).where(and(eq(receiptClaims.receiptId, id), isOwnClaim(claimant)));
  tellOperators(services);
}
