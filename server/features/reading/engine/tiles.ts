import type { Region } from 'sharp';
import type { Pixels, Strip } from './strips';

/** A long till roll is searched in overlapping lengths, and any other photo whole. Each strip belongs to one of them. */
export function tilesOf({ width, height }: Pixels): { area: Region; owns: (strip: Strip) => boolean }[] {
  const isTall = height > width;
  const [long, short] = isTall ? [height, width] : [width, height];
  const count = Math.ceil(long / Math.max(3.5 * short, 1500));
  return Array.from({ length: count }, (_, index) => {
    const [from, to] = [(index * long) / count, ((index + 1) * long) / count];
    const start = Math.max(Math.floor(from - short / 6), 0);
    const length = Math.min(Math.ceil(to + short / 6), long) - start;
    return {
      area: isTall ? { left: 0, top: start, width, height: length } : { left: start, top: 0, width: length, height },
      owns: ({ x, y }) => (isTall ? y : x) >= from && (isTall ? y : x) < to,
    };
  });
}
