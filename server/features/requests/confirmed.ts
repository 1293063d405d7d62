import { hasReceiptUnderReview } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import type { ConfirmedOutcome, ConfirmedScope } from '@flower/domain/requests';
import { and, isNotNull } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { invoices } from '../../db/schema/invoices';
import { changeInSteps } from '../../ledger/invoices/change';
import { closeConfirmed } from '../../ledger/invoices/close';
import { loadInvoiceContent } from '../../ledger/invoices/content';
import { isLockedPdf } from '../../ledger/invoices/pdfKeys';
import { inInvoiceScope } from '../../ledger/invoices/read';
import { isUnfinished } from '../../ledger/invoices/standing';
import { idsOf } from '../../ledger/invoices/words';
import { checkMailServer } from '../mail/mailer';
import { queueRevisions } from '../mail/requests';

/** One that was confirmed at an earlier total is issued with that total's PDF. */
async function wasIssuedLocked(tx: Tx, { id, revision, word, totalAmount, pdfLocked }: Invoice): Promise<boolean> {
  return word?.amount === totalAmount ? pdfLocked : isLockedPdf((await loadInvoiceContent(tx, id, revision))!.pdfKey);
}

/** Issues each confirmed invoice as it was confirmed, and queues its e-mail. One with a receipt under review stays open. */
export async function issueConfirmed(
  services: Services,
  caller: Caller,
  { email, ...scope }: ConfirmedScope,
): Promise<ConfirmedOutcome> {
  if (email) checkMailServer(services.settings);
  const answered = await services.db
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(inInvoiceScope({ ...scope, status: 'requested' }), isUnfinished, isNotNull(invoices.word)))
    .orderBy(invoices.shopId);
  const done = { issuedCount: 0, queuedCount: 0, lockedCount: 0, underReviewCount: 0 };
  await changeInSteps(services, caller, idsOf(answered), async (tx, current) => {
    const issued = await closeConfirmed(
      tx,
      current.filter((invoice) => !hasReceiptUnderReview(invoice)),
    );
    // The owner need not hear of the cancellation of what she was never sent.
    const mailed = issued.filter(({ revision, word }) => email && (revision > 1 || word?.amount !== 0));
    await queueRevisions(
      tx,
      mailed.map(({ id, revision, shopId }) => ({ invoiceId: id, revision, shopId: shopId! })),
    );
    done.issuedCount += issued.length;
    done.underReviewCount += current
      .filter(hasReceiptUnderReview)
      .filter(({ askState }) => askState === 'confirmed').length;
    done.queuedCount += mailed.length;
    for (const invoice of mailed) done.lockedCount += Number(await wasIssuedLocked(tx, invoice));
  });
  return done;
}
