import { TOPICS } from '@flower/domain/live';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import { sha256 } from '../../core/secrets';
import type { Services } from '../../core/services';
import { enqueue } from '../../core/tasks';
import { closedAccounts, resetCodes, sessions, users } from '../../db/schema/accounts';
import { deliveries } from '../../db/schema/mail';
import { shops } from '../../db/schema/shops';
import { NOW } from '../../db/columns';
import { shopClosed } from '../../ledger/events';
import { eraseAccounts, eraseStep } from './erasure';

/** Enough for a shop of some hundreds of receipts. */
const STEPS_IN_CALL = 30;

const accountClosed = defineEvent(TOPICS);

/** Ends her sign-ins and her waiting invoice mail, and frees her e-mail and registration number for a new account. */
async function closeAccount(tx: Tx, { userId, shopId, email }: Caller): Promise<void> {
  const closed = await tx.update(users).set({ email: userId, disabledAt: NOW }).where(eq(users.id, userId)).returning();
  if (closed.length === 0) return;
  await tx.insert(closedAccounts).values({ userId }).onConflictDoNothing();
  await tx.delete(sessions).where(eq(sessions.userId, userId));
  await tx.delete(resetCodes).where(eq(resetCodes.emailHash, sha256(email)));
  if (shopId) {
    await tx.update(shops).set({ status: 'rejected', accountantEmail: null }).where(eq(shops.id, shopId));
    await tx.delete(deliveries).where(eq(deliveries.shopId, shopId));
    await tx.emit(shopClosed, { shopId });
  }
  await enqueue(tx, eraseAccounts, [{}]);
  await tx.emit(accountClosed);
  tx.afterCommit(({ live }) => live.closeUser(userId));
}

/** Closes the account, and erases all but invoices that were closed or asked for. A task finishes a large shop. */
export async function deleteAccount(services: Services, caller: Caller): Promise<void> {
  await change(services, caller, caller.shopId ? [caller.shopId] : [], (tx) => closeAccount(tx, caller));
  try {
    for (let step = 0; step < STEPS_IN_CALL && (await eraseStep(services, caller.userId)); step++) {
      await services.giveWay();
    }
  } catch (err) {
    // She can no longer sign in to try again, and need not: the task does.
    services.log.error({ err }, 'erasing an account was left to its task');
  }
}
