import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitLinks } from '../links';

const A = 'https://example.com/a';

test.each([
  [`${A}에서 보세요`, [A]],
  [`(${A}).`, [A]],
  [`(${A})를 보세요`, [A]],
  [`여기${A}.감사합니다`, [A]],
  [`링크:${A}ㅎㅎ`, [A]],
  [`“${A}”, 「${A}」。`, [A, A]],
  [`😀 ${A}\n${A}b`, [A, `${A}b`]],
  ['https://example.com으로', ['https://example.com']],
  ['HTTP://example.com:8080/a_(b)?c=1#d!', ['http://example.com:8080/a_(b)?c=1#d']],
  ['https://example.com/wiki/장미?q=수국 참고', ['https://example.com/wiki/장미?q=수국']],
  [`${A}/2026년_계산서.pdf를 보세요`, [`${A}/2026년_계산서.pdf`]],
  [`${A}/2026년1월/b?q=3단&r=1에서`, [`${A}/2026년1월/b?q=3단&r=1`]],
  ['홈택스www.hometax.go.kr에서조회/발급', ['https://www.hometax.go.kr']],
  [`${A}와www.example.com`, [A, 'https://www.example.com']],
  ['www. awww.com a@www.example.com', []],
  [`<a href="${A}">x</a> <${A}>`, [A, A]],
  ['javascript:alert(1) file:///a ftp://example.com tel:010 intent://a mailto:a@example.com 영수증.zip', []],
])('%s', (message, links) => {
  expect(splitLinks(message).flatMap(({ href }) => href ?? [])).toEqual(links);
});

test('no text is lost, and every link is a web address', () => {
  const piece = fc.oneof(fc.constantFrom(A, '에서', ' ', '(', ')', '\n', '\r\n', 'x://', '😀', 'İ', '“'), fc.string());
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const parts = splitLinks(pieces.join(''));
      expect(parts.map(({ text }) => text).join('')).toBe(pieces.join(''));
      for (const { href } of parts) if (href) expect(href).toMatch(/^https?:\/\//);
    }),
    { seed: 1, numRuns: 500 },
  );
});
