import { and, eq, inArray, isNull, lte, not, or, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { fromNow, NOW } from '../db/columns';
import type { Db } from '../db/database';
import { tasks } from '../db/schema/tasks';
import type { Tx } from './change';
import type { Job } from './jobs';
import type { Services } from './services';

/** How soon a retry, or what another server left, is noticed. A server starts on its own new tasks at once. */
const POLL_MS = 5_000;
const CLAIM_MS = 60_000;
/** With the delays below, a little under three days. */
export const MAX_TRIES = 80;
const FIRST_DELAY_MS = 5_000;
const LONGEST_DELAY_MS = 3_600_000;

export function retryDelay(tries: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (tries - 1), LONGEST_DELAY_MS);
}

export interface Attempt {
  /** From 1. */
  tries: number;
  isLastTry: boolean;
  /** Random, and the same on every try of one task. */
  token: string;
  stopping: AbortSignal;
}

/**
 * Nothing means done. `retry` is a failure that the handler has dealt with, and spends a try as a throw does.
 * `continue` is a step of long work: the task goes to the back of its queue, and spends none. `paused` keeps
 * its place and its tries, and rests the whole kind until its next poll.
 */
export type TaskResult = void | 'retry' | 'continue' | 'paused';

export interface TaskDefinition<Payload> {
  /** Stored with each task, so it never changes once released. */
  name: string;
  payload: z.ZodType<Payload>;
  /** How many one server runs at once. */
  lanes?: number;
  maxTries?: number;
  /** Asked once a task is claimed. While it holds, tasks of this kind keep their places and their tries. */
  isPaused?: (services: Services) => Promise<boolean> | boolean;
  /** For work that others would see done twice: a restored task waits until its `isRestored` is cleared. */
  isHeldAfterRestore?: boolean;
  /** Runs at least once for each task, so it must be safe to repeat. */
  handle: (services: Services, payload: Payload, attempt: Attempt) => Promise<TaskResult>;
  /** Frees what the handlers shared, once none is due. */
  onIdle?: (services: Services) => void;
}

/** A kind of durable work. As a job, it runs its tasks until none is due. */
export type Task<Payload> = Job & Pick<TaskDefinition<Payload>, 'payload'>;

type TaskRow = typeof tasks.$inferSelect;

const IS_DUE = lte(tasks.runAt, sql`now()::timestamptz(3)`);

/** Whether the task with this token heads the queue that these kinds share. Those held after a restore do not count. */
export async function isFirstDue(db: Db, kinds: string[], token: string): Promise<boolean> {
  const [first] = await db
    .select({ token: tasks.token })
    .from(tasks)
    .where(and(inArray(tasks.kind, kinds), IS_DUE, not(tasks.isRestored)))
    .orderBy(tasks.runAt, tasks.id)
    .limit(1);
  return first?.token === token;
}

/** No two servers get the same one. */
async function claimNext(db: Db, which: SQL | undefined): Promise<TaskRow | undefined> {
  const unclaimed = or(isNull(tasks.claimedUntil), lte(tasks.claimedUntil, NOW));
  const next = db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(which, IS_DUE, unclaimed))
    .orderBy(tasks.runAt, tasks.id)
    .limit(1)
    .for('update', { skipLocked: true });
  const [claimed] = await db
    .update(tasks)
    .set({ claimedUntil: fromNow(CLAIM_MS), tries: sql`${tasks.tries} + 1` })
    .where(eq(tasks.id, next))
    .returning();
  return claimed;
}

/** Resolves to whether the next one may be claimed. */
async function runClaimed<Payload>(
  services: Services,
  { name, payload, maxTries = MAX_TRIES, isPaused, handle }: TaskDefinition<Payload>,
  { id, token, tries, payload: stored }: TaskRow,
  stopping: AbortSignal,
): Promise<boolean> {
  const { db, log } = services;
  const ours = and(eq(tasks.id, id), eq(tasks.tries, tries));
  const release = (fields: { tries?: number; runAt?: SQL }): Promise<unknown> =>
    db
      .update(tasks)
      .set({ ...fields, claimedUntil: null })
      .where(ours);
  const putBack = (): Promise<boolean> => release({ tries: tries - 1 }).then(() => false);
  if (await isPaused?.(services)) return putBack();

  // Keeps other servers from taking over a task that is merely slow.
  const renew = db
    .update(tasks)
    .set({ claimedUntil: fromNow(CLAIM_MS) })
    .where(ours);
  const holding = setInterval(
    () => renew.catch((err: unknown) => log.error({ err }, 'a claim was not renewed')),
    CLAIM_MS / 4,
  );
  const isLastTry = tries >= maxTries;
  let result: TaskResult;
  try {
    result = await handle(services, payload.parse(stored), { tries, isLastTry, token, stopping });
  } catch (err) {
    log.error({ err, tries, isLastTry }, `${name} failed`);
    result = 'retry';
  } finally {
    clearInterval(holding);
  }

  if (result === 'paused') return putBack();
  if (result === 'continue') await release({ tries: 0, runAt: NOW });
  else if (result === 'retry' && !isLastTry) await release({ runAt: fromNow(retryDelay(tries)) });
  else await db.delete(tasks).where(eq(tasks.id, id));
  return true;
}

export function defineTask<Payload extends object>(definition: TaskDefinition<Payload>): Task<Payload> {
  const { name, payload, lanes = 1, isHeldAfterRestore, onIdle } = definition;
  const which = and(eq(tasks.kind, name), isHeldAfterRestore ? not(tasks.isRestored) : undefined);
  const run: Job['run'] = async (services, stopping) => {
    const claim = (): Promise<TaskRow | undefined> => claimNext(services.db, which);
    const first = await claim();
    if (!first) return;
    // A pause ends every lane, or the one that outlasted it would work through the queue alone.
    let metPause = false;
    const lane = async (claimed?: TaskRow): Promise<void> => {
      for (let row = claimed ?? (await claim()); row; row = await claim()) {
        if (!(await runClaimed(services, definition, row, stopping))) metPause = true;
        else await services.giveWay();
        if (metPause || stopping.aborted) return;
      }
    };
    const ends = await Promise.allSettled(Array.from({ length: lanes }, (_, index) => lane(index ? undefined : first)));
    onIdle?.(services);
    for (const end of ends) if (end.status === 'rejected') throw end.reason;
  };
  return { name, payload, everyMs: POLL_MS, run };
}

/** Adds a task for each payload if, and only if, the change commits. They start in this order. */
export async function enqueue<Payload>(tx: Tx, task: Task<Payload>, payloads: NoInfer<Payload>[]): Promise<void> {
  if (payloads.length === 0) return;
  await tx.execute(
    sql`insert into ${tasks} (kind, payload)
        select ${task.name}, jsonb_array_elements(${JSON.stringify(payloads)}::text::jsonb)`,
  );
  tx.afterCommit(({ jobs }) => void jobs.wake(task));
}
