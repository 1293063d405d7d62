import { moveObstacle } from '@flower/domain/invoiceRules';
import { Refusal } from '@flower/domain/problems';
import { and, eq, inArray } from 'drizzle-orm';
import { NOW } from '../../db/columns';
import { invoices } from '../../db/schema/invoices';
import { deliveries } from '../../db/schema/mail';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { lockInvoices } from '../../ledger/invoices/change';
import type { Services } from '../../core/services';
import { latestDeliveryState } from './deliveries';
import { checkMailServer } from './mailer';
import { sendDeliveries } from './outbox';

/**
 * Queues each invoice that is neither on its way nor, unless `resend` is set, already sent. Returns the refusal of each
 * that cannot be e-mailed, by id. The shops' locks make two requests at once queue one delivery.
 */
export async function requestEmails(services: Services, ids: string[], resend: boolean): Promise<Map<string, Refusal>> {
  checkMailServer(services.settings);
  const refusals = new Map(ids.map((id) => [id, new Refusal('not_found')]));

  const shopIds = await services.db.transaction(async (tx) => {
    const locked = await lockInvoices(tx, ids);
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

    if (queue.length > 0) await tx.insert(deliveries).values(queue);
    if (resend) {
      const inBackOff = and(inArray(deliveries.invoiceId, waiting), eq(deliveries.state, 'pending'));
      await tx.update(deliveries).set({ nextAttemptAt: NOW }).where(inBackOff);
    }
    return locked;
  });

  services.live.changed(shopIds, ['invoices']);
  void services.jobs.wake(sendDeliveries);
  return refusals;
}
