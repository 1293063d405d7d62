import { expect, test } from 'vitest';
import { isNamed, matchesSearch, rankedSearch, similarlyNamed } from '../search';

const SHOP = { name: '봄날꽃집', formerNames: ['Spring 리본'], marketName: '양재', bizRegNo: '1234567891' };
const named = (...names) => names.map((name) => ({ name }));

test.each([
  '봄날 꽃집',
  '꽃집',
  'ㅂㄴㄲㅈ',
  '봄ㄴ',
  '봄나',
  '봄날'.normalize('NFD'),
  'SPRING',
  'ㄼ',
  '양재 봄날',
  '45-678',
])('%s finds it', (query) => expect(matchesSearch(query)(SHOP)).toBe(true));

test.each(['가을', 'ㅂㄲ', '12', '%'])('%s does not', (query) => expect(matchesSearch(query)(SHOP)).toBe(false));

test('the whole name comes before its start, a part and the market', () => {
  const entries = [
    { name: '가람', marketName: '서울농원 상가' },
    ...named('새서울농원', '서울농원2', '서울 농원', '나래'),
  ];
  expect(rankedSearch(entries, '서울농원').map(({ name }) => name)).toEqual([
    '서울 농원',
    '서울농원2',
    '새서울농원',
    '가람',
  ]);
});

test('a former name is a whole name, and a part of one is not', () => {
  expect(['spring리본', '봄날'].map((typed) => isNamed(SHOP, typed))).toEqual([true, false]);
});

test('a new name resembles respellings and shorter forms, and a blank one resembles nothing', () => {
  const entries = named('햇살', '햇살농장', '달빛농장');
  expect(similarlyNamed(entries, '햇살 농장')).toEqual(named('햇살농장', '햇살'));
  expect(similarlyNamed(entries, ' ')).toEqual([]);
});
