type SameKeys<Words> = { [Key in keyof Words]: Words[Key] extends string ? string : SameKeys<Words[Key]> };

/** One feature's text. A key that only one language has is a type error. */
export function wording<const Words>(both: { en: Words; ko: NoInfer<SameKeys<Words>> }): typeof both {
  return both;
}

/** Each language in its own words, so that it can be found from the other. */
export const LANGUAGE_NAMES = { ko: '한국어', en: 'English' };
