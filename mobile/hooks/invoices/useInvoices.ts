import { isOpen } from '@flower/domain/invoiceRules';
import type { Invoice, InvoiceDetail, InvoiceQuery, Receiving, RevisionInput } from '@flower/domain/invoices';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/utils/api/client';
import { isUnreachable } from '@/utils/api/errors';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';

const OPTIONAL_FACTS = ['approvalNo', 'medium', 'stampedPhotoUrl'] as const;

export function useInvoiceList(params: Partial<InvoiceQuery> = {}): PagedResult<Invoice> {
  return usePagedList('invoices', '/invoices', { params });
}

export function useInvoiceDetail(id: string): UseQueryResult<InvoiceDetail> {
  return useApiQuery('invoices', `/invoices/${id}`);
}

/** A move that is refused because it has been made already, as by a try whose reply was lost, is no failure. */
async function moveInvoice(
  id: string,
  move: Promise<Invoice>,
  isMade: (now: InvoiceDetail) => boolean,
): Promise<Invoice> {
  try {
    return await move;
  } catch (error) {
    if (isUnreachable(error)) throw error;
    const now = await api.get(`/invoices/${id}`);
    if (!isMade(now)) throw error;
    return now;
  }
}

/** It closes the revision that was open at mount, unless told another: closing on an earlier amount opens the next. */
export function useCloseInvoice(invoice: Invoice, move: 'issue' | 'receive'): ApiMutation<Receiving, Invoice> {
  const [revision] = useState(invoice.revision);
  return useApiMutation((closing) => {
    const { shownAmount, issuedAmount = shownAmount, shownRevision = revision } = closing;
    const sent = api.post(`/invoices/${invoice.id}/${move}`, { ...closing, shownRevision });
    return moveInvoice(invoice.id, sent, (now) => {
      const closed = [now, ...now.history].find((each) => each.revision === shownRevision && !isOpen(each));
      return (
        closed !== undefined &&
        closed.totalAmount === issuedAmount &&
        OPTIONAL_FACTS.every((fact) => !closing[fact] || closing[fact] === closed[fact])
      );
    });
  }, RECEIPT_TOPICS);
}

export function useUndoReceived(id: string): ApiMutation<number, Invoice> {
  return useApiMutation((revision) => api.post(`/invoices/${id}/unreceive`, { revision }), RECEIPT_TOPICS);
}

export function useReviseInvoice(id: string): ApiMutation<RevisionInput, Invoice> {
  return useApiMutation(
    (input) =>
      moveInvoice(
        id,
        api.post(`/invoices/${id}/revise`, input),
        (now) => isOpen(now) && now.revisionReason === input.reason,
      ),
    RECEIPT_TOPICS,
  );
}

export function useReassignInvoice(id: string): ApiMutation<'self-issue' | 'request', Invoice> {
  return useApiMutation(
    (move) => {
      const status = move === 'request' ? 'requested' : 'self_issue';
      return moveInvoice(id, api.post(`/invoices/${id}/${move}`), (now) => isOpen(now) && now.status === status);
    },
    ['invoices'],
  );
}

export function useRecordApprovalNo(id: string): ApiMutation<string | null, Invoice> {
  return useApiMutation((approvalNo) => api.put(`/invoices/${id}/approval`, { approvalNo }), ['invoices']);
}
