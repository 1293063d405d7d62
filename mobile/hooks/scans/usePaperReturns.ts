import type { PaperReturn } from '@flower/domain/scans';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { api } from '@/utils/api/client';

export function usePaperReturns(enabled: boolean): PaperReturn[] {
  return useApiQuery('scans', '/paper-returns', { enabled, persist: false }).data?.items ?? [];
}

export function useMarkPosted(): ApiMutation<string> {
  return useApiMutation((id: string) => api.delete(`/paper-returns/${id}`), ['scans']);
}
