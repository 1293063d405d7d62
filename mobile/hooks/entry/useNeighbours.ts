import type { Receipt } from '@flower/domain/receipts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/hooks/api/useApiQuery';

/** The shop's other papers that could be this one, those sent closest to it first. */
export function useNeighbours({ id }: Receipt): UseQueryResult<{ neighbours: Receipt[] }> {
  return useApiQuery('receipts', `/receipts/${id}/neighbours`);
}
