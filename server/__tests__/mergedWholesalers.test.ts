import { beforeAll, expect, test } from 'vitest';
import { addWholesaler, uploadedReceipt } from './support/client';
import { tradingPair } from './support/invoices';
import { useServer } from './support/server';

const server = useServer();
let pair, formerId;

beforeAll(async () => {
  pair = await tradingPair(server.operator);
  formerId = (await addWholesaler(server.operator, { bizRegNo: null })).id;
  await pair.buy(50_000, { wholesalerId: formerId });
  await server.operator.post(`/wholesalers/${formerId}/merge`, { intoId: pair.wholesaler.id });
  await pair.create();
  pair.waiting = await uploadedReceipt(pair.owner);
});

test.each([
  ['owner', '/reports/monthly?to=2025-05&wholesalerId=WHOLESALER', '"totalAmount":50000'],
  ['owner', '/reports/wholesalers/WHOLESALER/items?from=2025-05-01&to=2025-05-31', '장미'],
  ['owner', '/receipts?wholesalerId=WHOLESALER', '"totalAmount":50000'],
  ['owner', '/invoices?wholesalerId=WHOLESALER', '"totalAmount":50000'],
  ['operator', '/wholesalers/WHOLESALER/sold-items', '장미'],
  ['operator', '/receipts/RECEIPT/lookalikes?purchaseDate=2025-05-15&wholesalerId=WHOLESALER', '"totalAmount":50000'],
  ['operator', '/invoices/hometax?yearMonth=2025-05&wholesalerId=WHOLESALER', '"totalAmount":50000'],
])("a merged wholesaler's id stands for its successor: %s %s", async (who, path, expected) => {
  const caller = who === 'owner' ? pair.owner : server.operator;
  const reply = await caller.get(path.replace('WHOLESALER', formerId).replace('RECEIPT', pair.waiting.id));
  expect(JSON.stringify(reply)).toContain(expected);
});
