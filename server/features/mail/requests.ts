import { moveObstacle } from '@flower/domain/invoiceRules';
import { Refusal } from '@flower/domain/problems';
import { and, eq, inArray } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Services } from '../../core/services';
import { enqueue } from '../../core/tasks';
import { NOW } from '../../db/columns';
import { invoices } from '../../db/schema/invoices';
import { deliveries } from '../../db/schema/mail';
import { shops } from '../../db/schema/shops';
import { tasks } from '../../db/schema/tasks';
import { wholesalers } from '../../db/schema/wholesalers';
import { invoicesNoted } from '../../ledger/events';
import { changeInvoices } from '../../ledger/invoices/change';
import { latestDeliveryState } from '../../ledger/invoices/stages';
import { checkMailServer } from './mailer';
import { itsTask, sendDeliveries } from './outbox';

/**
 * Queues each invoice that is neither on its way nor, unless `resend` is set, already sent. Returns the refusal of each
 * that cannot be e-mailed, by id. The shops' locks make two requests at once queue one delivery.
 */
export async function requestEmails(
  services: Services,
  caller: Caller,
  ids: string[],
  resend: boolean,
): Promise<Map<string, Refusal>> {
  checkMailServer(services.settings);
  const refusals = new Map(ids.map((id) => [id, new Refusal('not_found')]));

  await changeInvoices(services, caller, ids, async (tx) => {
    const { id, revision, status, closedAt } = invoices;
    const rows = await tx
      .select({
        invoice: { id, revision, status, closedAt },
        shop: { shopId: shops.id, recipient: shops.invoiceEmail },
        isPartner: wholesalers.isPartner,
        state: latestDeliveryState,
      })
      .from(invoices)
      .innerJoin(wholesalers, eq(wholesalers.id, invoices.wholesalerId))
      .leftJoin(shops, eq(shops.id, invoices.shopId))
      .where(inArray(id, ids));

    const queue: (typeof deliveries.$inferInsert)[] = [];
    const waiting: string[] = [];
    for (const { invoice, shop, isPartner, state } of rows) {
      const obstacle = moveObstacle({ ...invoice, isPartner, orphaned: !shop }, 'email');
      if (obstacle) {
        refusals.set(invoice.id, new Refusal(obstacle));
        continue;
      }
      refusals.delete(invoice.id);
      if (state === 'pending') waiting.push(invoice.id);
      else if (resend || state !== 'sent') queue.push({ invoiceId: invoice.id, revision: invoice.revision, ...shop! });
    }

    if (queue.length > 0) {
      await enqueue(
        tx,
        sendDeliveries,
        await tx.insert(deliveries).values(queue).returning({ deliveryId: deliveries.id }),
      );
    }
    if (resend) {
      await tx
        .update(tasks)
        .set({ runAt: NOW })
        .from(deliveries)
        .where(and(itsTask, inArray(deliveries.invoiceId, waiting)));
      tx.afterCommit(({ jobs }) => void jobs.wake(sendDeliveries));
    }
    await tx.emit(invoicesNoted);
  });
  return refusals;
}
