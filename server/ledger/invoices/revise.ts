import { formatApprovalNo } from '@flower/domain/approvalNo';
import { checkMove } from '@flower/domain/invoiceRules';
import type { Invoice, RevisionInput } from '@flower/domain/invoices';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { invoiceRevisions, invoices } from '../../db/schema/invoices';
import { invoiceRevised } from '../events';
import { checkApprovalNo } from './approvals';
import { recordInvoiceEvents, withInvoice } from './change';
import { revisionOf } from './content';
import { fileReceipts, fromSources, resumInvoices } from './filing';
import { pdfForTotal } from './handouts';
import { closedBill } from './standing';
import { makeSelfIssue } from './wholesalerChanges';

/** Clears all that closing and e-mailing set. */
export const OPEN_AGAIN = {
  word: null,
  payment: null,
  medium: null,
  stampedPhotoUrl: null,
  approvalNo: null,
  pdfKey: null,
  closedAt: null,
  supplier: null,
  buyer: null,
  receiptList: null,
  issuedAt: null,
  emailedAt: null,
};

/** Keeps a closed invoice as history and opens it as its next revision, with the receipts that came late. */
export async function openNextRevision(tx: Tx, invoice: Invoice, input: RevisionInput): Promise<void> {
  const { id } = invoice;
  const itself = eq(invoices.id, id);
  const revision = invoice.revision + 1;
  await tx.insert(invoiceRevisions).select(
    tx
      .select({ invoiceId: invoices.id, ...revisionOf(invoices) })
      .from(invoices)
      .where(itself),
  );
  await tx
    .update(invoices)
    .set({
      ...OPEN_AGAIN,
      revision,
      revisionReason: input.reason,
      status: invoice.isPartner && invoice.status !== 'self_issue' ? 'requested' : 'self_issue',
      asked: sql`coalesce(${invoices.asked}, ${closedBill})`,
      // A difference outlasts the revision that is opened to mend it.
      word: sql`case when ${invoices.word} @> '{"differs": true}' then ${invoices.word} end`,
    })
    .where(itself);
  await fileReceipts(tx, and(itself, fromSources(input.includeScanProxy)));
  await resumInvoices(tx, [id]);
  await recordInvoiceEvents(tx, [{ invoice: { id, revision }, action: 'revised', note: input.reason }]);
  await tx.emit(invoiceRevised, { invoiceId: id });
}

export function reviseInvoice(services: Services, caller: Caller, id: string, input: RevisionInput): Promise<Invoice> {
  return withInvoice(services, caller, id, (tx, invoice) => {
    checkMove(invoice, 'revise');
    return openNextRevision(tx, invoice, input);
  });
}

/** Hands an open invoice to its owner, or takes a partner's back. */
export function reassignInvoice(
  services: Services,
  caller: Caller,
  id: string,
  move: 'selfIssue' | 'request',
): Promise<Invoice> {
  return withInvoice(services, caller, id, async (tx, invoice) => {
    checkMove(invoice, move);
    const itself = eq(invoices.id, id);
    await (move === 'request'
      ? tx
          .update(invoices)
          .set({ status: 'requested', pdfKey: pdfForTotal(invoices.totalAmount) })
          .where(itself)
      : makeSelfIssue(tx, itself));
    await recordInvoiceEvents(tx, [{ invoice, action: move === 'request' ? 'made_requested' : 'made_self_issue' }]);
  });
}

/** Adds or corrects the approval number of a closed invoice, such as one issued with a whole selection. */
export function recordApprovalNo(
  services: Services,
  caller: Caller,
  id: string,
  approvalNo: string | null,
): Promise<Invoice> {
  return withInvoice(services, caller, id, async (tx, invoice) => {
    checkMove(invoice, 'approve');
    if (approvalNo === invoice.approvalNo) return;
    await checkApprovalNo(tx, id, approvalNo);
    await tx.update(invoices).set({ approvalNo }).where(eq(invoices.id, id));
    const note = approvalNo && formatApprovalNo(approvalNo);
    await recordInvoiceEvents(tx, [{ invoice, action: 'approval_recorded', note }]);
  });
}
