import { PLAIN_RECEIPT_LIMIT } from '@flower/domain/coverage';
import { groupDigits } from '@flower/domain/money';
import type { Language } from '@flower/domain/problems';

const LIMIT = groupDigits(PLAIN_RECEIPT_LIMIT);

const en = {
  sheets: { suppliers: 'By supplier', ledger: 'Ledger', uncovered: 'No invoice', about: 'About' },
  folders: { invoices: 'invoices', photos: 'receipts', uncounted: 'receipts-not-counted' },
  taxTypes: { exempt: 'Exempt', taxable: 'Taxable' },
  coverage: { invoiced: 'Invoice', waiting: 'Invoice awaited', none: 'None' },
  evidence: { card: 'Card slip', cash_receipt: 'Cash receipt' },
  columns: {
    year: 'Year',
    taxType: 'Tax type',
    bizRegNo: 'Registration number',
    supplier: 'Supplier',
    invoiceCount: 'Invoices',
    invoiceSupply: 'Invoiced supply',
    invoiceVat: 'Invoiced VAT',
    receiptCount: 'Receipts',
    supply: 'Supply amount',
    vat: 'VAT',
    total: 'Total',
    date: 'Date',
    receipt: 'Receipt',
    item: 'Item',
    quantity: 'Quantity',
    unitPrice: 'Unit price',
    lineAmount: 'Line amount',
    evidence: 'Evidence',
    atRisk: `No evidence, over ${LIMIT}`,
  },
  sum: 'Total',
  yes: 'Yes',
  about: {
    shop: 'Shop',
    from: 'From',
    to: 'To',
    madeOn: 'Made on',
    processing: 'Receipts still being entered (not counted)',
  },
  notes: [
    'Amounts are in won. Line amounts and unit prices are before VAT.',
    'The invoice columns count issued and received invoices. A revised invoice counts once, as it was last issued.',
    'The purchases of an invoice that is being revised are listed as "Invoice awaited" until it is issued again.',
    'In the ledger, a receipt’s supply amount, VAT and total are on its first line only.',
    'These are the shop’s own records. Check them against Hometax before filing.',
  ],
};

const ko: typeof en = {
  sheets: { suppliers: '매입처별 합계', ledger: '매입 장부', uncovered: '계산서 없는 매입', about: '안내' },
  folders: { invoices: '계산서', photos: '영수증', uncounted: '영수증(합계 제외)' },
  taxTypes: { exempt: '면세', taxable: '과세' },
  coverage: { invoiced: '계산서', waiting: '계산서 대기', none: '없음' },
  evidence: { card: '카드 전표', cash_receipt: '현금영수증' },
  columns: {
    year: '연도',
    taxType: '구분',
    bizRegNo: '사업자등록번호',
    supplier: '상호',
    invoiceCount: '계산서 매수',
    invoiceSupply: '계산서 공급가액',
    invoiceVat: '계산서 세액',
    receiptCount: '영수증 수',
    supply: '공급가액',
    vat: '세액',
    total: '합계',
    date: '매입일',
    receipt: '영수증 번호',
    item: '품목',
    quantity: '수량',
    unitPrice: '단가',
    lineAmount: '품목 금액',
    evidence: '증빙',
    atRisk: `${LIMIT}원 초과 무증빙`,
  },
  sum: '합계',
  yes: '해당',
  about: { shop: '상호', from: '시작일', to: '종료일', madeOn: '작성일', processing: '처리 중인 영수증(합계 제외)' },
  notes: [
    '금액 단위는 원입니다. 품목 금액과 단가는 부가세를 뺀 값입니다.',
    '계산서 열은 발행·수령이 끝난 계산서만 셉니다. 수정한 계산서는 마지막으로 발행된 내용으로 한 번만 셉니다.',
    '수정 중인 계산서의 매입은 다시 발행될 때까지 "계산서 대기"로 표시됩니다.',
    '매입 장부에서 영수증의 공급가액, 세액, 합계는 그 영수증의 첫 줄에만 적혀 있습니다.',
    '가게의 자체 기록입니다. 신고 전에 홈택스 자료와 대조해 주세요.',
  ],
};

export type ExportWording = typeof en;
export const EXPORT_WORDING: Record<Language, ExportWording> = { en, ko };

/** What the ledger and a photo's file name call a receipt. */
export function receiptNumber({ id }: { id: string }): string {
  return id.slice(0, 8);
}
