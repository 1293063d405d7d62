import { median } from '@flower/domain/reading/measures';
import type { Guess } from '@flower/domain/reading/page';
import { FIGURE_LOOKALIKES, isFigureCharacter } from '@flower/domain/reading/characters';

/** For one step along a strip, the probability of each character of the alphabet. The first stands for none. */
export type Frame = Float32Array;

export interface Letter {
  text: string;
  /** The middle of its frames. */
  at: number;
  confidence: number;
}

function likeliest(frame: Frame): number {
  let best = 0;
  for (let index = 1; index < frame.length; index++) if (frame[index]! > frame[best]!) best = index;
  return best;
}

/** Plain decoding: the likeliest character of each frame, with repeats joined. */
export function decodeLetters(frames: Frame[], alphabet: string[]): Letter[] {
  const letters: Letter[] = [];
  let previous = 0;
  for (const [at, frame] of frames.entries()) {
    const best = likeliest(frame);
    const last = letters.at(-1);
    if (best !== 0 && best !== previous)
      letters.push({ text: alphabet[best]!, at: at + 0.5, confidence: frame[best]! });
    else if (best !== 0 && last) {
      last.at += 0.5;
      last.confidence = Math.max(last.confidence, frame[best]!);
    }
    previous = best;
  }
  return letters;
}

/** A model with no Hangul takes a unit for some Chinese character. 만 and 천 are part of an amount. */
const COUNT_AND_UNIT = /\d(?![만천])[\p{Script=Hangul}\p{Script=Han}]$/u;
const AMOUNT = /^\d{1,3}[,.]\d{3}/;

/** Parts letters into words. The recogniser both drops and invents spaces in figures, so there the gaps decide. */
export function splitWords(letters: Letter[]): Letter[][] {
  const inked = letters.filter(({ text }) => text.trim());
  const steps = inked.slice(1).map((letter, index) => {
    const before = inked[index]!;
    return {
      letter,
      before,
      gap: letter.at - before.at,
      inFigure: [before.text, letter.text].every(isFigureCharacter),
    };
  });
  const figureGaps = steps
    .filter(({ inFigure, before, letter }) => inFigure && !/[,.]/.test(before.text + letter.text))
    .map(({ gap }) => gap);
  const pitch = figureGaps.length > 2 ? Math.max(median(figureGaps), 2) : 3.5;
  const texts = inked.map(({ text }) => text);
  const followsUnit = (at: number): boolean =>
    COUNT_AND_UNIT.test(texts.slice(0, at).join('')) && AMOUNT.test(texts.slice(at).join(''));

  const words = inked.slice(0, 1).map((first) => [first]);
  for (const [index, { letter, before, gap, inFigure }] of steps.entries()) {
    const spaced = letters[letters.indexOf(letter) - 1] !== before;
    const widest = inFigure ? (/[,.]/.test(before.text + letter.text) ? 2.6 : spaced ? 1.45 : 1.9) : spaced ? 0 : 3;
    if (gap > widest * pitch || followsUnit(index + 1)) words.push([letter]);
    else words.at(-1)!.push(letter);
  }
  return words;
}

const BEAM = 16;
/** A frame that shows some other character, such as a unit, counts this much as an empty one. */
const OTHER_AS_BLANK = 0.05;

/** Scales the scores to sum to 1, the likeliest first, and joins equal texts. */
export function poolGuesses(guesses: Guess[]): Guess[] {
  const total = guesses.reduce((sum, { score }) => sum + score, 0);
  const scores = new Map<string, number>();
  for (const { text, score } of guesses) scores.set(text, (scores.get(text) ?? 0) + score / total);
  return [...scores].map(([text, score]) => ({ text, score })).sort((a, b) => b.score - a.score);
}

/** A beam search over digits and their punctuation, in which a letter counts for the digit that it resembles. */
export function figureDecoder(alphabet: string[]): (frames: Frame[]) => Guess[] {
  const symbols = Object.entries(FIGURE_LOOKALIKES).map(([symbol, lookalikes]) => ({
    symbol,
    classes: [symbol, ...lookalikes].map((text) => alphabet.indexOf(text)).filter((index) => index > 0),
  }));

  return (frames) => {
    // For each text so far: the chance that its last character has ended, and that it still runs.
    let beam = [{ text: '', ended: 1, running: 0 }];
    for (const frame of frames) {
      const chances = symbols.map(({ classes }) => classes.reduce((sum, index) => sum + frame[index]!, 0));
      const other = Math.max(0, 1 - chances.reduce((sum, chance) => sum + chance, frame[0]!));
      const blank = frame[0]! + other * OTHER_AS_BLANK;
      const next = new Map<string, (typeof beam)[number]>();
      const path = (text: string) => next.get(text) ?? next.set(text, { text, ended: 0, running: 0 }).get(text)!;
      for (const { text, ended, running } of beam) {
        path(text).ended += (ended + running) * blank;
        for (const [index, { symbol }] of symbols.entries()) {
          const chance = chances[index]!;
          if (chance < 1e-4) continue;
          const repeats = text.endsWith(symbol);
          if (repeats) path(text).running += running * chance;
          path(text + symbol).running += (repeats ? ended : ended + running) * chance;
        }
      }
      beam = [...next.values()].sort((a, b) => b.ended + b.running - a.ended - a.running).slice(0, BEAM);
    }
    return poolGuesses(beam.map(({ text, ended, running }) => ({ text, score: ended + running })));
  };
}
