import { sum } from '@flower/domain/money';
import type { Page } from '@flower/domain/reading/page';
import sharp from 'sharp';
import type { Networks } from './networks';
import { alongTheLines, findTurn } from './orientation';
import type { Pixels, Strip } from './strips';
import { lookAgain, readWords, unreadWord, type FoundWord } from './words';

const MAX_PIXELS = 2_500_000;
const MAX_WORDS = 600;
/** Recognising takes time in step with a strip's length over its thickness, so work is counted in such squares. */
const SQUARES = { usual: 125, withSecondLooks: 165, most: 700 };
const SURE = 0.95;

export async function decodePhoto(photo: Uint8Array, turn = 0): Promise<Pixels> {
  const { width, height } = await sharp(photo).metadata();
  const side = Math.round(Math.max(width, height) * Math.min(1, Math.sqrt(MAX_PIXELS / (width * height))));
  const { data, info } = await sharp(photo)
    .rotate(turn * 90)
    .resize(side, side, { fit: 'inside' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

const squaresOf = ({ length, thickness }: Strip): number => length / thickness + 0.3;
const endOf = ({ x, length }: Strip): number => x + length / 2;
const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** Whether a strip is a name or a label: wider than a quantity, and on the line of an amount. */
function isCaption(strip: Strip, found: FoundWord[]): boolean {
  const isBeside = ({ x, y }: Strip): boolean =>
    x > strip.x && Math.abs(y - strip.y - (x - strip.x) * Math.tan(strip.angle)) < strip.thickness / 2;
  return squaresOf(strip) > 1.6 && found.some((one) => /\d[,.]\d{3}$/.test(one.word.text) && isBeside(one.strip));
}

/** How far a figure's guesses agree on its digits. */
function sureness({ word: { text, guesses } }: FoundWord): number {
  const digits = digitsOf(guesses[0]?.text ?? '');
  if (digits.length < 2 || text.length > 14 || !/\d/.test(text)) return 1;
  return sum(guesses.filter((guess) => digitsOf(guess.text) === digits).map(({ score }) => score));
}

/** Reads what matters most first: figures on the right, then the rest from the top, and captions last. */
async function readStrips(networks: Networks, pixels: Pixels, strips: Strip[]): Promise<FoundWord[]> {
  const found: FoundWord[] = [];
  const unread = new Set(strips.sort((a, b) => a.y - b.y));
  let spent = 0;
  const read = async (limit: number, wanted: (strip: Strip) => boolean): Promise<void> => {
    for (const strip of [...unread].filter(wanted)) {
      if (spent > limit) return;
      spent += squaresOf(strip);
      unread.delete(strip);
      found.push(...(await readWords(networks, pixels, strip)));
    }
  };

  const middle = (Math.min(...strips.map(({ x, length }) => x - length / 2)) + Math.max(...strips.map(endOf))) / 2;
  // A model with no Hangul gains little from the small print, so it stops sooner.
  const limit = networks.alphabet.includes('가') ? SQUARES.most : SQUARES.usual;
  await read(SQUARES.most, (strip) => endOf(strip) > middle && squaresOf(strip) < 5);
  await read(Math.max(limit, spent + SQUARES.usual / 2), (strip) => endOf(strip) > middle || !isCaption(strip, found));
  await read(limit, () => true);

  spent = Math.min(spent, SQUARES.usual);
  for (const one of found.filter((word) => sureness(word) < SURE).sort((a, b) => sureness(a) - sureness(b))) {
    spent += 2 * squaresOf(one.strip);
    if (spent > SQUARES.withSecondLooks) break;
    one.word.guesses = await lookAgain(networks, pixels, one);
  }
  return [...found, ...[...unread].map(unreadWord)];
}

/** Finds which way is up, and the words on the photo. */
export async function readPhoto(networks: Networks, photo: Uint8Array): Promise<Page> {
  let pixels = await decodePhoto(photo);
  let strips = await networks.detect(pixels);
  const turn = await findTurn(networks, pixels, strips);
  if (turn !== 0) {
    pixels = await decodePhoto(photo, turn);
    strips = await networks.detect(pixels);
  }
  const found = await readStrips(networks, pixels, alongTheLines(strips));
  return { turn, width: pixels.width, height: pixels.height, words: found.slice(0, MAX_WORDS).map(({ word }) => word) };
}
