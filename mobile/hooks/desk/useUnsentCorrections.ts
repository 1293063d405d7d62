import type { UnsentCorrection } from '@flower/domain/desk';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { api } from '@/utils/api/client';

export function useUnsentCorrections(enabled: boolean): UnsentCorrection[] {
  return useApiQuery('invoices', '/unsent-corrections', { enabled, persist: false }).data?.items ?? [];
}

export function useMarkTold(): ApiMutation<string> {
  return useApiMutation((id: string) => api.delete(`/unsent-corrections/${id}`), ['invoices']);
}
