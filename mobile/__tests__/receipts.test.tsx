import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { withHeadings } from '@/utils/receipts/headings';
import { listFigures } from '@/utils/receipts/listFigures';
import { foundOnDevice, searchPhrase } from '@/utils/receipts/search';
import { teamWords } from '@/utils/receipts/teamWords';
import { answer, openApp, OWNER } from './support/app';

const DAY = '2024-05-03';
const receipt = (id, fields = {}) => ({
  id,
  shopId: 'shop-1',
  wholesalerId: 'rose',
  wholesalerName: '장미상회',
  unlistedWholesaler: null,
  note: null,
  photoUrl: `/media/${id}`,
  pageUrls: [],
  purchaseDate: DAY,
  source: 'camera',
  status: 'entered',
  taxType: 'exempt',
  evidence: 'none',
  supplyAmount: 30_000,
  vatAmount: 0,
  totalAmount: 30_000,
  otherHalf: null,
  complaint: null,
  firstItem: '작약',
  lineCount: 3,
  version: 2,
  ...fields,
});
const detail = (row, fields = {}) => ({ ...row, lines: [], turns: {}, copyCount: 0, messageCount: 0, ...fields });
const sums = (count, totalAmount) => ({ count, totalAmount, receiptCount: count, processingCount: 0 });
const page = (items, totals) => ({ items, nextCursor: null, totals, days: [{ purchaseDate: DAY, ...totals }] });
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('a day has one heading, with the sum of a current page less what she has deleted', () => {
  const [first, older, second] = [receipt('a'), receipt('b', { purchaseDate: '2024-05-01' }), receipt('c')];
  const pages = [page([first], sums(3, 90_000)), { ...page([second], sums(9, 1)), outdated: true }];
  const rows = withHeadings({ added: [], dated: [first, older, second], ...listFigures(pages, [receipt('gone')]) });
  expect(rows.map(({ id }) => id)).toEqual([DAY, 'a', 'c', '2024-05-01', 'b']);
  expect(rows[0].totals).toEqual(sums(2, 60_000));
});

test('a mailed-in receipt with no date is neither under nor counted in the day that its batch starts', () => {
  const scan = (id, purchaseDate) => receipt(id, { source: 'scan_proxy', status: 'uploaded', purchaseDate });
  const dated = [scan('a', DAY), receipt('b'), scan('c', '2024-01-01')];
  const pages = [page(dated, { ...sums(1, 30_000), count: 2, processingCount: 1 })];
  expect(withHeadings({ added: [], dated, ...listFigures(pages, []) })).toMatchObject([
    { day: DAY, totals: sums(1, 30_000) },
    { id: 'b' },
    { day: null, undated: true },
    { id: 'a' },
    { day: null, undated: true },
    { id: 'c' },
  ]);
});

test('the status filter finds rows by the words on their tags', async () => {
  const [bare, awaited] = [receipt('a', { coverage: 'atRisk' }), receipt('b', { coverage: 'waiting' })];
  answer({
    'GET /me': OWNER,
    'GET /receipts': ({ params }) =>
      params.coverage === 'none' ? page([bare], sums(1, 30_000)) : page([bare, awaited], sums(2, 60_000)),
  });
  await openApp('/receipts', OWNER);
  await press('Status');
  await press('No evidence', 'radio');
  expect(await screen.findByTestId('list-summary')).toHaveTextContent(/1 receipt₩30,000/);
  expect(screen.getByTestId('receipt-row')).toHaveTextContent(/No evidence/);
});

test('the device finds a row by a half-typed word, its note, its total or its whole paper’s', () => {
  const row = receipt('a', { note: '카드 결제', otherHalf: { status: 'entered', totalAmount: 11_000 } });
  const finds = (typed) => foundOnDevice(searchPhrase(typed))(row);
  const fitting = ['작ㅇ', '작ㅇㆍ', '작야', '작약'.normalize('NFD'), 'ㅈㅁ', '카드결제', '30,000원', '41000'];
  expect([...fitting, '튤립', '3000', '11000'].filter(finds)).toEqual(fitting);
});

test('a question stands until she writes, and an outcome until she complains again', () => {
  const said = (senderRole, kind) => ({ senderRole, about: { kind } });
  const [question, outcome] = [said('operator', 'question'), said('operator', 'settled')];
  expect(teamWords([said('operator', 'mention'), question, outcome])).toEqual({ question, outcome });
  expect(teamWords([said('owner', 'mention'), question, outcome])).toEqual({ outcome });
  expect(teamWords([said('owner', 'complaint'), question, outcome])).toEqual({});
});

test('a word is searched for once she pauses, and the box keeps exactly what the keyboard gave it', async () => {
  const [peony, tulip] = [receipt('a'), receipt('b', { firstItem: '튤립', lineCount: 1 })];
  const requests = answer({
    'GET /me': OWNER,
    'GET /receipts': ({ params }) =>
      params.q ? page([peony], sums(1, 30_000)) : page([peony, tulip], sums(2, 60_000)),
  });
  await openApp('/receipts', OWNER);
  expect(await screen.findByTestId('day-heading')).toHaveTextContent('3 May 2024₩60,000');
  for (const typed of ['ㅈ', '자', '작', '작ㅇ', '작이ㆍ', '작야', '작약 ']) {
    fireEvent.changeText(screen.getByLabelText('Search receipts'), typed);
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.getByLabelText('Search receipts').props.value).toBe(typed);
  }
  expect(await screen.findByTestId('list-summary')).toHaveTextContent(/All months · 1 receipt₩30,000/);
  expect(screen.getByTestId('receipt-row')).toHaveTextContent(/작약 and 2 more/);
  expect(requests.flatMap(({ params }) => params?.q ?? [])).toEqual(['작약']);
});

test('a complaint keeps its id when sent again, takes a new one when reworded, and shows once saved', async () => {
  const row = receipt('a');
  const replies = { 'GET /me': OWNER, 'GET /receipts/a': detail(row) };
  const requests = answer(replies);
  const sent = () => requests.filter(({ method }) => method === 'post').map(({ data }) => data);
  await openApp('/receipt/a', OWNER);
  await press('This is wrong');
  delete replies['GET /receipts/a'];
  fireEvent.changeText(screen.getByLabelText('What is wrong?'), '3천 원');
  for (const tries of [1, 2]) {
    await press('Send');
    await waitFor(() => expect(sent()).toHaveLength(tries));
    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
  }
  replies['POST /receipts/a/complaint'] = ({ data }) => detail(row, { complaint: data.text, version: 3 });
  fireEvent.changeText(screen.getByLabelText('What is wrong?'), '3만 3천 원');
  await press('Send');
  expect(await screen.findByText('Reported, and waiting for the care team')).toBeOnTheScreen();
  expect(sent().map(({ id }) => id === sent()[0].id)).toEqual([true, true, false]);
});

test('a deleted purchase leaves the list with its other half and its copy, though the signal then drops', async () => {
  const half = (id) => ({ otherHalf: { id, status: 'entered', taxType: 'taxable', totalAmount: 30_000 } });
  const paper = receipt('a', { ...half('b'), note: '행사용' });
  const copy = receipt('c', { status: 'rejected', duplicate: true, duplicateOf: 'b' });
  const replies = {
    'GET /me': OWNER,
    'GET /receipts': page([paper, receipt('b', half('a')), copy, receipt('d')], { ...sums(3, 90_000), count: 4 }),
    'GET /receipts/a': detail(paper, { copyCount: 1 }),
    'DELETE /receipts/a': () => void delete replies['GET /receipts'],
  };
  const requests = answer(replies);
  await openApp('/receipts', OWNER);
  fireEvent.press(await screen.findByText('행사용'));
  await screen.findByText('One receipt in two parts');
  await waitFor(() => expect(screen.queryByText('Loading')).toBeNull());
  await press('Delete receipt');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  await press(/The whole purchase/, 'radio');
  await press('Delete');
  await waitFor(() => expect(screen).toHavePathname('/receipts'));
  expect(requests.find(({ method }) => method === 'delete').params).toEqual({ scope: 'purchase' });
  expect(screen.getAllByTestId('receipt-row')).toHaveLength(1);
  expect(screen.getByTestId('day-heading')).toHaveTextContent('3 May 2024₩30,000');
});
