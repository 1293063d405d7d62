// How an attempt moves a delivery. The owner's letter and the accountant's copy go by the same rules.
import type { AttemptOutcome, DeliveryState } from '@flower/domain/mail';
import { eq, notInArray, type Column, type SQL } from 'drizzle-orm';
import { SYSTEM } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { deliveries, deliveryAttempts } from '../../db/schema/mail';
import { invoicesNoted } from '../../ledger/events';
import { isOurFault } from './blame';

export type DeliveryRow = typeof deliveries.$inferSelect;

export interface AttemptEnd {
  outcome: AttemptOutcome;
  detail: string;
  recipient?: string;
  isLastTry?: boolean;
}

export function stateAfter({ outcome, isLastTry }: AttemptEnd): DeliveryState {
  if (outcome === 'deferred') return isLastTry ? 'failed' : 'pending';
  return outcome === 'accepted' ? 'sent' : 'bounced';
}

/** A mail server may accept a message, and only then find our quota spent or our sender blocked. */
export function cameBackThroughUs({ outcome, detail }: AttemptEnd): boolean {
  return outcome === 'returned' && isOurFault(detail);
}

/** A bounce is final: it may overtake the note that the message was accepted, and may arrive twice. */
export function mayMove(state: Column, end: AttemptEnd): SQL {
  return end.outcome === 'deferred' ? eq(state, 'pending') : notInArray(state, ['bounced', stateAfter(end)]);
}

/** Runs `work` under the lock of the delivery's shop. Resolves to false if the delivery is gone. */
export async function changeDelivery(
  services: Services,
  id: string,
  work: (tx: Tx) => Promise<boolean>,
): Promise<boolean> {
  const [known] = await services.db.select({ shopId: deliveries.shopId }).from(deliveries).where(eq(deliveries.id, id));
  return known ? change(services, SYSTEM, [known.shopId], work) : false;
}

export async function addAttempt(
  tx: Tx,
  deliveryId: string,
  recipient: string,
  { outcome, detail }: AttemptEnd,
): Promise<void> {
  await tx.insert(deliveryAttempts).values({ deliveryId, recipient, outcome, detail });
  await tx.emit(invoicesNoted);
}
