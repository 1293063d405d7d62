import type { Delivery, DeliveryState } from '@flower/domain/mail';
import { and, asc, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { deliveries, deliveryAttempts } from '../../db/schema/mail';

/** For a query on `invoices`: the state of the current revision's latest delivery, or null. */
export const latestDeliveryState = sql<DeliveryState | null>`(
  select d.state from ${deliveries} d
  where d.invoice_id = ${invoices}.id and d.revision = ${invoices}.revision
  order by d.position desc limit 1
)`;

/** For the transaction that revises an invoice. */
export async function cancelDeliveries(tx: Db, invoiceId: string): Promise<void> {
  await tx
    .update(deliveries)
    .set({ state: 'cancelled' })
    .where(and(eq(deliveries.invoiceId, invoiceId), eq(deliveries.state, 'pending')));
}

/** The deliveries of every revision, newest first. */
export async function listDeliveries(db: Db, invoiceId: string): Promise<Delivery[]> {
  const rows = await db
    .select({ delivery: deliveries, attempt: deliveryAttempts })
    .from(deliveries)
    .leftJoin(deliveryAttempts, eq(deliveryAttempts.deliveryId, deliveries.id))
    .where(eq(deliveries.invoiceId, invoiceId))
    .orderBy(desc(deliveries.position), asc(deliveryAttempts.id));

  const listed: Delivery[] = [];
  for (const { delivery, attempt } of rows) {
    const nextAttemptAt = delivery.state === 'pending' ? delivery.nextAttemptAt : null;
    if (listed.at(-1)?.id !== delivery.id) listed.push({ ...delivery, nextAttemptAt, attempts: [] });
    if (attempt) listed.at(-1)!.attempts.push(attempt);
  }
  return listed;
}
