import { useRef, useState } from 'react';

/** Gives what starts `action`, and whether it is running. While a promise that it returned is pending, a start is ignored. */
export function useRunning(action: () => unknown): [start: () => void, running: boolean] {
  const [running, setRunning] = useState(false);
  const pending = useRef(false);
  const mark = (now: boolean): void => setRunning((pending.current = now));

  function start(): void {
    if (pending.current) return;
    const work = action() as Partial<Promise<unknown>> | null | undefined;
    if (!work?.finally) return;
    mark(true);
    void work.finally(() => mark(false));
  }

  return [start, running];
}
