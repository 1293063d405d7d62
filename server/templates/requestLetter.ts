import { FORM_TITLES } from '@flower/domain/documents';
import { invoiceDueDate } from '@flower/domain/dueDate';
import type { Payment } from '@flower/domain/invoiceWord';
import type { InvoiceRequest } from '@flower/domain/requests';
import type { AskHead } from '../ledger/invoices/asks';
import { amountChange, KIND_NAMES, kindCounts, lacksRepresentative, outdatedInFiles } from './askWording';
import { letterText, type Fact, type LetterText } from './letterBody';
import { koreanDay, koreanMonth, PAYMENT_NAMES } from './wording';

type Addressed = Pick<InvoiceRequest, 'wholesalerName' | 'yearMonth' | 'url' | 'invoiceIds'>;

/** The rest are in the statement and on the page. */
const MAX_LISTED_CHANGES = 50;
const OPEN_PAGE = '내역 확인하고 답하기';

const greeting = ({ wholesalerName }: Addressed): string =>
  `${wholesalerName} 사장님, 안녕하세요. 꽃장부 고객센터예요.`;
const dueDay = ({ yearMonth }: Addressed): string => koreanDay(invoiceDueDate(yearMonth));

/** For an operator to paste into a text message. */
export function requestMessage(request: Addressed): string {
  return [
    greeting(request),
    `${koreanMonth(request.yearMonth)} 계산서 ${request.invoiceIds.length}건의 처리를 부탁드려요. (발행 기한 ${dueDay(request)})`,
    '아래 주소에서 꽃집별 내역을 확인하고 답해 주세요.',
    request.url,
  ].join('\n');
}

/** `payment` is what the attached Hometax files say, if there are any. */
export function requestLetter(request: Addressed, rows: AskHead[], payment?: Payment): LetterText {
  const month = koreanMonth(request.yearMonth);
  const changes = rows
    .filter(({ kind }) => kind !== 'new')
    .map((row): Fact => [
      `${row.buyer.name} ${FORM_TITLES[row.taxType]}`,
      `${KIND_NAMES[row.kind]} ${amountChange(row)}`,
    ]);
  const task = [changes.length < rows.length && '발행', changes.length > 0 && '수정'].filter(Boolean).join('·');
  return letterText(`[꽃장부] ${request.wholesalerName} ${month} 계산서 ${task} 요청 (${rows.length}건)`, [
    { lines: [greeting(request), `거래하신 꽃집들을 대신해 ${month} 계산서 ${task}을 부탁드려요.`] },
    { facts: [...kindCounts(rows), ['발행 기한', dueDay(request)]] },
    { label: OPEN_PAGE, url: request.url },
    {
      lines: [
        '첨부한 거래 내역을 장부와 맞춰 보시고, 처리한 뒤 위 링크에서 알려 주세요. 금액이 다른 꽃집도 거기서 알려 주시면 돼요.',
        payment && '첨부한 엑셀 파일은 홈택스 일괄발급에 한 번만 올려 주세요. 앞서 보내 드린 건은 들어 있지 않아요.',
        payment && `파일에는 '${PAYMENT_NAMES[payment]}'로 적혀 있어요. 다르면 링크에서 맞는 파일을 받아 주세요.`,
        lacksRepresentative(rows),
        outdatedInFiles(rows),
      ],
    },
    {
      lines: [
        changes.length > 0 && `다음 ${changes.length}건은 엑셀 파일로 올리지 않아요. 홈택스에서 한 건씩 처리해 주세요.`,
      ],
    },
    { facts: changes.slice(0, MAX_LISTED_CHANGES) },
    { lines: [changes.length > MAX_LISTED_CHANGES && '나머지는 첨부한 거래 내역에 있어요.'] },
  ]);
}

const reminderLines = (request: Addressed): string[] => [
  greeting(request),
  `앞서 부탁드린 ${koreanMonth(request.yearMonth)} 계산서 요청이에요. (발행 기한 ${dueDay(request)})`,
  '새 요청이 아니에요. 이미 발행하셨다면 다시 발행하지 마시고, 아래 링크에서 알려만 주세요.',
];

export function reminderMessage(request: Addressed): string {
  return [...reminderLines(request), request.url].join('\n');
}

export function reminderLetter(request: Addressed): LetterText {
  const month = koreanMonth(request.yearMonth);
  return letterText(`[꽃장부] ${request.wholesalerName} ${month} 계산서 요청을 다시 안내드려요`, [
    { lines: reminderLines(request) },
    { label: OPEN_PAGE, url: request.url },
  ]);
}
