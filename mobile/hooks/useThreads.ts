import type { Thread } from '@flower/domain/chat';
import { usePagedList, type PagedResult } from './usePagedList';

export function useThreads(): PagedResult<Thread> {
  return usePagedList<Thread>('messages', '/threads');
}
