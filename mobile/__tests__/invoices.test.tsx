import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import { Linking, Platform } from 'react-native';
import { groupInvoices, invoiceRows, monthsOfPeriod, periodChoices } from '@/utils/invoices/invoiceGroups';
import { standingOf } from '@/utils/invoices/standing';
import { zipEntries } from '@/utils/invoices/zipEntries';
import { answer, openApp, OWNER, refusal } from './support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const invoice = (id, fields = {}) => ({
  id,
  wholesalerId: 'rose',
  wholesalerName: '장미상회',
  yearMonth: '2026-05',
  taxType: 'exempt',
  revision: 1,
  status: 'emailed',
  stage: 'emailed',
  closedAt: '2026-06-02T00:00:00.000Z',
  dueDate: '2026-06-10',
  totalAmount: 1000,
  receiptCount: 1,
  seenAmounts: [],
  pdfUrl: `/invoices/${id}/pdf`,
  ...fields,
});
const AWAITED = { status: 'self_issue', stage: 'self_issue', closedAt: null };

test('a group with something to do is open, and shows its newest and its unfinished invoices', () => {
  const rose = ['a', 'b', 'c', 'd'].map((id) => invoice(id));
  const lily = invoice('f', { wholesalerId: 'lily', wholesalerName: '백합농원' });
  const groups = groupInvoices([...rose, invoice('e', AWAITED), lily]);
  const keys = (chosen) => invoiceRows(groups, chosen).map(({ key }) => key);
  expect(groups[1]).toMatchObject({
    totalAmount: 5000,
    stages: [
      { stage: 'emailed', count: 4 },
      { stage: 'self_issue', count: 1 },
    ],
  });
  expect(keys({})).toEqual(['lily', 'rose', 'a', 'b', 'c', 'e', 'rose older']);
  expect(keys({ lily: 'newest', rose: 'all' })).toEqual(['lily', 'f', 'rose', 'a', 'b', 'c', 'd', 'e']);
});

test('the periods are all time, then each year with its months', () => {
  expect(periodChoices('2027-01').slice(0, 5)).toEqual(['', '2027', '2027-01', '2026', '2026-12']);
  expect(periodChoices('2027-01').at(-1)).toBe('2022-01');
  expect(monthsOfPeriod('2026')).toEqual({ from: '2026-01', to: '2026-12' });
});

test('the zip holds what was issued beside the draft that corrects it', () => {
  expect(zipEntries([invoice('a', { ...AWAITED, revision: 2 })], () => '양재')).toEqual([
    { name: '2026-05_장미상회_계산서.pdf', url: '/invoices/a/pdf?revision=1' },
    { name: '2026-05_장미상회_계산서_수정1_발행전.pdf', url: '/invoices/a/pdf' },
  ]);
});

test.each([
  [null, 'operator'],
  [{ by: 'operator', amount: 1000, isIssued: true }, 'operator'],
  [{ by: 'wholesaler', amount: 900, isIssued: true }, 'operator'],
  [{ by: 'wholesaler', amount: 1000, isIssued: true }, 'wholesaler'],
])('with the word %j, it is issued on the word of the %s', (word, witness) => {
  expect(standingOf(invoice('a', { word }))).toBe(witness);
});

test('on a phone, Call dials the wholesaler and the row remembers it', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  let calledAt = null;
  answer({
    'GET /me': OWNER,
    'GET /invoices/to-collect': () => ({
      items: [invoice('a', { ...AWAITED, phone: '02-535-1234~5', calledAt })],
      remindsByEmail: true,
    }),
    'POST /invoices/a/call': () => ({ calledAt: (calledAt = '2026-06-01T19:05:00.000Z') }),
  });
  await openApp('/collect', OWNER);
  fireEvent.press(await screen.findByRole('button', { name: 'Call' }));
  await screen.findByText(/You tapped Call on .*04:05/);
  expect(dial).toHaveBeenCalledWith('tel:025351234');
});

test('on a phone, a form goes to the share sheet, and the groups count every page of the list', async () => {
  const pages = {
    first: { items: [invoice('a', AWAITED)], nextCursor: 'next' },
    next: { items: [invoice('b')], nextCursor: null },
  };
  answer({
    'GET /me': OWNER,
    'GET /invoices': ({ params }) => pages[params.cursor ?? 'first'],
    'POST /invoices/a/share': { message: '부탁드립니다', totalAmount: 1000, revision: 1 },
    'GET /invoices/a/pdf': new Uint8Array([1]).buffer,
  });
  await openApp('/invoices', OWNER);
  fireEvent.press(await screen.findByRole('button', { name: 'Send the form' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  expect(decodeURIComponent(uri)).toMatch(/\/2026-05_장미상회_계산서\.pdf$/);
  expect([...(await new File(uri).bytes())]).toEqual([1]);
  expect(setStringAsync).toHaveBeenCalledWith('부탁드립니다');

  await screen.findByText('E-mailed 1');
});

test('on a phone, "Download all" saves one zip with a PDF for each invoice, and names one that is lost', async () => {
  const folder = new Directory(Paths.document, 'tax');
  folder.create({ idempotent: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  shareAsync.mockClear();
  answer({
    'GET /me': OWNER,
    'GET /invoices': {
      items: [invoice('a', AWAITED), invoice('b'), invoice('c', { ...AWAITED, yearMonth: '2026-04' })],
      nextCursor: null,
    },
    'GET /invoices/a/pdf': new Uint8Array([1]).buffer,
    'GET /invoices/b/pdf': new Uint8Array([2]).buffer,
    'GET /invoices/c/pdf': refusal(500, 'file_lost'),
  });
  await openApp('/invoices', OWNER);
  await screen.findByText('E-mailed 1');
  fireEvent.press(screen.getByRole('button', { name: /^Download all/ }));
  const saved = () => (Platform.OS === 'android' ? folder.list()[0]?.uri : shareAsync.mock.lastCall?.[0]);
  await waitFor(() => expect(saved()).toMatch(/\.zip$/));

  const files = unzipSync(await new File(saved()).bytes());
  expect(Object.keys(files)).toEqual(Array(2).fill(expect.stringMatching(/^2026-05_장미상회_계산서.*\.pdf$/)));
  expect(
    Object.values(files)
      .map((bytes) => [...bytes])
      .sort(),
  ).toEqual([[1], [2]]);
  expect(screen.getByText(/^The zip lacks .*2026-04_장미상회/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
});

test('she is told to send the new form only until she has taken it', async () => {
  const items = [
    invoice('a', { ...AWAITED, seenAmounts: [700] }),
    invoice('b', { ...AWAITED, seenAmounts: [800, 1000] }),
  ];
  answer({ 'GET /me': OWNER, 'GET /invoices/to-collect': { items, remindsByEmail: true } });
  await openApp('/collect', OWNER);
  expect(await screen.findByText(/₩700\. Send the new one/)).toBeTruthy();
  expect(screen.getByText(/₩800\. Check which amount/)).toBeTruthy();
});
