import type { ChatMessage } from '@flower/domain/chat';
import { MESSAGE_READ } from '@flower/domain/live';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { socket } from '@/store/live/socket';
import { useMe } from '@/hooks/account/useMe';
import { useSocketConnected } from '@/hooks/api/useSocket';

function onAppState(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** Tells the server how far she has read, while the thread's end is in front of her. Gives how many are unread. */
export function useReadMark(shopId: string, messages: ChatMessage[], atEnd: boolean): number {
  const role = useMe()?.user.role;
  const connected = useSocketConnected();
  const inFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  const looking = useIsFocused() && inFront && connected && atEnd;
  const unread = messages.filter(({ senderRole, readAt }) => senderRole !== role && !readAt);
  const upTo = unread[0]?.seq;
  useEffect(() => {
    if (looking && upTo !== undefined) socket.emit(MESSAGE_READ, { shopId, upTo });
  }, [looking, shopId, upTo]);
  return unread.length;
}
