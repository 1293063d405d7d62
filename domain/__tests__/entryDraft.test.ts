import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceEntry } from '../entry';
import { BLANK_LINE, completeFigures, draftOf, entryDraftSchema, holdsDraft } from '../entryDraft';
import { withUnits } from '../lineUnits';
import { sum } from '../money';
import { firstOddLine } from '../oddLines';
import { sameDayInBatch } from '../undated';

fc.configureGlobal({ seed: 20_260_501, numRuns: 300 });

const RECEIPT = {
  wholesalerId: '00000000-0000-4000-8000-000000000000',
  purchaseDate: '2025-05-01',
  source: 'camera',
  status: 'uploaded',
  taxType: 'exempt',
  vatIncluded: false,
  evidence: 'none',
  lines: [],
};
const ROSES = { unit: '속', prices: [{ unit: '속', unitPrice: 11_000 }] };
const oddLine = (draft, usual?) => firstOddLine(draft, () => usual);
const line = (fields) => ({ ...BLANK_LINE, itemName: '장미', ...fields });
const read = (fields, receipt = {}) =>
  entryDraftSchema.safeParse({ ...draftOf({ ...RECEIPT, ...receipt }), ...fields });
const faults = (...args) =>
  Object.fromEntries(read(...args).error.issues.map(({ path, message }) => [path.join('.'), message]));

const anyEntry = fc
  .record({
    mode: fc.constantFrom({ taxType: 'exempt' }, { taxType: 'taxable' }, { taxType: 'taxable', vatIncluded: true }),
    amounts: fc.array(fc.integer({ min: -5_000_000, max: 5_000_000 }), { minLength: 1, maxLength: 20 }),
    quantity: fc.option(fc.integer({ min: 1, max: 50 }), { nil: undefined }),
  })
  .map(({ mode, amounts, quantity }) => ({
    ...mode,
    [mode.vatIncluded ? 'totalAmount' : 'supplyAmount']: sum(amounts),
    lines: amounts.map((amount) => ({ itemName: '장미', ...completeFigures({ quantity, amount }) })),
  }));

test('any two of quantity, unit price and amount give the third', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2000 }),
      fc.integer({ min: 1, max: 50_000 }),
      fc.constantFrom(1, -1),
      (halves, tens, sign) => {
        const all = { quantity: (sign * halves) / 2, unitPrice: tens * 10, amount: sign * halves * tens * 5 };
        for (const missing of Object.keys(all)) expect(completeFigures({ ...all, [missing]: undefined })).toEqual(all);
      },
    ),
  );
});

test('a typed amount stands against the other two, and zero is never divided by', () => {
  expect(completeFigures({ quantity: 3, unitPrice: 4000, amount: 10_000 }).amount).toBe(10_000);
  expect(completeFigures({ quantity: 0, amount: 500 }).unitPrice).toBeUndefined();
  expect(completeFigures({ unitPrice: 0, amount: 500 }).quantity).toBeUndefined();
});

test('stored lines sum to the supply, and a gap of one won is refused', () => {
  fc.assert(
    fc.property(anyEntry, fc.constantFrom(1, -1), (entry, gap) => {
      const priced = priceEntry(entry);
      expect(sum(priced.lines.map(({ amount }) => amount))).toBe(priced.supplyAmount);
      expect(priced.supplyAmount + priced.vatAmount).toBe(entry.totalAmount ?? priced.totalAmount);
      const lines = [...entry.lines, { itemName: '수국', amount: gap }];
      expect(() => priceEntry({ ...entry, lines })).toThrow('does not match');
    }),
  );
});

test('a saved receipt that is opened and saved again is unchanged', () => {
  fc.assert(
    fc.property(anyEntry, (entry) => {
      const priced = priceEntry(entry);
      expect(priceEntry(read({}, { ...entry, ...priced, status: 'entered' }).data)).toEqual(priced);
    }),
  );
});

test('a draft is read as it was typed, without its blank lines', () => {
  const lines = [line({ quantity: '2단', amount: '24-' }), BLANK_LINE, line({ quantity: '3', unitPrice: '5천' })];
  expect(read({ lines, stated: '3.9만', purchaseDate: '4/30', vatIncluded: true }).data).toEqual({
    wholesalerId: RECEIPT.wholesalerId,
    purchaseDate: '2025-04-30',
    taxType: 'exempt',
    evidence: 'none',
    supplyAmount: 39_000,
    lines: [
      { itemName: '장미', quantity: 2, unitPrice: 12_000, amount: 24_000 },
      { itemName: '장미', quantity: 3, unitPrice: 5000, amount: 15_000 },
    ],
  });
});

test('each fault lands on the field that holds it', () => {
  const lines = [
    BLANK_LINE,
    line({ itemName: '', quantity: '두', amount: '48-' }),
    line({ quantity: '1', unitPrice: '5', amount: '15,0' }),
  ];
  expect(faults({ lines, stated: '50-', wholesalerId: '', purchaseDate: '2/30' })).toEqual({
    wholesalerId: 'required',
    purchaseDate: 'bad_date',
    'lines.1.itemName': 'required',
    'lines.1.quantity': 'unclear_quantity',
    'lines.2.amount': 'unclear_amount',
    stated: 'lines_mismatch',
  });
  expect(faults({ stated: '0' })).toEqual({ 'lines.0.itemName': 'required' });
});

test("a mailed-in receipt's date must be typed, and falls in the year from its batch's start", () => {
  const mailed = { source: 'scan_proxy', purchaseDate: '2025-01-01' };
  const typed = { lines: [line({ amount: '5-' })], stated: '5-' };
  expect(faults(typed, mailed)).toEqual({ purchaseDate: 'bad_date' });
  expect(['1/1', '12/31'].map((purchaseDate) => read({ ...typed, purchaseDate }, mailed).data.purchaseDate)).toEqual([
    '2025-01-01',
    '2025-12-31',
  ]);
});

test('a day that a batch covers twice leads to its other year', () => {
  const batch = { purchaseDate: '2026-01-01', createdAt: '2027-01-06T03:00:00Z' };
  const others = ['2026-01-05', '2027-01-05', '2026-01-07'].map((date) => sameDayInBatch(date, batch));
  expect(others).toEqual(['2027-01-05', '2026-01-05', undefined]);
});

test.each([
  [{ quantity: '2', unitPrice: '5-', amount: '100-' }, 'product'],
  [{ quantity: '-2', amount: '6-' }, 'sign'],
  [{ quantity: '-2', unitPrice: '-3-' }, 'sign'],
  [{ itemName: 'ㄱㅎ', amount: '6-' }, 'initials'],
  [{ quantity: '3', unitPrice: '3333', amount: '10-' }, undefined],
  [{ unitPrice: '7-', amount: '10-' }, undefined],
  [{ quantity: '2', unitPrice: '3-', amount: '-6-' }, undefined],
])('the line %j is questioned for: %s', (fields, kind) => {
  expect(oddLine({ ...draftOf(RECEIPT), lines: [line(fields)] })?.kind).toBe(kind);
});

test('a confirmed line is questioned again only once it changes', () => {
  const draft = { ...draftOf(RECEIPT), lines: [line({ quantity: '-2', amount: '6-' })] };
  const confirmed = [oddLine(draft).key];
  expect(oddLine({ ...draft, confirmed })).toBeUndefined();
  expect(oddLine({ ...draft, confirmed, lines: [line({ quantity: '-2', amount: '7-' })] })).toBeDefined();
});

test('a saved receipt holds the draft that it came from, and no other', () => {
  const draft = { ...draftOf(RECEIPT), lines: [line({ quantity: '3', amount: '10-' })], stated: '1만' };
  const saved = { ...RECEIPT, ...priceEntry(entryDraftSchema.parse(draft)), status: 'entered' };
  expect(holdsDraft(saved, draft)).toBe(true);
  expect(holdsDraft(RECEIPT, draft)).toBe(false);
  expect(holdsDraft(saved, { ...draft, evidence: 'card' })).toBe(false);
  expect(holdsDraft({ ...saved, paperId: 'split' }, draft)).toBe(false);
});

test("a bare quantity takes the shop's usual unit, or the catalogue's, unless it was saved without one", () => {
  const units = (draft) =>
    withUnits(entryDraftSchema.parse(draft), draft, (name) => (name === '장미' ? ROSES : undefined)).lines.map(
      ({ unit }) => unit,
    );
  const typed = [
    { quantity: '3박스' },
    { quantity: '3' },
    {},
    { itemName: '수국', quantity: '3' },
    { itemName: '새것', quantity: '3' },
  ];
  const draft = {
    ...draftOf(RECEIPT),
    lines: [BLANK_LINE, ...typed.map((fields) => line({ amount: '1-', ...fields }))],
    stated: '5-',
  };
  expect(units(draft)).toEqual(['박스', '속', undefined, '대', undefined]);

  const lines = [null, '다발'].map((unit) => ({ itemName: '장미', quantity: 3, unit, amount: 1000 }));
  const saved = { ...RECEIPT, ...priceEntry({ taxType: 'exempt', supplyAmount: 2000, lines }), status: 'entered' };
  expect(units(draftOf(saved))).toEqual([undefined, '다발']);
});

test.each([
  ['1', '33-', 'exempt', 'price'],
  ['10', '33-', 'exempt', 'price'],
  ['1', '30-', 'exempt', undefined],
  ['1', '30-', 'taxable', 'price'],
  ['1박스', '150-', 'exempt', undefined],
])('%s at %s, %s, against a usual 11,000 is questioned for: %s', (quantity, amount, taxType, kind) => {
  expect(oddLine({ ...draftOf(RECEIPT), taxType, lines: [line({ quantity, amount })] }, ROSES)?.kind).toBe(kind);
});
