import { sum } from '@flower/domain/money';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { addWholesaler, entryBody, uploadedReceipt, verifiedOwner } from './support/client';
import { useServer } from './support/server';
import { startSmtp } from './support/smtp';

const smtp = await startSmtp();
const server = useServer({ SMTP_URL: smtp.url, MAIL_FROM: 'care@example.com' });
afterAll(smtp.close);

const MONTHS = ['2025-04', '2025-05'];
const AMOUNTS = ['supplyAmount', 'vatAmount', 'totalAmount'];
const KINDS = 'buy buy buy create create correct correct delete reject close close revise handOut email bounce'.split(
  ' ',
);

const isOpen = ({ closedAt }) => !closedAt;
const isIssued = ({ issuedAt }) => issuedAt;
const SUITS = { close: isOpen, handOut: isOpen, revise: ({ closedAt }) => closedAt, email: isIssued, bounce: isIssued };

const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  target: fc.nat(),
  wholesaler: fc.nat(1),
  month: fc.constantFrom(...MONTHS),
  amount: fc.integer({ min: -9_999, max: 99_999 }),
  taxType: fc.constantFrom('exempt', 'exempt', 'taxable'),
  evidence: fc.constantFrom('none', 'none', 'none', 'none', 'card'),
});

/** Sends one step. It picks its subject from the last look at the books, which the steps beside it may overtake. */
async function perform(
  { operator, owner, wholesalers, receipts, invoices },
  { kind, target, wholesaler, month, ...entry },
) {
  const pick = (list) => list[target % list.length];
  const receipt = pick(receipts);
  const body = entryBody({ ...entry, wholesalerId: wholesalers[wholesaler].id, purchaseDate: `${month}-15` });
  if (kind === 'buy') return operator.send('PUT', `/receipts/${(await uploadedReceipt(owner)).id}/entry`, body);
  if (kind === 'create') return operator.send('POST', '/invoices', { yearMonth: month, shopId: owner.shop.id });
  if (kind === 'correct') return receipt && operator.send('PUT', `/receipts/${receipt.id}/entry`, body);
  if (kind === 'delete') return receipt && owner.send('DELETE', `/receipts/${receipt.id}`);
  if (kind === 'reject')
    return receipt && operator.send('POST', `/receipts/${receipt.id}/reject`, { rejectReason: '흐림' });

  const invoice = pick(invoices.filter(SUITS[kind]));
  if (!invoice) return undefined;
  const post = (move, fields) => operator.send('POST', `/invoices/${invoice.id}/${move}`, fields);
  if (kind === 'revise') return post('revise', { reason: '수정' });
  if (kind === 'handOut') return owner.send('GET', invoice.pdfUrl);
  if (kind === 'close') {
    const issuedAmount = pick([...invoice.seenAmounts, invoice.totalAmount]);
    const shown = { shownAmount: invoice.totalAmount, shownRevision: invoice.revision };
    return post(invoice.status === 'self_issue' ? 'receive' : 'issue', { issuedAmount, ...shown });
  }
  if (kind === 'bounce') smtp.refuse(owner.email, '550 No such user');
  else smtp.accept(owner.email);
  return post('email', { resend: true });
}

/** Checks the books, comparing every closed revision with how it was first seen, and returns them. */
async function audit(owner, closedBefore) {
  const receipts = (await owner.get('/receipts?limit=200')).items;
  const listed = (await owner.get('/invoices')).items;
  const invoices = await Promise.all(listed.map(({ id }) => owner.get(`/invoices/${id}`)));
  const closedNow = new Map();

  for (const invoice of invoices) {
    const own = receipts.filter(({ invoiceId }) => invoiceId === invoice.id);
    expect(own.map(({ id }) => id).sort()).toEqual(invoice.receipts.map(({ id }) => id).sort());
    for (const name of AMOUNTS) expect(invoice[name]).toBe(sum(own.map((receipt) => receipt[name])));
    for (const receipt of own) {
      expect(receipt).toMatchObject({ wholesalerId: invoice.wholesalerId, taxType: invoice.taxType, evidence: 'none' });
      expect(receipt.purchaseDate.slice(0, 7)).toBe(invoice.yearMonth);
    }
    if (!invoice.asked && invoice.seenAmounts.length === 0) expect(own).not.toEqual([]);
    if (!invoice.closedAt) expect(['requested', 'self_issue']).toContain(invoice.status);
    expect(invoice.history).toHaveLength(invoice.revision - 1);

    for (const version of [invoice, ...invoice.history].filter(({ closedAt }) => closedAt)) {
      const { supplier, buyer, receipts: list, closedAt } = version;
      const amounts = AMOUNTS.map((name) => version[name]);
      expect(amounts).toEqual(AMOUNTS.map((name) => sum(list.map((receipt) => receipt[name]))));
      closedNow.set(`${invoice.id}/${version.revision}`, { supplier, buyer, list, closedAt, amounts });
    }
  }
  for (const [key, version] of closedBefore) expect(closedNow.get(key)).toEqual(version);
  for (const [key, version] of closedNow) closedBefore.set(key, version);
  return { receipts, invoices };
}

test.each([1, 2])(
  'seed %i: after any mix of changes, four at a time, the sums hold and no closed invoice has changed',
  async (seed) => {
    const { operator } = server;
    const owner = await verifiedOwner(operator);
    const wholesalers = [await addWholesaler(operator, { isPartner: true }), await addWholesaler(operator)];
    const steps = fc.sample(step, { seed, numRuns: 260, unbiased: true });
    const closed = new Map();
    const succeeded = new Set();
    let books = { receipts: [], invoices: [] };

    while (steps.length > 0) {
      const batch = steps.splice(0, 4);
      const replies = await Promise.all(batch.map((next) => perform({ operator, owner, wholesalers, ...books }, next)));
      replies.forEach((reply, index) => {
        expect([undefined, 200, 202, 404, 409], JSON.stringify(batch[index])).toContain(reply?.status);
        if (reply?.status < 300) succeeded.add(batch[index].kind);
      });
      books = await audit(owner, closed);
    }

    await vi.waitFor(async () => expect((await owner.get('/invoices?only=sending')).items).toEqual([]), 30_000);
    await audit(owner, closed);
    expect(succeeded).toEqual(new Set(KINDS));
  },
  120_000,
);
