import { expect, test } from 'vitest';
import { entryBody, fileForm, uploadedReceipt } from './support/client';
import { hometaxTable, issuedRow } from './support/hometaxList';
import { tradingPair } from './support/invoices';
import { useMailServer } from './support/mail';
import { partnerMonth } from './support/requests';
import { workbook } from './support/spreadsheets';

const server = useMailServer();
const complain = (owner, { id }) => owner.post(`/receipts/${id}/complaint`, { text: '금액이 달라요' });
const dismiss = ({ id }) => server.operator.post(`/receipts/${id}/settle`, { answer: '맞아요' });

test('issuing the confirmed ones leaves out one whose receipt is questioned, until that is settled', async () => {
  const { operator } = server;
  const month = await partnerMonth(operator);
  const [questioned] = [await month.shop('가', 1_000), await month.shop('나', 2_000)];
  await (await month.send()).page.issuedAll();
  const scope = `yearMonth=2025-05&wholesalerId=${month.partner.id}`;
  const desk = () => operator.get(`/invoices/desk?${scope}`);
  expect(await desk()).toMatchObject({ issuableCount: 2, counts: { under_review: 0 } });

  await complain(questioned.owner, questioned.receipt);
  expect(await desk()).toMatchObject({ issuableCount: 1, counts: { confirmed: 2, under_review: 1 } });
  expect((await operator.get(`/invoices?${scope}&only=under_review`)).items).toMatchObject([{ shopName: '가' }]);
  expect(await month.issueConfirmed()).toMatchObject({ issuedCount: 1, queuedCount: 1, underReviewCount: 1 });
  expect((await questioned.invoice()).closedAt).toBeNull();

  await dismiss(questioned.receipt);
  expect(await month.issueConfirmed()).toMatchObject({ issuedCount: 1, underReviewCount: 0 });
});

test.each([
  ['issue', true],
  ['receive', false],
])('%s waits for a caller who was not shown the questioned receipt', async (move, isPartner) => {
  const { owner, buy, invoice } = await tradingPair(server.operator, { wholesaler: { isPartner } });
  const receipt = await buy();
  const { id } = await invoice();
  await complain(owner, receipt);
  const close = async (body) => (await server.operator.send('POST', `/invoices/${id}/${move}`, body)).body;
  expect((await close({ shownUnderReview: 0 })).code).toBe('invoice_under_review');
  expect((await close({ shownUnderReview: 1 })).closedAt).not.toBeNull();
});

test('a split paper that is questioned holds back both of its invoices, except from a plain call', async () => {
  const { operator } = server;
  const { owner, wholesaler, create } = await tradingPair(operator);
  const entry = (taxType, amount) =>
    entryBody({ wholesalerId: wholesaler.id, purchaseDate: '2025-05-15', taxType, amount });
  const { entered, rest } = await operator.post(
    `/receipts/${(await uploadedReceipt(owner)).id}/split`,
    entry('exempt', 50_000),
  );
  await operator.put(`/receipts/${rest.id}/entry`, entry('taxable', 9_000));
  await complain(owner, entered);
  const items = (await create()).map(({ id }) => ({ id, shownUnderReview: 0 }));
  const { results } = await operator.post('/invoices/issue', { items });
  expect(results.map(({ error }) => error?.code)).toEqual(['invoice_under_review', 'invoice_under_review']);
  expect((await operator.post(`/invoices/${items[0].id}/issue`)).status).toBe('issued');
});

test("Hometax's list marks a self-issue invoice received only once its receipts are settled", async () => {
  const { owner, wholesaler, buy, invoice } = await tradingPair(server.operator, { wholesaler: { isPartner: false } });
  const receipt = await buy(50_000);
  const { id } = await invoice();
  await complain(owner, receipt);
  const list = workbook(hometaxTable(owner.shop, [issuedRow(wholesaler, owner.shop, 50_000)]), 'xls');
  const apply = async () => (await owner.send('POST', '/hometax-lists?apply=true', fileForm(list, '목록.xls'))).body;
  expect((await apply()).matched[0].refusal).toBeTypeOf('string');
  expect((await owner.get(`/invoices/${id}`)).stage).toBe('self_issue');
  await dismiss(receipt);
  await apply();
  expect((await owner.get(`/invoices/${id}`)).stage).toBe('received');
});
