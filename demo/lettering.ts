import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { packagePath } from '../server/paths';
import type { Random } from './random';

export const openFont = (file: string): Font => create(readFileSync(file)) as Font;

const PRINT_FONT = openFont(packagePath('server/assets/fonts/Pretendard-Regular.ttf'));
const PRINT = '#2f5d8a';
const PEN = '#1c1c38';

/** Text as outlines, so that the picture needs no font on this machine. With `hand`, each letter wobbles. */
export function write(
  text: string,
  x: number,
  y: number,
  size: number,
  hand?: Random,
  { font = PRINT_FONT, ink = hand ? PEN : PRINT }: { font?: Font; ink?: string } = {},
): string {
  const scale = size / font.unitsPerEm;
  let left = x;
  return font
    .glyphsForString(text)
    .map((glyph) => {
      const wobble = hand ? `rotate(${hand.between(-7, 7)}) skewX(${hand.between(-16, -4)})` : '';
      const place = `translate(${left} ${y + (hand?.between(-2, 2) ?? 0)}) ${wobble} scale(${scale} ${-scale})`;
      left += glyph.advanceWidth * scale;
      return `<path transform="${place}" fill="${ink}" d="${glyph.path.toSVG()}"/>`;
    })
    .join('');
}

export const rule = (path: string): string => `<path d="${path}" fill="none" stroke="${PRINT}" stroke-width="2"/>`;
