import { expect, test } from 'vitest';
import { disputedField, firstStop, misreadLine, nextDoubt, nextStop, standingAt } from '../checking';
import { BLANK_LINE, draftOf, entryDraftSchema } from '../entryDraft';
import { withoutReading, withReading } from '../suggestions';
import { readingOf } from './support/readingOf';

const [OURS, OTHER] = ['00000000-0000-4000-8000-000000000000', '00000000-0000-4000-8000-000000000001'];
const ROWS = [
  ['장미', 2, 24_000],
  ['수국', 3, 18_000, { amount: { doubtful: true, others: [13_000] } }],
];
const blank = (fields = {}) =>
  draftOf({
    ...{ wholesalerId: OURS, purchaseDate: '2025-05-02', source: 'camera', status: 'uploaded', lines: [] },
    ...{ taxType: 'exempt', vatIncluded: false, evidence: 'none', ...fields },
  });
const filled = (read = {}, receipt = {}, rows = ROWS) => withReading(blank(receipt), readingOf('/a', rows, read));

test('a reading alone can never be saved, and she starts at the sum', () => {
  const draft = filled();
  expect(entryDraftSchema.safeParse(draft).error.issues).toMatchObject([{ path: ['stated'], message: 'required' }]);
  expect(firstStop(draft)).toBe('stated');
  expect(entryDraftSchema.parse({ ...draft, stated: '42-' }).lines).toHaveLength(2);
});

test.each([
  [{ wholesalerId: OTHER }, {}, { wholesalerId: OURS }, 'wholesalerId'],
  [{ wholesalerId: OTHER }, { wholesalerId: null }, { wholesalerId: OTHER }, undefined],
  [{ purchaseDate: '2025-04-30' }, {}, { purchaseDate: '2025-05-02' }, 'purchaseDate'],
  [{ purchaseDate: '2025-05-01' }, {}, { purchaseDate: '2025-05-01' }, undefined],
  [{ purchaseDate: '2025-08-01' }, { source: 'scan_proxy' }, { purchaseDate: '2025-08-01' }, undefined],
])('reading %j on %j gives %j, and disputes %s', (read, receipt, values, disputed) => {
  const draft = filled(read, receipt);
  expect(draft).toMatchObject(values);
  expect(disputedField(draft)).toBe(disputed);
});

test('Enter stops at gaps and doubts, and the doubts go round by way of the sum', () => {
  const draft = filled({}, {}, [[null, 1, 5000], ...ROWS]);
  expect(firstStop(draft)).toBe('lines.0.itemName');
  draft.lines[0].itemName = '안개';
  expect(nextStop(draft, 'lines.0.itemName')).toBe('lines.2.amount');
  expect(nextStop({ ...draft, stated: '47-' }, 'lines.0.itemName')).toBe('stated');
  expect(['stated', 'lines.2.amount'].map((from) => nextDoubt(draft, from))).toEqual(['lines.2.amount', 'stated']);
});

test('an amount that she has typed is neither a suggestion nor a suspect', () => {
  const draft = { ...filled(), stated: '37-' };
  expect(misreadLine(draft)).toEqual({ index: 1, runnerUp: { index: 1, amount: 13_000 } });
  draft.lines[1].amount = '17-';
  expect(standingAt(draft, 'lines.1.amount')).toBeUndefined();
  expect(misreadLine(draft)).toEqual({ index: 0 });
});

test('clearing gives back the receipt as it came, with only what she typed', () => {
  const receipt = { wholesalerId: null };
  const draft = filled({ wholesalerId: OTHER, purchaseDate: '2025-05-01', vatIncluded: true }, receipt);
  expect(withoutReading(draft)).toEqual({ ...blank(receipt), reading: null });
  draft.lines[1].amount = '17-';
  expect(withoutReading(draft).lines).toEqual([{ ...BLANK_LINE, amount: '17-' }, BLANK_LINE]);
});
