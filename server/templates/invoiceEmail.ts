import { formatApprovalNo } from '@flower/domain/approvalNo';
import { FORM_TITLES } from '@flower/domain/documents';
import { escapeUTF8 as escape } from 'entities';
import type { InvoiceContent } from '../ledger/invoices/content';
import { koreanMonth, revisionNote, won } from './wording';

function describe({
  yearMonth,
  supplier,
  taxType,
}: Pick<InvoiceContent, 'yearMonth' | 'supplier' | 'taxType'>): string {
  return `${supplier.name} ${koreanMonth(yearMonth)} ${FORM_TITLES[taxType]}`;
}

function facts(invoice: InvoiceContent): [label: string, value: string][] {
  const taxable = invoice.taxType === 'taxable';
  const all: [string, string][] = [
    ['공급자', invoice.supplier.name],
    ['거래 기간', `${koreanMonth(invoice.yearMonth)} (영수증 ${invoice.receiptCount}장)`],
    ['공급가액', taxable ? won(invoice.supplyAmount) : ''],
    ['세액', taxable ? won(invoice.vatAmount) : ''],
    ['합계금액', won(invoice.totalAmount)],
    ['승인번호', formatApprovalNo(invoice.approvalNo ?? '')],
    ['비고', revisionNote(invoice)],
  ];
  return all.filter(([, value]) => value);
}

export function invoiceEmail(invoice: InvoiceContent): { subject: string; text: string; html: string } {
  const revised = invoice.revision > 1;
  const opening = [`${invoice.buyer.name} 사장님, 안녕하세요.`, `${describe(invoice)}를 보내 드려요.`];
  const closing = [
    invoice.pdfKey
      ? '첨부한 PDF는 공급자가 발행한 문서예요.'
      : '첨부한 PDF는 공급자가 발행한 내용을 옮겨 적은 사본이에요.',
    ...(revised ? ['앞서 발행된 내용을 고친 것이니 함께 보관해 주세요.'] : []),
    '내용이 다르거나 궁금한 점이 있으면 앱의 채팅으로 알려 주세요.',
  ];
  const table = facts(invoice);

  const paragraph = (lines: string[]): string => `<p>${lines.map(escape).join('<br>')}</p>`;
  const row = ([label, value]: [string, string]): string =>
    `<tr><th align="left" style="padding:6px 24px 6px 0;font-weight:normal;white-space:nowrap">${label}</th><td><b>${escape(value)}</b></td></tr>`;
  return {
    subject: `${revised ? '[수정] ' : ''}${describe(invoice)} (${won(invoice.totalAmount)})`,
    text: [opening, table.map((fact) => fact.join(': ')), closing].map((lines) => lines.join('\n')).join('\n\n'),
    html: `<!doctype html>
<html lang="ko"><body style="margin:0;padding:24px;background:#F3EDE2;color:#6F4626;font:16px/1.6 sans-serif;word-break:keep-all;overflow-wrap:anywhere">
${paragraph(opening)}
<table style="padding:12px 20px;border-radius:16px;background:#EADDC7;color:#6F4626;word-break:keep-all">${table.map(row).join('\n')}</table>
${paragraph(closing)}
</body></html>`,
  };
}

/** The chat notice that follows a bounce. */
export function bounceNotice(invoice: InvoiceContent, recipient: string): string {
  return (
    `${describe(invoice)} 이메일이 반송됐어요. (받는 주소: ${recipient})\n` +
    '설정에서 계산서 받을 이메일 주소를 확인하고 이 채팅으로 알려 주시면 다시 보내 드릴게요. 계산서 탭에서 바로 내려받을 수도 있어요.'
  );
}
