import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { packagePath } from '../paths';

/** A parsed font, shared by every document that this thread draws. */
export type Typeface = Font;

/** One character and the typeface that has it. `width` is in ems. */
export interface Letter {
  character: string;
  typeface: Typeface;
  width: number;
}

/**
 * Forms need neither kerning nor ligatures, so `layout` is replaced by one glyph for each character. That skips most of
 * the cost of drawing, and each glyph copies as the character that was asked for.
 */
function openTypeface(path: string): Typeface {
  const font = create(readFileSync(path)) as Font;
  const layout = (text: string): object => {
    const glyphs = [...text].map((character) => {
      const codePoint = character.codePointAt(0)!;
      const { id, advanceWidth } = font.glyphForCodePoint(codePoint);
      return { id, advanceWidth, codePoints: [codePoint] };
    });
    const positions = glyphs.map(({ advanceWidth }) => ({ xAdvance: advanceWidth, xOffset: 0, yOffset: 0 }));
    const width = glyphs.reduce((total, { advanceWidth }) => total + advanceWidth, 0);
    return { glyphs, positions, advanceWidth: (width * 1000) / font.unitsPerEm };
  };
  return Object.assign(font, { layout });
}

function onFirstUse(path: string): () => Typeface {
  let typeface: Typeface | undefined;
  return () => (typeface ??= openTypeface(path));
}

const regular = onFirstUse(packagePath('server/assets/fonts/Pretendard-Regular.ttf'));
const bold = onFirstUse(packagePath('server/assets/fonts/Pretendard-Bold.ttf'));
const hanja = onFirstUse(
  createRequire(import.meta.url).resolve('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf'),
);

const INVISIBLE = /[\p{Cf}\p{Variation_Selector}\u20e3]/gu;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Presentation}]/u;

function findLetter(character: string, isBold: boolean): Letter | undefined {
  const codePoint = character.codePointAt(0)!;
  const typeface = [isBold ? bold : regular, hanja].find((open) => open().hasGlyphForCodePoint(codePoint))?.();
  if (!typeface) return undefined;
  return { character, typeface, width: typeface.glyphForCodePoint(codePoint).advanceWidth / typeface.unitsPerEm };
}

/** Text as it can be drawn on one line. An emoji that no font has is left out, and any other such character is a `?`. */
export function toLetters(text: string, isBold: boolean): Letter[] {
  return [...text.replace(INVISIBLE, '').replace(/[\s\p{Cc}]+/gu, ' ')].flatMap(
    (character) => findLetter(character, isBold) ?? (EMOJI.test(character) ? [] : findLetter('?', isBold)!),
  );
}
