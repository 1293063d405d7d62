import type { Delivery } from '@flower/domain/mail';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/hooks/api/useApiQuery';

export function useDeliveries(invoiceId: string): UseQueryResult<{ items: Delivery[] }> {
  return useApiQuery('invoices', `/invoices/${invoiceId}/deliveries`);
}
