import { FORM_TITLES } from '@flower/domain/documents';
import type { InvoiceStatus } from '@flower/domain/invoices';
import type { InvoiceContent } from '../ledger/invoices/content';
import { Canvas, rows, type Box } from './canvas';
import { BUYERS_COPY, drawForm, SUPPLIERS_COPY } from './invoiceForm';
import { drawReceiptList } from './receiptList';
import { koreanMonth } from './wording';

export interface InvoicePdfJob {
  invoice: InvoiceContent;
  /** A later revision has taken its place. */
  replaced: boolean;
}

/** A4 within its margins. */
const PAGE: Box = { x: 32.6, y: 30, width: 530, height: 782 };

const COPY = {
  mark: '사본',
  note: '이 문서는 사본입니다. 공급자가 발행한 내용을 옮겨 적은 것으로, 원본을 대신하지 않습니다.',
};

/** Only the supplier can issue an invoice, so every document says what it is. */
const STANDING: Record<InvoiceStatus | 'replaced', { mark: string; note: string }> = {
  self_issue: {
    mark: '',
    note: '공급자께서는 내용을 확인하고 두 장에 도장을 찍은 뒤 파란색 장을 공급받는자에게 주시거나, 같은 내용을 홈택스에서 발행해 주세요.',
  },
  requested: {
    mark: '발행 전 사본',
    note: '이 문서는 공급자에게 발행을 요청한 내용의 사본입니다. 아직 발행되지 않았습니다.',
  },
  issued: COPY,
  emailed: COPY,
  replaced: { mark: '수정 전 사본', note: '이 문서는 수정하기 전 내용의 사본입니다. 기록으로만 보관해 주세요.' },
};

/** Both copies of the form on one page, to be cut apart, and then the receipts. */
export function drawInvoicePdf({ invoice, replaced }: InvoicePdfJob): Promise<Buffer> {
  const { mark, note } = STANDING[replaced ? 'replaced' : invoice.status];
  const title = [koreanMonth(invoice.yearMonth), invoice.supplier.name, FORM_TITLES[invoice.taxType], mark];
  const canvas = new Canvas(title.join(' ').trim());

  canvas.addPage();
  const [notice, buyers, cut, suppliers] = rows(PAGE, [26, 355, 46, 355]);
  canvas.text(notice, note, { size: 9, align: 'center' });
  drawForm(canvas, buyers, invoice, BUYERS_COPY, mark);
  canvas.dashedLine(cut, '#888888');
  drawForm(canvas, suppliers, invoice, SUPPLIERS_COPY, mark);
  drawReceiptList(canvas, PAGE, invoice, mark);
  return canvas.finish();
}
