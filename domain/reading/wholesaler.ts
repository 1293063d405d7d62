import { isBizRegNo } from '../bizRegNo';
import { sum } from '../money';
import { matchKey } from '../text';
import type { Guess } from './page';
import type { Mark, Place } from './reading';
import { digitsOf } from './characters';
import { search, textOf, type Row, type Sighting } from './rows';

export interface KnownWholesaler {
  id: string;
  name: string;
  bizRegNo: string | null;
  phone: string | null;
}

/** What on a paper may name its wholesaler, each with its place. Numbers are bare digits, and names match keys. */
export interface Clues {
  bizRegNos: Map<string, Place | null>;
  phones: Map<string, Place | null>;
  names: Map<string, Place | null>;
  /** Registration numbers beyond doubt: valid, and plainly read in their usual form. */
  printedNos: string[];
}

const BIZ_REG_NO =
  /\d{3} ?[-.] ?\d\d ?[-.] ?\d{5}|(?<!\d)\d{3}[-. ]{0,3}\d\d[-. ]{0,3}\d{5}(?!\d)|(?<!\d ?)\d(?:[- ]{1,3}\d){9}(?! ?\d)/g;
const PHONE = /(?<!\d)0\d{1,2}[-.) ]{0,3}\d{3,4}[-. ]{0,3}\d{4}(?![\d-])|(?<![\d).-] ?)\d{3,4}-\d{4}(?![\d-])/g;
/** A runner-up this unlikely could be made to spell someone else's number. */
const LEAST_SCORE = 0.05;
const SURE = 0.85;
const LONGEST_NAME_WORDS = 6;

function numbersIn(sightings: Sighting[], leastScore: number): [string, Place | null][] {
  return sightings.filter(({ score }) => score >= leastScore).map(({ match, place }) => [digitsOf(match[0]), place]);
}

/** A phone has no check digit and neighbours' differ by one, so the guesses must agree on every digit. */
function isSurelyRead({ match, cells }: Sighting): boolean {
  const number = digitsOf(match[0]);
  const agrees = ({ text }: Guess): boolean => digitsOf(text).includes(number) || number.includes(digitsOf(text));
  return cells.every(
    ({ guesses, confidence }) =>
      (guesses.length > 0 ? sum(guesses.filter(agrees).map(({ score }) => score)) : confidence) > SURE,
  );
}

/** Runs of whole words, so that 새장미상회 is never taken for 장미상회. Whoever is addressed is the buyer. */
function namesIn({ cells, placeOf }: Row): [string, Place | null][] {
  const words = cells.slice(cells.findLastIndex(({ text }) => /귀하|귀중/.test(text)) + 1).filter(({ text }) => text);
  if (!/[가-힣]/.test(textOf(words))) return [];
  return words
    .flatMap((_, from) =>
      words.slice(from, from + LONGEST_NAME_WORDS).map((__, more) => words.slice(from, from + more + 1)),
    )
    .map((run): [string, Place | null] => [
      matchKey(textOf(run)).replace(/^\[?(상호명?|매장명|가맹점명?)[\]:]*/, ''),
      placeOf(run),
    ])
    .filter(([key]) => key.length >= 3 && /[가-힣]/.test(key));
}

/** The buyer's own number and name may be on the paper too, and are no clues. */
export function findClues(rows: Row[], shop: { name: string; bizRegNo: string }): Clues {
  const isSellers = (digits: string): boolean => isBizRegNo(digits) && digits !== shop.bizRegNo;
  const numbers = search(rows, BIZ_REG_NO);
  const printed = numbers.filter(({ match }) => /^\d{3}-\d\d-\d{5}$/.test(match[0]));
  // Seoul's markets often leave out their area code. Nationwide numbers begin with 1 and have none.
  const withAreaCode = (digits: string): string => (/^[01]/.test(digits) ? digits : `02${digits}`);
  return {
    bizRegNos: new Map(numbersIn(numbers, LEAST_SCORE).filter(([digits]) => isSellers(digits))),
    phones: new Map(
      numbersIn(search(rows, PHONE).filter(isSurelyRead), LEAST_SCORE).map(([digits, place]) => [
        withAreaCode(digits),
        place,
      ]),
    ),
    names: new Map(rows.flatMap(namesIn).filter(([key]) => key !== matchKey(shop.name))),
    printedNos: numbersIn(printed, 1)
      .map(([digits]) => digits)
      .filter(isSellers),
  };
}

/** The one wholesaler that the clues point to: by number, else by phone, else by name. Where several fit, none. */
export function findWholesaler(
  { bizRegNos, phones, names, printedNos }: Clues,
  directory: KnownWholesaler[],
): { wholesaler: KnownWholesaler; mark: Mark<string> } | undefined {
  const tests = [
    { confidence: 1, find: ({ bizRegNo }: KnownWholesaler) => bizRegNos.get(bizRegNo ?? '') },
    { confidence: 0.9, find: ({ phone }: KnownWholesaler) => phones.get(digitsOf(phone ?? '')) },
    { confidence: 0.5, find: ({ name }: KnownWholesaler) => names.get(matchKey(name)) },
  ];
  // A phone or a name may pass to another business, whose paper then bears another number.
  let fitting = directory.filter(
    ({ bizRegNo }) => !bizRegNo || printedNos.length === 0 || printedNos.includes(bizRegNo),
  );
  for (const { find, confidence } of tests) {
    const passing = fitting.filter((one) => find(one) !== undefined);
    const [wholesaler] = passing;
    if (!wholesaler) continue;
    if (passing.every(({ id }) => id === wholesaler.id))
      return {
        wholesaler,
        mark: { place: find(wholesaler) ?? null, confidence, doubtful: confidence < 0.9, others: [] },
      };
    fitting = passing;
  }
  return undefined;
}
