export interface TurnLimits {
  atOnce: number;
  /** Below `atOnce`, this keeps a place free for others however much one account asks for. */
  perAccount?: number;
}

/** Runs `work` when the account's turn comes. If `signal` aborts before then, it rejects and `work` never runs. */
export type InTurn = <Result>(account: string, work: () => Promise<Result>, signal?: AbortSignal) => Promise<Result>;

interface Line {
  waiting: Set<() => void>;
  running: number;
  lastTurn: number;
}

/**
 * Shares costly work between accounts: a free place goes to the one that was served longest ago. Turns are remembered
 * until all is quiet, so a newcomer goes ahead of those who come back for more.
 */
export function createTurns({ atOnce, perAccount = atOnce }: TurnLimits): InTurn {
  const lines = new Map<string, Line>();
  let running = 0;
  let turns = 0;
  let callers = 0;

  function callNext(): void {
    if (running >= atOnce) return;
    let next: Line | undefined;
    for (const line of lines.values())
      if (line.waiting.size > 0 && line.running < perAccount && line.lastTurn < (next?.lastTurn ?? Infinity))
        next = line;
    const [begin] = next?.waiting ?? [];
    if (!next || !begin) return;
    next.waiting.delete(begin);
    next.lastTurn = ++turns;
    next.running++;
    running++;
    begin();
  }

  /** False if the wait was given up. */
  function awaitTurn(line: Line, signal?: AbortSignal): Promise<boolean> {
    return new Promise((resolve) => {
      const begin = (): void => {
        signal?.removeEventListener('abort', giveUp);
        resolve(true);
      };
      const giveUp = (): void => {
        line.waiting.delete(begin);
        resolve(false);
      };
      signal?.addEventListener('abort', giveUp);
      line.waiting.add(begin);
      callNext();
    });
  }

  return async (account, work, signal) => {
    signal?.throwIfAborted();
    const line = lines.get(account) ?? { waiting: new Set(), running: 0, lastTurn: 0 };
    lines.set(account, line);
    callers++;
    const called = await awaitTurn(line, signal);
    try {
      signal?.throwIfAborted();
      return await work();
    } finally {
      if (called) {
        line.running--;
        running--;
      }
      callNext();
      if (--callers === 0) lines.clear();
    }
  };
}
