import type { Thread } from '@flower/domain/chat';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';

const shopOf = ({ shopId }: Thread): string => shopId;

export function useThreads(): PagedResult<Thread> {
  return usePagedList('messages', '/threads', { params: { unreadFirst: true }, keyOf: shopOf });
}
