import { mayBeFigure } from '@flower/domain/reading/characters';
import { mean } from '@flower/domain/reading/measures';
import type { Guess, Word } from '@flower/domain/reading/page';
import { decodeLetters, poolGuesses, splitWords } from './decoding';
import type { Networks } from './networks';
import { partOf, rectangleOf, type Pixels, type Strip, type View } from './strips';

export const PLAIN_VIEW: View = { stretch: 1, zoomOut: 1 };
/** The recogniser errs differently in each, so their votes beat any one of them. */
const OTHER_VIEWS: View[] = [
  { stretch: 0.75, zoomOut: 1.15 },
  { stretch: 1.3, zoomOut: 1, keepsRed: true },
];
/** In frames, from the middle of a word's outer letters. */
const WORD_MARGIN = 4;

const brief = (value: number): number => Number(value.toFixed(3));
const worthKeeping = (guesses: Guess[]): Guess[] =>
  guesses
    .filter(({ text, score }) => /\d/.test(text) && score > 0.002)
    .slice(0, 10)
    .map(({ text, score }) => ({ text, score: brief(score) }));

export interface FoundWord {
  word: Word;
  strip: Strip;
}

const slopeOf = ({ length, thickness, angle }: Strip): number | undefined =>
  length > 3 * thickness ? brief(Math.tan(angle)) : undefined;

/** Writing that was not read is a word with no text, since its place still tells something. */
export function unreadWord(strip: Strip): FoundWord {
  return { strip, word: { ...rectangleOf(strip), text: '', confidence: 0, guesses: [], slope: slopeOf(strip) } };
}

export async function readWords(networks: Networks, pixels: Pixels, line: Strip): Promise<FoundWord[]> {
  const { frames, span } = await networks.recognise(pixels, line, PLAIN_VIEW);
  const words = splitWords(decodeLetters(frames, networks.alphabet));
  if (words.length === 0) return [unreadWord(line)];

  return words.map((letters, index) => {
    const [first, last] = [letters[0]!.at, letters.at(-1)!.at];
    const [before, after] = [words[index - 1]?.at(-1)?.at, words[index + 1]?.[0]?.at];
    const from = Math.max(before ? Math.max((before + first) / 2, first - WORD_MARGIN) : first - 2 * WORD_MARGIN, 0);
    const to = Math.min(after ? Math.min((last + after) / 2, last + WORD_MARGIN) : last + 2 * WORD_MARGIN, span);
    const strip = partOf(line, from / span, Math.max(to, from + 1) / span);
    const text = letters.map((letter) => letter.text).join('');
    const own = frames.slice(Math.floor(from), Math.ceil(Math.max(to, last)));
    const guesses = mayBeFigure(text) ? worthKeeping(networks.decodeFigure(own)) : [];
    const confidence = brief(mean(letters.map((letter) => letter.confidence)));
    return { strip, word: { ...rectangleOf(strip), text, confidence, guesses, slope: slopeOf(line) } };
  });
}

/** A figure's guesses, once it has been read in the other views too. */
export async function lookAgain(networks: Networks, pixels: Pixels, { word, strip }: FoundWord): Promise<Guess[]> {
  const votes = [...word.guesses];
  for (const view of OTHER_VIEWS) {
    const { frames } = await networks.recognise(pixels, strip, view);
    votes.push(...networks.decodeFigure(frames).filter(({ text }) => text));
  }
  return worthKeeping(poolGuesses(votes));
}

/** A model with no Hangul makes nothing of `2단`, so this reads it again with its last syllable covered. */
export async function readBeforeUnit(networks: Networks, pixels: Pixels, { word, strip }: FoundWord): Promise<Word> {
  const digits = partOf(strip, 0, Math.max(0.42, 1 - (0.9 * strip.thickness) / strip.length));
  const guesses = worthKeeping(networks.decodeFigure((await networks.recognise(pixels, digits, PLAIN_VIEW)).frames));
  if (!guesses[0] || guesses[0].score < 0.3) return word;
  return {
    ...word,
    text: guesses[0].text,
    guesses: guesses.map(({ text, score }) => ({ text, score: brief(score * 0.8) })),
  };
}
