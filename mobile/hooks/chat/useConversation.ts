import type { ChatMessage } from '@flower/domain/chat';
import { MESSAGE_NEW } from '@flower/domain/live';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { addUnsent, dropUnsent, keepPhoto, useChatOutbox, type Unsent } from '@/store/chatOutbox';
import { deliver } from '@/store/chatDelivery';
import { showToast } from '@/store/toast';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';
import { useSocketConnected, useSocketEvent } from '@/hooks/api/useSocket';

type Content = Pick<Unsent, 'body' | 'photo' | 'attachmentUrl' | 'receiptId'>;

export interface Conversation {
  history: PagedResult<ChatMessage>;
  /** Newest first, as is `unsent`. */
  messages: ChatMessage[];
  unsent: Unsent[];
  connected: boolean;
  send: (content: Content) => Promise<void>;
  retry: (message: Unsent) => void;
}

/** One shop's thread. Give the component that calls it the shop's id as its key. */
export function useConversation(shopId: string): Conversation {
  const { t } = useTranslation('chat');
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

  // A message whose acknowledgement was lost turns up in the history.
  const stored = useMemo(() => new Set(messages.map(({ id }) => id)), [messages]);
  useEffect(() => {
    for (const { id } of outbox) if (stored.has(id)) dropUnsent(id);
  }, [outbox, stored]);

  const isShown = useRef(false);
  const { refetch } = history;
  useFocusEffect(
    useCallback(() => {
      isShown.current = true;
      // A receipt that a message links to may have gone meanwhile.
      void refetch({ cancelRefetch: false });
      return () => void (isShown.current = false);
    }, [refetch]),
  );

  async function retry(message: Unsent): Promise<void> {
    hear(await deliver(message));
    const failed = useChatOutbox.getState().unsent.some(({ id }) => id === message.id);
    if (failed && !isShown.current) showToast(t('unsent', { count: 1 }), 'bad');
  }

  async function send(content: Content): Promise<void> {
    const id = uuid.v4();
    const message = { ...content, id, shopId, photo: content.photo && (await keepPhoto(id, content.photo)) };
    addUnsent(message);
    void retry(message);
  }

  const unsent = outbox.filter((message) => message.shopId === shopId && !stored.has(message.id)).reverse();
  return { history, messages, unsent, connected, send, retry };
}
