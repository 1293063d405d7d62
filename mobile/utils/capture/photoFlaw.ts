import type { Size } from '@flower/domain/media';

export type PhotoFlaw = 'dark' | 'blurred';

/** Four bytes a pixel: red, green, blue and alpha. */
export interface Pixels extends Size {
  data: ArrayLike<number>;
}

/** A phone decodes the small copy in JavaScript. The limits below hold for this size. */
const SAMPLE_PIXELS = 160_000;
/** Paper is the brightest part of the photo. Below this, out of 255, it is too dark. */
const DARK_BELOW = 100;
const PAPER_PERCENTILE = 0.98;
/** Sharp receipts measure 1.7 or more, and ones that are hard to read about 1 or less. */
const BLURRED_BELOW = 1.25;
/** Steps smaller than this share of the paper's brightness are grain and shadow, not ink. */
const FAINTEST_EDGE = 0.03;

/** The size of the small copy that `findFlaw` judges. */
export function sampleSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(SAMPLE_PIXELS / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

function percentile(grey: Uint8Array, share: number): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < grey.length; at++) counts[grey[at]!]!++;
  let darker = 0;
  return counts.findIndex((count) => (darker += count) >= grey.length * share);
}

function greyOf({ data, width, height }: Pixels): Uint8Array {
  const grey = new Uint8Array(width * height);
  for (let at = 0; at < grey.length; at++)
    grey[at] = (77 * data[at * 4]! + 150 * data[at * 4 + 1]! + 29 * data[at * 4 + 2]!) >> 8;
  return grey;
}

/**
 * How abruptly brightness changes along one direction, whatever the contrast or the amount of writing: 2 for a perfect
 * step, falling towards 0 as edges spread.
 */
function crispness(grey: Uint8Array, width: number, step: number, faintest: number): number {
  let slopes = 0;
  let bends = 0;
  for (let row = width; row < grey.length - width; row += width) {
    for (let at = row + 1; at < row + width - 1; at++) {
      const before = grey[at]! - grey[at - step]!;
      const after = grey[at + step]! - grey[at]!;
      const slope = (before * before + after * after) / 2;
      if (slope < faintest * faintest) continue;
      slopes += slope;
      bends += (after - before) * (after - before);
    }
  }
  return slopes && bends / slopes;
}

export function findFlaw(pixels: Pixels): PhotoFlaw | null {
  const grey = greyOf(pixels);
  const paper = percentile(grey, PAPER_PERCENTILE);
  if (paper < DARK_BELOW) return 'dark';
  // A shaking hand smears one direction only, so the worse one decides.
  const { width } = pixels;
  const blurred = [1, width].some((step) => crispness(grey, width, step, paper * FAINTEST_EDGE) < BLURRED_BELOW);
  return blurred ? 'blurred' : null;
}
