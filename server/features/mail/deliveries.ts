import type { Delivery } from '@flower/domain/mail';
import { and, asc, desc, eq } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import type { Db } from '../../db/database';
import { deliveries, deliveryAttempts } from '../../db/schema/mail';
import { tasks } from '../../db/schema/tasks';
import { itsTask } from './outbox';

/** Their tasks then find nothing to send. */
export async function cancelDeliveries(tx: Tx, invoiceId: string): Promise<void> {
  await tx
    .update(deliveries)
    .set({ state: 'cancelled' })
    .where(and(eq(deliveries.invoiceId, invoiceId), eq(deliveries.state, 'pending')));
}

/** The deliveries of every revision, newest first. */
export async function listDeliveries(db: Db, invoiceId: string): Promise<Delivery[]> {
  const rows = await db
    .select({ delivery: deliveries, attempt: deliveryAttempts, runAt: tasks.runAt })
    .from(deliveries)
    .leftJoin(tasks, itsTask)
    .leftJoin(deliveryAttempts, eq(deliveryAttempts.deliveryId, deliveries.id))
    .where(eq(deliveries.invoiceId, invoiceId))
    .orderBy(desc(deliveries.position), asc(deliveryAttempts.id));

  const listed: Delivery[] = [];
  for (const { delivery, attempt, runAt } of rows) {
    const nextAttemptAt = delivery.state === 'pending' ? runAt : null;
    if (listed.at(-1)?.id !== delivery.id) listed.push({ ...delivery, nextAttemptAt, attempts: [] });
    if (attempt) listed.at(-1)!.attempts.push(attempt);
  }
  return listed;
}
