import type { Rectangle } from '@flower/domain/reading/page';

/** RGB, row by row. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A line of writing: its centre, its size, and the angle in radians at which it runs. */
export interface Strip {
  x: number;
  y: number;
  length: number;
  thickness: number;
  angle: number;
}

/** One way to show a strip to the recogniser. */
export interface View {
  stretch: number;
  /** Above 1 it takes in paper above and below. */
  zoomOut: number;
  /** Sees only red light, in which a red stamp fades. */
  throughRed?: boolean;
}

export const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 1200;
/** The recogniser drops a last character that touches the edge. */
const PADDING = 8;

/** The part of a strip between two shares of its length. */
export function partOf(strip: Strip, from: number, to: number): Strip {
  const shift = ((from + to) / 2 - 0.5) * strip.length;
  const [x, y] = [strip.x + shift * Math.cos(strip.angle), strip.y + shift * Math.sin(strip.angle)];
  return { ...strip, x, y, length: (to - from) * strip.length };
}

/** The strip laid level about its centre. */
export function rectangleOf({ x, y, length, thickness }: Strip): Rectangle {
  const { round } = Math;
  return { x: round(x - length / 2), y: round(y - thickness / 2), width: round(length), height: round(thickness) };
}

export const clamp = (value: number, low: number, high: number): number => Math.min(Math.max(value, low), high);

function sample({ data, width, height }: Pixels, atX: number, atY: number, channel: number): number {
  const x = clamp(atX, 0, width - 1.001);
  const y = clamp(atY, 0, height - 1.001);
  const above = (Math.floor(y) * width + Math.floor(x)) * 3 + channel;
  const below = above + width * 3;
  const top = data[above]! + (data[above + 3]! - data[above]!) * (x % 1);
  const bottom = data[below]! + (data[below + 3]! - data[below]!) * (x % 1);
  return top + (bottom - top) * (y % 1);
}

/** The recogniser's input: blue, green and red planes from -1 to 1, whose first `filled` columns hold the strip. */
export function cutOut(
  pixels: Pixels,
  strip: Strip,
  { stretch, zoomOut, throughRed }: View,
): { planes: Float32Array; width: number; filled: number } {
  const thickness = strip.thickness * zoomOut;
  const filled = clamp(Math.round((STRIP_HEIGHT * stretch * strip.length) / thickness), 8, MAX_STRIP_WIDTH);
  const width = Math.ceil((filled + PADDING) / 8) * 8;
  const [cos, sin] = [Math.cos(strip.angle), Math.sin(strip.angle)];

  const light = new Float32Array(3 * STRIP_HEIGHT * filled);
  let [darkest, brightest] = [255, 0];
  for (let index = 0; index < light.length; index++) {
    const row = Math.floor(index / filled);
    const along = (((index % filled) + 0.5) / filled - 0.5) * strip.length;
    const across = (((row % STRIP_HEIGHT) + 0.5) / STRIP_HEIGHT - 0.5) * thickness;
    const channel = throughRed ? 0 : 2 - Math.floor(row / STRIP_HEIGHT);
    const value = sample(pixels, strip.x + along * cos - across * sin, strip.y + along * sin + across * cos, channel);
    light[index] = value;
    darkest = Math.min(darkest, value);
    brightest = Math.max(brightest, value);
  }

  // Full contrast, so that shadow and faded ink look like the rest.
  const range = Math.max(brightest - darkest, 40);
  const planes = new Float32Array(3 * STRIP_HEIGHT * width);
  light.forEach((value, index) => {
    planes[Math.floor(index / filled) * width + (index % filled)] = 1 - (2 * (brightest - value)) / range;
  });
  return { planes, width, filled };
}
