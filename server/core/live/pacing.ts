import type { Topic } from '@flower/domain/live';

/** Passes a topic on at once, and then at most once a period however often it comes. The last word is never dropped. */
export function paced(periodMs: number, send: (topics: Topic[]) => void): (topics: readonly Topic[]) => void {
  const resting = new Set<Topic>();
  const owed = new Set<Topic>();
  return function announce(topics): void {
    const due = topics.filter((topic) => !resting.has(topic));
    for (const topic of topics) (resting.has(topic) ? owed : resting).add(topic);
    if (due.length === 0) return;
    send(due);
    setTimeout(() => {
      for (const topic of due) resting.delete(topic);
      announce(due.filter((topic) => owed.delete(topic)));
    }, periodMs).unref();
  };
}
