import { sum } from '@flower/domain/money';
import { digitsOf } from '@flower/domain/reading/characters';
import type { Page } from '@flower/domain/reading/page';
import sharp from 'sharp';
import type { Networks } from './networks';
import { alongTheLines, findTurn } from './orientation';
import type { Pixels, Strip } from './strips';
import { lookAgain, readBeforeUnit, readWords, unreadWord, type FoundWord } from './words';

const USUAL_PIXELS = 2_500_000;
/** A long till roll keeps this width, whatever its area. */
const LEAST_WIDTH = 720;
const MAX_WORDS = 600;
/** Recognising takes time in step with a strip's length over its thickness, so work is counted in such squares. */
const SQUARES = { usual: 125, searching: 320, withSecondLooks: 165, most: 700 };
const SURE = 0.95;
/** Roughly a date and a registration number: enough to know that the search for them may end. */
const HEADING = [/20\d\d[-./]\d\d?[-./]\d/, /\d{3}-\d\d-\d{5}|^\D*\d{10}$/];

export async function decodePhoto(photo: Uint8Array, turn = 0): Promise<Pixels> {
  const image = sharp(photo, { failOn: 'error' });
  const { width, height } = await image.metadata();
  const scale = Math.max(Math.sqrt(USUAL_PIXELS / (width * height)), LEAST_WIDTH / Math.min(width, height));
  const side = Math.round(Math.max(width, height) * Math.min(1, scale));
  const { data, info } = await image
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

const isAmount = ({ word }: FoundWord): boolean => /\d[,.]\d{3}\D?$/.test(word.text);

function isAmongAmounts({ y, thickness }: Strip, found: FoundWord[]): boolean {
  return found.some((one) => isAmount(one) && Math.abs(one.strip.y - y) < 3 * thickness);
}

function isRightOf(strip: Strip, { x, y, angle, thickness }: Strip): boolean {
  return strip.x > x && Math.abs(strip.y - y - (strip.x - x) * Math.tan(angle)) < thickness / 2;
}

/** Whether a strip is a name or a label: wider than a quantity, and on the line of an amount. */
function isCaption(strip: Strip, found: FoundWord[]): boolean {
  return squaresOf(strip) > 1.6 && found.some((one) => isAmount(one) && isRightOf(one.strip, strip));
}

/** Short, not read as a number, and between a name and a figure. */
function mayHaveUnit({ word, strip }: FoundWord, found: FoundWord[]): boolean {
  return (
    squaresOf(strip) < 2.6 &&
    !/^[\d,./-]+$/.test(word.text) &&
    found.some((one) => isRightOf(strip, one.strip)) &&
    found.some((one) => /\d[\d,.-]/.test(one.word.text) && isRightOf(one.strip, strip))
  );
}

/** How far a figure's guesses agree on its digits. */
function sureness({ word: { text, guesses } }: FoundWord): number {
  const digits = digitsOf(guesses[0]?.text ?? '');
  if (digits.length < 2 || text.length > 14 || !/\d/.test(text)) return 1;
  return sum(guesses.filter((guess) => digitsOf(guess.text) === digits).map(({ score }) => score));
}

/** Reads what matters most first: figures on the right, the date and number, what lies among the amounts, the rest. */
async function readStrips(networks: Networks, pixels: Pixels, strips: Strip[]): Promise<FoundWord[]> {
  const found: FoundWord[] = [];
  const unread = new Set(strips.sort((a, b) => a.y - b.y));
  let spent = 0;
  const read = async (limit: number, wanted: (strip: Strip) => boolean): Promise<void> => {
    for (const strip of unread) {
      if (spent > limit) return;
      if (!wanted(strip)) continue;
      spent += squaresOf(strip);
      unread.delete(strip);
      found.push(...(await readWords(networks, pixels, strip)));
    }
  };

  const middle = (Math.min(...strips.map(({ x, length }) => x - length / 2)) + Math.max(...strips.map(endOf))) / 2;
  const isOnRight = (strip: Strip): boolean => endOf(strip) > middle;
  const isMissing = (pattern: RegExp): boolean => !found.some(({ word }) => pattern.test(word.text));
  await read(SQUARES.most, (strip) => isOnRight(strip) && squaresOf(strip) < 5);
  await read(SQUARES.searching, (strip) => HEADING.some(isMissing) && !isCaption(strip, found));
  await read(SQUARES.most, (strip) => (isOnRight(strip) || squaresOf(strip) < 1.3) && isAmongAmounts(strip, found));
  // A model with no Hangul gains little from the rest, so it stops sooner.
  const knowsHangul = networks.alphabet.includes('가');
  await read(knowsHangul ? SQUARES.most : SQUARES.usual, () => true);

  for (const one of knowsHangul ? [] : found.filter((word) => mayHaveUnit(word, found)))
    if (spent++ < SQUARES.usual) one.word = await readBeforeUnit(networks, pixels, one);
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
