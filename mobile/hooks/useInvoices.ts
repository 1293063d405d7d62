import type { Closing, Invoice, InvoiceDetail, InvoiceQuery, RevisionInput } from '@flower/domain/invoices';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/utils/api/client';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedList, type PagedResult } from './usePagedList';

export function useInvoiceList(params: Partial<InvoiceQuery> = {}): PagedResult<Invoice> {
  return usePagedList<Invoice>('invoices', '/invoices', { params });
}

export function useInvoiceDetail(id: string): UseQueryResult<InvoiceDetail> {
  return useApiQuery<InvoiceDetail>('invoices', `/invoices/${id}`);
}

export function useCloseInvoice(id: string, move: 'issue' | 'receive'): ApiMutation<Closing, Invoice> {
  return useApiMutation((closing) => api.post<Invoice>(`/invoices/${id}/${move}`, closing), RECEIPT_TOPICS);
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
