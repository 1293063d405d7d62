import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addWholesaler, OPERATOR } from './support/client';
import { tradingPair } from './support/invoices';
import { useServer } from './support/server';

const server = useServer();
const approvalNo = (serial) => `20250531410000000000000${serial}`;

const act = ({ id }, move, body?) => server.operator.post(`/invoices/${id}/${move}`, body);
const read = ({ id }) => server.operator.get(`/invoices/${id}`);
async function refusal({ id }, move, body = {}) {
  const reply = await server.operator.send('POST', `/invoices/${id}/${move}`, body);
  return `${reply.status} ${reply.body.code}`;
}

test('an open invoice goes to its owner and back, and every other move is refused', async () => {
  const invoice = await (await tradingPair(server.operator)).invoice(1_000);
  expect(await refusal(invoice, 'receive')).toBe('409 invoice_not_self_issue');
  expect(await refusal(invoice, 'revise', { reason: '오타' })).toBe('409 invoice_still_open');
  expect(await act(invoice, 'self-issue')).toMatchObject({ status: 'self_issue', closedAt: null });
  expect(await refusal(invoice, 'issue')).toBe('409 invoice_self_issue');
  expect((await act(invoice, 'request')).status).toBe('requested');
  expect(await refusal(invoice, 'issue', { approvalNo: '123' })).toBe('400 invalid');
  expect(await refusal(invoice, 'issue', { shownAmount: 900 })).toBe('409 invoice_amount_moved');
  expect(await refusal(invoice, 'issue', { issuedAmount: 900 })).toBe('409 invoice_amount_unknown');
  expect(await act(invoice, 'issue')).toMatchObject({ status: 'issued', issuedAt: expect.any(String) });
  for (const move of ['issue', 'self-issue', 'request', 'receive']) {
    expect(await refusal(invoice, move)).toBe('409 invoice_closed');
  }
  const approved = await server.operator.put(`/invoices/${invoice.id}/approval`, { approvalNo: approvalNo(1) });
  expect(approved.approvalNo).toBe(approvalNo(1));
});

test("an approval number is one invoice's, also once it is history", async () => {
  const [first, second, third] = await Promise.all(
    [1, 2, 3].map(async () => (await tradingPair(server.operator)).invoice(500)),
  );
  const taken = { approvalNo: approvalNo(4) };
  await act(await act(first, 'issue', taken), 'revise', { reason: '오타' });
  expect(await refusal(second, 'issue', taken)).toBe('409 approval_no_taken');
  const { results } = await server.operator.post('/invoices/issue', {
    items: [second, third].map(({ id }) => ({ id, approvalNo: approvalNo(5) })),
  });
  expect(results.flatMap(({ error }) => error?.code ?? [])).toEqual(['approval_no_taken']);
  await expect(server.operator.put(`/invoices/${results.find(({ ok }) => ok).id}/approval`, taken)).rejects.toThrow(
    'approval_no_taken',
  );
});

test("the owner marks a non-partner's invoice received", async () => {
  const { owner, invoice } = await tradingPair(server.operator, { wholesaler: { isPartner: false } });
  const form = await invoice(1_000);
  expect(await refusal(form, 'request')).toBe('409 invoice_not_partner');
  expect(await owner.post(`/invoices/${form.id}/receive`)).toMatchObject({ status: 'self_issue', stage: 'received' });
  expect((await read(form)).events).toMatchObject([{ action: 'received', actorEmail: null }]);
});

test('a closed invoice keeps its parties and receipts, and revising keeps it as history', async () => {
  const { operator } = server;
  const { owner, buy, correct, invoice } = await tradingPair(operator, { shop: { name: '옛 이름' } });
  const receipt = await buy(10_000);
  const issued = await act(await invoice(), 'issue', { approvalNo: approvalNo(2) });
  await operator.patch(`/shops/${owner.shop.id}`, { name: '새 이름' });
  expect((await correct(receipt, 1)).body.code).toBe('receipt_on_closed_invoice');
  await buy(2_000);
  const { supplier, buyer, receipts } = await read(issued);
  expect(buyer.name).toBe('옛 이름');

  const revised = await act(issued, 'revise', { reason: '늦은 영수증' });
  expect(revised).toMatchObject({ id: issued.id, revision: 2, status: 'requested', totalAmount: 12_000 });
  await correct(receipt, 9_000);
  expect(await owner.get(`/invoices/${issued.id}`)).toMatchObject({
    totalAmount: 11_000,
    approvalNo: null,
    revisionReason: '늦은 영수증',
    buyer: { name: '새 이름' },
    history: [{ revision: 1, totalAmount: 10_000, approvalNo: approvalNo(2), supplier, buyer, receipts }],
    events: [{ action: 'revised', actorEmail: null }, { action: 'issued' }],
  });
  expect((await read(issued)).events[0].actorEmail).toBe(OPERATOR.email);
});

test('a revision left with no receipts stays, and can be issued for nothing', async () => {
  const { buy, correct, invoice } = await tradingPair(server.operator);
  const receipt = await buy(10_000);
  const revised = await act(await act(await invoice(), 'issue'), 'revise', { reason: '카드 결제' });
  await correct(receipt, 10_000, { evidence: 'card' });
  expect(await act(revised, 'issue')).toMatchObject({ revision: 2, totalAmount: 0, receiptCount: 0 });
});

test('an invoice that changed after its form went out asks which amount was issued', async () => {
  const { owner, invoice } = await tradingPair(server.operator, { wholesaler: { isPartner: false } });
  await owner.get((await invoice(10_000)).pdfUrl);
  const changed = await invoice(2_000);
  await owner.get(changed.pdfUrl);
  expect((await read(changed)).seenAmounts).toEqual([10_000, 12_000]);
  expect(await refusal(changed, 'receive')).toBe('409 invoice_changed_since_seen');
  const closed = await act(changed, 'receive', { issuedAmount: 12_000 });
  expect(closed).toMatchObject({ stage: 'received', revision: 1, seenAmounts: [] });
});

test('an earlier amount goes on record as it was handed out, and the invoice stays open for the correction', async () => {
  const { owner, buy, correct, invoice } = await tradingPair(server.operator, { wholesaler: { isPartner: false } });
  const receipt = await buy(10_000);
  const form = await invoice();
  await owner.get(form.pdfUrl);
  await correct(receipt, 8_000);
  await act(form, 'receive', { issuedAmount: 10_000 });
  expect(await read(form)).toMatchObject({
    revision: 2,
    stage: 'self_issue',
    totalAmount: 8_000,
    seenAmounts: [],
    history: [{ totalAmount: 10_000, receipts: [{ id: receipt.id, totalAmount: 10_000 }] }],
  });
});

test('a selection gets a result each, and of two desks only one issues an invoice', async () => {
  const { operator } = server;
  const [fresh, moved, form] = await Promise.all(
    [true, true, false].map(async (isPartner) =>
      (await tradingPair(operator, { wholesaler: { isPartner } })).invoice(500),
    ),
  );
  const items = [
    { id: fresh.id, approvalNo: approvalNo(3) },
    { id: moved.id, shownAmount: 400 },
    { id: form.id },
    { id: randomUUID() },
  ];
  const replies = await Promise.all([1, 2].map(() => operator.post('/invoices/issue', { items })));
  const others = ['invoice_amount_moved', 'invoice_self_issue', 'not_found'];
  expect(replies.map(({ results }) => results.map(({ ok, error }) => (ok ? 'done' : error.code))).sort()).toEqual([
    ['done', ...others],
    ['invoice_closed', ...others],
  ]);
  expect(await read(fresh)).toMatchObject({ approvalNo: approvalNo(3), events: [{ action: 'issued' }] });
});

test("a deleted shop's closed invoices stay, and an open revision falls back to the last closed one", async () => {
  const { operator } = server;
  const { owner, buy, create } = await tradingPair(operator);
  const made = [];
  for (const yearMonth of ['2025-01', '2025-02', '2025-03']) {
    await buy(1_000, { purchaseDate: `${yearMonth}-01` });
    made.push(...(await create({ yearMonth })));
  }
  const [open, closed, revised] = made;
  await act(closed, 'issue');
  await act(revised, 'issue');
  const before = await read(revised);
  await buy(5, { purchaseDate: '2025-03-02' });
  await act(revised, 'revise', { reason: '추가' });

  await owner.delete('/account');
  expect((await operator.send('GET', `/invoices/${open.id}`)).status).toBe(404);
  expect(await read(revised)).toEqual({ ...before, shopId: null, orphaned: true, stage: 'orphaned' });
  expect(await refusal(closed, 'revise', { reason: '추가' })).toBe('409 invoice_orphaned');
});

test('a merge combines open invoices, and is refused where a closed one collides', async () => {
  const { operator } = server;
  const merge = (from, into) => operator.post(`/wholesalers/${from.id}/merge`, { intoId: into.id });
  const { owner, wholesaler, buy, create, invoice } = await tradingPair(operator);
  const twin = await addWholesaler(operator, { isPartner: true, bizRegNo: wholesaler.bizRegNo });
  await buy(2_000, { wholesalerId: twin.id });
  await create();
  const issued = await act(await invoice(1_000), 'issue');
  await expect(merge(wholesaler, twin)).rejects.toThrow('merge_invoices_collide');

  await act(issued, 'revise', { reason: '도매상 합치기' });
  await merge(wholesaler, twin);
  expect((await owner.get('/invoices')).items).toMatchObject([
    { id: issued.id, wholesalerId: twin.id, revision: 2, totalAmount: 3_000, status: 'requested' },
  ]);
  await operator.patch(`/wholesalers/${twin.id}`, { isPartner: false });
  expect((await read(issued)).status).toBe('self_issue');
});
