import { describeProblem, type Refusal } from '@flower/domain/problems';
import type { AskHead } from '../../ledger/invoices/asks';
import type { Listed } from '../../ledger/invoices/listed';
import { html, type Content, type Html } from '../html';
import { won } from '../wording';
import { backButton, frame, pair } from './frame';

/** One uploaded PDF, with the shop that it was attached for or why it was not. */
export type PdfOutcome = { name: string; shopName?: string; problem?: string };

const card = (heading: string, content: Content): Html =>
  html`<section class="card">
    <p><b>${heading}</b></p>
    ${content}
  </section>`;
const problemLine = (problem: string): Html => html`<p class="bad">! ${problem}</p>`;

const resultPage = (title: string, home: string, content: Content): Html =>
  frame(title, home, [html`<h1>${title}</h1>`, content, backButton(home)]);

/** Her list beside this request. The findings ride in the form, so that she need not upload the files again. */
export function listPage(home: string, rows: AskHead[], listed: Listed[], otherCount: number): Html {
  const nets = new Map(listed.map(({ invoiceId, totalAmount }) => [invoiceId, totalAmount]));
  const absent = rows.filter(({ invoiceId }) => !nets.has(invoiceId));
  const differing = rows.filter(({ invoiceId, totalAmount }) => (nets.get(invoiceId) ?? totalAmount) !== totalAmount);
  const vats = new Map(listed.map(({ invoiceId, vatAmount }) => [invoiceId, vatAmount]));
  const otherVat = rows.filter((row) => vats.get(row.invoiceId) !== undefined && !differing.includes(row));
  const differingCount = differing.length + otherVat.length;
  const findings = listed
    .map(({ invoiceId, totalAmount, approvalNo, vatAmount }) =>
      [invoiceId, totalAmount, approvalNo, vatAmount].join(' '),
    )
    .join(';');
  return resultPage('홈택스 목록과 맞춰 봤어요', home, [
    html`<div class="card">
      ${pair('금액이 같아요', `${rows.length - absent.length - differingCount}건`)}
      ${pair('금액이 달라요', `${differingCount}건`)} ${pair('목록에 없어요', `${absent.length}건`)}
      ${pair('이 요청과 상관없어요', `${otherCount}건`)}
      <small>이 요청과 상관없는 거래는 저장하지 않아요.</small>
    </div>`,
    listed.length > 0 &&
      html`<form method="post" action="${home}/listed">
        <p>아래 단추를 눌러야 고객센터에 전달돼요.</p>
        <input type="hidden" name="listed" value="${findings}" /><button>이대로 알리기</button>
      </form>`,
    differing.map((row) =>
      card(row.buyer.name, [pair('요청', won(row.totalAmount)), pair('홈택스', won(nets.get(row.invoiceId)!))]),
    ),
    otherVat.map((row) =>
      card(row.buyer.name, [pair('요청 세액', won(row.vatAmount)), pair('홈택스 세액', won(vats.get(row.invoiceId)!))]),
    ),
    absent.map((row) => card(row.buyer.name, [pair('요청', won(row.totalAmount)), problemLine('목록에 없어요')])),
  ]);
}

export function listRefusedPage(home: string, rows: AskHead[], refusals: Map<string, Refusal>): Html {
  const cards = rows.map(({ invoiceId, buyer }) => {
    const refusal = refusals.get(invoiceId);
    return refusal && card(buyer.name, problemLine(describeProblem(refusal.code, 'ko', refusal.detail.params)));
  });
  return resultPage('아래 건만 빼고 전달했어요', home, cards);
}

export function pdfsPage(home: string, outcomes: PdfOutcome[]): Html {
  return resultPage('PDF 올린 결과', home, [
    outcomes.map(({ name, shopName, problem }) =>
      card(name, problem ? problemLine(problem) : html`<p class="good">✓ ${shopName} 계산서에 붙였어요</p>`),
    ),
    html`<p>아직 답하지 않으셨다면 전체 내역에서 발행했다고 알려 주세요.</p>`,
  ]);
}
