import { MESSAGE_NEW, MESSAGE_READ, THREAD_UNREAD } from '@flower/domain/live';
import { useEffect } from 'react';
import { openOutbox } from '@/store/chatOutbox';
import { refreshTopics } from '@/store/live/queryClient';
import { useMe } from '@/hooks/account/useMe';
import { useSocketEvent } from '@/hooks/api/useSocket';

const refresh = (): void => void refreshTopics(['messages']);

/** Keeps badges, the inbox and read marks current behind every screen. */
export function useChatUpdates(): void {
  const userId = useMe()?.user.id;
  useEffect(() => {
    if (userId) void openOutbox(userId);
  }, [userId]);
  useSocketEvent(MESSAGE_NEW, refresh);
  useSocketEvent(MESSAGE_READ, refresh);
  useSocketEvent(THREAD_UNREAD, refresh);
}
