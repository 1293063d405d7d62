import { expect, test } from 'vitest';
import { splitWords } from '../features/reading/engine/decoding';

/** Each letter is followed by the frame that it was read at. */
const wordsOf = (read) =>
  splitWords(read.split(' ').map((one) => ({ text: one[0], at: Number(one.slice(2)), confidence: 1 }))).map((word) =>
    word.map(({ text }) => text).join(''),
  );

test.each([
  ['a unit that was not read', '1@12 8@21 0@26 0@29 0@33', ['1', '8000']],
  ['a unit read as another character', '5@2 比@6 2@10 5@13 ,@15 0@17 0@20 0@23', ['5比', '25,000']],
  ['a unit in Hangul', '2@2 단@7 9@12 ,@14 0@16 0@19 0@22', ['2단', '9,000']],
  ['ten thousands in Hangul', '1@2 만@7 5@12 ,@14 0@16 0@19 0@22', ['1만5,000']],
  ['wide handwriting', '1@3 8@10 0@16 0@23 0@29', ['18000']],
])('a quantity is told from the amount after it: %s', (_, read, words) => expect(wordsOf(read)).toEqual(words));
