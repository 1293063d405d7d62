import { readDate } from '../typed';
import type { Mark } from './reading';
import { search, type Row } from './rows';

const DAY_MS = 86_400_000;

/** `weight` is how surely the shape is a date. The looser ones count only within so many days of the capture. */
const SHAPES = [
  { weight: 4, pattern: /(20\d\d)[-./] ?(\d\d)[-./] ?(\d\d)(?=\D{0,6}\d\d?:\d\d)/g },
  { weight: 3, pattern: /(20\d\d)[^\d,:]{1,3}(\d\d?)[^\d,:]{1,3}(\d\d?)/g },
  { weight: 3, pattern: /(?<!\d)(\d\d)[-./](\d\d)[-./](\d\d)(?=\D{0,6}\d\d?:\d\d)/g },
  { weight: 2, pattern: /(?<![\d-])(20\d\d)(\d\d)(\d\d)/g },
  { weight: 1.5, pattern: /(?<![\d,.-])(\d\d) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?)(?![\d-])/g },
  { weight: 1, pattern: /(?<!\d)()(\d\d?) ?월 ?(\d\d?) ?일/g },
  { weight: 0, days: 190, pattern: /(?<![\d/-])()(\d\d?) ?\/ ?(\d\d?)(?![\d/.,:])/g },
  { weight: 0, days: 45, pattern: /(?<!\S)(\d\d)[^\d,:]{1,3}(\d\d?)[^\d,:]{1,3}(\d\d?)(?![\d,])/g },
  { weight: -1, days: 7, pattern: /(?<!\S)()(\d\d?)\. ?(\d\d?)\.?(?!\S)/g, needsPlainText: true },
];

/** The date on the paper that lies nearest to `near`, and not after `latest`. */
export function findDate(rows: Row[], near: string, latest: string): { date: string; mark: Mark<string> } | undefined {
  const seen = SHAPES.flatMap(({ pattern, weight, days = Infinity, needsPlainText }) =>
    search(rows, pattern).flatMap(({ match, score, place }) => {
      const date = readDate(match.slice(1).filter(Boolean).join('-'), near, latest);
      if (!date || date > latest || (needsPlainText && score < 1)) return [];
      const distance = Math.abs(Date.parse(date) - Date.parse(near)) / DAY_MS;
      const rank = weight + Math.log(score) - Math.log1p(distance) / 2;
      return distance > days ? [] : [{ date, place, score, rank, hasYear: match[1] !== '' }];
    }),
  );
  // The month and day of a date that plainly has a year are not a second date.
  const dated = new Set(seen.filter(({ hasYear, score }) => hasYear && score === 1).map(({ date }) => date.slice(5)));
  const ranked = seen
    .filter(({ hasYear, date }) => hasYear || !dated.has(date.slice(5)))
    .sort((a, b) => b.rank - a.rank);
  if (!ranked[0]) return undefined;
  const { date, place, score, hasYear } = ranked[0];
  const others = [...new Set(ranked.map((one) => one.date))].slice(1, 4);
  return {
    date,
    mark: { place, confidence: score, doubtful: date !== near && (!hasYear || score < 1 || others.length > 0), others },
  };
}
