import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { deliveries } from '../../db/schema/mail';
import { shops } from '../../db/schema/shops';
import { tasks } from '../../db/schema/tasks';
import { invoiceLetter } from './invoiceLetter';
import { defineLetter } from './letters';
import { recordOutcome } from './outcomes';

/** Each try goes to the address that the shop has by then. */
export const sendDeliveries = defineLetter({
  name: 'e-mail an invoice',
  payload: z.object({ deliveryId: z.string() }),
  compose: async (services, { deliveryId }, senderDomain) => {
    const [delivery] = await services.db
      .select({ invoiceId: deliveries.invoiceId, revision: deliveries.revision, to: shops.invoiceEmail })
      .from(deliveries)
      .innerJoin(shops, eq(shops.id, deliveries.shopId))
      .where(and(eq(deliveries.id, deliveryId), eq(deliveries.state, 'pending')));
    const letter = delivery && (await invoiceLetter(services, delivery));
    return letter && { ...letter, to: delivery.to, messageId: `<invoice.${deliveryId}@${senderDomain}>` };
  },
  record: (services, { deliveryId }, sending) => recordOutcome(services, deliveryId, sending),
  returned: (services, { deliveryId }, { detail }) =>
    recordOutcome(services, deliveryId, { outcome: 'returned', detail }),
});

/** Joins a delivery to the task that sends it. */
export const itsTask = and(
  eq(tasks.kind, sendDeliveries.name),
  eq(tasks.payload, sql`jsonb_build_object('deliveryId', ${deliveries.id})`),
);
