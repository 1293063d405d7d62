/** Each character of a figure, and what a recogniser takes it for in handwriting. */
export const FIGURE_LOOKALIKES = {
  '0': 'oODQ。〇○°０ㅇuUvcC',
  '1': 'lIi|!丨１ㅣ',
  '2': 'zZ２',
  '3': '３了',
  '4': '４y',
  '5': 'sS５',
  '6': 'bG６',
  '7': '７>',
  '8': 'B８&',
  '9': 'gq９',
  ',': '，、',
  '.': '．·',
  '-': '—–一_~－ㅡ',
  '/': '／',
};

const FIGURE_CHARACTERS = new Set(Object.entries(FIGURE_LOOKALIKES).flat().join(''));

export const digitsOf = (text: string): string => text.replace(/\D/g, '');
export const isFigureCharacter = (character: string): boolean => FIGURE_CHARACTERS.has(character);

/** At least half of it is digits, their punctuation or their lookalikes; or it is as short as a digit and its unit. */
export function mayBeFigure(text: string): boolean {
  return /^\d.{0,3}$/.test(text) || (text !== '' && [...text].filter(isFigureCharacter).length >= text.length / 2);
}
