import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { FORM_TITLES } from '@flower/domain/documents';
import { needsPayment, type Payment } from '@flower/domain/invoiceWord';
import type { AskHead } from '../../ledger/invoices/asks';
import { amountChange, instructions, KIND_NAMES } from '../askWording';
import { html, type Content, type Html } from '../html';
import { vatSplit, won } from '../wording';
import { pair } from './frame';

function answerLine({ answer, kind }: AskHead): Content {
  if (!answer) return null;
  if (answer.differs)
    return html`<p class="bad">! 금액이 달라요: ${won(answer.amount)} (${answer.isIssued ? '발행함' : '발행 전'})</p>`;
  const done = kind === 'cancellation' ? '취소했다고 알려 주셨어요' : '발행했다고 알려 주셨어요';
  return html`<p class="good">✓ ${answer.by === 'hometax' ? '홈택스 목록으로 확인했어요' : done}</p>`;
}

/** What is asked for one shop, and what she has answered. */
export function rowSummary(row: AskHead): Html {
  return html`<small>${formatBizRegNo(row.buyer.bizRegNo ?? '')} · ${FORM_TITLES[row.taxType]}</small>
    ${pair(KIND_NAMES[row.kind], amountChange(row))}
    ${[vatSplit(row), ...instructions(row)].map((line) => line && html`<small>${line}</small>`)}
    ${!row.isCurrent && row.answer?.by !== 'hometax' && html`<small class="bad">이 요청 뒤에 내용이 바뀌었어요. 나중에 받으신 안내를 따라 주세요.</small>`}
    ${answerLine(row)}`;
}

export function choice(legend: string, name: string, options: Record<string, string>, chosen?: string | null): Html {
  const option = ([value, label]: [string, string]): Html =>
    html`<label
      ><input type="radio" name="${name}" value="${value}" required ${value === chosen && 'checked'} />${label}</label
    >`;
  return html`<fieldset>
    <legend>${legend}</legend>
    ${Object.entries(options).map(option)}
  </fieldset>`;
}

export function paymentChoice(rows: AskHead[], chosen: Payment | null): Content {
  const options: Record<Payment, string> = { paid: '받았어요 (영수)', owed: '외상이에요 (청구)' };
  return needsPayment(rows) && choice('대금은 받으셨나요?', 'payment', options, chosen);
}

export function uploadForm(action: string, words: { label: string; button: string }, input: Html): Html {
  return html`<form method="post" action="${action}" enctype="multipart/form-data">
    <label>${words.label} ${input}</label><button class="quiet">${words.button}</button>
  </form>`;
}
