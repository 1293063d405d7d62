import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { sum } from '@flower/domain/money';
import { randomBytes } from 'node:crypto';

/** One issued invoice between two parties, each `{ name, bizRegNo }`. */
export function issuedRow(supplier, buyer, total, { written = '2025-05-31', issued = '2025-06-05', vat = 0 } = {}) {
  const approvalNo = `${written.replaceAll('-', '')}a${randomBytes(8).toString('hex').slice(1)}`;
  return { supplier, buyer, total, vat, written, issued, approvalNo };
}

const party = ({ bizRegNo, name }) => [formatBizRegNo(bizRegNo), '', name, '홍길동', '서울 꽃길 1, 2층'];
const PARTY = ['종사업장번호', '상호', '대표자명', '주소'];

/** The cells of Hometax's list, as `holder` would download it. It is the taxable list if any row has VAT. */
export function hometaxTable(holder, rows) {
  const ifTaxable = (cell) => (rows.some(({ vat }) => vat) ? [cell] : []);
  const grouped = (won) => won.toLocaleString('en');
  return [
    ['사업자 등록번호', formatBizRegNo(holder.bizRegNo), '상호', holder.name],
    [],
    ['총 합계금액', grouped(sum(rows.map(({ total }) => total)))],
    [],
    ['전자(세금)계산서 목록조회'],
    [
      ...['작성일자', '승인번호', '발급일자', '공급자사업자등록번호', ...PARTY, '공급받는자사업자등록번호', ...PARTY],
      ...['합계금액', '공급가액', ...ifTaxable('세액'), '영수/청구 구분', '품목명', '품목공급가액'],
    ],
    ...rows.map(({ supplier, buyer, total, vat, written, issued, approvalNo }) => [
      ...[written, approvalNo.match(/.{8}/g).join('-'), issued, ...party(supplier), ...party(buyer)],
      ...[grouped(total), grouped(total - vat), ...ifTaxable(grouped(vat)), '청구', '장미', grouped(total - vat)],
    ]),
  ];
}
