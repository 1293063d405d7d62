import { DATA_CHANGED, INVOICES_EVERY_MS, type Topic } from '@flower/domain/live';
import { io } from 'socket.io-client';
import { currentLanguage } from '@/utils/format/i18n';
import { API_URL } from '@/utils/api/address';
import { refreshTopics } from './queryClient';

const REFRESH_EVERY_MS = 400;
const REJOIN_AFTER_MS = 3000;

/** The app's one connection. It is open while someone is signed in. */
export const socket = io(API_URL, { autoConnect: false, transports: ['websocket'] });

/** Connects as this sign-in and keeps queries current. Returns what disconnects it. */
export function openSocket(token: string): () => void {
  const changed = new Set<Topic>();
  const pauses = new Map<Topic, ReturnType<typeof setTimeout>>();
  let rejoin: ReturnType<typeof setTimeout> | undefined;

  function flush(topic: Topic): void {
    pauses.delete(topic);
    if (!changed.delete(topic)) return;
    const pause = topic === 'invoices' ? INVOICES_EVERY_MS : REFRESH_EVERY_MS;
    pauses.set(
      topic,
      setTimeout(() => flush(topic), pause),
    );
    void refreshTopics([topic]);
  }

  function onChanged({ topics }: { topics: Topic[] }): void {
    for (const topic of topics) {
      changed.add(topic);
      if (!pauses.has(topic)) flush(topic);
    }
  }

  // Socket.IO gives up when the server turns it away. If the token is the reason, asking for /me signs her out.
  function onLost(): void {
    if (socket.active) return;
    void refreshTopics(['me']);
    rejoin = setTimeout(() => socket.connect(), REJOIN_AFTER_MS);
  }

  const onConnect = (): void => void refreshTopics();

  socket.auth = (give) => give({ token, language: currentLanguage() });
  socket.io.opts.extraHeaders = { Authorization: `Bearer ${token}` };
  socket.on(DATA_CHANGED, onChanged).on('connect', onConnect).on('disconnect', onLost).on('connect_error', onLost);
  socket.connect();

  return () => {
    socket
      .off(DATA_CHANGED, onChanged)
      .off('connect', onConnect)
      .off('disconnect', onLost)
      .off('connect_error', onLost);
    for (const pause of pauses.values()) clearTimeout(pause);
    clearTimeout(rejoin);
    socket.disconnect();
    // What one account left unsent must not go out as the next.
    socket.sendBuffer = [];
  };
}
