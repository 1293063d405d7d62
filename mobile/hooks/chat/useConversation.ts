import { MESSAGE_NEW, MESSAGE_READ, type ChatMessage } from '@flower/domain/chat';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import uuid from 'react-native-uuid';
import { addUnsent, dropUnsent, useChatOutbox, type Unsent } from '@/store/chatOutbox';
import { deliver } from '@/store/chatDelivery';
import { socket } from '@/store/live/socket';
import { useMe } from '@/hooks/account/useMe';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';
import { useSocketConnected, useSocketEvent } from '@/hooks/api/useSocket';

export interface Conversation {
  history: PagedResult<ChatMessage>;
  /** Newest first, as is `unsent`. */
  messages: ChatMessage[];
  unsent: Unsent[];
  connected: boolean;
  send: (content: Pick<Unsent, 'body' | 'photo' | 'attachmentUrl'>) => void;
  retry: (message: Unsent) => void;
}

function onAppState(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** Tells the server how far she has read, while the thread is in front of her. */
function useReadMark(shopId: string, messages: ChatMessage[], connected: boolean): void {
  const role = useMe()?.user.role;
  const inFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  const looking = useIsFocused() && inFront && connected;
  const upTo = messages.find(({ senderRole, readAt }) => senderRole !== role && !readAt)?.seq;
  useEffect(() => {
    if (looking && upTo !== undefined) socket.emit(MESSAGE_READ, { shopId, upTo });
  }, [looking, shopId, upTo]);
}

/** One shop's thread. Give the component that calls it the shop's id as its key. */
export function useConversation(shopId: string): Conversation {
  const connected = useSocketConnected();
  const history = usePagedList('messages', '/messages', { params: { shopId } });
  // What the socket has said shows at once, until the history catches up with it.
  const [heard, setHeard] = useState<ChatMessage[]>([]);
  const outbox = useChatOutbox(({ unsent }) => unsent);

  function hear(message: ChatMessage | undefined): void {
    if (message?.shopId !== shopId) return;
    setHeard((known) => [message, ...known.filter(({ id }) => id !== message.id)]);
    dropUnsent(message.id);
  }
  useSocketEvent(MESSAGE_NEW, hear);

  const messages = useMemo(() => {
    const newest = history.items[0]?.seq ?? 0;
    return [...heard.filter(({ seq }) => seq > newest).sort((a, b) => b.seq - a.seq), ...history.items];
  }, [heard, history.items]);
  useReadMark(shopId, messages, connected);

  // A message whose acknowledgement was lost turns up in the history.
  const stored = useMemo(() => new Set(messages.map(({ id }) => id)), [messages]);
  useEffect(() => {
    for (const { id } of outbox) if (stored.has(id)) dropUnsent(id);
  }, [outbox, stored]);

  const retry = (message: Unsent): void => void deliver(message).then(hear);

  function send(content: Pick<Unsent, 'body' | 'photo' | 'attachmentUrl'>): void {
    const message = { ...content, id: uuid.v4(), shopId };
    addUnsent(message);
    retry(message);
  }

  const unsent = outbox.filter((message) => message.shopId === shopId && !stored.has(message.id)).reverse();
  return { history, messages, unsent, connected, send, retry };
}
