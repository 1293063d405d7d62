import type { Services } from './services';

/** Recurring work. Every server runs every job, so a job must be safe beside its twins. */
export interface Job {
  name: string;
  everyMs: number;
  run: (services: Services, stopping: AbortSignal) => Promise<void>;
}

export interface Jobs {
  /** Runs each job now and then at its interval. */
  start: (jobs: Job[]) => void;
  /** Runs a job as soon as its current run ends, and resolves when that new run has. It never rejects. */
  wake: (job: Job) => Promise<void>;
  stop: () => Promise<void>;
}

export function createJobs(getServices: () => Services): Jobs {
  const stopping = new AbortController();
  const timers: NodeJS.Timeout[] = [];
  const latest = new Map<Job, Promise<void>>();
  const waiting = new Set<Job>();

  const run = async (job: Job): Promise<void> => {
    waiting.delete(job);
    if (stopping.signal.aborted) return;
    const services = getServices();
    await job.run(services, stopping.signal).catch((err: unknown) => services.log.error({ err }, `${job.name} failed`));
  };

  const wake = (job: Job): Promise<void> => {
    const previous = latest.get(job) ?? Promise.resolve();
    if (waiting.has(job)) return previous;
    waiting.add(job);
    const next = previous.then(() => run(job));
    latest.set(job, next);
    return next;
  };

  return {
    wake,
    start: (jobs) => {
      for (const job of jobs) {
        void wake(job);
        timers.push(setInterval(wake, job.everyMs, job).unref());
      }
    },
    stop: async () => {
      stopping.abort();
      timers.forEach(clearInterval);
      await Promise.all(latest.values());
    },
  };
}
