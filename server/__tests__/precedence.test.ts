import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createPrecedence } from '../core/http/precedence';

const HOUR_MS = 3_600_000;

function besideRequest(limits = {}) {
  const precedence = createPrecedence({ shortMs: HOUR_MS, restMs: HOUR_MS, ...limits });
  const response = new EventEmitter();
  precedence.admit(response, () => undefined);
  return { ...precedence, response };
}

test('long work rests until a short request has been answered', async () => {
  const { rest, response } = besideRequest();
  const rested = rest().then(() => 'rested');
  expect(await Promise.race([rested, pause(20, 'resting')])).toBe('resting');
  response.emit('close');
  expect(await rested).toBe('rested');
});

test('long work does not rest for a request while that waits in a line', async () => {
  const { admit, rest, standAside } = createPrecedence({ shortMs: HOUR_MS, restMs: HOUR_MS });
  let stepUp;
  admit(new EventEmitter(), () => (stepUp = standAside()));
  await rest();
  stepUp();
  expect(await Promise.race([rest(), pause(20, 'resting')])).toBe('resting');
});

test('a short request waits neither for itself nor for another', async () => {
  const { admit, rest } = besideRequest();
  const answered = new Promise((resolve) => admit(new EventEmitter(), () => resolve(pause(1).then(rest))));
  await expect(answered).resolves.toBeUndefined();
});

test.each([{ shortMs: 1 }, { restMs: 1 }])('a request that stays open does not stop long work: %o', async (limits) => {
  await expect(besideRequest(limits).rest()).resolves.toBeUndefined();
});
