import type { ConfirmedScope } from '@flower/domain/requests';
import { and, isNotNull } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Services } from '../../core/services';
import { invoices } from '../../db/schema/invoices';
import { changeInSteps } from '../../ledger/invoices/change';
import { closeConfirmed } from '../../ledger/invoices/close';
import { inInvoiceScope } from '../../ledger/invoices/read';
import { isUnfinished } from '../../ledger/invoices/standing';
import { idsOf } from '../../ledger/invoices/words';
import { checkMailServer } from '../mail/mailer';
import { queueRevisions } from '../mail/requests';

/** Issues each confirmed invoice as it was confirmed, and queues its e-mail in the same change. */
export async function issueConfirmed(
  services: Services,
  caller: Caller,
  { email, ...scope }: ConfirmedScope,
): Promise<{ issuedCount: number; queuedCount: number }> {
  if (email) checkMailServer(services.settings);
  const answered = await services.db
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(inInvoiceScope({ ...scope, status: 'requested' }), isUnfinished, isNotNull(invoices.word)))
    .orderBy(invoices.shopId);
  const done = { issuedCount: 0, queuedCount: 0 };
  await changeInSteps(services, caller, idsOf(answered), async (tx, current) => {
    const issued = await closeConfirmed(tx, current);
    // The owner need not hear of the cancellation of what she was never sent.
    const mailed = issued.filter(({ revision, word }) => email && (revision > 1 || word?.amount !== 0));
    await queueRevisions(
      tx,
      mailed.map(({ id, revision, shopId }) => ({ invoiceId: id, revision, shopId: shopId! })),
    );
    done.issuedCount += issued.length;
    done.queuedCount += mailed.length;
  });
  return done;
}
