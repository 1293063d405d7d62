import { formatApprovalNo } from '@flower/domain/approvalNo';
import { checkMove } from '@flower/domain/invoiceRules';
import type { Invoice, RevisionInput } from '@flower/domain/invoices';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../core/sessions';
import type { Db } from '../../db/database';
import { invoiceRevisions, invoices } from '../../db/schema/invoices';
import { cancelDeliveries } from '../../features/mail/deliveries';
import type { Services } from '../../core/services';
import { recordInvoiceEvents, withInvoice } from './change';
import { revisionOf } from './content';
import { pdfForTotal } from './handouts';
import { fileReceipts, fromSources, resumInvoices } from './filing';
import { makeSelfIssue } from './wholesalerChanges';

/** Keeps a closed invoice as history and opens it as its next revision, with the receipts that came late. */
export async function openNextRevision(tx: Db, caller: Caller, invoice: Invoice, input: RevisionInput): Promise<void> {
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
      revision,
      revisionReason: input.reason,
      status: invoice.isPartner && invoice.status !== 'self_issue' ? 'requested' : 'self_issue',
      approvalNo: null,
      pdfKey: null,
      closedAt: null,
      supplier: null,
      buyer: null,
      receiptList: null,
      issuedAt: null,
      emailedAt: null,
    })
    .where(itself);
  await cancelDeliveries(tx, id);
  await fileReceipts(tx, and(itself, fromSources(input.includeScanProxy)));
  await resumInvoices(tx, [id]);
  await recordInvoiceEvents(tx, caller, 'revised', [{ id, revision, note: input.reason }]);
}

export function reviseInvoice(services: Services, caller: Caller, id: string, input: RevisionInput): Promise<Invoice> {
  return withInvoice(services, caller, id, (tx, invoice) => {
    checkMove(invoice, 'revise');
    return openNextRevision(tx, caller, invoice, input);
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
    await recordInvoiceEvents(tx, caller, move === 'request' ? 'made_requested' : 'made_self_issue', [invoice]);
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
    await tx.update(invoices).set({ approvalNo }).where(eq(invoices.id, id));
    const note = approvalNo && formatApprovalNo(approvalNo);
    await recordInvoiceEvents(tx, caller, 'approval_recorded', [{ ...invoice, note }]);
  });
}
