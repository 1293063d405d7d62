// An upload needs the event loop a dozen times, and would wait for a step of long work at each. So long work rests
// for the whole of a short request, and not just while that request is in the database.
import { AsyncLocalStorage } from 'node:async_hooks';
import type { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';

const LIMITS = {
  /** A request that takes longer is long work itself, or is waiting for its sender. */
  shortMs: 100,
  /** Long work takes its next step after this long, even if requests keep coming. */
  restMs: 50,
};

export interface Precedence {
  /** Runs `answer` as a request, which lasts until its response closes. */
  admit: (response: EventEmitter, answer: () => void) => void;
  /** Waits while short requests are being answered, unless it is called by one. */
  rest: () => Promise<void>;
  /** The calling request waits in a line, so nothing rests for it until the returned function is called. */
  standAside: () => () => void;
  close: () => void;
}

export function createPrecedence({ shortMs, restMs } = LIMITS): Precedence {
  const short = new Set<EventEmitter | undefined>();
  const aside = new Set<EventEmitter | undefined>();
  const own = new AsyncLocalStorage<EventEmitter>();
  return {
    admit: (response, answer) => {
      const leave = (): void => {
        for (const requests of [short, aside]) requests.delete(response);
        clearTimeout(timer);
      };
      const timer = setTimeout(leave, shortMs).unref();
      short.add(response.once('close', leave));
      own.run(response, answer);
    },
    rest: async () => {
      if (short.has(own.getStore())) return;
      const deadline = performance.now() + restMs;
      while (short.size > 0 && performance.now() < deadline) await pause(1);
    },
    standAside: () => {
      const response = own.getStore();
      if (short.delete(response)) aside.add(response);
      return () => void (aside.delete(response) && short.add(response));
    },
    close: () => own.disable(),
  };
}
