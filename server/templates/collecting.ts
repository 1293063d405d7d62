import { formatBizRegNo } from '@flower/domain/bizRegNo';
import type { Notice } from '@flower/domain/chat';
import type { ChecklistRow } from '@flower/domain/collecting';
import { FORM_TITLES } from '@flower/domain/documents';
import { isPastDue } from '@flower/domain/dueDate';
import { isVoid } from '@flower/domain/invoiceRules';
import { groupDigits } from '@flower/domain/money';
import type { InvoiceContent } from '../ledger/invoices/content';
import { standingOf } from './invoiceStanding';
import { letterText, type Fact, type LetterText } from './letterBody';
import { englishDay, englishMonth, invoiceDate, koreanDay, koreanMonth, vatSplit, won } from './wording';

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

function urgency(row: ChecklistRow, day: string): Notice {
  const { deadline } = row;
  if (!deadline)
    return isVoid(row) ? { ko: '취소 필요', en: 'to be cancelled' } : { ko: '수정 발행 필요', en: 'to be corrected' };
  if (isPastDue(deadline, day)) return { ko: '기한 지남', en: 'overdue' };
  return { ko: `${koreanDay(deadline)}까지`, en: `due ${englishDay(deadline)}` };
}

const sellerOf = (row: ChecklistRow): string => `${row.wholesalerName}${row.marketName ? ` (${row.marketName})` : ''}`;

function factOf(row: ChecklistRow, day: string): Fact {
  return [sellerOf(row), `${koreanMonth(row.yearMonth)} ${won(row.totalAmount)} · ${urgency(row, day).ko}`];
}

function englishFactOf(row: ChecklistRow, day: string): Fact {
  return [sellerOf(row), `${englishMonth(row.yearMonth)} ₩${groupDigits(row.totalAmount)} · ${urgency(row, day).en}`];
}

const headline = (rows: ChecklistRow[]): string => `도매상에서 직접 받을 계산서가 ${rows.length}건 있어요`;
const HOW = '앱의 홈에서 ‘직접 받을 계산서’를 열어 양식을 보내세요. 이미 받으셨다면 ‘받았어요’를 눌러 주세요.';

const ENGLISH_HOW =
  'Open “Invoices to collect” on Home to send the forms. If you have one already, tap “Mark received”.';

export function collectNotice(rows: ChecklistRow[], day: string): Notice {
  const more = rows.length - ROWS_IN_CHAT;
  const listed = (say: typeof factOf, andMore: string): string =>
    [...rows.slice(0, ROWS_IN_CHAT).map((row) => `• ${say(row, day).join(': ')}`), ...(more > 0 ? [andMore] : [])].join(
      '\n',
    );
  return {
    ko: [`${headline(rows)}.`, listed(factOf, `외 ${more}건`), HOW].join('\n'),
    en: [
      `Invoices to collect from wholesalers: ${rows.length}.`,
      listed(englishFactOf, `and ${more} more`),
      ENGLISH_HOW,
    ].join('\n'),
  };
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
