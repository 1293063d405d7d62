import { FORM_TITLES } from '@flower/domain/documents';
import { isOpen, isVoid } from '@flower/domain/invoiceRules';
import type { InvoiceContent } from '../ledger/invoices/content';
import { Canvas, PAGE, rows } from './canvas';
import { BUYERS_COPY, drawForm, SUPPLIERS_COPY } from './invoiceForm';
import { standingOf } from './invoiceStanding';
import { drawReceiptList } from './receiptList';
import { koreanMonth } from './wording';

/** Both copies of the form on one page, to be cut apart, and then the receipts. */
export function drawInvoicePdf(invoice: InvoiceContent): Promise<Buffer> {
  const [mark, note] = standingOf(invoice);
  const title = [koreanMonth(invoice.yearMonth), invoice.supplier.name, FORM_TITLES[invoice.taxType], mark];
  const canvas = new Canvas(title.join(' ').trim());

  canvas.addPage();
  const [notice, buyers, cut, suppliers] = rows(PAGE, [34, 355, 38, 355]);
  canvas.text(notice, note, { size: 10, align: 'center', bold: isOpen(invoice) && !!invoice.earlierAmount });
  drawForm(canvas, buyers, invoice, BUYERS_COPY, mark);
  canvas.dashedLine(cut, '#888888');
  drawForm(canvas, suppliers, invoice, SUPPLIERS_COPY, mark);
  if (!isVoid(invoice)) drawReceiptList(canvas, PAGE, invoice, mark);
  return canvas.finish();
}
