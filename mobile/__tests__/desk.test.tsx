import { DESK_COUNTS } from '@flower/domain/desk';
import { fireEvent, screen } from '@testing-library/react-native';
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

test('on a phone, a selection is issued on the totals shown and then e-mailed', async () => {
  const counts = { ...Object.fromEntries(DESK_COUNTS.map((name) => [name, 0])), to_issue: 1 };
  const tally = { invoiceCount: 1, totalAmount: 1000, counts };
  const requests = answer({
    'GET /me': OPERATOR,
    'GET /invoices/desk': { ...tally, dueDate: '2025-06-10', groups: [{ id: 'rose', name: '장미상회', ...tally }] },
    'GET /invoices': { items: [requested('a')], nextCursor: null },
    'POST /invoices/issue': allDone(['a']),
    'POST /invoices/email': allDone(['a']),
  });
  await openApp('/desk?month=2025-05', OPERATOR);
  await screen.findByText('Select all · 1 invoice');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Select all' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Issue and e-mail' }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Issue and e-mail' }).at(-1));
  await screen.findByText('1 done.');
  expect(requests.filter(({ method }) => method === 'post').map(({ data }) => data)).toEqual([
    { items: [{ id: 'a', shownAmount: 1000 }] },
    { ids: ['a'] },
  ]);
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
