import { findFlaw } from '@/utils/capture/photoFlaw';
import { findWholesalers } from '@/utils/wholesalers/wholesalerSearch';
import { fitInto, panned, WHOLE, zoomed } from '@/utils/ui/zoom';

/** Squares of ink on paper, each pixel the mean of `smearX` by `smearY` others. */
function page({ paper = 230, ink = 40, smearX = 1, smearY = 1 }) {
  const size = 120;
  const cover = (at, smear) =>
    Array.from({ length: smear }, (_, by) => (at + by) % 30 < 12).filter(Boolean).length / smear;
  const data = Array.from({ length: size * size }, (_, at) => {
    const grey = Math.round(paper - (paper - ink) * cover(at % size, smearX) * cover(Math.floor(at / size), smearY));
    return [grey, grey, grey, 255];
  }).flat();
  return { width: size, height: size, data };
}

test.each([
  ['crisp ink', {}, null],
  ['faded ink', { ink: 200 }, null],
  ['a soft focus', { smearX: 5, smearY: 5 }, 'blurred'],
  ['a sideways shake', { smearX: 6 }, 'blurred'],
  ['an up-and-down shake', { smearY: 6 }, 'blurred'],
  ['nothing to read', { ink: 230 }, 'blurred'],
  ['poor light', { paper: 70, ink: 10 }, 'dark'],
])('the hint for %s', (_name, look, flaw) => expect(findFlaw(page(look))).toBe(flaw));

test('wholesalers rank by her own use, then by how the name matches, then by market', () => {
  const wholesalers = ['국화원', '대박장미', '장미상회', '흑장미', '튤립'].map((name) => ({
    id: name,
    name,
    marketName: name === '국화원' ? '장미시장' : '양재',
  }));
  const found = (query) => findWholesalers(wholesalers, query, ['튤립', '흑장미']).map(({ name }) => name);
  expect(found('ㅈㅁ')).toEqual(['흑장미', '장미상회', '대박장미', '국화원']);
  expect(found(' ')).toEqual(['튤립', '흑장미', '국화원', '대박장미', '장미상회']);
});

test('zooming holds the point under the fingers, reaches into a till roll, and stops at the edges', () => {
  const frame = { width: 300, height: 400 };
  const pad = { frame, fitted: fitInto(frame, { width: 1500, height: 2000 }) };
  const corner = zoomed(WHOLE, pad, 2, 0, 0);
  expect(corner).toEqual({ scale: 2, x: 150, y: 200 });
  expect(panned(corner, pad, 50, -1000)).toEqual({ scale: 2, x: 150, y: -200 });
  const roll = { frame, fitted: fitInto(frame, { width: 800, height: 8000 }) };
  expect(zoomed(WHOLE, roll, 1000, 150, 200).scale * roll.fitted.width).toBeGreaterThan(800);
});
