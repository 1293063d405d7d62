import { monthOf, monthPeriod, seoulDate, shiftDate, shiftMonth, thisMonth } from '@flower/domain/dates';
import { sum } from '@flower/domain/money';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { addWholesaler, entryBody, uploadedReceipt, verifiedOwner } from './support/client';
import { allReceipts, query, readSheets } from './support/reports';
import { useServer } from './support/server';

const server = useServer();
let wholesalers;
beforeAll(async () => {
  const partner = (index) => ({ isPartner: index % 2 === 0 });
  wholesalers = await Promise.all([0, 1, 2, 3].map((index) => addWholesaler(server.operator, partner(index))));
});

const daysAgo = fc.oneof(fc.nat(8), fc.nat(70), fc.nat(450));
const amount = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: 0, max: 90_000 }) },
  fc.integer({ min: -90_000, max: -1 }),
  fc.constant(330_000_000),
);
const purchase = fc.record({
  daysAgo,
  wholesaler: fc.nat(3),
  amounts: fc.array(amount, { minLength: 1, maxLength: 3 }),
  tax: fc.constantFrom('exempt', 'taxable', 'vatIncluded'),
  evidence: fc.constantFrom('none', 'none', 'none', 'card', 'cash_receipt'),
  fate: fc.constantFrom('entered', 'entered', 'entered', 'entered', 'uploaded', 'rejected', 'deleted'),
});

/** Plays the purchases through the API, and works out what each should count for without the code under test. */
async function play(owner, purchases) {
  const photoUrl = owner.shop.certPhotoUrl;
  const played = [];
  for (const { daysAgo, wholesaler, amounts, tax, evidence, fate } of purchases) {
    const [purchaseDate, wholesalerId, typed] = [
      shiftDate(seoulDate(), -daysAgo),
      wholesalers[wholesaler].id,
      sum(amounts),
    ];
    const { id } = await uploadedReceipt(owner, { photoUrl, purchaseDate });
    const lines = amounts.map((amount) => ({ itemName: '장미', amount }));
    const taxType = tax === 'exempt' ? tax : 'taxable';
    const inclusive = tax === 'vatIncluded' && { vatIncluded: true, totalAmount: typed, supplyAmount: undefined };
    const entry = entryBody({ wholesalerId, purchaseDate, taxType, evidence, lines, ...inclusive });
    if (fate !== 'uploaded') await server.operator.put(`/receipts/${id}/entry`, entry);
    if (fate === 'rejected') await server.operator.post(`/receipts/${id}/reject`, { rejectReason: '흐려요' });
    if (fate === 'deleted') await owner.delete(`/receipts/${id}`);
    const vat = tax === 'taxable' ? Math.sign(typed) * Math.round(Math.abs(typed) / 10) : 0;
    played.push({ id, purchaseDate, wholesalerId, taxType, fate, totalAmount: typed + vat });
  }
  // Some months get their invoices, and some of those are issued.
  for (const { purchaseDate } of played.slice(0, 4)) {
    const { items } = await server.operator.post('/invoices', {
      yearMonth: monthOf(purchaseDate),
      shopId: owner.shop.id,
    });
    const requested = items.find((invoice) => invoice.status === 'requested');
    if (requested) await server.operator.post(`/invoices/${requested.id}/issue`);
  }
  return played;
}

const total = (receipts) => sum(receipts.map((receipt) => receipt.totalAmount));
const spend = (receipts) => ({ totalAmount: total(receipts), receiptCount: receipts.length });
const within = (receipts, { from, to }) =>
  receipts.filter(({ purchaseDate }) => from <= purchaseDate && purchaseDate <= to);
const ids = (receipts) => receipts.map(({ id }) => id).sort();

async function checkAgreement(purchases, ends) {
  const owner = await verifiedOwner(server.operator);
  const played = await play(owner, purchases);
  const [counted, waiting, rejected] = ['entered', 'uploaded', 'rejected'].map((fate) =>
    played.filter((one) => one.fate === fate),
  );

  const home = await owner.get('/reports/home');
  expect(home).toMatchObject({
    ...spend(within(counted, monthPeriod(thisMonth()))),
    lastMonth: { totalAmount: total(within(counted, monthPeriod(shiftMonth(thisMonth(), -1)))) },
    sameDays: { totalAmount: total(within(counted, home.sameDays)) },
    processingCount: waiting.length,
    retakeCount: rejected.length,
  });

  const { months } = await owner.get('/reports/monthly');
  expect(months).toEqual(
    Array.from({ length: 12 }, (_, index) => shiftMonth(thisMonth(), index - 11)).map((yearMonth) => ({
      yearMonth,
      ...spend(within(counted, monthPeriod(yearMonth))),
      processingCount: within(waiting, monthPeriod(yearMonth)).length,
    })),
  );

  const [from, to] = ends.map((days) => shiftDate(seoulDate(), -days)).sort();
  for (const period of [{ from, to }, monthPeriod(thisMonth()), { from: '2000-01-01', to: seoulDate() }]) {
    const inside = within(counted, period);
    expect(ids(await allReceipts(owner, { ...period, status: 'counted' }))).toEqual(ids(inside));

    const report = await owner.get(`/reports/wholesalers?${query(period)}`);
    expect(report).toMatchObject({ ...spend(inside), processingCount: within(waiting, period).length });
    expect(total(report.wholesalers)).toBe(total(inside));
    expect(report.wholesalers).toEqual([...report.wholesalers].sort((a, b) => b.totalAmount - a.totalAmount));
    for (const row of report.wholesalers) {
      const its = counted.filter(({ wholesalerId }) => wholesalerId === row.wholesalerId);
      expect(row).toMatchObject({ ...spend(within(its, period)), previousAmount: total(within(its, report.previous)) });
    }
    const tenths = sum(report.wholesalers.map(({ share }) => Math.round(share * 10)));
    expect(tenths).toBe(report.wholesalers[0]?.totalAmount > 0 ? 1000 : 0);

    const tax = await owner.get(`/reports/tax?${query(period)}`);
    for (const taxType of ['exempt', 'taxable']) {
      expect(tax.taxTypes[taxType]).toMatchObject(spend(inside.filter((one) => one.taxType === taxType)));
    }
    const { atRisk, ...parts } = tax.coverage;
    expect(total(Object.values(parts))).toBe(total(inside));
    for (const [coverage, figure] of Object.entries(tax.coverage)) {
      expect(figure).toEqual(spend(await allReceipts(owner, { ...period, coverage })));
    }
  }

  const sheets = await readSheets(await owner.get('/reports/export'));
  const column = (rows, heading) => sum(rows.filter((row) => row.Date !== 'Total').map((row) => row[heading] ?? 0));
  const { invoiced } = (await owner.get('/reports/tax?from=2000-01-01')).coverage;
  const [overall, ...suppliers] = sheets['By supplier'].reverse();
  expect([overall.Total, column(suppliers, 'Total'), column(sheets.Ledger, 'Total')]).toEqual(
    Array(3).fill(total(counted)),
  );
  expect(column(sheets.Ledger, 'Line amount') + column(sheets.Ledger, 'VAT')).toBe(total(counted));
  expect(column(suppliers, 'Invoiced supply') + column(suppliers, 'Invoiced VAT')).toBe(invoiced.totalAmount);
  expect(column(sheets['No invoice'], 'Total')).toBe(total(counted) - invoiced.totalAmount);
}

test('every report, the receipt list and the export agree with a plain sum', { timeout: 180_000 }, async () => {
  const purchases = fc.array(purchase, { maxLength: 40, size: 'max' });
  await fc.assert(fc.asyncProperty(purchases, fc.tuple(daysAgo, daysAgo), checkAgreement), {
    seed: 7,
    numRuns: 10,
    endOnFailure: true,
  });
});
