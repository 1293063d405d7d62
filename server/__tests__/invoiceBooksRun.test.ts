// Each wholesaler's Hometax account is modelled, and does exactly what it is sent. Whatever happens meanwhile, it must
// end up holding our closed invoices, to the won.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addWholesaler, entryBody, newBizRegNo, newEmail, uploadedReceipt, verifiedOwner } from './support/client';
import { useMailServer } from './support/mail';
import { attachedRows, hometaxRows, wholesalerPage } from './support/requests';

const server = useMailServer();

const MONTHS = ['2025-04', '2025-05'];
const WEIGHTS = {
  buy: 6,
  correct: 4,
  reject: 1,
  send: 4,
  download: 1,
  work: 4,
  slip: 1,
  settle: 1,
  issue: 2,
  revise: 2,
  renumber: 1,
};
const step = fc.record({
  kind: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind))),
  target: fc.nat(),
  wholesaler: fc.nat(2),
  yearMonth: fc.constantFrom(...MONTHS),
  // Few amounts, so that totals often come back to what they were.
  amount: fc.constantFrom(-10_000, 10_000, 10_000, 20_000, 30_005),
  taxType: fc.constantFrom('exempt', 'exempt', 'exempt', 'taxable'),
  evidence: fc.constantFrom('none', 'none', 'none', 'none', 'card'),
});

/** Nets by supplier, buyer, month and tax type. */
function newBooks() {
  const nets = {};
  const keyOf = ({ supplierNo, buyerNo, yearMonth, taxType }) => [supplierNo, buyerNo, yearMonth, taxType].join(' ');
  const net = (row) => nets[keyOf(row)] ?? 0;
  return {
    net,
    issue: (row, amount = row.totalAmount) => void (nets[keyOf(row)] = net(row) + amount),
    nonZero: () => Object.fromEntries(Object.entries(nets).filter(([, amount]) => amount)),
  };
}

async function newMarket() {
  const { operator, smtp } = server;
  const owners = [await verifiedOwner(operator), await verifiedOwner(operator)];
  const shared = newBizRegNo();
  const wholesalers = [];
  for (const bizRegNo of [shared, shared, newBizRegNo()]) {
    wholesalers.push(
      await addWholesaler(operator, { isPartner: true, representative: '김도매', email: newEmail(), bizRegNo }),
    );
  }
  const [hometax, inbox, receiptIds, downloaded, seen] = [newBooks(), [], [], new Map(), new Set()];
  const pick = (list, target) => list[target % list.length];
  const attempt = async (...call) => expect([200, 409]).toContain((await operator.send(...call)).status);
  const enter = (id, { wholesaler, yearMonth, amount, taxType, evidence }) =>
    attempt(
      'PUT',
      `/receipts/${id}/entry`,
      entryBody({
        amount,
        taxType,
        evidence,
        wholesalerId: wholesalers[wholesaler].id,
        purchaseDate: `${yearMonth}-15`,
      }),
    );

  /** In an order that the seed alone decides. */
  async function invoices(filter = () => true) {
    const place = ({ yearMonth, taxType, wholesalerId }) =>
      yearMonth + taxType + wholesalers.findIndex(({ id }) => id === wholesalerId);
    const lists = await Promise.all(owners.map((owner) => owner.get('/invoices')));
    return lists.flatMap(({ items }) => items.filter(filter).sort((a, b) => place(a).localeCompare(place(b))));
  }

  /** Does the oldest request: uploads its files, and keys in the rest as the page says. `slip` mistypes one by a won. */
  async function work(slip) {
    const request = inbox.shift();
    if (!request) return;
    const itsMail = () => smtp.messages.filter(({ text }) => text.includes(request.url));
    await expect.poll(itsMail).toHaveLength(1);
    for (const row of await attachedRows(itsMail()[0])) hometax.issue(row);
    const page = wholesalerPage(request.url);
    const paths = await page.rowPaths();
    const supplierNo = wholesalers.find(({ id }) => id === request.wholesalerId).bizRegNo;
    for (const [index, { kind, before, taxType, totalAmount }] of (
      await operator.get(`/invoice-requests/${request.id}`)
    ).rows.entries()) {
      const { text } = await page.get(paths[index]);
      const row = {
        supplierNo,
        buyerNo: /\d{3}-\d\d-\d{5}/.exec(text)[0].replaceAll('-', ''),
        yearMonth: request.yearMonth,
        taxType,
        totalAmount,
      };
      seen.add(kind);
      if (kind === 'correction' || kind === 'cancellation') hometax.issue({ ...row, ...before }, -before.totalAmount);
      if (kind === 'correction') hometax.issue(row);
      if (kind === 'check') hometax.issue(row, totalAmount - hometax.net(row));
      if (slip && index === 0 && !text.includes('이 요청 뒤에')) {
        hometax.issue(row, 1);
        expect((await page.post(paths[index], { amount: totalAmount + 1, issued: 'yes' })).status).toBe(200);
      }
    }
    expect((await page.issuedAll()).status).toBe(200);
  }

  const moves = {
    async buy(next) {
      receiptIds.push((await uploadedReceipt(pick(owners, next.target))).id);
      await enter(receiptIds.at(-1), next);
    },
    correct: (next) => receiptIds.length > 0 && enter(pick(receiptIds, next.target), next),
    reject: ({ target }) =>
      receiptIds.length > 0 &&
      attempt('POST', `/receipts/${pick(receiptIds, target)}/reject`, { rejectReason: '흐림' }),
    send: async ({ yearMonth }) => inbox.push(...(await operator.post('/invoice-requests', { yearMonth })).items),
    async download({ yearMonth, wholesaler }) {
      await operator.post('/invoices', { yearMonth });
      for (const { url } of (
        await operator.get(`/invoices/hometax?yearMonth=${yearMonth}&wholesalerId=${wholesalers[wholesaler].id}`)
      ).files) {
        const rows = await hometaxRows(await operator.get(url));
        if (downloaded.has(url)) expect(rows).toEqual(downloaded.get(url));
        else for (const row of rows) hometax.issue(row);
        downloaded.set(url, rows);
        seen.add('download');
      }
    },
    work: () => work(false),
    slip: () => work(true),
    async settle() {
      for (const { id } of await invoices(({ askState }) => askState === 'differing')) {
        await operator.post(`/invoices/${id}/settle`);
        seen.add('difference');
      }
    },
    issue: () => operator.post('/invoices/issue-confirmed', { email: false }),
    async revise({ target }) {
      const invoice = pick(await invoices(({ closedAt }) => closedAt), target);
      if (invoice) await reopen(({ id }) => id === invoice.id);
    },
    renumber: ({ target }) =>
      target % 3 === 0 && operator.patch(`/shops/${pick(owners, target).shop.id}`, { bizRegNo: newBizRegNo() }),
    async merge() {
      await reopen(({ closedAt, wholesalerId }) => closedAt && wholesalerId !== wholesalers[2].id);
      await operator.post(`/wholesalers/${wholesalers[1].id}/merge`, { intoId: wholesalers[0].id });
    },
  };

  async function reopen(filter) {
    for (const { id } of await invoices(filter)) await operator.post(`/invoices/${id}/revise`, { reason: '수정' });
  }

  async function closeEverything() {
    for (let round = 0; round < 3; round++) {
      await reopen(({ lateCount }) => lateCount > 0);
      await moves.settle();
      for (const yearMonth of MONTHS) await moves.send({ yearMonth });
      while (inbox.length > 0) await moves.work();
      await moves.issue();
      // A row that left by download has no page to be answered on.
      for (const { id, totalAmount } of await invoices(({ askState }) => askState === 'asked')) {
        await operator.post(`/invoices/${id}/issue`, { issuedAmount: totalAmount });
      }
    }
  }
  return { moves, closeEverything, invoices, hometax, seen, wholesalers };
}

test.each([1, 2])(
  "seed %i: each wholesaler's account comes to equal our closed invoices",
  async (seed) => {
    const { moves, closeEverything, invoices, hometax, seen, wholesalers } = await newMarket();
    const steps = fc.sample(step, { seed, numRuns: 200, unbiased: true });
    // Two invoices that both have a closed revision cannot be merged, so until then only one twin's are issued.
    const issueOneTwin = () =>
      server.operator.post('/invoices/issue-confirmed', { email: false, wholesalerId: wholesalers[seed % 2].id });
    for (const next of steps.slice(0, 80)) await (next.kind === 'issue' ? issueOneTwin() : moves[next.kind](next));
    await moves.merge();
    for (const next of steps.slice(80)) await moves[next.kind](next);
    await closeEverything();

    // All that may stay open is a total of 0 or less, of which the wholesaler holds nothing.
    expect(await invoices(({ closedAt, askState }) => !closedAt && askState !== 'held')).toEqual([]);
    const ours = newBooks();
    for (const { id } of await invoices(({ closedAt }) => closedAt)) {
      const invoice = await server.operator.get(`/invoices/${id}`);
      seen.add(invoice.word.by);
      ours.issue({ ...invoice, supplierNo: invoice.supplier.bizRegNo, buyerNo: invoice.buyer.bizRegNo });
    }
    expect(hometax.nonZero()).toEqual(ours.nonZero());
    expect([...seen]).toEqual(
      expect.arrayContaining(['new', 'correction', 'check', 'download', 'difference', 'wholesaler']),
    );
  },
  240_000,
);
