import { PassThrough } from 'node:stream';
import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createUploadQueue, UPLOAD_BOUNDS } from '../core/http/uploadQueue';
import { createTurns } from '../core/turns';

/** Jobs are named by their account's letter and a number. */
function jobs(limits) {
  const inTurn = createTurns(limits);
  const ends = new Map();
  return {
    ask: (name, signal?) => inTurn(name[0], () => new Promise((end) => ends.set(name, end)), signal),
    end: (name) => settle().then(() => ends.get(name)()),
    begun: () => settle().then(() => [...ends.keys()]),
  };
}

test('accounts take turns, however many jobs the first has asked for', async () => {
  const { ask, end, begun } = jobs({ atOnce: 1 });
  for (const name of ['a1', 'a2', 'a3', 'b1', 'b2', 'c1']) void ask(name);
  for (const name of ['a1', 'b1', 'c1', 'a2']) await end(name);
  expect(await begun()).toEqual(['a1', 'b1', 'c1', 'a2', 'b2']);
});

test('a newcomer goes ahead of an account that has come back for more', async () => {
  const { ask, end, begun } = jobs({ atOnce: 1 });
  for (const name of ['a1', 'b1']) void ask(name);
  await end('a1');
  await begun();
  for (const name of ['a2', 'c1']) void ask(name);
  await end('b1');
  expect(await begun()).toEqual(['a1', 'b1', 'c1']);
});

test('an account at its share leaves a place free, and a job that is given up never runs', async () => {
  const { ask, end, begun } = jobs({ atOnce: 2, perAccount: 1 });
  const gone = new AbortController();
  const [, abandoned] = [ask('a1'), ask('a2', gone.signal), ask('a3'), ask('b1')];
  gone.abort(new Error('gone'));
  await expect(abandoned).rejects.toThrow('gone');
  await end('a1');
  expect(await begun()).toEqual(['a1', 'b1', 'a3']);
});

function uploads(bounds = {}) {
  const small = { bytes: 40, reservedBytes: 10, modestBytes: 5, bytesPerAccount: 20, finishing: 1 };
  const join = createUploadQueue({ ...UPLOAD_BOUNDS, ...small, ...bounds });
  return async (account, ...chunks) => {
    const [{ read, leave }, body] = [join(account), new PassThrough()];
    const upload = { leave, outcome: undefined };
    read(body).then(
      ({ length }) => (upload.outcome = length),
      ({ code }) => (upload.outcome = code),
    );
    for (const chunk of chunks) {
      if (chunk === 'end') body.end();
      else body.write(Buffer.alloc(chunk));
      await settle();
    }
    return upload;
  };
}

test('past its share an account finishes one upload at a time, and others pass it', async () => {
  const send = uploads();
  const sent = [await send('a', 20), await send('a', 5, 5, 'end'), await send('a', 5, 'end')];
  const [modest, large] = [await send('b', 2, 2, 'end'), await send('c', 5, 5, 'end')];
  expect([...sent, modest, large].map(({ outcome }) => outcome)).toEqual([undefined, 10, undefined, 4, undefined]);
  sent[0].leave();
  await expect.poll(() => [sent[2].outcome, large.outcome]).toEqual([5, 10]);
});

test('an upload that goes silent beyond the bounds is cut off, and one within them is not', async () => {
  const send = uploads({ finishingSilenceMs: 1 });
  const [within, beyond] = [await send('a', 20), await send('a', 1)];
  await expect.poll(() => [within.outcome, beyond.outcome]).toEqual([undefined, 'unavailable']);
});

test('too many open uploads are refused, until one leaves', async () => {
  const send = uploads({ open: 2, openPerAccount: 1 });
  const [first] = [await send('a'), await send('b')];
  await expect(send('a')).rejects.toMatchObject({ code: 'too_often' });
  first.leave();
  first.leave();
  await send('a');
  await expect(send('c')).rejects.toMatchObject({ code: 'unavailable' });
});
