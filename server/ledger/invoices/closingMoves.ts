import { isVoid } from '@flower/domain/invoiceRules';
import type { Closing, Invoice, Receiving } from '@flower/domain/invoices';
import { Refusal } from '@flower/domain/problems';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import { lockedShop } from '../../core/change';
import { attachPhoto } from '../../core/photos';
import type { Services } from '../../core/services';
import { invoices } from '../../db/schema/invoices';
import { approvalClaims, checkApprovalNo } from './approvals';
import { changeInSteps, withInvoice } from './change';
import { closeAll } from './close';
import { checkClosing, passing, type ClosingMove } from './closingChecks';
import { idsOf } from './words';

export function closeInvoice(
  services: Services,
  caller: Caller,
  id: string,
  move: ClosingMove,
  closing: Receiving,
): Promise<Invoice> {
  return withInvoice(services, caller, id, async (tx, invoice) => {
    const { approvalNo, stampedPhotoUrl } = closing;
    checkClosing(invoice, closing, move);
    await checkApprovalNo(tx, id, approvalNo);
    if (stampedPhotoUrl) {
      await attachPhoto(tx, stampedPhotoUrl, lockedShop(tx, invoice.shopId!).ownerId, 'stampedPhotoUrl');
      await tx.update(invoices).set({ stampedPhotoUrl }).where(eq(invoices.id, id));
    }
    await closeAll(tx, move, [{ invoice, closing }]);
  });
}

/** Records that the wholesaler has cancelled a void invoice, or never issued it. An owner may for her own forms. */
export function cancelInvoice(
  services: Services,
  caller: Caller,
  id: string,
  shown: Pick<Closing, 'shownRevision'>,
): Promise<Invoice> {
  return withInvoice(services, caller, id, async (tx, invoice) => {
    if (!isVoid(invoice)) throw new Refusal('invoice_not_void');
    if (invoice.closedAt) return;
    const move = invoice.status === 'self_issue' || caller.role === 'owner' ? 'receive' : 'issue';
    const closing = { ...shown, issuedAmount: 0, issuedUnder: 'current' } as const;
    checkClosing(invoice, closing, move);
    await closeAll(tx, move, [{ invoice, closing }]);
  });
}

/** Issues each invoice that can be. Returns the refusal of each of the others, by id. */
export async function issueSelection(
  services: Services,
  caller: Caller,
  selection: (Closing & { id: string })[],
): Promise<Map<string, Refusal>> {
  const closings = new Map(selection.map((closing) => [closing.id, closing]));
  const missing = new Refusal('not_found');
  const refusals = new Map(selection.map(({ id }) => [id, missing]));

  await changeInSteps(services, caller, idsOf(selection), async (tx, current) => {
    const claim = await approvalClaims(
      tx,
      current.map(({ id }) => closings.get(id)!.approvalNo),
    );
    const allowed = passing(current, refusals, (invoice) => {
      const closing = closings.get(invoice.id)!;
      checkClosing(invoice, closing, 'issue');
      claim(invoice.id, closing.approvalNo);
    });
    await closeAll(
      tx,
      'issue',
      allowed.map((invoice) => ({ invoice, closing: closings.get(invoice.id)! })),
    );
  });
  return refusals;
}
