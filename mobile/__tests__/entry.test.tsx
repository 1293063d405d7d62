import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readingOf } from '../../domain/__tests__/support/readingOf';
import { answer, openApp, OPERATOR } from './support/app';

const WHOLESALER = { id: '00000000-0000-4000-8000-0000000000aa', name: '장미상회', marketName: '양재', active: true };

const task = (id, purchaseDate, fields = {}) => ({
  shopName: '새벽꽃집',
  heldBy: null,
  receipt: {
    id,
    purchaseDate,
    wholesalerId: WHOLESALER.id,
    wholesalerName: WHOLESALER.name,
    photoUrl: `/media/${id}`,
    source: 'camera',
    status: 'uploaded',
    taxType: 'exempt',
    vatIncluded: false,
    evidence: 'none',
    version: 1,
    lines: [],
    turns: {},
    ...fields,
  },
});

test('on a phone, a receipt is entered from an offer and saved, and the next one opens', async () => {
  const waiting = [task('first', '2025-05-01'), task('second', '2025-05-02')];
  const requests = answer({
    'GET /me': OPERATOR,
    'POST /queue/next': () => ({ task: waiting.shift() ?? null }),
    'PUT /receipts/first/entry': {},
  });
  await openApp('/entry/next', OPERATOR);
  fireEvent.changeText(await screen.findByLabelText('Item 1'), 'ㅈㅁ');
  fireEvent.press(screen.getByRole('option', { name: '장미' }));
  fireEvent.changeText(screen.getByLabelText('Quantity 1'), '2');
  fireEvent.changeText(screen.getByLabelText('Amount 1'), '24-');
  fireEvent.changeText(screen.getByLabelText('Supply amount'), '24,000');
  fireEvent.press(screen.getByRole('button', { name: 'Save and next' }));

  await waitFor(() => expect(screen.getByLabelText('Purchase date')).toHaveDisplayValue('2025-05-02'));
  expect(screen.getByLabelText('Item 1')).toHaveDisplayValue('');
  expect(requests.filter(({ method }) => method === 'put').map(({ data }) => data)).toMatchObject([
    {
      version: 1,
      wholesalerId: WHOLESALER.id,
      purchaseDate: '2025-05-01',
      supplyAmount: 24_000,
      lines: [{ itemName: '장미', quantity: 2, unit: '단', amount: 24_000 }],
    },
  ]);
});

test('by touch, a mailed-in receipt that was read changes its year, is cleared, and is filled in again', async () => {
  const waiting = [task('mailed', '2025-01-01', { source: 'scan_proxy', createdAt: '2026-01-20T00:00:00Z' })];
  answer({
    'GET /me': OPERATOR,
    'POST /queue/next': () => ({ task: waiting.shift() ?? null }),
    'GET /receipts/mailed/reading': readingOf('/media/mailed', [['장미', 2, 24_000]]),
  });
  await openApp('/entry/next', OPERATOR);
  const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
  expect(await screen.findByLabelText('Amount 1')).toHaveDisplayValue('24,000');
  expect(screen.queryByText('₩24,000')).toBeNull();
  expect(screen.getByLabelText('Purchase date')).toHaveDisplayValue('');
  fireEvent.changeText(screen.getByLabelText('Purchase date'), '1/5');
  expect(screen.getByText('Taken as 5 Jan 2025. This batch also covers 5 Jan 2026.')).toBeOnTheScreen();
  press('Make it 2026');
  press('Clear the reading');
  expect(screen.getByLabelText('Amount 1')).toHaveDisplayValue('');
  press('Fill in the reading');
  expect(screen.getByLabelText('Amount 1')).toHaveDisplayValue('24,000');
  expect(screen.getByLabelText('Purchase date')).toHaveDisplayValue('2026-01-05');
});
