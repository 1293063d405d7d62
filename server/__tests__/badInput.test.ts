// Seeded, generated requests against every route and socket event. None may give a 5xx or stop the server.
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { fileForm, signIn } from './support/client';
import { call, furnishedOwner, listOperations, sampleInput } from './support/openApi';
import { connectSocket, useServer } from './support/server';

const SEED = 20_270_106;
const AWKWARD = [
  null,
  true,
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  "'; select 1 --",
  '../../etc',
  '__proto__',
  '=1+1',
  '😀'.repeat(60),
  'ㅈ',
  'x'.repeat(5000),
  0,
  -1,
  0.5,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53,
  1e308,
  5e-324,
  '1e400',
  'NaN',
  '0000-00-00',
  '2026-02-30',
  '2000-01-01',
  '2099-12-31',
  '9999-12-31',
  '2000-01',
  '2099-12',
  '2026-13',
  '00000000-0000-0000-0000-000000000000',
  [],
  [null],
  [[]],
  {},
  { toString: 1 },
  ...[['2026-01-01', 'x', 1], ['\0', '\0'], [1e30], {}].map((key) =>
    Buffer.from(JSON.stringify(key)).toString('base64url'),
  ),
];
const generated = (salt) =>
  fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), { seed: SEED + salt, numRuns: 4 });
const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
/** After one of these the caller's token is gone. */
const ENDS_SIGN_IN = /logout|DELETE \/account|password/;

const server = useServer({ REQUESTS_PER_MINUTE: '1000000' });
let operations;
beforeAll(async () => void (operations = await listOperations(server.stranger)));

/** Copies of a value, each with one part, at any depth, replaced. */
function* withOneReplaced(value, replacements) {
  yield* replacements;
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) {
    for (const changed of withOneReplaced(child, replacements))
      yield Object.assign(structuredClone(value), { [key]: changed });
  }
}

function* spoiledCalls(operation, least, most, values) {
  for (const { name, in: where } of operation.parameters ?? []) {
    const part = where === 'path' ? 'params' : 'query';
    for (const value of values) yield [{ ...least, [part]: { ...least[part], [name]: asText(value) } }];
  }
  if (operation.method === 'GET') return;
  if (most.body instanceof FormData)
    for (const value of values) yield [{ ...least, body: fileForm(Buffer.from(asText(value))) }];
  else for (const body of withOneReplaced(most.body, values)) yield [{ ...least, body }];
  for (const type of [
    'application/json',
    'text/plain',
    'message/rfc822',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    ';',
  ]) {
    for (const raw of [
      '',
      '{"a":',
      '{"__proto__":{"x":1}}',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n\0',
    ]) {
      yield [{ ...least, body: Buffer.from(raw) }, { 'content-type': type }];
    }
  }
}

test('every route answers spoiled input with a success or a worded refusal', { timeout: 900_000 }, async () => {
  const faults = [];
  const statuses = new Set();
  for (const [index, operation] of operations.entries()) {
    const owner = await furnishedOwner(server.operator);
    const operator = ENDS_SIGN_IN.test(operation.name) ? undefined : await signIn(server.url);
    const callers = { operator: [operator], signedIn: [owner, operator], verified: [owner, operator] }[
      operation['x-access']
    ] ?? [owner];
    const inputs = [await sampleInput(operation, owner), await sampleInput(operation, owner, true)];
    for (const caller of callers.filter(Boolean)) {
      for (const [input, headers] of spoiledCalls(operation, ...inputs, [...AWKWARD, ...generated(index)])) {
        const { status, body } = await call(caller, operation, input, headers);
        statuses.add(status);
        const isPage = operation['x-access'] === 'link' && /<h1>.*\p{Script=Hangul}/u.test(body);
        const worded = status < 400 || isPage || status === 431 || (typeof body.code === 'string' && body.message);
        if (status >= 500 || !worded)
          faults.push(`${operation.name} ${status} ${JSON.stringify([input, headers]).slice(0, 300)}`);
      }
    }
  }
  expect(faults.slice(0, 20)).toEqual([]);
  expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 404, 409, 415]));
});

test('every socket event survives spoiled payloads, with or without an acknowledgement', async () => {
  const values = [...AWKWARD, ...generated(0)];
  for (const role of ['owner', 'operator']) {
    const owner = await furnishedOwner(server.operator);
    const socket = await connectSocket(role === 'owner' ? owner : server.operator);
    const message = { id: randomUUID(), body: '안녕하세요', attachmentUrl: owner.photoUrl, shopId: owner.shop.id };
    const codes = new Set();
    for (const payload of withOneReplaced(message, values)) {
      for (const event of ['message:read', 'message:new', 'thread:unread', 'data:changed']) socket.emit(event, payload);
      codes.add((await socket.timeout(30_000).emitWithAck('message:send', payload)).error?.code);
    }
    for (const value of values) socket.emit('message:send', value, value);
    await socket.timeout(30_000).emitWithAck('message:send', message);
    expect(codes).toContain('invalid');
    expect(codes).not.toContain('server_error');
  }
  expect((await server.stranger.send('GET', '/health')).status).toBe(200);
});
