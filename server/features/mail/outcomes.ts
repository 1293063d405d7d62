import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import type { Services } from '../../core/services';
import { deliveries } from '../../db/schema/mail';
import { loadInvoiceContent, type InvoiceContent } from '../../ledger/invoices/content';
import { setEmailed } from '../../ledger/invoices/emailed';
import { copyToAccountant } from './accountantCopies';
import {
  addAttempt,
  cameBackThroughUs,
  changeDelivery,
  mayMove,
  stateAfter,
  type AttemptEnd,
  type DeliveryRow,
} from './attempts';

export const invoiceBounced = defineEvent<{
  shopId: string;
  invoice: InvoiceContent;
  recipient: string;
  isOurs: boolean;
}>(['invoices']);

/** Returns the invoice to `issued`, unless a revision or a later delivery has overtaken this one. */
async function bounceInvoice(tx: Tx, delivery: DeliveryRow, end: AttemptEnd): Promise<void> {
  const { invoiceId, shopId, recipient } = delivery;
  const later = and(
    eq(deliveries.invoiceId, invoiceId),
    eq(deliveries.revision, delivery.revision),
    gt(deliveries.position, delivery.position),
  );
  if (await tx.$count(deliveries, and(later, inArray(deliveries.state, ['sent', 'bounced'])))) return;
  const invoice = await loadInvoiceContent(tx, invoiceId);
  if (invoice?.revision !== delivery.revision) return;
  await setEmailed(tx, delivery, false);
  await tx.emit(invoiceBounced, { shopId, invoice, recipient, isOurs: cameBackThroughUs(end) });
}

/** Records how an attempt ended, and moves the delivery and its invoice. Returns whether anything was recorded. */
export function recordOutcome(services: Services, deliveryId: string, end: AttemptEnd): Promise<boolean> {
  return changeDelivery(services, deliveryId, async (tx) => {
    const state = stateAfter(end);
    const [delivery] = await tx
      .update(deliveries)
      .set({ state, recipient: end.recipient })
      .where(and(eq(deliveries.id, deliveryId), mayMove(deliveries.state, end)))
      .returning();
    if (!delivery) return false;
    if (state === 'sent') {
      await setEmailed(tx, delivery, true);
      await copyToAccountant(tx, delivery);
    }
    if (state === 'bounced') await bounceInvoice(tx, delivery, end);
    await addAttempt(tx, deliveryId, delivery.recipient, end);
    return true;
  });
}
