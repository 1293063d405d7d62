import type { Credentials, Operator } from '@flower/domain/accounts';
import { api } from '@/utils/api/client';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';

export function useOperators(): PagedResult<Operator> {
  return usePagedList('operators', '/operators');
}

export function useAddOperator(): ApiMutation<Credentials> {
  return useApiMutation((credentials) => api.post('/operators', credentials), ['operators']);
}

/** Disables an operator, or enables a disabled one. */
export function useToggleOperator(): ApiMutation<Operator> {
  return useApiMutation(({ id, disabled }) => api.patch(`/operators/${id}`, { disabled: !disabled }), ['operators']);
}
