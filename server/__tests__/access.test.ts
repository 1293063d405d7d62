// Walks every route in the OpenAPI file. A new route is expected to be closed until it is named in a list here.
import { beforeAll, expect, test } from 'vitest';
import { client, pendingOwner, verifiedOwner } from './support/client';
import { call, furnishedOwner, listOperations, sampleInput } from './support/openApi';
import { useServer } from './support/server';

const PUBLIC = [
  'GET /health',
  'GET /openapi.json',
  'GET /terms',
  'GET /privacy',
  'GET /delete-account',
  'POST /crash-reports',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/first-operator',
  'POST /auth/password-reset',
  'POST /auth/password-reset/confirm',
];
const BEFORE_VERIFICATION = [
  ...PUBLIC,
  'GET /me',
  'POST /auth/logout',
  'DELETE /account',
  'POST /media',
  'POST /shops',
  'GET /wholesalers',
  'GET /wholesalers/directory',
  'GET /messages',
  'GET /messages/unread',
  'GET /wholesalers/{id}',
  'POST /account/password',
  'POST /account/agreement',
];
const FOR_OWNERS = [
  ...BEFORE_VERIFICATION,
  'GET /receipts',
  'GET /invoices',
  'GET /invoices/to-collect',
  'PUT /invoice-reminders',
  'POST /hometax-lists',
  'GET /scan-requests',
  'POST /scan-requests',
  'GET /reports/price-book',
  'GET /reports/change',
  'GET /reports/mailings',
  'POST /reports/mailings',
  ...['home', 'monthly', 'wholesalers', 'wholesalers/{id}/items', 'tax', 'items', 'prices', 'export'].map(
    (report) => `GET /reports/${report}`,
  ),
];
/** Called with another shop's photo, so it is the input that is refused. */
const ATTACHES_A_PHOTO = ['POST /receipts'];

const SECRET = '비밀꽃집';
const server = useServer();
let operations, victim;
beforeAll(async () => {
  operations = await listOperations(server.stranger);
  victim = await furnishedOwner(server.operator, { name: SECRET });
});

/** The operations that a fresh caller of this kind gets any other answer from than those given. */
async function notRefused(newCaller, refusals) {
  const names = [];
  for (const operation of operations) {
    const { status } = await call(await newCaller(), operation, await sampleInput(operation, victim));
    if (!refusals.includes(status)) names.push(operation.name);
  }
  return names.sort();
}

const victimsRecords = () =>
  Promise.all(['/me', '/receipts', '/invoices', '/scan-requests', '/messages'].map((path) => victim.get(path)));

test.each([undefined, 'made-up'])('with the token %s, only the public routes answer', async (token) => {
  const open = await notRefused(() => client(server.url, token), [401]);
  // A made-up link is a 404, which the tests below hold these to.
  const linked = operations.filter(({ path }) => path.startsWith('/r/{token}')).map(({ name }) => name);
  // A sign-in with a made-up account is itself a 401.
  expect([...open, 'POST /auth/login'].sort()).toEqual([...PUBLIC, ...linked].sort());
});

test('an unverified owner reaches only sign-up, her account and chat', async () => {
  const open = await notRefused(() => pendingOwner(server.url), [403, 404]);
  expect(open.filter((name) => !BEFORE_VERIFICATION.includes(name))).toEqual([]);
  expect(open).toContain('GET /messages');
});

test("another shop's owner reaches neither operators' routes nor this shop's records", async () => {
  const before = await victimsRecords();
  const open = await notRefused(() => verifiedOwner(server.operator), [403, 404]);
  expect(open.filter((name) => ![...FOR_OWNERS, ...ATTACHES_A_PHOTO].includes(name))).toEqual([]);
  expect(await victimsRecords()).toEqual(before);
});

test("no list or report shows another shop's data, whatever ids it is given", async () => {
  const secrets = [
    SECRET,
    '987654',
    victim.ids.shops,
    victim.ids.receipts,
    victim.ids.invoices,
    victim.ids['scan-requests'],
  ];
  const leaking = async (caller) => {
    const names = new Set();
    for (const operation of operations.filter(({ method }) => method === 'GET')) {
      const input = await sampleInput(operation, victim);
      const { query: everyFilter } = await sampleInput(operation, victim, true);
      for (const filter of [[], ...Object.entries(everyFilter).map((entry) => [entry])]) {
        const { body } = await call(caller, operation, {
          ...input,
          query: { ...input.query, ...Object.fromEntries(filter) },
        });
        const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
        if (secrets.some((secret) => text.includes(secret))) names.add(operation.name);
      }
    }
    return [...names];
  };
  expect(await leaking(await verifiedOwner(server.operator))).toEqual([]);
  expect(await leaking(await pendingOwner(server.url))).toEqual([]);
  expect(await leaking(victim)).toEqual(
    expect.arrayContaining(['GET /receipts', 'GET /invoices', 'GET /reports/monthly']),
  );
});
