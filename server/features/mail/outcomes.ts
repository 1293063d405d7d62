import type { AttemptOutcome, DeliveryState } from '@flower/domain/mail';
import { and, eq, gt, inArray, notInArray } from 'drizzle-orm';
import { SYSTEM } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import type { Services } from '../../core/services';
import { deliveries, deliveryAttempts } from '../../db/schema/mail';
import { invoicesNoted } from '../../ledger/events';
import { loadInvoiceContent, type InvoiceContent } from '../../ledger/invoices/content';
import { setEmailed } from '../../ledger/invoices/emailed';

const MAX_DETAIL = 500;

export const invoiceBounced = defineEvent<{ shopId: string; invoice: InvoiceContent; recipient: string }>(['invoices']);

interface AttemptEnd {
  outcome: AttemptOutcome;
  detail: string;
  recipient?: string;
  isLastTry?: boolean;
}

function stateAfter({ outcome, isLastTry }: AttemptEnd): DeliveryState {
  if (outcome === 'deferred') return isLastTry ? 'failed' : 'pending';
  return outcome === 'accepted' ? 'sent' : 'bounced';
}

/** Returns the invoice to `issued`, unless a revision or a later delivery has overtaken this one. */
async function bounceInvoice(tx: Tx, delivery: typeof deliveries.$inferSelect): Promise<void> {
  const { invoiceId, shopId, recipient } = delivery;
  const later = and(eq(deliveries.invoiceId, invoiceId), gt(deliveries.position, delivery.position));
  if (await tx.$count(deliveries, and(later, inArray(deliveries.state, ['sent', 'bounced'])))) return;
  const invoice = await loadInvoiceContent(tx, invoiceId);
  if (invoice?.revision !== delivery.revision) return;
  await setEmailed(tx, delivery, false);
  await tx.emit(invoiceBounced, { shopId, invoice, recipient });
}

/**
 * Records how an attempt ended and moves the delivery and its invoice. A bounce is final: it may overtake the note that
 * the message was accepted, and may arrive twice. Returns whether anything was recorded.
 */
export async function recordOutcome(services: Services, deliveryId: string, end: AttemptEnd): Promise<boolean> {
  const itself = eq(deliveries.id, deliveryId);
  const [known] = await services.db.select({ shopId: deliveries.shopId }).from(deliveries).where(itself);
  if (!known) return false;
  return change(services, SYSTEM, [known.shopId], async (tx) => {
    const { outcome, recipient } = end;
    const state = stateAfter(end);
    const mayMove =
      outcome === 'deferred' ? eq(deliveries.state, 'pending') : notInArray(deliveries.state, ['bounced', state]);
    const [delivery] = await tx.update(deliveries).set({ state, recipient }).where(and(itself, mayMove)).returning();
    if (!delivery) return false;
    if (state === 'sent') await setEmailed(tx, delivery, true);
    if (state === 'bounced') await bounceInvoice(tx, delivery);

    const detail = end.detail
      .slice(0, MAX_DETAIL)
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
      .trim();
    await tx.insert(deliveryAttempts).values({ deliveryId, recipient: delivery.recipient, outcome, detail });
    await tx.emit(invoicesNoted);
    return true;
  });
}
