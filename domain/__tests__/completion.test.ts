import { describe, expect, test } from 'vitest';
import { completeItem, completeWholesaler } from '../completion';

const taken = ({ offers, confident }) => (confident ? offers[0] : undefined);

describe('an item', () => {
  const sold = ['장미 스프레이', '수국', '리본', '미니 거베라', '리시안셔스', '미니장미 스프레이'];
  const names = { sold, bought: ['핑크뮬리'] };
  test.each([
    ['ㅍㅋㅁ', '핑크뮬리'],
    ['ㅇㅅㅌㄹ', '알스트로메리아'],
    ['후리지아', undefined],
    ['ㅅ', '수국'],
    ['수', '수국'],
    ['ㅅㄱ', '수국'],
    ['ㄼ', '리본'],
    ['리시ㅇ', '리시안셔스'],
    ['수국'.normalize('NFD'), '수국'],
    ['장미', '장미'],
    ['ㅌㄹ', '튤립'],
    ['미니장미', undefined],
    ['리시안', undefined],
    ['베라', undefined],
    ['숙', undefined],
    ['유칼', undefined],
    ['', undefined],
  ])('Enter after "%s" takes %s', (typed, name) => {
    expect(taken(completeItem(typed, names))).toBe(name);
  });

  test("another name for an item offers the catalogue's", () => {
    expect(completeItem('후리지아', names).offers).toEqual(['프리지아']);
  });

  test('a syllable on its way to the next one keeps the offer up', () => {
    expect(completeItem('숙', names).offers).toEqual(['수국']);
  });
});

describe('a wholesaler', () => {
  const directory = [
    { name: '폐업농원', active: false },
    { name: '새서울농원', active: true },
    { name: '햇살농장 2호점', active: true },
    { name: '장미상회', active: true, formerNames: ['장미원예'] },
    { name: '대한원예', active: true, marketName: '양재' },
    { name: '대한원예', active: true, marketName: '고속터미널' },
  ];
  test.each([
    ['ㅈㅁ', '장미상회'],
    ['장', '장미상회'],
    ['장미 상회', '장미상회'],
    ['장미원예', '장미상회'],
    ['서울농원', undefined],
    ['햇살농장', undefined],
    ['폐업농원', undefined],
    ['ㅍㅇ', undefined],
    ['대한원예', undefined],
  ])('Enter after "%s" takes %s, of the offers', (typed, name) => {
    const completion = completeWholesaler(typed, directory);
    expect(completion.offers).not.toEqual([]);
    expect(taken(completion)?.name).toBe(name);
  });
});
