import { expect, test } from 'vitest';
import { CATALOGUE } from '../catalogue';
import { findCheapest } from '../cheapest';
import { identifyItem, isListed } from '../itemNames';
import { likelyPairs } from '../itemPairs';
import { unitSettler } from '../purchases';

test.each([
  ['리시안', '리시안셔스'],
  ['라넌 큘러스'.normalize('NFD'), '라넌큘러스'],
  ['안개꽃', '안개'],
  ['SP 장미', '스프레이장미'],
  ['하젤 장미', '장미 · 하젤'],
  ['장미(하젤)', '장미 · 하젤'],
  ['장미 특', '장미 · 특'],
  ['리시안 a급', '리시안셔스 · A급'],
  ['장미 포장지', '포장지 · 장미'],
  ['카라멜', '카라멜'],
  ['리시안샤스', '리시안샤스'],
])('%s is %s, whose name and key lead back to it', (written, name) => {
  const item = identifyItem(written);
  expect(item.itemName).toBe(name);
  expect([identifyItem(name), identifyItem(item.itemKey)]).toEqual([item, item]);
});

test('every name in the catalogue finds its own item', () => {
  for (const { name, aliases } of CATALOGUE) {
    for (const written of [name, ...aliases]) expect(identifyItem(written).itemName).toBe(name);
  }
});

test('slips, abbreviations and bare varieties are likely pairs; sizes and grades are not', () => {
  const written = [
    '리시안샤스',
    '해바',
    '장미 하젤',
    '하젤',
    '장미 헤젤',
    '리본 25',
    '리본 26',
    '장미 상',
    '장미 중',
    '장미 소',
    '장미 대',
  ];
  const items = [...CATALOGUE.map(({ name }) => name), ...written]
    .map(identifyItem)
    .map((item) => ({ ...item, isListed: isListed(item), shopCount: 1, spellings: [] }));
  expect(likelyPairs(items, () => false).map(({ item, into }) => [item.itemName, into.itemName])).toEqual([
    ['리시안샤스', '리시안셔스'],
    ['해바', '해바라기'],
    ['하젤', '장미 · 하젤'],
    ['장미 · 헤젤', '장미 · 하젤'],
  ]);
});

const bought = (name, price, fields) => ({
  item: identifyItem(name),
  unit: null,
  quantity: 1,
  paidTenths: price * 10,
  ...fields,
});
const settled = (name, ...prices) => {
  const lines = prices.map(([price, unit = null]) => bought(name, price, { unit }));
  return unitSettler(lines)(lines).map(({ unit }) => unit);
};

test('a line with no unit takes the unit of the lines that cost about the same', () => {
  expect(settled('장미', [12_000], [11_000], [240_000, '박스'])).toEqual(['단', '단', '박스']);
  expect(settled('수국', [25_000], [24_000], [26_000, '단'])).toEqual(['단', '단', '단']);
  expect(settled('이끼', [5000], [6000], [90_000, '박스'])).toEqual([null, null, '박스']);
  expect(settled('장미', [12_000, '단'], [1000], [35_999], [36_000])).toEqual(['단', '단']);
});

const thrice = (wholesalerId, month, price, name = '장미') =>
  ['10', '12', '14'].map((day) =>
    bought(name, price, { wholesalerId, date: `2025-${month}-${day}`, receiptId: wholesalerId + month + day }),
  );

test.each([
  ['in different months', [thrice('a', '02', 8000), thrice('b', '05', 20_000)]],
  ['at the same price', [thrice('a', '02', 8000), thrice('b', '02', 8000)]],
  ['of different varieties', [thrice('a', '02', 8000), thrice('b', '02', 15_000, '장미 하젤')]],
  [
    'with two winners that never met',
    [thrice('a', '02', 8000), thrice('b', '02', 9000), thrice('c', '05', 8000), thrice('b', '05', 9000)],
  ],
])('no one is cheapest among purchases %s', (_, lines) => expect(findCheapest(lines.flat())).toBeNull());

test('beating a dear wholesaler does not make up for losing to another', () => {
  const lines = [
    thrice('a', '02', 10_000),
    thrice('b', '02', 9500),
    thrice('a', '05', 10_000),
    thrice('c', '05', 25_000),
  ];
  expect(findCheapest(lines.flat())).toEqual({ wholesalerId: 'b', percent: 5, rivalCount: 1, purchaseCount: 6 });
});
