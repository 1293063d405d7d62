import { getChoseong } from 'es-hangul';
import { matchKey } from './text';

/** Keeps the length, so that each initial lines up with its syllable. */
const initials = (key: string): string => key.replace(/[가-힣]/g, (syllable) => matchKey(getChoseong(syllable)));

/**
 * Where a query occurs in a name, or -1. Spacing, case and Unicode form are ignored, and an initial consonant
 * stands for its syllable: ㅈㅁ and 장ㅁ both find 장미상회.
 */
export function searchIndex(name: string, query: string): number {
  const key = matchKey(name);
  const keyInitials = initials(key);
  // Normalised a letter at a time, because a whole ㅈㅏ would compose into a syllable.
  const wanted = [...query.normalize('NFC')].map(matchKey).join('');
  for (let start = 0; start + wanted.length <= key.length; start++) {
    const fits = (char: string, offset: number): boolean =>
      char === key[start + offset] || char === keyInitials[start + offset];
    if (wanted.split('').every(fits)) return start;
  }
  return -1;
}
