import { matchKey } from './text';

/** The market's units, the commonest first. A line may also have any other. */
export const UNITS = ['단', '속', '박스', '대', '송이', '개', '롤', '장', '묶음', '봉', '판', '분', '세트'] as const;
export type Unit = (typeof UNITS)[number];

const OTHER_SPELLINGS = new Map<string, Unit>([
  ['box', '박스'],
  ['bx', '박스'],
  ['상자', '박스'],
  ['박', '박스'],
  ['본', '대'],
  ['줄기', '대'],
  ['ea', '개'],
  ['roll', '롤'],
  ['매', '장'],
  ['봉지', '봉'],
  ['set', '세트'],
]);

/** The unit under which a line is compared: BOX and 상자 are both 박스. */
export function standardUnit(written: string): string {
  const key = matchKey(written);
  return OTHER_SPELLINGS.get(key) ?? key;
}
