// The wholesaler's own PDF belongs to the total that it was attached at.
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { rawRows } from '../db/database';
import { openInMemory } from '../db/embedded/embedded';
import { applyMigrations, knownMigrations, migrate, withSchemaLock } from '../db/migrate';
import { invoices } from '../db/schema/invoices';
import { removeFiles } from '../core/fileRemoval';
import { fileForm } from './support/client';
import { tradingPair } from './support/invoices';
import { useServer } from './support/server';

const server = useServer();
const act = ({ id }, move, body?) => server.operator.post(`/invoices/${id}/${move}`, body);
const read = ({ id }) => server.operator.get(`/invoices/${id}`);

let made = 0;
const newPdf = () => Buffer.from(`%PDF-1.4\n% ${(made += 1)}\nstartxref\n0\n%%EOF\n`);

async function isStored(pdf) {
  const { jobs, store } = server.services;
  await jobs.wake(removeFiles);
  for await (const key of store.keys())
    if (key.startsWith('invoices/') && pdf.equals(await store.get(key))) return true;
  return false;
}

async function attachedAt10000() {
  const pair = await tradingPair(server.operator);
  const receipt = await pair.buy(10_000);
  const [invoice] = await pair.create();
  const pdf = newPdf();
  await act(invoice, 'pdf', fileForm(pdf, 'issued.pdf'));
  return { ...pair, receipt, invoice, pdf };
}

test('one that the store has lost is said to be lost', async () => {
  const { invoice } = await attachedAt10000();
  const { db, store } = server.services;
  const [{ pdfKey }] = await db.select().from(invoices).where(eq(invoices.id, invoice.id));
  await store.delete(pdfKey);
  expect((await server.operator.send('GET', invoice.pdfUrl)).body.code).toBe('file_lost');
});

test('it is set aside when the total changes, and comes back with that total', async () => {
  const { owner, correct, receipt, invoice, pdf } = await attachedAt10000();
  await correct(receipt, 8_000);
  expect(await read(invoice)).toMatchObject({ pdfAttached: false, seenAmounts: [10_000] });
  expect(await isStored(pdf)).toBe(true);
  await correct(receipt, 10_000);
  expect(await owner.get(invoice.pdfUrl)).toEqual(pdf);
});

test('it goes into the history if its total is the one that was issued', async () => {
  const { owner, correct, receipt, invoice, pdf } = await attachedAt10000();
  await correct(receipt, 8_000);
  expect(await act(invoice, 'issue', { issuedAmount: 10_000 })).toMatchObject({ revision: 2, pdfAttached: false });
  expect(await isStored(pdf)).toBe(true);
  expect(await owner.get((await read(invoice)).history[0].pdfUrl)).toEqual(pdf);
});

test('it is removed if another total is issued, whose own PDF stays', async () => {
  const { owner, correct, receipt, invoice, pdf } = await attachedAt10000();
  await correct(receipt, 8_000);
  const later = newPdf();
  await act(invoice, 'pdf', fileForm(later, 'issued.pdf'));
  await act(invoice, 'issue', { issuedAmount: 8_000 });
  expect([await isStored(pdf), await isStored(later)]).toEqual([false, true]);
  expect(await owner.get(invoice.pdfUrl)).toEqual(later);
});

test("if the earlier total is the one issued, today's PDF stays on the correction", async () => {
  const { owner, correct, receipt, invoice, pdf } = await attachedAt10000();
  await correct(receipt, 8_000);
  const later = newPdf();
  await act(invoice, 'pdf', fileForm(later, 'corrected.pdf'));
  expect(await act(invoice, 'issue', { issuedAmount: 10_000 })).toMatchObject({ revision: 2, pdfAttached: true });
  await act(invoice, 'issue', {});
  expect([await isStored(pdf), await isStored(later)]).toEqual([true, true]);
  expect(await owner.get((await read(invoice)).history[0].pdfUrl)).toEqual(pdf);
  expect(await owner.get(invoice.pdfUrl)).toEqual(later);
});

test('the only PDF goes with the earlier total, if that is the one issued', async () => {
  const { owner, correct, receipt, invoice } = await attachedAt10000();
  await act(invoice, 'pdf');
  await correct(receipt, 8_000);
  const only = newPdf();
  await act(invoice, 'pdf', fileForm(only, 'issued.pdf'));
  expect(await act(invoice, 'issue', { issuedAmount: 10_000 })).toMatchObject({ revision: 2, pdfAttached: false });
  expect(await owner.get((await read(invoice)).history[0].pdfUrl)).toEqual(only);
});

test('it gives way to the form while the invoice is left to its owner', async () => {
  const { owner, invoice, pdf } = await attachedAt10000();
  expect((await act(invoice, 'self-issue')).pdfAttached).toBe(false);
  expect(await isStored(pdf)).toBe(true);
  await act(invoice, 'request');
  expect(await owner.get(invoice.pdfUrl)).toEqual(pdf);
});

test('one that was removed does not come back', async () => {
  const { correct, receipt, invoice, pdf } = await attachedAt10000();
  await act(invoice, 'pdf');
  await correct(receipt, 10_000);
  expect([(await read(invoice)).pdfAttached, await isStored(pdf)]).toEqual([false, false]);
});

test('it stays with an invoice that loses its last receipt', async () => {
  const { receipt, invoice, pdf } = await attachedAt10000();
  await server.operator.post(`/receipts/${receipt.id}/reject`, { rejectReason: '중복' });
  expect([(await read(invoice)).stage, await isStored(pdf)]).toEqual(['void', true]);
});

test("shown or set aside, an open invoice's is removed with the owner's account", async () => {
  for (const total of [10_000, 8_000]) {
    const scene = await attachedAt10000();
    await scene.correct(scene.receipt, total);
    await scene.owner.delete('/account');
    expect(await isStored(scene.pdf)).toBe(false);
  }
});

test('one that was attached under 1.0.0 is tied to its total by the upgrade', async () => {
  const { db, close } = await openInMemory();
  await withSchemaLock(db, (tx) => applyMigrations(tx, knownMigrations().slice(0, 1)));
  await db.execute(sql`
    set session_replication_role = replica;
    insert into invoices (wholesaler_id, year_month, tax_type, status, supply_amount, total_amount, pdf_key)
    values (gen_random_uuid(), '2025-05', 'exempt', 'requested', 2, 2, 'invoices/a.pdf');
    insert into invoice_handouts (invoice_id, total_amount, receipt_list) select id, n, '[]' from invoices, generate_series(1, 2) n`);
  await migrate(db);
  const handouts = await rawRows(db, sql`select pdf_key from invoice_handouts order by total_amount`).finally(close);
  expect(handouts).toEqual([{ pdf_key: null }, { pdf_key: 'invoices/a.pdf' }]);
});
