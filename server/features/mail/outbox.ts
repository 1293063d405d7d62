import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { deliveries } from '../../db/schema/mail';
import { shops } from '../../db/schema/shops';
import { tasks } from '../../db/schema/tasks';
import { loadInvoiceContent } from '../../ledger/invoices/content';
import { invoiceEmail } from '../../templates/invoiceEmail';
import { invoicePdf } from '../documents/pdfs';
import { messageIdOf } from './bounces';
import { defineLetter } from './letters';
import { recordOutcome } from './outcomes';

/** Each try goes to the address that the shop has by then. */
export const sendDeliveries = defineLetter({
  name: 'e-mail an invoice',
  payload: z.object({ deliveryId: z.string() }),
  compose: async ({ db, store }, { deliveryId }, senderDomain) => {
    const [delivery] = await db
      .select({ invoiceId: deliveries.invoiceId, revision: deliveries.revision, to: shops.invoiceEmail })
      .from(deliveries)
      .innerJoin(shops, eq(shops.id, deliveries.shopId))
      .where(and(eq(deliveries.id, deliveryId), eq(deliveries.state, 'pending')));
    const invoice = delivery && (await loadInvoiceContent(db, delivery.invoiceId));
    if (!invoice || invoice.revision !== delivery.revision) return undefined;
    const pdf = await invoicePdf(store, invoice);
    return {
      ...invoiceEmail(invoice),
      to: delivery.to,
      messageId: messageIdOf(deliveryId, senderDomain),
      attachments: [{ filename: pdf.name, contentType: pdf.type, content: pdf.body }],
    };
  },
  record: (services, { deliveryId }, sending) => recordOutcome(services, deliveryId, sending),
});

/** Joins a delivery to the task that sends it. */
export const itsTask = and(
  eq(tasks.kind, sendDeliveries.name),
  eq(tasks.payload, sql`jsonb_build_object('deliveryId', ${deliveries.id})`),
);
