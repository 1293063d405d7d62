import { textOf, type Row } from './rows';

/** The first that fits decides, so that 할인합계 is a total and 할인금액 a discount. */
const CAPTIONS = [
  ['balance', /전잔|잔[금액고]|미수|이월|외상|입금/],
  [
    'total',
    /[합소총누]계|총액|총금액|^계$|^[일]?금$|(판매|주문|구매|청구|받을|대상|당일|금일)금?액|공급대?가|[과면]세|물품가/,
  ],
  ['vat', /부가가?치?세|세액/],
  ['discount', /할인|에누리|쿠폰|반품|환불|차감/],
  ['payment', /결제|받은|거스름|현금|신용|승인|계좌|포인트|^카드$|전화|번호/],
  ['fee', /배[송달]|운[임송]|택배|퀵|포장비|봉투/],
] as const;

export type Caption = (typeof CAPTIONS)[number][0];

/** What a row's words say that its figure is. A model that reads no Hangul finds none. */
export function captionOf({ cells }: Row): Caption | undefined {
  const text = textOf(cells);
  if (/\b(sub ?)?total\b/i.test(text)) return 'total';
  if (/\bvat\b/i.test(text)) return 'vat';
  if (/\bD\/?C\b/.test(text)) return 'discount';
  const hangul = text.replace(/\d\s*원/g, '').replace(/[^가-힣]/g, '');
  return CAPTIONS.find(([, pattern]) => pattern.test(hangul))?.[0];
}
