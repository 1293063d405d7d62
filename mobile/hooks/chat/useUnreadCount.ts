import { useApiQuery } from '@/hooks/api/useApiQuery';

/** Unread chat messages: the owner's own, or all shops' for an operator. */
export function useUnreadCount(): number {
  return useApiQuery('messages', '/messages/unread', { persist: false }).data?.count ?? 0;
}
