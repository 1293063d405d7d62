import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { agreeToPolicies } from '@/store/auth';

export function useAgree(): ApiMutation {
  return useApiMutation(agreeToPolicies, ['me']);
}
