import type { Closing, Invoice, InvoiceDetail, InvoiceQuery, RevisionInput } from '@flower/domain/invoices';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/utils/api/client';
import { hasCode } from '@/utils/errors';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedList, type PagedResult } from './usePagedList';

export function useInvoiceList(params: Partial<InvoiceQuery> = {}): PagedResult<Invoice> {
  return usePagedList<Invoice>('invoices', '/invoices', { params });
}

export function useInvoiceDetail(id: string): UseQueryResult<InvoiceDetail> {
  return useApiQuery<InvoiceDetail>('invoices', `/invoices/${id}`);
}

/** An invoice that is already closed on these very terms, as after a try whose reply was lost, is no failure. */
async function closeInvoice(id: string, move: 'issue' | 'receive', closing: Closing): Promise<Invoice> {
  try {
    return await api.post<Invoice>(`/invoices/${id}/${move}`, closing);
  } catch (error) {
    if (!hasCode(error, 'invoice_closed')) throw error;
    const closed = await api.get<Invoice>(`/invoices/${id}`);
    const { shownAmount, issuedAmount = shownAmount, approvalNo = null } = closing;
    if (closed.totalAmount !== issuedAmount || closed.approvalNo !== approvalNo) throw error;
    return closed;
  }
}

export function useCloseInvoice(id: string, move: 'issue' | 'receive'): ApiMutation<Closing, Invoice> {
  return useApiMutation((closing) => closeInvoice(id, move, closing), RECEIPT_TOPICS);
}

export function useReviseInvoice(id: string): ApiMutation<RevisionInput, Invoice> {
  return useApiMutation((input) => api.post<Invoice>(`/invoices/${id}/revise`, input), RECEIPT_TOPICS);
}

export function useReassignInvoice(id: string): ApiMutation<'self-issue' | 'request', Invoice> {
  return useApiMutation((move) => api.post<Invoice>(`/invoices/${id}/${move}`), ['invoices']);
}

export function useRecordApprovalNo(id: string): ApiMutation<string | null, Invoice> {
  return useApiMutation((approvalNo) => api.put<Invoice>(`/invoices/${id}/approval`, { approvalNo }), ['invoices']);
}
