import { formatBizRegNo } from '@flower/domain/bizRegNo';
import type { ChecklistRow } from '@flower/domain/collecting';
import { FORM_TITLES } from '@flower/domain/documents';
import { isPastDue } from '@flower/domain/dueDate';
import { isVoid } from '@flower/domain/invoiceRules';
import type { InvoiceContent } from '../ledger/invoices/content';
import { standingOf } from './invoiceStanding';
import { letterText, type Fact, type LetterText } from './letterBody';
import { invoiceDate, koreanDay, koreanMonth, vatSplit, won } from './wording';

const ROWS_IN_CHAT = 10;

/** What the owner sends with a form. It asks exactly what the form asks. */
export function formMessage(form: InvoiceContent): string {
  const { buyer, yearMonth } = form;
  const [, request] = standingOf(form);
  const figures = [`합계 ${won(form.totalAmount)}`, vatSplit(form), `작성일자 ${invoiceDate(yearMonth)}`];
  return [
    `${form.supplier.name} 사장님, 안녕하세요. ${buyer.name}입니다.`,
    `${koreanMonth(yearMonth)} ${FORM_TITLES[form.taxType]} 양식을 보내 드립니다.`,
    request,
    ...(isVoid(form) ? [] : figures),
    buyer.bizRegNo && `저희 사업자등록번호 ${formatBizRegNo(buyer.bizRegNo)}`,
    buyer.email && `받을 이메일 ${buyer.email}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function urgency(row: ChecklistRow, day: string): string {
  if (!row.deadline) return isVoid(row) ? '취소 필요' : '수정 발행 필요';
  return isPastDue(row.deadline, day) ? '기한 지남' : `${koreanDay(row.deadline)}까지`;
}

function factOf(row: ChecklistRow, day: string): Fact {
  return [
    `${row.wholesalerName}${row.marketName ? ` (${row.marketName})` : ''}`,
    `${koreanMonth(row.yearMonth)} ${won(row.totalAmount)} · ${urgency(row, day)}`,
  ];
}

const headline = (rows: ChecklistRow[]): string => `도매상에서 직접 받을 계산서가 ${rows.length}건 있어요`;
const HOW = '앱의 홈에서 ‘직접 받을 계산서’를 열어 양식을 보내세요. 이미 받으셨다면 ‘받았어요’를 눌러 주세요.';

export function collectNotice(rows: ChecklistRow[], day: string): string {
  const listed = rows.slice(0, ROWS_IN_CHAT).map((row) => `• ${factOf(row, day).join(': ')}`);
  if (rows.length > ROWS_IN_CHAT) listed.push(`외 ${rows.length - ROWS_IN_CHAT}건`);
  return [`${headline(rows)}.`, ...listed, HOW].join('\n');
}

export function collectLetter(rows: ChecklistRow[], day: string, url: string | undefined): LetterText {
  return letterText(headline(rows), [
    { lines: [`${rows[0]!.shopName} 사장님, 안녕하세요.`, `${koreanDay(day)} 알림이에요. ${headline(rows)}.`] },
    { facts: rows.map((row) => factOf(row, day)) },
    { lines: [HOW] },
    ...(url ? [{ label: '직접 받을 계산서 보기', url }] : []),
    { lines: ['이 알림 메일은 같은 화면의 맨 아래에서 끌 수 있어요.'] },
  ]);
}
