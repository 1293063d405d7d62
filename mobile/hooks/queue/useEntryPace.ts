import type { EntryPace } from '@flower/domain/entryPace';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/hooks/api/useApiQuery';

export function useEntryPace(enabled: boolean): UseQueryResult<EntryPace> {
  return useApiQuery('queue', '/queue/pace', { enabled });
}
