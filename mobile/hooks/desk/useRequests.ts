import { isMonthRunning } from '@flower/domain/invoiceRules';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { InvoiceRequest, RequestDetail, RequestPreview, RequestScope } from '@flower/domain/requests';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { refreshTopics } from '@/store/live/queryClient';
import { api } from '@/utils/api/client';
import { WHOLE_MONTH } from './useDesk';

export function useRequests(params: RequestScope, enabled = true): UseQueryResult<{ items: InvoiceRequest[] }> {
  return useApiQuery('invoices', '/invoice-requests', { params, enabled: useIsFocused() && enabled });
}

export function useRequestDetail(id: string): UseQueryResult<RequestDetail> {
  return useApiQuery('invoices', `/invoice-requests/${id}`);
}

/**
 * Puts the waiting receipts on invoices, and says what sending would then do. That is slow for a whole month, so it is
 * read again only when a wholesaler's details change. A month that is still running gets no owners' forms.
 */
export function useRequestPreview(scope: RequestScope): UseQueryResult<RequestPreview> {
  return useQuery({
    queryKey: ['wholesalers', '/invoice-requests/preview', scope],
    gcTime: 0,
    async queryFn() {
      const status = isMonthRunning(scope.yearMonth) ? 'requested' : undefined;
      await api.post('/invoices', { ...scope, status }, WHOLE_MONTH);
      void refreshTopics(RECEIPT_TOPICS);
      return api.get('/invoice-requests/preview', { params: scope, ...WHOLE_MONTH });
    },
  });
}

export function useSendRequests(scope: RequestScope): ApiMutation<void, InvoiceRequest[]> {
  return useApiMutation(async () => (await api.post('/invoice-requests', scope, WHOLE_MONTH)).items, RECEIPT_TOPICS);
}

export function useRequestMove(id: string): ApiMutation<'resend' | 'revoke' | 'handed' | 'reminded', InvoiceRequest> {
  return useApiMutation((move) => api.post(`/invoice-requests/${id}/${move}`), ['invoices']);
}
