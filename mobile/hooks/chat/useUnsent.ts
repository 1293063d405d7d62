import { useChatOutbox, type Unsent } from '@/store/chatOutbox';

/** Messages of every thread that the server has not acknowledged. */
export function useUnsent(): Unsent[] {
  return useChatOutbox(({ unsent }) => unsent);
}

/** Those of them that wait for "Retry". */
export function useFailedMessages(): Unsent[] {
  return useUnsent().filter(({ sending }) => !sending);
}
