import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { checkAccess, scopedShopId } from '../core/access';
import { SYSTEM } from '../core/actors';
import { change } from '../core/change';
import { defineEvent, on } from '../core/events';
import { paced } from '../core/live/pacing';
import { sharedRun } from '../core/sharedRun';
import { defineTask, enqueue } from '../core/tasks';
import { NOW } from '../db/columns';
import { tasks } from '../db/schema/tasks';
import { client } from './support/client';
import { useServer } from './support/server';

const server = useServer({ LOG_LEVEL: 'silent', REQUESTS_PER_MINUTE: '5', TRUST_PROXY: 'loopback' });

function newTask(handle, options = {}) {
  const task = defineTask({ name: randomUUID(), payload: z.object({ n: z.number() }), handle, ...options });
  const { db, jobs } = server.services;
  return {
    task,
    add: (...numbers) =>
      change(server.services, SYSTEM, [], (tx) =>
        enqueue(
          tx,
          task,
          numbers.map((n) => ({ n })),
        ),
      ).then(() => jobs.wake(task)),
    retryNow: () =>
      db
        .update(tasks)
        .set({ runAt: NOW })
        .then(() => jobs.wake(task)),
    left: () => db.$count(tasks, eq(tasks.kind, task.name)),
  };
}

test('a reaction, its task and the live update all stand or fall with the change', async () => {
  const done = [];
  const { task } = newTask(async (_, { n }) => void done.push(n));
  const counted = defineEvent(['scans']);
  const heard = [];
  const live = { changed: (_, topics) => heard.push(...topics) };
  const services = { ...server.services, live, reactions: [on(counted, (tx, n) => enqueue(tx, task, [{ n }]))] };

  await expect(change(services, SYSTEM, [], (tx) => tx.emit(counted, 1).then(() => tx.rollback()))).rejects.toThrow();
  await change(services, SYSTEM, [], (tx) => tx.emit(counted, 2));
  await services.jobs.wake(task);
  expect([done, heard]).toEqual([[2], ['scans']]);
});

describe('a task', () => {
  test('that throws is tried again later, holds up no other, and is given up after its last try', async () => {
    const tried = [];
    const { add, retryNow, left } = newTask(
      async (_, { n }, { isLastTry }) => {
        tried.push([n, isLastTry]);
        if (n === 1) throw new Error('broken');
      },
      { maxTries: 2 },
    );
    await add(1, 2);
    expect(await left()).toBe(1);
    await retryNow();
    expect(tried).toEqual([
      [1, false],
      [2, false],
      [1, true],
    ]);
    expect(await left()).toBe(0);
  });

  test('of many steps spends no tries on them, nor on being paused', async () => {
    const steps = [];
    let isPaused = true;
    const { add, retryNow, left } = newTask(
      async (_, __, { tries }) => (steps.push(tries) < 3 ? 'continue' : undefined),
      { isPaused: () => isPaused },
    );
    await add(1);
    expect([steps, await left()]).toEqual([[], 1]);
    isPaused = false;
    await retryNow();
    expect([steps, await left()]).toEqual([[1, 1, 1], 0]);
  });
});

test('a burst of changes is announced at once, and once more at its end', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const sent = [];
  const announce = paced(500, (topics) => sent.push(topics));
  for (const topics of [['queue'], ['queue'], ['queue', 'shops']]) announce(topics);
  expect(sent).toEqual([['queue'], ['shops']]);
  vi.advanceTimersByTime(5000);
  expect(sent).toEqual([['queue'], ['shops'], ['queue']]);
});

test('all who come during a run share the next one, even if it fails', async () => {
  const runs = [];
  const run = sharedRun(() => new Promise((resolve, reject) => runs.push({ resolve, reject })));
  const first = run();
  await expect.poll(() => runs).toHaveLength(1);
  const later = [run(), run()];
  runs[0].reject(new Error('lost'));
  await expect(first).rejects.toThrow('lost');
  await expect.poll(() => runs).toHaveLength(2);
  runs[1].resolve('fresh');
  expect([await Promise.all(later), runs.length]).toEqual([['fresh', 'fresh'], 2]);
});

test.each(['link', 'auditor'])('the role %s is neither an operator nor an owner', (role) => {
  for (const access of ['operator', 'verified', 'signedIn', 'owner']) {
    expect(() => checkAccess(access, { role })).toThrow(expect.objectContaining({ code: 'forbidden' }));
  }
  expect(() => scopedShopId({ role })).toThrow(expect.objectContaining({ code: 'not_found' }));
});

test.each(['203.0.113.7', '[2001:db8::7]'])(
  'refused calls forwarded for %s count as one sender on any port',
  async (host) => {
    const statuses = [];
    for (let port = 5000; port < 5007; port += 1) {
      const reply = await client(server.url, 'made-up').send('GET', '/me', undefined, {
        'x-forwarded-for': `${host}:${port}`,
      });
      statuses.push(reply.status);
    }
    expect(statuses).toEqual([401, 401, 401, 401, 401, 429, 429]);
  },
);
