import type { ListedReceipt } from '@flower/domain/invoices';
import type { Payment } from '@flower/domain/invoiceWord';
import { groupDigits } from '@flower/domain/money';
import type { Ask } from '../../ledger/invoices/asks';
import { html, type Html } from '../html';
import { itemSummary, koreanDay, won } from '../wording';
import { backButton, frame, pair } from './frame';
import { choice, paymentChoice, rowSummary, uploadForm } from './parts';

export const MAX_NOTE = 300;

/** An answer for one shop, as its forms hold it. */
export interface TypedAnswer {
  amount?: string;
  issued?: 'yes' | 'no';
  note?: string | null;
  payment?: Payment;
}

function receiptCard(path: string, receipt: ListedReceipt, sheets: string[] = []): Html {
  const day = koreanDay(receipt.purchaseDate);
  const photo = (_: string, sheet: number): Html => {
    const url = `${path}/photos/${receipt.id}/${sheet}`;
    return html`<a href="${url}"><img src="${url}?size=thumb" loading="lazy" alt="${day} 영수증 ${sheet + 1}쪽" /></a>`;
  };
  return html`<li class="card">
    ${pair(day, won(receipt.totalAmount))}<small>${itemSummary([receipt])}</small>
    ${sheets.length > 0 ? sheets.map(photo) : html`<small>요청 뒤에 빠졌거나 다른 영수증과 함께 찍혀서 사진을 볼 수 없어요.</small>`}
  </li>`;
}

function savedDifference({ answer }: Ask): TypedAnswer | undefined {
  return answer?.differs
    ? { amount: groupDigits(answer.amount), issued: answer.isIssued ? 'yes' : 'no', note: answer.note }
    : undefined;
}

function answerForms(path: string, row: Ask, unread?: TypedAnswer): Html {
  const typed = unread ?? savedDifference(row);
  return html`<details class="card" ${typed && 'open'}>
      <summary>금액이 달라요</summary>
      <form method="post" action="${path}">
        <label
          >내 장부의 이 달 합계 (원${row.taxType === 'taxable' && ', 세액 포함'})
          <input
            name="amount"
            inputmode="numeric"
            maxlength="20"
            autocomplete="off"
            required
            value="${typed?.amount}"
            ${unread && 'autofocus'}
          />
        </label>
        ${unread && html`<p class="bad" role="alert">금액을 58,000처럼 숫자로 끝까지 적어 주세요.</p>`}
        ${choice('그 금액으로 발행하셨나요?', 'issued', { no: '아직 안 했어요', yes: '이미 발행했어요' }, typed?.issued)}
        <label
          >메모 (고객센터와 꽃집이 봐요)
          <input name="note" maxlength="${MAX_NOTE}" autocomplete="off" value="${typed?.note}"
        /></label>
        <button>다른 금액 알리기</button>
      </form>
    </details>
    <details class="card">
      <summary>금액이 맞아요</summary>
      <form method="post" action="${path}">
        ${paymentChoice([row], row.payment)}<button>
          ${row.kind === 'cancellation' ? '취소했어요' : '이대로 발행했어요'}
        </button>
      </form>
    </details>`;
}

/** One shop's receipts with every sheet of their photos. `unread` is an answer whose figure could not be read. */
export function rowPage(home: string, row: Ask, sheets: Map<string, string[]>, unread?: TypedAnswer): Html {
  const path = `${home}/rows/${row.id}`;
  const back = backButton(`${home}#row-${row.id}`);
  return frame(
    '꽃집별 내역',
    home,
    html`${back}
      <h1>${row.buyer.name}</h1>
      <div class="card">${rowSummary(row)}</div>
      ${(row.isCurrent || !row.answer) && answerForms(path, row, unread)}
      <details class="card">
        <summary>이 꽃집의 PDF 올리기</summary>
        ${uploadForm(`${path}/pdf`, { label: '발행한 계산서 PDF', button: 'PDF 올리기' }, html`<input type="file" name="file" accept="application/pdf" required />`)}
      </details>
      ${
        row.receipts.length > 0 &&
        html`<h2>영수증 ${row.receipts.length}장</h2>
          <small>사진을 누르면 크게 볼 수 있어요.</small>
          <ul>
            ${row.receipts.map((receipt) => receiptCard(path, receipt, sheets.get(receipt.id)))}
          </ul>
          ${back}`
      }`,
  );
}
