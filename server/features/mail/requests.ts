import { moveObstacle } from '@flower/domain/invoiceRules';
import { Refusal } from '@flower/domain/problems';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { enqueue } from '../../core/tasks';
import { fromNow, NOW } from '../../db/columns';
import { invoiceRevisions, invoices } from '../../db/schema/invoices';
import { deliveries } from '../../db/schema/mail';
import { shops } from '../../db/schema/shops';
import { tasks } from '../../db/schema/tasks';
import { wholesalers } from '../../db/schema/wholesalers';
import { invoicesNoted } from '../../ledger/events';
import { changeInvoices } from '../../ledger/invoices/change';
import { latestDeliveryState } from '../../ledger/invoices/stages';
import { checkMailServer } from './mailer';
import { itsTask, sendDeliveries } from './outbox';
import { cutPauseShort } from './queue';

/** A resend this soon after another, of the same file to the same address, is a second click. */
const SAME_RESEND_MS = 5_000;

interface IssuedRevision {
  invoiceId: string;
  revision: number;
  shopId: string;
  pdfKey?: string | null;
}

const nameOf = ({ invoiceId, revision }: Omit<IssuedRevision, 'shopId'>): string => `${invoiceId} ${revision}`;

async function latestDeliveries(tx: Tx, invoiceIds: string[]) {
  const { id, invoiceId, revision, state, recipient, resentFile, requestedAt } = deliveries;
  const isRecent = sql<boolean>`${requestedAt} > ${fromNow(-SAME_RESEND_MS)}`;
  const rows = await tx
    .selectDistinctOn([invoiceId, revision], { id, invoiceId, revision, state, recipient, resentFile, isRecent })
    .from(deliveries)
    .where(inArray(invoiceId, invoiceIds))
    .orderBy(invoiceId, revision, desc(deliveries.position));
  return new Map(rows.map((row) => [nameOf(row), row]));
}

async function tryNow(tx: Tx, deliveryIds: string[]): Promise<void> {
  await tx
    .update(tasks)
    .set({ runAt: NOW, isRestored: false })
    .from(deliveries)
    .where(and(itsTask, inArray(deliveries.id, deliveryIds)));
  await cutPauseShort(tx);
}

/**
 * Queues each revision that is neither on its way nor, unless `resend` is set, already sent. The shops' locks make two
 * requests at once queue one delivery.
 */
export async function queueRevisions(tx: Tx, revisions: IssuedRevision[], resend = false): Promise<void> {
  if (revisions.length === 0) return;
  const latest = await latestDeliveries(
    tx,
    revisions.map(({ invoiceId }) => invoiceId),
  );
  const addresses = await tx
    .select({ id: shops.id, email: shops.invoiceEmail })
    .from(shops)
    .where(
      inArray(
        shops.id,
        revisions.map(({ shopId }) => shopId),
      ),
    );
  const addressOf = new Map(addresses.map(({ id, email }) => [id, email]));

  const queue: (typeof deliveries.$inferInsert)[] = [];
  const waiting: string[] = [];
  for (const { invoiceId, revision, shopId, pdfKey } of revisions) {
    const last = latest.get(nameOf({ invoiceId, revision }));
    const recipient = addressOf.get(shopId)!;
    const resentFile = resend ? (pdfKey ?? '') : null;
    const isSecondClick = last?.isRecent && last.resentFile === resentFile && last.recipient === recipient;
    if (last?.state === 'pending') waiting.push(last.id);
    else if (last?.state !== 'sent' || (resend && !isSecondClick)) {
      queue.push({ invoiceId, revision, shopId, recipient, resentFile });
    }
  }

  if (queue.length > 0) {
    await enqueue(
      tx,
      sendDeliveries,
      await tx.insert(deliveries).values(queue).returning({ deliveryId: deliveries.id }),
    );
  }
  if (resend && waiting.length > 0) await tryNow(tx, waiting);
  await tx.emit(invoicesNoted);
}

/** Queues the current revision of each invoice, or the one named. Returns the refusal of each that cannot go, by id. */
export async function requestEmails(
  services: Services,
  caller: Caller,
  ids: string[],
  resend: boolean,
  revision?: number,
): Promise<Map<string, Refusal>> {
  checkMailServer(services.settings);
  const refusals = new Map(ids.map((id) => [id, new Refusal('not_found')]));

  await changeInvoices(services, caller, ids, async (tx) => {
    const rows = await tx
      .select({
        invoiceId: invoices.id,
        shopId: invoices.shopId,
        isPartner: wholesalers.isPartner,
        current: {
          revision: invoices.revision,
          status: invoices.status,
          closedAt: invoices.closedAt,
          pdfKey: invoices.pdfKey,
        },
        past: invoiceRevisions,
      })
      .from(invoices)
      .innerJoin(wholesalers, eq(wholesalers.id, invoices.wholesalerId))
      .leftJoin(
        invoiceRevisions,
        and(eq(invoiceRevisions.invoiceId, invoices.id), eq(invoiceRevisions.revision, revision ?? invoices.revision)),
      )
      .where(inArray(invoices.id, ids));

    const issued: IssuedRevision[] = [];
    for (const { invoiceId, shopId, isPartner, current, past } of rows) {
      const facts = past ?? current;
      if (revision !== undefined && revision !== facts.revision) continue;
      const obstacle = moveObstacle({ ...facts, isPartner, orphaned: !shopId }, 'email');
      refusals.delete(invoiceId);
      if (obstacle) refusals.set(invoiceId, new Refusal(obstacle));
      else issued.push({ ...facts, invoiceId, shopId: shopId! });
    }
    await queueRevisions(tx, issued, resend);
  });
  return refusals;
}

/** For when the shop's address has been corrected. */
export async function resendBounced(tx: Tx, shopId: string): Promise<void> {
  const bounced = await tx
    .select({ invoiceId: invoices.id, revision: invoices.revision })
    .from(invoices)
    .where(and(eq(invoices.shopId, shopId), eq(invoices.status, 'issued'), eq(latestDeliveryState, 'bounced')));
  await queueRevisions(
    tx,
    bounced.map((invoice) => ({ ...invoice, shopId })),
  );
}
