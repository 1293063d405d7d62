import { FORM_TITLES } from '@flower/domain/documents';
import type { Party } from '@flower/domain/invoices';
import type { Payment } from '@flower/domain/invoiceWord';
import type { TaxType } from '@flower/domain/money';
import writeExcelFile from 'write-excel-file/node';
import type { Ask } from '../ledger/invoices/asks';
import { byShop, invoiceDate, itemSummary } from './wording';

type Value = (invoice: Ask) => string | number | null;
type SheetContent = { taxType: TaxType; payment: Payment; invoices: Ask[] };
type Column = [header: string, value?: Value];

const KINDS: Record<TaxType, Column> = {
  taxable: ['전자(세금)계산서 종류\n(01:일반, 02:영세율)', () => '01'],
  exempt: ['전자(세금)계산서 종류\n(05::일반)', () => '05'],
};
const PAYMENT_CODES: Record<Payment, string> = { paid: '01', owed: '02' };
const BYTES = { name: 70, representative: 30, address: 150, businessType: 40, businessItem: 60 };
const EMAIL_BYTES = 40;
const ITEM_BYTES = 100;
const ROWS_ABOVE_HEADERS = 5;

/** Hometax counts as EUC-KR does, which has no emoji: one byte for ASCII and two for the rest. */
const bytesOf = (text: string): number => text.length + text.replace(/[ -~]/g, '').length;

function clip(text: string | null, bytes: number): string {
  let clipped = (text ?? '')
    .replace(/[\p{Emoji_Presentation}\p{Cf}\p{Variation_Selector}\u{10000}-\u{10ffff}]/gu, '')
    .trim();
  while (bytesOf(clipped) > bytes) clipped = clipped.slice(0, -1);
  return clipped.trim();
}

/** Part of an address would reach someone else, so one that is too long is left out. */
const email = ({ email }: Party): string | null => (email && bytesOf(email) <= EMAIL_BYTES ? email : null);

function partyColumns(role: string, branchHeader: string, side: 'supplier' | 'buyer'): Column[] {
  const field =
    (key: keyof typeof BYTES): Value =>
    (invoice) =>
      clip(invoice[side][key], BYTES[key]);
  return [
    [`${role} 등록번호\n("-" 없이 입력)`, (invoice) => invoice[side].bizRegNo],
    [branchHeader],
    [`${role} 상호`, field('name')],
    [`${role} 성명`, field('representative')],
    [`${role} 사업장주소`, field('address')],
    [`${role} 업태`, field('businessType')],
    [`${role} 종목`, field('businessItem')],
  ];
}

const supply: Value = ({ supplyAmount }) => supplyAmount;
const vat: Value = ({ vatAmount }) => vatAmount;
const item: Value = ({ receipts }) => {
  const [name, others] = itemSummary(receipts);
  return clip(name, ITEM_BYTES - bytesOf(others)) + others;
};

function columnsOf(taxType: TaxType, payment: Payment): Column[] {
  const ifTaxable = (column: Column): Column[] => (taxType === 'taxable' ? [column] : []);
  const itemColumns = (number: number): Column[] => [
    [`일자${number}\n(2자리, 작성년월 제외)`, ({ yearMonth }) => invoiceDate(yearMonth).slice(8)],
    [`품목${number}`, item],
    [`규격${number}`],
    [`수량${number}`],
    [`단가${number}`],
    [`공급가액${number}`, supply],
    ...ifTaxable([`세액${number}`, vat]),
    [`품목비고${number}`],
  ];
  return [
    KINDS[taxType],
    ['작성일자', ({ yearMonth }) => invoiceDate(yearMonth).replaceAll('-', '')],
    ...partyColumns('공급자', '공급자\n 종사업장번호', 'supplier'),
    ['공급자 이메일', ({ supplier }) => email(supplier)],
    ...partyColumns('공급받는자', '공급받는자 \n종사업장번호', 'buyer'),
    ['공급받는자 이메일1', ({ buyer }) => email(buyer)],
    ['공급받는자 이메일2'],
    ['공급가액\n합계', supply],
    ...ifTaxable(['세액\n합계', vat]),
    ['비고'],
    // The month goes on the first item line, and the other three stay empty.
    ...itemColumns(1),
    ...[2, 3, 4].flatMap(itemColumns).map(([header]): Column => [header]),
    ['현금'],
    ['수표'],
    ['어음'],
    ['외상미수금'],
    ['영수(01),\n청구(02)', () => PAYMENT_CODES[payment]],
  ];
}

/** One supplier's invoices of one tax type, as the workbook that Hometax's bulk issue takes. Every cell is text. */
export function hometaxSheet({ taxType, payment, invoices }: SheetContent): Promise<Buffer> {
  const columns = columnsOf(taxType, payment);
  const text = (value: ReturnType<Value> = null) => ({ value: String(value ?? ''), type: String, format: '@' });
  const rows = [
    [{ ...text(`엑셀 업로드 양식(전자${FORM_TITLES[taxType]})`), fontWeight: 'bold' as const }],
    ...Array.from({ length: ROWS_ABOVE_HEADERS - 1 }, () => [null]),
    columns.map(([header]) => ({ ...text(header), fontWeight: 'bold' as const, wrap: true })),
    ...invoices.toSorted(byShop).map((invoice) => columns.map(([, value]) => text(value?.(invoice)))),
  ];
  return writeExcelFile(rows, { sheet: '엑셀업로드양식', columns: columns.map(() => ({ width: 18 })) }).toBuffer();
}
