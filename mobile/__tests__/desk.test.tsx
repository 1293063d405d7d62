import { thisMonth } from '@flower/domain/dates';
import { DESK_COUNTS } from '@flower/domain/desk';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { actOnSelection } from '@/utils/desk/selectionActions';
import { answer, openApp, OPERATOR, refusal } from './support/app';

const requested = (id) => ({
  id,
  shopId: 'shop-1',
  shopName: '새벽꽃집',
  wholesalerId: 'rose',
  wholesalerName: '장미상회',
  taxType: 'exempt',
  stage: 'to_issue',
  revision: 1,
  closedAt: null,
  totalAmount: 1000,
  receiptCount: 1,
  seenAmounts: [],
});
const allDone = (ids) => ({ results: ids.map((id) => ({ id, ok: true })) });

function monthOf(invoices, counts) {
  const tally = {
    invoiceCount: invoices.length,
    issuableCount: counts.confirmed ?? 0,
    totalAmount: 1000 * invoices.length,
    counts: { ...Object.fromEntries(DESK_COUNTS.map((name) => [name, 0])), ...counts },
  };
  return {
    'GET /me': OPERATOR,
    'GET /invoices/desk': { ...tally, dueDate: '2025-06-10', groups: [{ id: 'rose', name: '장미상회', ...tally }] },
    'GET /invoices': { items: invoices, nextCursor: null },
  };
}
const posted = (requests) => requests.filter(({ method }) => method === 'post').map(({ data }) => data);

test('without her statement, only the confirmed part of a selection is issued, on the totals shown', async () => {
  const requests = answer({
    ...monthOf([{ ...requested('a'), askState: 'confirmed' }, requested('b')], { to_issue: 2 }),
    'POST /invoices/issue': allDone(['a']),
    'POST /invoices/email': allDone(['a']),
  });
  await openApp('/desk?month=2025-05', OPERATOR);
  await screen.findByText('Select all · 2 invoices');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Select all' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Issue and e-mail' }));
  await screen.findByText(/^Not confirmed by the wholesaler: 1/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Issue and e-mail' }).at(-1));
  await screen.findByText('1 done.');
  expect(posted(requests)).toEqual([
    { items: [{ id: 'a', shownAmount: 1000, shownRevision: 1, shownUnderReview: 0 }] },
    { ids: ['a'] },
  ]);
});

test('an invoice that will stay open is not counted among those to be issued', async () => {
  const confirmed = (id) => ({ ...requested(id), askState: 'confirmed' });
  const changed = { ...confirmed('b'), seenAmounts: [900], word: { by: 'wholesaler', amount: 900, isIssued: true } };
  answer(monthOf([confirmed('a'), changed], { to_issue: 2 }));
  await openApp('/desk?month=2025-05', OPERATOR);
  await screen.findByText('Select all · 2 invoices');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Select all' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Issue and e-mail' }));
  await screen.findByText(/^1 changed after/);
  expect(screen.getByText(/will be marked issued/)).toHaveTextContent(/^1 will/);
});

test('a silent partner that was asked by hand is put before her with its reminder', async () => {
  const request = {
    id: 'asked',
    wholesalerId: 'rose',
    wholesalerName: '장미상회',
    message: '새 요청이 아니에요.',
    invoiceIds: ['a'],
    unansweredCount: 1,
    delivery: 'handed',
    needsReminder: true,
    isLinkLive: true,
    createdAt: '2025-06-02T00:00:00Z',
    expiresAt: '2025-07-17T00:00:00Z',
  };
  const requests = answer({
    ...monthOf([requested('a')], { asked: 1, to_remind: 1 }),
    'GET /invoice-requests': { items: [request] },
    'POST /invoice-requests/asked/reminded': { ...request, needsReminder: false },
  });
  await openApp('/desk?month=2025-05', OPERATOR);
  fireEvent.press(await screen.findByRole('button', { name: 'Remind 1 partner' }));
  await screen.findByText(request.message);
  fireEvent.press(screen.getByRole('button', { name: 'I have passed it on' }));
  await waitFor(() => expect(requests.map(({ url }) => url)).toContain('/invoice-requests/asked/reminded'));
});

test('locked PDFs are counted before a selection is e-mailed, and after the confirmed ones are', async () => {
  answer({
    ...monthOf([{ ...requested('a'), askState: 'confirmed', pdfLocked: true }], { to_issue: 1, confirmed: 2 }),
    'POST /invoices/issue-confirmed': { issuedCount: 2, queuedCount: 2, lockedCount: 2 },
  });
  await openApp('/desk?month=2025-05', OPERATOR);
  fireEvent.press(await screen.findByRole('button', { name: /^Issue.* 2 confirmed$/ }));
  expect(await screen.findByText(/^PDFs that ask for a password: 2/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Select all' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Issue and e-mail' }));
  expect(await screen.findByText(/^PDFs that ask for a password: 1/)).toBeOnTheScreen();
});

test('a running month is issued only after a question, and without e-mail where there is no mail server', async () => {
  const requests = answer({
    ...monthOf([requested('a')], { confirmed: 1 }),
    'GET /mail/status': { held: 0, sending: { state: 'off' }, bounceReader: { state: 'off' } },
    'POST /invoices/issue-confirmed': { issuedCount: 1, queuedCount: 0, lockedCount: 0 },
  });
  await openApp(`/desk?month=${thisMonth()}`, OPERATOR);
  fireEvent.press(await screen.findByRole('button', { name: 'Issue 1 confirmed' }));
  await screen.findByText('Issue before the month ends?');
  expect(posted(requests)).toEqual([]);
  fireEvent.press(screen.getAllByRole('button', { name: 'Issue 1 confirmed' }).at(-1));
  await screen.findByText('1 issued, 0 queued for e-mail.');
  expect(posted(requests)).toEqual([{ yearMonth: thisMonth(), email: false }]);
});

test('an invoice that was closed meanwhile counts as done only if it was issued as she saw it', async () => {
  const changes = { same: {}, received: { status: 'self_issue' }, revised: { revision: 2 } };
  const ids = Object.keys(changes);
  const closed = (id) => ({ ...requested(id), status: 'issued', closedAt: '2025-06-02T00:00:00Z', ...changes[id] });
  answer({
    'POST /invoices/issue': {
      results: ids.map((id) => ({ id, ok: false, error: { code: 'invoice_closed', message: 'Closed' } })),
    },
    ...Object.fromEntries(ids.map((id) => [`GET /invoices/${id}`, closed(id)])),
  });
  const results = await actOnSelection(ids.map(requested), 'issue', () => undefined);
  expect(results.map(({ issued, problem }) => issued || problem)).toEqual([true, 'Closed', 'Closed']);
});

test('a selection goes 200 at a time, and a call that fails leaves its reason on all that were left', async () => {
  let calls = 0;
  answer({
    'POST /invoices/issue': ({ data }) => allDone(data.items.map(({ id }) => id)),
    'POST /invoices/email': ({ data }) => (++calls === 1 ? allDone(data.ids) : refusal(503, 'unavailable')),
  });
  const progress = [];
  const invoices = Array.from({ length: 401 }, (_, index) => requested(`${index}`));
  const results = await actOnSelection(invoices, 'issueAndEmail', (done) => progress.push(done));
  expect(progress).toEqual([0, 200]);
  expect([199, 200, 400].map((index) => results[index]).map(({ invoice, ...outcome }) => outcome)).toEqual([
    { issued: true, queued: true },
    { issued: true, queued: false, problem: 'unavailable' },
    { issued: false, queued: false, problem: 'unavailable' },
  ]);
});
