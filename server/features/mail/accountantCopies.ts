// The accountant gets a letter of her own, so that a fault of her address is never taken for the owner's.
import { and, eq, gt, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { enqueue } from '../../core/tasks';
import { fromNow } from '../../db/columns';
import { deliveries, deliveryAttempts } from '../../db/schema/mail';
import { shops } from '../../db/schema/shops';
import { accountantBounceNotice, accountantOurFaultNotice } from '../../templates/accountantBounceNotice';
import { postNotice } from '../chat/messages';
import {
  addAttempt,
  cameBackThroughUs,
  changeDelivery,
  mayMove,
  stateAfter,
  type AttemptEnd,
  type DeliveryRow,
} from './attempts';
import { invoiceLetter } from './invoiceLetter';
import { defineLetter } from './letters';

/** A month's invoices go out together, and one notice does for all of them. */
const NOTICE_GAP_MS = 86_400_000;

async function tellOfBounce(tx: Tx, shopId: string, recipient: string, end: AttemptEnd): Promise<void> {
  const [told] = await tx
    .select({ id: deliveryAttempts.id })
    .from(deliveries)
    .innerJoin(deliveryAttempts, eq(deliveryAttempts.deliveryId, deliveries.id))
    .where(
      and(
        eq(deliveries.shopId, shopId),
        eq(deliveryAttempts.recipient, recipient),
        inArray(deliveryAttempts.outcome, ['refused', 'returned']),
        gt(deliveryAttempts.at, fromNow(-NOTICE_GAP_MS)),
      ),
    )
    .limit(1);
  const notice = cameBackThroughUs(end) ? accountantOurFaultNotice : accountantBounceNotice;
  if (!told) await postNotice(tx, shopId, notice(recipient));
}

/** The attempt joins the delivery's history. The invoice's status follows the owner's letter alone. */
function recordCopy(services: Services, deliveryId: string, end: AttemptEnd): Promise<boolean> {
  return changeDelivery(services, deliveryId, async (tx) => {
    const copyState = stateAfter(end);
    const [delivery] = await tx
      .update(deliveries)
      .set({ copyState, copyRecipient: end.recipient })
      .where(and(eq(deliveries.id, deliveryId), mayMove(deliveries.copyState, end)))
      .returning();
    if (!delivery?.copyRecipient) return false;
    if (copyState === 'bounced') await tellOfBounce(tx, delivery.shopId, delivery.copyRecipient, end);
    await addAttempt(tx, deliveryId, delivery.copyRecipient, end);
    return true;
  });
}

export const sendAccountantCopies = defineLetter({
  name: 'e-mail an invoice to the accountant',
  payload: z.object({ deliveryId: z.string() }),
  compose: async (services, { deliveryId }) => {
    const { invoiceId, revision } = deliveries;
    const [copy] = await services.db
      .select({ invoiceId, revision, shopName: shops.name, to: shops.accountantEmail })
      .from(deliveries)
      .innerJoin(shops, eq(shops.id, deliveries.shopId))
      .where(and(eq(deliveries.id, deliveryId), eq(deliveries.copyState, 'pending')));
    if (!copy?.to) return undefined;
    const letter = await invoiceLetter(services, copy);
    return letter && { ...letter, to: copy.to, subject: `[${copy.shopName}] ${letter.subject}` };
  },
  record: (services, { deliveryId }, sending) => recordCopy(services, deliveryId, sending),
  returned: (services, { deliveryId }, { detail }) => recordCopy(services, deliveryId, { outcome: 'returned', detail }),
});

/** Follows the owner's letter, once a mail server has accepted that. */
export async function copyToAccountant(tx: Tx, { id, shopId, recipient }: DeliveryRow): Promise<void> {
  const [shop] = await tx.select({ to: shops.accountantEmail }).from(shops).where(eq(shops.id, shopId));
  if (!shop?.to || shop.to === recipient) return;
  await tx.update(deliveries).set({ copyState: 'pending', copyRecipient: shop.to }).where(eq(deliveries.id, id));
  await enqueue(tx, sendAccountantCopies, [{ deliveryId: id }]);
}

/** For when her address has been corrected. */
export async function resendBouncedCopies(tx: Tx, shopId: string): Promise<void> {
  const bounced = await tx
    .update(deliveries)
    .set({ copyState: 'pending' })
    .where(and(eq(deliveries.shopId, shopId), eq(deliveries.copyState, 'bounced')))
    .returning({ deliveryId: deliveries.id });
  await enqueue(tx, sendAccountantCopies, bounced);
}
