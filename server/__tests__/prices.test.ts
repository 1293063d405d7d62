import { monthOf, monthPeriod, seoulDate, shiftDate, shiftMonth, thisMonth } from '@flower/domain/dates';
import { UNREADABLE_ITEM } from '@flower/domain/entry';
import { doubtedPrice } from '@flower/domain/items';
import { sum } from '@flower/domain/money';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { readdir, readFile } from 'node:fs/promises';
import { beforeEach, expect, test } from 'vitest';
import { rawRows } from '../db/database';
import { priceBook } from '../features/reports/priceBook';
import { packagePath } from '../paths';
import { addWholesaler, entryBody, uploadedReceipt, verifiedOwner } from './support/client';
import { allReceipts, query } from './support/reports';
import { connectSocket, useServer } from './support/server';

const server = useServer();
const YEAR = { from: '2025-01-01', to: '2025-12-31' };
let owner, first, second;
beforeEach(async () => {
  owner = await verifiedOwner(server.operator);
  first = await addWholesaler(server.operator, { marketName: '양재', bizRegNo: null });
  second = await addWholesaler(server.operator, { marketName: '남대문', bizRegNo: null });
});

const line = (itemName, quantity, amount, unit) => ({ itemName, quantity, amount, unit });
const enter = (id, wholesaler, purchaseDate, lines, more) =>
  server.operator.put(
    `/receipts/${id}/entry`,
    entryBody({ wholesalerId: wholesaler.id, purchaseDate, lines, ...more }),
  );
const buy = async (...entry) => enter((await uploadedReceipt(owner)).id, ...entry);
const prices = (item, more) => owner.get(`/reports/prices?${query({ item, ...YEAR, ...more })}`);
const unitPrices = (report) => report.wholesalers.map(({ unitPrice }) => unitPrice);
const decide = (itemName, intoName, same = true) =>
  server.operator.send('POST', '/items/decisions', { itemName, intoName, same });
const pairs = async () =>
  (await server.operator.get('/items/pairs')).items.map(({ item, into }) => `${item.itemName}>${into.itemName}`);

test('a box never moves the price of a bunch, whether or not its line names the unit', async () => {
  await buy(first, '2025-03-01', [line('장미', 2, 22_000), line('장미', 1, 12_500)]);
  await buy(first, '2025-03-02', [line('장미', 1, 240_000, 'BOX')]);
  await buy(first, '2025-03-03', [line('장미', 1, 230_000)]);
  await buy(second, '2025-03-02', [line('장미', 1, 12_000, '단')]);

  const bunches = await prices('장미');
  expect(bunches).toMatchObject({ unit: '단', purchaseCount: 2, unusualCount: 1, leftOutCount: 1, cheapest: null });
  expect(bunches.wholesalers).toMatchObject([
    { marketName: '양재', unitPrice: 11_500, purchaseCount: 1 },
    { unitPrice: 12_000 },
  ]);
  expect(unitPrices(await prices('장미', { unit: '박스' }))).toEqual([240_000]);
  expect(await allReceipts(owner, { pricedItem: '장미', unit: '단' })).toHaveLength(2);
});

test('short names are one item, varieties are apart or together, and the paper keeps its words', async () => {
  const names = ['리시안', '리시안셔스', '장미', '하젤 장미', '장미(하젤)'];
  const { id } = await buy(
    first,
    '2025-03-01',
    names.map((name, index) => line(name, 1, 10_000 + 1000 * index)),
  );
  expect((await owner.get(`/receipts/${id}`)).lines.map(({ itemName }) => itemName)).toEqual(names);
  const { items } = await owner.get('/reports/items');
  expect(items.map(({ itemName, purchaseCount }) => `${itemName} ${purchaseCount}`).sort()).toEqual([
    '리시안셔스 1',
    '장미 1',
    '장미 · 하젤 1',
  ]);
  expect(unitPrices(await prices('리시안'))).toEqual([10_500]);
  expect(unitPrices(await prices('장미'))).toEqual([12_000]);
  expect(await prices('장미', { varieties: true })).toMatchObject({
    wholesalers: [{ unitPrice: 13_000 }],
    varieties: [{ unitPrice: 12_000 }, { itemName: '장미 · 하젤', unitPrice: 13_500 }],
  });
  expect(await allReceipts(owner, { item: '장미 · 하젤' })).toHaveLength(1);
  expect(await allReceipts(server.operator, { item: '유스토마' })).toHaveLength(1);
});

test('a likely pair is merged once, reaches her open screens, and can be undone or kept apart', async () => {
  await buy(first, '2025-03-01', [line('거베라', 1, 6000), line('거배라', 1, 8000)]);
  expect(await pairs()).toContain('거배라>거베라');
  const socket = await connectSocket(owner);
  const { body: merge } = await decide('거배라', '거베라');
  expect((await decide('거배라', '거베라')).body).toEqual(merge);
  expect((await decide('거배라', '거베라', false)).body.code).toBe('item_merged');
  expect((await decide('거베라', '소국')).body.code).toBe('item_listed');
  expect(unitPrices(await prices('거베라'))).toEqual([7000]);
  expect(await pairs()).not.toContain('거배라>거베라');
  await expect.poll(() => socket.heard.flatMap(([, { topics }]) => topics)).toContain('prices');

  await server.operator.delete(`/items/decisions/${merge.id}`);
  await server.operator.delete(`/items/decisions/${merge.id}`);
  expect(unitPrices(await prices('거베라'))).toEqual([6000]);
  expect(await pairs()).toContain('거배라>거베라');
  await decide('거배라', '거베라', false);
  expect(await pairs()).not.toContain('거배라>거베라');
});

test('two operators cannot merge two items into each other', async () => {
  const replies = await Promise.all([decide('버질리아', '브루니아'), decide('브루니아', '버질리아')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a spelling leaves the catalogue with the last receipt or the account that used it', async () => {
  const known = async () => (await server.operator.get('/items?q=비밀')).items.map(({ itemName }) => itemName).sort();
  const corrected = await buy(first, '2025-03-01', [line('비밀 가', 1, 1000)]);
  const deleted = await buy(first, '2025-03-02', [line('비밀 나', 1, 2000), line('비밀 다', 1, 2000)]);
  expect(await known()).toEqual(['비밀 가', '비밀 나', '비밀 다']);
  await enter(corrected.id, first, '2025-03-01', [line('비밀 다', 1, 1000)]);
  await owner.delete(`/receipts/${deleted.id}`);
  expect(await known()).toEqual(['비밀 다']);
  await owner.delete('/account');
  await expect.poll(known).toEqual([]);
});

test("an operator, and no owner, learns what is usual: the shop's own habit, or else the market's", async () => {
  const path = (shop, item = '작약') => `/items/usual?${query({ shopId: shop.id, item })}`;
  const newcomer = await verifiedOwner(server.operator);
  expect(await server.operator.get(path(owner.shop))).toEqual({ itemName: '작약', unit: '단', prices: [] });
  await buy(
    first,
    '2025-03-01',
    [12_000, 12_500, 13_000].map((amount) => line('작약', 1, amount, '속')),
  );
  for (const { shop } of [owner, newcomer]) {
    const usual = await server.operator.get(path(shop, '피오니'));
    expect(usual).toMatchObject({ unit: '속', prices: [{ unit: '속', unitPrice: 12_500 }] });
    const lines = [{ paid: 125_000 }, { paid: 1250, unit: '속' }, { paid: 30_000 }, { paid: 125_000, unit: '박스' }];
    expect(lines.map((each) => doubtedPrice({ quantity: 1, ...each }, usual))).toEqual([
      12_500,
      12_500,
      undefined,
      undefined,
    ]);
  }
  expect((await newcomer.send('GET', path(newcomer.shop))).status).toBe(403);
  expect((await newcomer.get('/reports/price-book')).items).toEqual([]);
});

test("a wholesaler used only in May's peak is cheapest if it was cheapest in May", async () => {
  for (const day of ['01', '08', '15']) await buy(first, `2025-02-${day}`, [line('카네이션', 5, 40_000)]);
  for (const day of ['01', '03', '05']) {
    expect((await prices('카네이션')).cheapest).toBeNull();
    await buy(first, `2025-05-${day}`, [line('카네이션', 1, 20_000)]);
    await buy(second, `2025-05-${day}`, [line('카네이션', 1, 18_000)]);
  }
  const report = await prices('카네이션');
  expect(unitPrices(report)).toEqual([10_000, 18_000]);
  expect(report.cheapest).toEqual({ wholesalerId: second.id, percent: 10, rivalCount: 1, purchaseCount: 6 });
});

test("a merged wholesaler's prices and items are those of the one that took its place", async () => {
  await buy(first, '2025-03-02', [line('장미', 1, 10_000)]);
  await buy(second, '2025-03-01', [line('장미', 1, 12_000)]);
  await server.operator.post(`/wholesalers/${first.id}/merge`, { intoId: second.id });
  expect((await prices('장미')).wholesalers).toMatchObject([{ wholesalerId: second.id, unitPrice: 11_000 }]);
  expect((await owner.get('/reports/price-book')).wholesalers).toMatchObject([{ name: second.name }]);
  expect(await owner.get(`/reports/wholesalers/${first.id}/items?${query(YEAR)}`)).toMatchObject({
    wholesalerId: second.id,
    items: [{ totalAmount: 22_000, purchaseCount: 2 }],
  });
});

test('the price book has the last price, 30 days inclusive, and the same month last year', async () => {
  await buy(first, '2024-05-31', [line('장미', 3, 27_000), line('장미', 1, 13_000), line('소국', 1, 4000)]);
  await buy(first, '2025-04-10', [line('장미', 1, 8000)]);
  await buy(first, '2025-04-11', [line('장미', 1, 11_000)]);
  await buy(first, '2025-05-09', [line('장미', 1, 15_000)]);
  await buy(second, '2025-05-09', [line('장미', 2, 28_000), line('장미', 1, 240_000)]);
  expect(await priceBook(server.services.db, owner.shop.id, '2025-05-10')).toMatchObject({
    wholesalers: [{ marketName: '남대문' }, { marketName: '양재' }],
    items: [
      {
        itemName: '장미',
        unit: '단',
        last: { price: 14_000, date: '2025-05-09', seller: 0 },
        recent: { low: 11_000, high: 15_000 },
        lastYear: 10_000,
      },
      { itemName: '소국', last: { price: 4000, seller: 1 }, recent: null, lastYear: 4000 },
    ],
  });
});

test('the price book and the price report name the same last price, of two on one day', async () => {
  await buy(first, '2025-05-09', [line('장미', 9, 108_000)]);
  await buy(first, '2025-05-09', [line('장미', 1, 14_000)]);
  expect((await owner.get('/reports/price-book')).items).toMatchObject([{ last: { price: 14_000 } }]);
  expect((await prices('장미')).wholesalers).toMatchObject([{ unitPrice: 12_200, latestPrice: 14_000 }]);
});

test('the price book stays under 100 KB by leaving out what she bought longest ago', async () => {
  for (const day of [1, 2, 3, 4, 5]) {
    await buy(
      first,
      `2025-03-0${day}`,
      Array.from({ length: 200 }, (_, index) => line(`소재 ${day}호 ${index}`, 1, 5000)),
    );
  }
  const book = await owner.get('/reports/price-book');
  expect(Buffer.byteLength(JSON.stringify(book))).toBeLessThan(100_000);
  expect(book.items.length + book.omittedCount).toBe(1000);
  expect(book.items.filter(({ last }) => last.date >= '2025-03-03')).toHaveLength(600);
});

const ITEM_OF = {
  장미: '장미',
  '장미 하젤': '장미 · 하젤',
  라넌: '라넌큘러스',
  라넌큘러스: '라넌큘러스',
  소국: '소국',
};
const drawnLine = fc.record({
  name: fc.constantFrom(...Object.keys(ITEM_OF)),
  kind: fc.constantFrom('단', '단', 'bare', 'bare', '박스', 'return', 'lump', 'unreadable'),
  quantity: fc.integer({ min: 1, max: 9 }),
  price: fc.integer({ min: 9000, max: 15_000 }),
});
const drawnReceipt = fc.record({
  daysAgo: fc.oneof(fc.nat(33), fc.nat(62), fc.integer({ min: 340, max: 395 })),
  atFirst: fc.boolean(),
  tax: fc.constantFrom('exempt', 'taxable', 'vatIncluded'),
  fate: fc.constantFrom('entered', 'entered', 'entered', 'corrected', 'rejected', 'deleted'),
  drawn: fc.array(drawnLine, { minLength: 1, maxLength: 4 }),
});

/** Plays the receipts through the API, and lists what each line should count for without the code under test. */
async function play(receipts) {
  const counted = [];
  for (const { daysAgo, atFirst, tax, fate, drawn } of receipts) {
    const [date, wholesaler] = [shiftDate(seoulDate(), -daysAgo), atFirst ? first : second];
    // Two bunches go with each box, so that the bunch stays the usual unit.
    const kinds = drawn.flatMap((each) =>
      each.kind === '박스' ? [each, { ...each, kind: '단' }, { ...each, kind: '단' }] : each,
    );
    const lines = kinds.map(({ name, kind, quantity, price }) =>
      line(
        kind === 'unreadable' ? UNREADABLE_ITEM : name,
        kind === 'lump' ? null : quantity,
        quantity * price * ({ 박스: 20, return: -1 }[kind] ?? 1),
        { 단: '단', 박스: '박스' }[kind],
      ),
    );
    const inclusive = tax === 'vatIncluded' && {
      vatIncluded: true,
      totalAmount: sum(lines.map(({ amount }) => amount)),
    };
    const { id } = await uploadedReceipt(owner);
    if (fate === 'corrected') await enter(id, first, seoulDate(), [line('장미', 1, 777 + counted.length)]);
    await enter(id, wholesaler, date, lines, { taxType: tax === 'exempt' ? tax : 'taxable', ...inclusive });
    if (fate === 'rejected') await server.operator.post(`/receipts/${id}/reject`, { rejectReason: '흐려요' });
    else if (fate === 'deleted') await owner.delete(`/receipts/${id}`);
    else {
      for (const [index, { itemName, quantity, amount }] of lines.entries()) {
        const unit = { 단: '단', bare: '단', 박스: '박스' }[kinds[index].kind];
        counted.push({
          id,
          date,
          wholesaler,
          item: ITEM_OF[itemName],
          unit,
          quantity,
          tenths: amount * (tax === 'taxable' ? 11 : 10),
        });
      }
    }
  }
  return counted;
}

const paid = (lines) => sum(lines.map(({ tenths }) => tenths)) / 10;
const bought = (lines) => sum(lines.map(({ quantity }) => quantity));
const average = (lines) => (lines.length > 0 ? Math.round(paid(lines) / bought(lines)) : null);
const receiptCount = (lines) => new Set(lines.map(({ id }) => id)).size;
const within = (lines, { from, to }) => lines.filter(({ date }) => from <= date && date <= to);
const having = (lines, fields) =>
  lines.filter((each) => Object.entries(fields).every(([name, value]) => each[name] === value));

async function checkItem(item, counted, book) {
  const period = { from: shiftDate(seoulDate(), -50), to: seoulDate() };
  for (const unit of ['단', '박스']) {
    const lines = having(counted, { item, unit });
    const { wholesalers } = await prices(item, { ...period, unit });
    for (const wholesaler of [first, second]) {
      const there = having(within(lines, period), { wholesaler });
      const row = wholesalers.find(({ wholesalerId }) => wholesalerId === wholesaler.id);
      expect([row?.unitPrice ?? null, row?.purchaseCount ?? 0]).toEqual([average(there), receiptCount(there)]);
    }
    const last = lines.toSorted((a, b) => a.date.localeCompare(b.date)).slice(-1);
    const recent = within(lines, { ...period, from: shiftDate(seoulDate(), -29) }).map((each) => average([each]));
    expect(having(book.items, { itemName: item, unit })).toMatchObject(
      last.map(({ date, wholesaler }) => ({
        last: {
          date,
          price: average(last),
          seller: book.wholesalers.findIndex(({ name }) => name === wholesaler.name),
        },
        recent: recent.length > 0 ? { low: Math.min(...recent), high: Math.max(...recent) } : null,
        lastYear: average(within(lines, monthPeriod(shiftMonth(monthOf(book.date), -12)))),
      })),
    );
  }
  const priced = having(counted, { item }).filter(({ unit }) => unit);
  const [listed] = having((await owner.get('/reports/items')).items, { itemName: item });
  expect(listed?.purchaseCount ?? 0).toBe(receiptCount(priced));
  const [main] = having((await owner.get(`/reports/wholesalers/${first.id}/items?${query(period)}`)).items, {
    itemName: item,
  });
  expect(
    Math.abs((main?.totalAmount ?? 0) - paid(having(within(counted, period), { item, wholesaler: first }))),
  ).toBeLessThan(0.51);
}

async function checkChange(counted, month, against) {
  const expected = { quantity: 0, price: 0, added: 0, dropped: 0 };
  for (const item of new Set(Object.values(ITEM_OF))) {
    const [now, before] = [month, against].map((each) => having(within(counted, monthPeriod(each)), { item }));
    const [isBought, wasBought] = [now, before].map((lines) => lines.some(({ tenths }) => tenths > 0));
    if (isBought && !wasBought) expected.added += paid(now);
    if (wasBought && !isBought) expected.dropped -= paid(before);
    if (![now, before].every((lines) => lines.some(({ unit }) => unit))) continue;
    for (const unit of ['단', '박스']) {
      const [a, b] = [having(now, { unit }), having(before, { unit })];
      const atOldPrice = b.length > 0 ? (bought(a) * paid(b)) / bought(b) : paid(a);
      expected.quantity += atOldPrice - paid(b);
      expected.price += paid(a) - atOldPrice;
    }
  }
  const { difference, causes } = await owner.get(`/reports/change?${query({ month, against })}`);
  const total = async (each) =>
    sum((await allReceipts(owner, { month: each, status: 'counted' })).map((one) => one.totalAmount));
  expect(difference).toBe((await total(month)) - (await total(against)));
  expect(sum(causes.map(({ amount }) => amount))).toBe(difference);
  // Each of the four items is rounded to a won.
  for (const [cause, amount] of Object.entries(expected)) {
    expect(Math.abs(having(causes, { cause })[0].amount - amount)).toBeLessThanOrEqual(4);
  }
}

test('prices, the price book and the causes of a change agree with a plain sum', { timeout: 180_000 }, async () => {
  const agree = async (receipts) => {
    owner = await verifiedOwner(server.operator);
    const counted = await play(receipts);
    const book = await owner.get('/reports/price-book');
    for (const item of new Set(Object.values(ITEM_OF))) await checkItem(item, counted, book);
    await checkChange(counted, thisMonth(), shiftMonth(thisMonth(), -1));
    await checkChange(counted, shiftMonth(thisMonth(), -12), shiftMonth(thisMonth(), -1));
  };
  const receipts = fc.array(drawnReceipt, { minLength: 15, maxLength: 45, size: 'max' });
  await fc.assert(fc.asyncProperty(receipts, agree), { seed: 29, numRuns: 4, endOnFailure: true });
});

test('the migration gives stored receipts exactly what entering them gives', async () => {
  await buy(first, '2025-03-01', [line('라넌', 2, 21_000, '단'), line('장미', null, 5000)], { taxType: 'taxable' });
  const { db } = server.services;
  const contents = async () => [
    await rawRows(
      db,
      sql`select to_jsonb(line) - 'wholesaler_id' as line, coalesce(merged_into, id) as wholesaler
        from bought_lines line join wholesalers on id = wholesaler_id order by receipt_id, position`,
    ),
    await rawRows(db, sql`select shop_id, spelling from shop_spellings order by 1, 2`),
  ];
  const entered = await contents();
  const file = (await readdir(packagePath('server/drizzle'))).find((name) => name.endsWith('_item_prices.sql'));
  const statements = (await readFile(packagePath(`server/drizzle/${file}`), 'utf8')).split('--> statement-breakpoint');
  await db.execute(sql`truncate bought_lines, shop_spellings`);
  for (const fill of statements.filter((text) => text.includes('INSERT'))) await db.execute(sql.raw(fill));
  expect(await contents()).toEqual(entered);
});
