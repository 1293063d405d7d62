import { seoulDate } from '@flower/domain/dates';
import { FORM_TITLES, type HometaxPlan } from '@flower/domain/documents';
import { invoiceDueDate } from '@flower/domain/dueDate';
import { needsPayment, PAYMENTS, type Payment } from '@flower/domain/invoiceWord';
import type { InvoiceRequest } from '@flower/domain/requests';
import type { AskHead } from '../../ledger/invoices/asks';
import { issuedInFiles, kindCounts, lacksRepresentative, outdatedInFiles } from '../askWording';
import { html, type Content, type Html } from '../html';
import { koreanDay, koreanMonth, PAYMENT_NAMES, won } from '../wording';
import { frame, pair } from './frame';
import { paymentChoice, rowSummary, uploadForm } from './parts';

interface Overview {
  request: InvoiceRequest & { payment: Payment | null };
  rows: AskHead[];
  files: HometaxPlan['files'];
}

function shops(home: string, rows: AskHead[]): Html {
  const card = (row: AskHead): Html =>
    html`<li id="row-${row.id}">
      <a class="card" href="${home}/rows/${row.id}"
        ><h3>${row.buyer.name}</h3>
        ${rowSummary(row)}<small class="more">영수증 보기 · 금액이 달라요</small></a
      >
    </li>`;
  return html`<h2>1. 장부와 맞춰 보세요</h2>
    <ul>
      ${rows.map(card)}
    </ul>
    <a class="button" href="${home}/statement">날짜별 거래 내역 (PDF)</a>`;
}

function issuing(home: string, { files, rows }: Overview): Html {
  const card = ({ taxType, part, rowCount, totalAmount }: Overview['files'][number]): Html =>
    html`<li class="card">
      ${pair(`${FORM_TITLES[taxType]} ${part}번 파일`, `${rowCount}건 · ${won(totalAmount)}`)}
      ${PAYMENTS.map((payment) => html`<a class="button" href="${home}/files/${taxType}/${part}?payment=${payment}">${PAYMENT_NAMES[payment]}로 받기</a>`)}
    </li>`;
  const notes = [
    files.length > 0 &&
      '일괄발급에 올리는 엑셀 파일이에요. 영수(받음)와 청구(외상) 중 하나만, 한 번만 올려 주세요. 메일의 파일을 올리셨다면 또 올리지 마세요.',
    lacksRepresentative(rows),
    outdatedInFiles(rows),
    issuedInFiles(rows),
    rows.some(({ kind }) => kind !== 'new') && '수정·취소·확인 건은 엑셀 파일로 올리지 않아요. 한 건씩 처리해 주세요.',
  ];
  return html`<h2>2. 홈택스에서 발행해 주세요</h2>
    ${notes.map((note) => note && html`<p>${note}</p>`)}
    ${
      files.length > 0 &&
      html`<ul>
        ${files.map(card)}
      </ul>`
    }`;
}

function answerForm(home: string, { request, rows }: Overview, waiting: AskHead[]): Content {
  if (waiting.length === 0 && !needsPayment(rows)) return null;
  const done = waiting.every(({ kind }) => kind === 'new') ? '발행했어요' : '처리했어요';
  const button =
    waiting.length > 0
      ? html`<button>${waiting.length < rows.length && '나머지 '}${waiting.length}건 모두 ${done}</button>`
      : html`<button class="quiet">영수·청구 저장하기</button>`;
  return html`<form class="card" method="post" action="${home}/issued">
    ${waiting.length > 0 && html`<p>금액이 다른 꽃집이 있으면 위에서 그 꽃집을 먼저 눌러 주세요.</p>`}
    ${paymentChoice(rows, request.payment)} ${button}
  </form>`;
}

function uploads(home: string): Html {
  return html`<details class="card">
    <summary>홈택스 목록이나 PDF 올리기</summary>
    <small>안 올리셔도 돼요. 목록을 올리면 승인번호가, PDF를 올리면 그 문서가 꽃집에 전달돼요.</small>
    ${uploadForm(`${home}/list`, { label: '홈택스 매출 목록 (엑셀)', button: '목록 맞춰 보기' }, html`<input type="file" name="file" multiple required />`)}
    ${uploadForm(`${home}/pdfs`, { label: '발행한 계산서 PDF', button: 'PDF 올리기' }, html`<input type="file" name="file" accept="application/pdf" multiple required />`)}
  </details>`;
}

/** The first page of a request: check, issue, answer. */
export function overviewPage(home: string, view: Overview): Html {
  const { request, rows } = view;
  const title = `${koreanMonth(request.yearMonth)} 계산서 요청`;
  const heading = html`<h1>${rows[0]?.supplier.name ?? request.wholesalerName}<br />${title}</h1>`;
  if (rows.length === 0)
    return frame(title, home, [heading, html`<p class="card">이 요청에는 처리하실 것이 남아 있지 않아요.</p>`]);
  const waiting = rows.filter(({ answer }) => !answer);
  const thanks = `✓ 답을 모두 받았어요. 고맙습니다.${rows.some(({ answer }) => answer?.differs) ? ' 금액이 다른 건은 고객센터에서 확인할게요.' : ''}`;
  return frame(
    title,
    home,
    html`${heading}
      ${waiting.length === 0 ? html`<p class="card good" role="status">${thanks}</p>` : html`<p>거래하신 꽃집들을 대신해 꽃장부 고객센터에서 부탁드려요.</p>`}
      <div class="card">
        ${kindCounts(rows).map(([label, value]) => pair(label, value))}
        ${pair('발행 기한', koreanDay(invoiceDueDate(request.yearMonth)))}
      </div>
      ${waiting.length > 0 && html`<a class="button" href="#answer">다 하셨으면 바로 답하기 ↓</a>`} ${shops(home, rows)}
      ${issuing(home, view)}
      <h2 id="answer">3. 알려 주세요</h2>
      ${answerForm(home, view, waiting)} ${uploads(home)}
      <small
        >이 주소는 ${koreanDay(seoulDate(request.expiresAt))}에 닫혀요. 주소를 아는 사람은 누구나 볼 수 있으니 조심해
        주세요.</small
      >`,
  );
}
