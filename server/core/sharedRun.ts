/**
 * Lets a crowd share one piece of work. One run goes at a time, and all who come meanwhile share the next, so nobody
 * gets a result that is older than her call.
 */
export function sharedRun<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | undefined;
  return () =>
    (next ??= running.then(() => {
      const result = work();
      next = undefined;
      running = result.catch(() => undefined);
      return result;
    }));
}
