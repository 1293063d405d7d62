import type { AttemptOutcome } from '@flower/domain/mail';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import { postNotice, type Announce } from '../chat/messages';
import { fromNow, NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { lockShops } from '../../db/locks';
import { invoices } from '../../db/schema/invoices';
import { deliveries, deliveryAttempts } from '../../db/schema/mail';
import { loadInvoiceContents } from '../../ledger/invoices/content';
import type { Services } from '../../core/services';
import { bounceNotice } from '../../templates/invoiceEmail';

export type DeliveryRow = typeof deliveries.$inferSelect;

/** With the delays below, a little under three days. */
export const MAX_TRIES = 80;
const FIRST_DELAY_MS = 5_000;
const LONGEST_DELAY_MS = 3_600_000;
const MAX_DETAIL = 500;

export function retryDelay(tries: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (tries - 1), LONGEST_DELAY_MS);
}

const itsRevision = ({ invoiceId, revision }: DeliveryRow) =>
  and(eq(invoices.id, invoiceId), eq(invoices.revision, revision));

/** Returns the invoice to `issued` and tells its owner, unless a revision or a later delivery has overtaken this one. */
async function bounceInvoice(tx: Db, delivery: DeliveryRow): Promise<Announce | undefined> {
  const later = and(eq(deliveries.invoiceId, delivery.invoiceId), gt(deliveries.position, delivery.position));
  if (await tx.$count(deliveries, and(later, inArray(deliveries.state, ['sent', 'bounced'])))) return undefined;
  const [invoice] = await loadInvoiceContents(tx, itsRevision(delivery));
  if (!invoice) return undefined;
  await tx.update(invoices).set({ status: 'issued', emailedAt: null }).where(itsRevision(delivery));
  return postNotice(tx, delivery.shopId, bounceNotice(invoice, delivery.recipient));
}

/**
 * Records how an attempt ended and moves the delivery and its invoice. A bounce is final: it may overtake the note that
 * the message was accepted, and may arrive twice. Returns whether anything was recorded; the caller tells open screens.
 */
export async function recordOutcome(
  { db, live }: Services,
  delivery: DeliveryRow,
  outcome: AttemptOutcome,
  reply: string,
): Promise<boolean> {
  let announce: Announce | undefined;
  const recorded = await db.transaction(async (tx) => {
    await lockShops(tx, [delivery.shopId]);
    const itself = eq(deliveries.id, delivery.id);

    if (outcome === 'deferred') {
      const stillOurs = and(itself, eq(deliveries.tries, delivery.tries), eq(deliveries.state, 'pending'));
      const state = delivery.tries < MAX_TRIES ? 'pending' : 'failed';
      const next = { state, claimedUntil: null, nextAttemptAt: fromNow(retryDelay(delivery.tries)) } as const;
      if ((await tx.update(deliveries).set(next).where(stillOurs).returning()).length === 0) return false;
    } else {
      const state = outcome === 'accepted' ? 'sent' : 'bounced';
      const unlessBounced = and(itself, ne(deliveries.state, 'bounced'));
      if ((await tx.update(deliveries).set({ state }).where(unlessBounced).returning()).length === 0) return false;
      if (state === 'bounced') announce = await bounceInvoice(tx, delivery);
      else await tx.update(invoices).set({ status: 'emailed', emailedAt: NOW }).where(itsRevision(delivery));
    }

    const detail = reply
      .slice(0, MAX_DETAIL)
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
      .trim();
    await tx
      .insert(deliveryAttempts)
      .values({ deliveryId: delivery.id, recipient: delivery.recipient, outcome, detail });
    return true;
  });
  announce?.(live);
  return recorded;
}
