import { disassemble } from 'es-hangul';
import { searchIndex } from './search';
import { matchKey } from './text';

/** Offered after a wholesaler's own items, so that a new wholesaler's first receipt completes too. */
const COMMON_ITEMS = (
  '장미 국화 소국 거베라 프리지아 리시안셔스 스토크 백합 작약 라넌큘러스 튤립 카라 해바라기 수국 스타티스 안개 델피니움 ' +
  '카네이션 다알리아 유칼립투스 루스커스 편백 조팝 포장지 리본 플로랄폼 꽃바구니 화병'
).split(' ');

const MAX_OFFERS = 6;
const LONE_LETTER = /[ㄱ-ㅣ]/;

/** The keys that type a name, so that 숙 is on the way to 수국. */
const keystrokes = (text: string): string => disassemble(text.normalize('NFC').toLowerCase().replace(/\s+/g, ''));

export interface Completion<Option> {
  offers: Option[];
  /** Whether Enter takes the first offer unasked. */
  confident: boolean;
}

/** The options that fit what is typed: the same name, then names that begin so, then names that contain it. */
export function rankByName<Option>(typed: string, options: Option[], nameOf: (option: Option) => string): Option[] {
  const keys = keystrokes(typed);
  if (!keys) return [];
  // A keyboard joins some pairs of initials into one letter: ㄹㅂ arrives as ㄼ.
  const query = typed.replace(/[ㄱ-ㅎ]/g, (letter) => disassemble(letter));
  const tiers: Option[][] = [[], [], []];
  for (const option of options) {
    const name = nameOf(option);
    const at = keystrokes(name).startsWith(keys) ? 0 : searchIndex(name, query);
    if (at >= 0) tiers[at > 0 ? 2 : matchKey(name) === matchKey(typed) ? 0 : 1]!.push(option);
  }
  return tiers.flat().slice(0, MAX_OFFERS);
}

/**
 * Completes an item name. A finished word is replaced only by something that this wholesaler sold and that begins with
 * it, so a new item can be typed without looking up.
 */
export function completeItem(typed: string, sold: string[]): Completion<string> {
  const soldKeys = new Set(sold.map(matchKey));
  const names = [...sold, ...COMMON_ITEMS.filter((name) => !soldKeys.has(name))];
  const offers = rankByName(typed, names, (name) => name);
  const first = offers[0] && matchKey(offers[0]);
  if (!first) return { offers, confident: false };
  const key = matchKey(typed);
  return {
    offers,
    confident: first === key || LONE_LETTER.test(typed) || (soldKeys.has(first) && first.startsWith(key)),
  };
}
