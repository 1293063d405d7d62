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
  /** Keeps a red stamp, which is otherwise faded where it covers darker ink. */
  keepsRed?: boolean;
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

const brightestOf = (plane: Float32Array): number => plane.reduce((a, b) => Math.max(a, b));
const contrastOf = (plane: Float32Array): number => brightestOf(plane) - plane.reduce((a, b) => Math.min(a, b));

/** The recogniser's input: blue, green and red planes from -1 to 1, whose first `filled` columns hold the strip. */
export function cutOut(
  pixels: Pixels,
  strip: Strip,
  { stretch, zoomOut, keepsRed }: View,
): { planes: Float32Array; width: number; filled: number } {
  const thickness = strip.thickness * zoomOut;
  const filled = clamp(Math.round((STRIP_HEIGHT * stretch * strip.length) / thickness), 8, MAX_STRIP_WIDTH);
  const width = Math.ceil((filled + PADDING) / 8) * 8;
  const [cos, sin] = [Math.cos(strip.angle), Math.sin(strip.angle)];

  const [blue, green, red] = [2, 1, 0].map((channel) =>
    new Float32Array(STRIP_HEIGHT * filled).map((_, index) => {
      const along = (((index % filled) + 0.5) / filled - 0.5) * strip.length;
      const across = ((Math.floor(index / filled) + 0.5) / STRIP_HEIGHT - 0.5) * thickness;
      return sample(pixels, strip.x + along * cos - across * sin, strip.y + along * sin + across * cos, channel);
    }),
  ) as [Float32Array, Float32Array, Float32Array];
  const colours = !keepsRed && contrastOf(red) > 0.8 * contrastOf(green) ? [red, red, red] : [blue, green, red];

  const planes = new Float32Array(3 * STRIP_HEIGHT * width);
  for (const [plane, colour] of colours.entries()) {
    // Full contrast, so that shadow and faded ink look like the rest.
    const [brightest, range] = [brightestOf(colour), Math.max(contrastOf(colour), 40)];
    colour.forEach((value, index) => {
      const row = plane * STRIP_HEIGHT + Math.floor(index / filled);
      planes[row * width + (index % filled)] = 1 - (2 * (brightest - value)) / range;
    });
  }
  return { planes, width, filled };
}
