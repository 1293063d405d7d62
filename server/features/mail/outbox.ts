import type { AttemptOutcome } from '@flower/domain/mail';
import { and, eq, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import type { NodemailerError } from 'nodemailer';
import { setTimeout as pause } from 'node:timers/promises';
import { fromNow, NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { deliveries } from '../../db/schema/mail';
import { shops } from '../../db/schema/shops';
import { invoicePdf } from '../documents/pdfs';
import { loadInvoiceContent } from '../../ledger/invoices/content';
import type { Job } from '../../core/jobs';
import { outageCode } from '../../outage';
import type { Services } from '../../core/services';
import { invoiceEmail } from '../../templates/invoiceEmail';
import { messageIdOf } from './bounces';
import { openMailer, type Mailer } from './mailer';
import { recordOutcome, type DeliveryRow } from './outcomes';

/** Messages under way at once, each on its own connection. */
const LANES = 4;
const CLAIM_MS = 60_000;
const RECORD_AGAIN_MS = 500;
const ANNOUNCE_EVERY_MS = 1_000;

/** Takes the next due delivery, for the address that its shop has now. No two servers get the same one. */
async function claim(db: Db): Promise<DeliveryRow | undefined> {
  const unclaimed = or(isNull(deliveries.claimedUntil), lte(deliveries.claimedUntil, NOW));
  const next = db
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(and(sql`${deliveries.state} = 'pending'`, lte(deliveries.nextAttemptAt, NOW), unclaimed))
    .orderBy(deliveries.nextAttemptAt, deliveries.position)
    .limit(1)
    .for('update', { skipLocked: true });
  const [claimed] = await db
    .update(deliveries)
    .set({
      claimedUntil: fromNow(CLAIM_MS),
      tries: sql`${deliveries.tries} + 1`,
      recipient: sql`(select ${shops}.invoice_email from ${shops} where ${shops}.id = ${deliveries}.shop_id)`,
    })
    .where(eq(deliveries.id, next))
    .returning();
  return claimed;
}

/** Keeps other servers from taking over a delivery whose mail server is merely slow. */
function holdClaim({ db, log }: Services, { id, tries }: DeliveryRow): NodeJS.Timeout {
  const ours = and(eq(deliveries.id, id), eq(deliveries.tries, tries));
  const renew = db
    .update(deliveries)
    .set({ claimedUntil: fromNow(CLAIM_MS) })
    .where(ours);
  return setInterval(() => renew.catch((err: unknown) => log.error({ err }, 'a claim was not renewed')), CLAIM_MS / 4);
}

/** A permanent refusal of the recipient or the message. One of our sign-in, or of relaying for us, is not the owner's. */
function isBounce({ responseCode = 0, command, response = '' }: NodemailerError): boolean {
  const ourFault = responseCode === 530 || /\brelay(ing)?\b.{0,20}(denied|not (permitted|allowed))/i.test(response);
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA') && !ourFault;
}

/** Resolves to nothing if the invoice was revised after the claim. */
async function attempt(
  { db, store }: Services,
  mailer: Mailer,
  delivery: DeliveryRow,
): Promise<[AttemptOutcome, string] | undefined> {
  try {
    const invoice = await loadInvoiceContent(db, delivery.invoiceId);
    if (!invoice?.shopId || invoice.revision !== delivery.revision) return undefined;
    const pdf = await invoicePdf(store, invoice);
    const reply = await mailer.send({
      ...invoiceEmail(invoice),
      to: delivery.recipient,
      messageId: messageIdOf(delivery.id, mailer.domain),
      attachments: [{ filename: pdf.name, contentType: pdf.type, content: pdf.body }],
    });
    return ['accepted', reply];
  } catch (caught) {
    const error = caught as NodemailerError;
    return [isBounce(error) ? 'refused' : 'deferred', error.response ?? error.message];
  }
}

/** Waits out a database outage, since a message whose acceptance is never recorded is sent again. */
async function recordPatiently(
  services: Services,
  delivery: DeliveryRow,
  result: [AttemptOutcome, string],
  stopping: AbortSignal,
): Promise<void> {
  const stillClaimed = and(
    eq(deliveries.id, delivery.id),
    eq(deliveries.state, 'pending'),
    isNotNull(deliveries.claimedUntil),
  );
  for (let isRepeat = false; ; isRepeat = true) {
    try {
      // The try before may have been committed with only its answer lost.
      if (isRepeat && (await services.db.$count(deliveries, stillClaimed)) === 0) return;
      return void (await recordOutcome(services, delivery, ...result));
    } catch (error) {
      if (!outageCode(error) || stopping.aborted) throw error;
      await pause(RECORD_AGAIN_MS);
    }
  }
}

/** Sends until nothing is due. Screens hear of it once a second, so that a month's run does not flood them. */
export const sendDeliveries: Job = {
  name: 'send invoice e-mails',
  everyMs: 2_000,
  run: async (services, stopping) => {
    if (!services.settings.SMTP_URL) return;
    const first = await claim(services.db);
    if (!first) return;

    const mailer = openMailer(services.settings, LANES);
    const touched: string[] = [];
    const announce = (): void => {
      if (touched.length > 0) services.live.changed(touched.splice(0), ['invoices']);
    };
    const announcing = setInterval(announce, ANNOUNCE_EVERY_MS);

    const lane = async (claimed?: DeliveryRow): Promise<void> => {
      for (let delivery = claimed ?? (await claim(services.db)); delivery; delivery = await claim(services.db)) {
        const holding = holdClaim(services, delivery);
        const result = await attempt(services, mailer, delivery).finally(() => clearInterval(holding));
        if (result) await recordPatiently(services, delivery, result, stopping);
        touched.push(delivery.shopId);
        await services.giveWay();
        if (stopping.aborted) return;
      }
    };
    const lanes = await Promise.allSettled(
      Array.from({ length: LANES }, (_, index) => lane(index ? undefined : first)),
    );

    mailer.close();
    clearInterval(announcing);
    announce();
    for (const result of lanes) if (result.status === 'rejected') throw result.reason;
  },
};
