import { bizRegNoSchema } from '@flower/domain/bizRegNo';
import type { SkipReason } from '@flower/domain/wholesalerImport';
import type { Source } from './faults';

const TOTAL = /^((합 ?계|소 ?계|총 ?계|계|(sub|grand )?total|sum)\s*:?\s*\d*$|총 ?\d+ ?(곳|개|건))/i;
/** 이카운트 ends its lists with the date and time. */
const NOTE = /^(※|[#*] |(작성자|작성일|출력일|기준일)자?[\s:]|20\d\d[-./] ?\d\d?[-./] ?\d)/;
const COUNT_OR_BLANK = /^[\d,]* ?[곳개건]?$/;
const WORDLESS = /^[^\p{L}\p{N}]*$/u;

/** Why a row below the header is no wholesaler, if it is none. A note beside a wholesaler's name does not hide it. */
export function furnitureKind({ header, row: { cells } }: Source): SkipReason | undefined {
  const column = header.columns.get('name')![0]!;
  const name = cells[column] ?? '';
  if (name === header.row.cells[column]) return 'header';
  // Hometax lists a business again for each further contact.
  if (cells.includes('부담당자')) return 'second_contact';
  // A ruled line.
  if (WORDLESS.test(cells.join(''))) return 'note';
  const lead = COUNT_OR_BLANK.test(name) ? cells.find(Boolean)! : name;
  const kind = TOTAL.test(lead) ? 'total' : NOTE.test(lead) ? 'note' : undefined;
  return kind && cells.some((cell) => bizRegNoSchema.safeParse(cell).success) ? undefined : kind;
}
