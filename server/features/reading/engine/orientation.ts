import { sum } from '@flower/domain/money';
import { median } from '@flower/domain/reading/measures';
import { decodeLetters } from './decoding';
import type { Networks } from './networks';
import { partOf, type Pixels, type Strip } from './strips';
import { PLAIN_VIEW } from './words';

const QUARTER = Math.PI / 2;

const isLong = ({ length, thickness }: Strip): boolean => length > 2 * thickness;
const isLevel = ({ angle }: Strip): boolean => Math.abs(Math.cos(angle)) > Math.SQRT1_2;

/** The same rectangle, running along whichever side lies nearest to that direction. */
function facing(strip: Strip, direction: number): Strip {
  const quarters = Math.round((direction - strip.angle) / QUARTER);
  const sides = quarters % 2 === 0 ? {} : { length: strip.thickness, thickness: strip.length };
  return { ...strip, ...sides, angle: strip.angle + quarters * QUARTER };
}

/** The strips' shapes tell a sideways photo. Which end is up shows in which way round more digits are read surely. */
export async function findTurn(networks: Networks, pixels: Pixels, strips: Strip[]): Promise<number> {
  const long = strips.filter(isLong);
  const turn = sum(long.map((strip) => (isLevel(strip) ? strip.length : -strip.length))) >= 0 ? 0 : 1;
  const legibility = async (strip: Strip, quarters: number): Promise<number> => {
    const { frames } = await networks.recognise(pixels, facing(strip, -quarters * QUARTER), PLAIN_VIEW);
    // 0, 1, 6, 8 and 9 are digits either way up.
    const worth = (text: string): number => (/[23457,가-힣]/.test(text) ? 1 : /[\da-z]/i.test(text) ? 0.4 : 0);
    return sum(decodeLetters(frames, networks.alphabet).map(({ text, confidence }) => worth(text) * confidence ** 4));
  };

  // Those shaped like an amount come first.
  const oddness = ({ length, thickness }: Strip): number => Math.abs(Math.log(length / thickness / 3.5));
  let lead = 0;
  for (const strip of long.sort((a, b) => oddness(a) - oddness(b)).slice(0, 16)) {
    const reach = Math.min(0.5, (4 * strip.thickness) / strip.length);
    const middle = partOf(strip, 0.5 - reach, 0.5 + reach);
    lead += (await legibility(middle, turn)) - (await legibility(middle, turn + 2));
    if (Math.abs(lead) > 3) break;
  }
  return lead >= 0 ? turn : turn + 2;
}

/** A lone digit's box may lie at any angle, so it takes that of the page. */
export function alongTheLines(strips: Strip[]): Strip[] {
  const level = strips.map((strip) => facing(strip, 0));
  const angle = median(level.filter(isLong).map((strip) => strip.angle));
  return level.map((strip) => {
    if (isLong(strip)) return strip;
    const [cos, sin] = [Math.abs(Math.cos(strip.angle - angle)), Math.abs(Math.sin(strip.angle - angle))];
    const thickness = strip.thickness * cos + strip.length * sin;
    return { ...strip, angle, thickness, length: strip.length * cos + strip.thickness * sin + thickness / 5 };
  });
}
