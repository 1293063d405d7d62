import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { socket } from '@/store/live/socket';

function onConnectionChange(notify: () => void): () => void {
  socket.on('connect', notify).on('disconnect', notify);
  return () => void socket.off('connect', notify).off('disconnect', notify);
}

export function useSocketConnected(): boolean {
  return useSyncExternalStore(onConnectionChange, () => socket.connected);
}

export function useSocketEvent<Payload>(event: string, handle: (payload: Payload) => void): void {
  const onEvent = useEffectEvent(handle);
  useEffect(() => {
    const listener = (payload: Payload): void => onEvent(payload);
    socket.on(event, listener);
    return () => void socket.off(event, listener);
  }, [event]);
}
