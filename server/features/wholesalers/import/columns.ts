import { bizRegNoSchema } from '@flower/domain/bizRegNo';
import type { WholesalerPatch } from '@flower/domain/wholesalers';
import { HEADER_WITHIN_ROWS, headingKey, type Row } from '../../../core/spreadsheets/sheets';

export type Field = keyof WholesalerPatch;

/** What each column may be headed, as `headingKey` gives it. Of two columns for one field, the earlier word wins. */
const HEADINGS: Record<Field, string> = {
  name: '상호 상호명 도매상 도매상명 거래처상호 거래처명 거래처 업체명 업체 점포명 name wholesaler wholesalername stall stallname 이름',
  marketName: '시장 시장명 도매시장 꽃시장 상가 marketname market',
  bizRegNo:
    '사업자등록번호 사업자번호 거래처등록번호 등록번호 bizregno businessregistrationnumber registrationnumber businessnumber regno 거래처코드',
  isPartner: '제휴 제휴여부 제휴사 파트너 ispartner partner',
  active: '사용 사용여부 사용구분 active',
  defaultTaxType: '과세구분 과세유형 면세과세 과세면세 defaulttaxtype taxtype',
  representative: '대표자 대표자명 대표 성명 representative',
  address: '사업장주소 사업자주소 주소 주소1 사업장소재지 소재지 address',
  businessType: '업태 businesstype',
  businessItem: '종목 businessitem',
  phone:
    '전화번호 전화 연락처 phone phonenumber tel 휴대폰 휴대폰번호 휴대전화 휴대전화번호 핸드폰 핸드폰번호 모바일 mobile',
  email: '이메일 이메일주소 메일 email',
};

const FIELDS = new Map(
  Object.entries(HEADINGS).flatMap(([field, words]) =>
    words.split(' ').map((word, rank) => [word, { field: field as Field, rank }] as const),
  ),
);

export const KNOWN_HEADINGS = [...FIELDS.keys()];

/** Fields whose next column stands in where the first is empty, as a mobile number does for a landline. */
const HAS_STAND_INS: Field[] = ['phone', 'bizRegNo'];

export interface Header {
  row: Row;
  /** Where each field's cell may be, the best first. */
  columns: Map<Field, number[]>;
  /** A heading that two columns share, so that neither can be chosen. */
  repeated?: string;
}

function asHeader(row: Row): Header {
  const known = row.cells
    .flatMap((heading, index) => {
      const column = FIELDS.get(headingKey(heading));
      return column ? [{ ...column, index, heading }] : [];
    })
    .sort((a, b) => a.rank - b.rank);
  const seen = new Set<string>();
  const repeated = known.find(({ field, rank }) => seen.size === seen.add(field + rank).size)?.heading;
  const columns: Header['columns'] = new Map();
  for (const { field, index } of known) {
    if (!columns.has(field)) columns.set(field, [index]);
    else if (HAS_STAND_INS.includes(field)) columns.get(field)!.push(index);
  }
  return { row, columns, repeated };
}

/** The first of the top rows that names the most fields, a wholesaler's name among them. */
export function findHeader(rows: Row[]): Header | undefined {
  return rows
    .slice(0, HEADER_WITHIN_ROWS)
    .map(asHeader)
    .filter(({ columns }) => columns.has('name'))
    .sort((a, b) => b.columns.size - a.columns.size)[0];
}

/** Blank, or what people write for "none". */
const EMPTY_CELL = /^([-–—]?|없음|#?n\/a|null)$/i;

/** Where this row gives a field, if it does. */
export function filledColumn(header: Header, { cells }: Row, field: Field): number | undefined {
  return header.columns.get(field)?.find((index) => {
    // 이카운트's code is the registration number by custom, but may be anything.
    const isCode = field === 'bizRegNo' && headingKey(header.row.cells[index]!) === '거래처코드';
    return isCode ? bizRegNoSchema.safeParse(cells[index]).success : !EMPTY_CELL.test(cells[index] ?? '');
  });
}
