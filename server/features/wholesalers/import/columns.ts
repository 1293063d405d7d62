import { matchKey } from '@flower/domain/text';
import type { WholesalerPatch } from '@flower/domain/wholesalers';
import type { Row } from './sheets';

export type Field = keyof WholesalerPatch;

/** Room for a title, a date and notes above the header. */
export const HEADER_WITHIN_ROWS = 50;

/** What each column may be headed, as `wordKey` gives it. Of two columns for one field, the earlier word wins. */
const HEADINGS: Record<Field, string> = {
  name: '상호 상호명 도매상 도매상명 거래처 거래처명 업체명 업체 점포명 name wholesaler wholesalername stall stallname 이름',
  marketName: '시장 시장명 도매시장 꽃시장 상가 marketname market',
  bizRegNo:
    '사업자등록번호 사업자번호 등록번호 bizregno businessregistrationnumber registrationnumber businessnumber regno',
  isPartner: '제휴 제휴여부 제휴사 파트너 ispartner partner',
  active: '사용 사용여부 active',
  defaultTaxType: '과세구분 과세유형 면세과세 과세면세 defaulttaxtype taxtype',
  representative: '대표자 대표자명 대표 성명 representative',
  address: '사업장주소 주소 사업장소재지 소재지 address',
  businessType: '업태 businesstype',
  businessItem: '종목 businessitem',
  phone: '전화번호 전화 연락처 휴대폰 휴대전화 phone phonenumber tel',
  email: '이메일 이메일주소 메일 email',
};

const FIELDS = new Map(
  Object.entries(HEADINGS).flatMap(([field, words]) =>
    words.split(' ').map((word, rank) => [word, { field: field as Field, rank }] as const),
  ),
);

/** `제휴 여부 (Y/N)*` as `제휴여부`, and `Biz_Reg_No` as `bizregno`. */
const wordKey = (heading: string): string =>
  matchKey(heading.slice(0, 100)).replace(/\(.*?\)|\[.*?\]|[^\p{L}\p{N}]/gu, '');

export interface Header {
  row: Row;
  /** Where each field's cell is. */
  columns: Map<Field, number>;
  /** A heading that two columns share, so that neither can be chosen. */
  repeated?: string;
}

function asHeader(row: Row): Header {
  const known = row.cells
    .flatMap((heading, index) => {
      const column = FIELDS.get(wordKey(heading));
      return column ? [{ ...column, index, heading }] : [];
    })
    .sort((a, b) => b.rank - a.rank);
  const seen = new Set<string>();
  const repeated = known.find(({ field, rank }) => seen.size === seen.add(field + rank).size)?.heading;
  return { row, columns: new Map(known.map(({ field, index }) => [field, index])), repeated };
}

/** The first of the top rows that names the most fields, a stall's name among them. */
export function findHeader(rows: Row[]): Header | undefined {
  return rows
    .slice(0, HEADER_WITHIN_ROWS)
    .map(asHeader)
    .filter(({ columns }) => columns.has('name'))
    .sort((a, b) => b.columns.size - a.columns.size)[0];
}
