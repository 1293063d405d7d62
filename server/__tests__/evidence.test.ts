import { coveredShare } from '@flower/domain/coverage';
import { seoulDate } from '@flower/domain/dates';
import { sum } from '@flower/domain/money';
import fc from 'fast-check';
import JSZip from 'jszip';
import { expect, test } from 'vitest';
import { addWholesaler, entryBody, uploadedReceipt } from './support/client';
import { tradingPair } from './support/invoices';
import { allReceipts, readSheets } from './support/reports';
import { useServer } from './support/server';

const server = useServer();
const taxOf = (owner) => owner.get('/reports/tax?from=2000-01-01');
const sheetsOf = async (owner) => readSheets(await owner.get('/reports/export'));

test('a split paper meets the limit whole, and a return hides nothing', async () => {
  const { operator } = server;
  const { owner, wholesaler, buy } = await tradingPair(operator);
  const half = (amount, taxType) =>
    entryBody({ wholesalerId: wholesaler.id, purchaseDate: '2025-05-15', amount, taxType });
  const { id } = await uploadedReceipt(owner);
  await operator.post(`/receipts/${id}/split`, half(20_000, 'exempt'));
  const first = await owner.get(`/receipts/${id}`);
  expect(first.coverage).toBe('none');
  await operator.put(`/receipts/${first.otherHalf.id}/entry`, { ...half(20_000, 'taxable'), paperId: first.paperId });
  await buy(500_000, { evidence: 'card' });
  await buy(-100_000);

  const report = await taxOf(owner);
  expect(report.coverage.atRisk).toEqual({ totalAmount: 42_000, receiptCount: 2 });
  expect(coveredShare(report.beforeReturns)).toBe(92.3);
  expect(coveredShare({ invoiced: 90_000_000, other: 0, waiting: 0, none: 1000 })).toBe(99.9);
});

test('a wholesaler corrected after its invoice closed has one row, and its stamped form is in the zip', async () => {
  const pair = await tradingPair(server.operator, { wholesaler: { isPartner: false, bizRegNo: '1111111119' } });
  const { owner, wholesaler } = pair;
  const stampedPhotoUrl = await owner.upload();
  await owner.post(`/invoices/${(await pair.invoice(70_000)).id}/receive`, { stampedPhotoUrl, medium: 'paper' });
  await server.operator.patch(`/wholesalers/${wholesaler.id}`, { name: '바른상회', bizRegNo: '9999999997' });

  const sheets = await sheetsOf(owner);
  expect(sheets['By supplier'].slice(0, -1)).toMatchObject([
    { Supplier: '바른상회', 'Registration number': '999-99-99997', 'Paper supply': 70_000, Total: 70_000 },
  ]);
  expect(sheets.Invoices[0]['Issued under another number']).toBe('111-11-11119');
  const zip = await JSZip.loadAsync(await owner.get('/reports/export?format=zip'));
  expect(await zip.file(/^stamped-forms\//)[0].async('nodebuffer')).toEqual(await owner.get(stampedPhotoUrl));
});

const trade = fc.record({
  amounts: fc.array(
    fc.integer({ min: 1, max: 60 }).map((thousands) => thousands * 1000),
    { minLength: 2, maxLength: 3 },
  ),
  taxType: fc.constantFrom('exempt', 'taxable'),
  form: fc.constantFrom('Electronic', 'Paper', 'Not recorded'),
});
const FATES = [
  'undue',
  'card',
  'cash_receipt',
  'overdue',
  'closed',
  'late',
  'correcting',
  'corrected',
  'void',
  'cancelled',
];
const UNINVOICED = { undue: 'Invoice awaited', card: 'Card slip', cash_receipt: 'Cash receipt', overdue: 'None' };

/** Plays one wholesaler's month, and says what its purchases and invoices should be without the code under test. */
async function play({ owner, buy, create, correct }, { amounts, taxType, form }, fate, serial) {
  const { operator } = server;
  const { id: wholesalerId } = await addWholesaler(operator, { isPartner: form === 'Electronic' });
  const evidence = ['card', 'cash_receipt'].includes(fate) ? fate : 'none';
  const fields = { wholesalerId, taxType, evidence, ...(fate === 'undue' && { purchaseDate: seoulDate() }) };
  const totalOf = (amount) => amount + (taxType === 'taxable' ? amount / 10 : 0);
  const [purchases, invoices] = [[], []];
  const purchase = async (amount, proof) =>
    purchases.push({ id: (await buy(amount, fields)).id, taxType, total: totalOf(amount), proof });
  for (const amount of amounts) await purchase(amount, UNINVOICED[fate]);
  const [invoice] = await create({ wholesalerId });
  if (fate in UNINVOICED) return { purchases, invoices };

  const path = `/invoices/${invoice.id}`;
  async function close(total) {
    const approvalNo = form === 'Electronic' ? `20250531-${10_000_000 + serial}-0000000${invoices.length}` : null;
    if (approvalNo)
      await operator.post(`${path}/issue`, { approvalNo, issuedAmount: sum(purchases.map((one) => one.total)) });
    else
      await owner.post(`${path}/receive`, {
        medium: form === 'Paper' ? 'paper' : undefined,
        issuedAmount: sum(purchases.map((one) => one.total)),
      });
    for (const one of purchases) one.proof = 'Invoice';
    invoices.push({ form, approvalNo, total });
  }
  await close(totalOf(sum(amounts)));
  if (fate === 'late') await purchase(41_000, 'None');
  if (fate !== 'closed') await operator.post(`${path}/revise`, { reason: '정정' });
  if (fate.startsWith('correct')) {
    await correct(purchases[0], amounts[0] + 5000, fields);
    Object.assign(purchases[0], { total: totalOf(amounts[0] + 5000), proof: 'Invoice awaited' });
  }
  if (fate === 'corrected') await close(totalOf(5000));
  if (fate === 'void' || fate === 'cancelled')
    for (const { id } of purchases.splice(0)) await operator.post(`/receipts/${id}/reject`, { rejectReason: '흐려요' });
  if (fate === 'cancelled') {
    await operator.post(`${path}/cancel`);
    invoices.push({ form, approvalNo: null, total: -invoices[0].total });
  }
  return { purchases, invoices };
}

test('tags, lists, the tax report and every sheet agree with a plain sum', { timeout: 180_000 }, async () => {
  const pair = await tradingPair(server.operator);
  const { owner } = pair;
  const played = [];
  for (const [serial, drawn] of fc.sample(trade, { seed: 14, numRuns: 3 * FATES.length }).entries())
    played.push(await play(pair, drawn, FATES[serial % FATES.length], serial));
  const [purchases, invoices] = ['purchases', 'invoices'].map((key) => played.flatMap((month) => month[key]));
  const total = (records) => sum(records.map((record) => record.total));
  const ids = (records) => records.map(({ id }) => id).sort();
  const having = (...proofs) => purchases.filter(({ proof }) => proofs.includes(proof));
  const [report, sheets] = [await taxOf(owner), await sheetsOf(owner)];

  const atRisk = having('None').filter((one) => one.total > 30_000);
  const byCoverage = {
    invoiced: having('Invoice'),
    waiting: having('Invoice awaited'),
    other: having('Card slip', 'Cash receipt'),
    none: having('None'),
    atRisk,
  };
  for (const [coverage, expected] of Object.entries(byCoverage)) {
    expect(report.coverage[coverage], coverage).toEqual({
      totalAmount: total(expected),
      receiptCount: expected.length,
    });
    const listed = await allReceipts(owner, { coverage });
    expect(ids(listed)).toEqual(ids(expected));
    for (const row of listed) expect(row.coverage).toBe(ids(atRisk).includes(row.id) ? 'atRisk' : coverage);
  }
  expect(report.openInvoiceCount).toBe(12);

  const expectRows = (sheet, columns, expected) =>
    expect(
      sheet
        .filter((row) => row.Supplier)
        .map((row) => columns.map((name) => row[name]))
        .sort(),
    ).toEqual(expected.sort());
  const uninvoiced = purchases.filter(({ proof }) => proof !== 'Invoice');
  expectRows(
    sheets.Ledger,
    ['Receipt', 'Evidence', 'Total'],
    purchases.map((one) => [one.id.slice(0, 8), one.proof, one.total]),
  );
  expectRows(
    sheets['No invoice'],
    ['Total', 'No evidence, over 30,000'],
    uninvoiced.map((one) => [one.total, atRisk.includes(one) ? 'Yes' : null]),
  );
  expectRows(sheets.Invoices, ['Form', 'Approval number', 'Total'], invoices.map(Object.values));
  expect(['Ledger', 'No invoice', 'Invoices', 'By evidence'].map((name) => sheets[name].at(-1).Total)).toEqual(
    [purchases, uninvoiced, invoices, purchases].map(total),
  );
  for (const row of sheets['By evidence'].slice(0, -1)) {
    const its = (row.Evidence === 'Subtotal' ? purchases : having(row.Evidence)).filter(
      ({ taxType }) => taxType === row['Tax type'].toLowerCase(),
    );
    const vat = row['Tax type'] === 'Taxable' ? total(its) / 11 : 0;
    expect(row).toMatchObject({ Receipts: its.length, 'Supply amount': total(its) - vat, VAT: vat, Total: total(its) });
  }

  const [overall, ...suppliers] = sheets['By supplier'].toReversed();
  for (const [name, figure] of Object.entries(overall).slice(5))
    expect(sum(suppliers.map((row) => row[name])), name).toBe(figure);
  expect(overall).toMatchObject({
    Invoices: invoices.length,
    Receipts: purchases.length,
    Total: total(purchases),
    'Has an invoice': total(having('Invoice')),
    'Issued, not matched': total(invoices) - total(having('Invoice')),
  });
  for (const form of ['Electronic', 'Paper']) {
    const its = invoices.filter((one) => one.form === form);
    expect([overall[`${form} invoices`], overall[`${form} supply`] + overall[`${form} VAT`]]).toEqual([
      its.length,
      total(its),
    ]);
  }
});
