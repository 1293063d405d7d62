import { formatApprovalNo } from '@flower/domain/approvalNo';
import type { Notice } from '@flower/domain/chat';
import { FORM_TITLES } from '@flower/domain/documents';
import { isVoid } from '@flower/domain/invoiceRules';
import { isKnownIssued } from '@flower/domain/invoiceWord';
import type { InvoiceContent } from '../ledger/invoices/content';
import { isLockedPdf } from '../ledger/invoices/pdfKeys';
import { letterText, type Fact, type LetterText } from './letterBody';
import { englishMonth, koreanMonth, revisionNote, won } from './wording';

function describe({
  yearMonth,
  supplier,
  taxType,
}: Pick<InvoiceContent, 'yearMonth' | 'supplier' | 'taxType'>): string {
  return `${supplier.name} ${koreanMonth(yearMonth)} ${FORM_TITLES[taxType]}`;
}

function facts(invoice: InvoiceContent): Fact[] {
  const taxable = invoice.taxType === 'taxable';
  return [
    ['공급자', invoice.supplier.name],
    ['거래 기간', `${koreanMonth(invoice.yearMonth)} (영수증 ${invoice.receiptCount}장)`],
    ['공급가액', taxable ? won(invoice.supplyAmount) : ''],
    ['세액', taxable ? won(invoice.vatAmount) : ''],
    ['합계금액', won(invoice.totalAmount)],
    ['승인번호', formatApprovalNo(invoice.approvalNo ?? '')],
    ['비고', revisionNote(invoice)],
  ];
}

/** On whose word it counts as issued, or as cancelled. */
function witnessLine(invoice: InvoiceContent): string {
  const deed = isVoid(invoice) ? '취소' : '발행';
  if (!isKnownIssued(invoice))
    return `고객센터에서 ${deed} 완료로 기록했어요. 공급자의 답이나 홈택스 목록으로 확인한 것은 아니에요.`;
  return invoice.word?.by === 'hometax'
    ? `홈택스 목록에서 ${deed}된 것을 확인했어요.`
    : `공급자가 ${deed}했다고 알려 왔어요.`;
}

export function invoiceEmail(invoice: InvoiceContent): LetterText {
  const revised = invoice.revision > 1;
  const cancelled = isVoid(invoice);
  const subject = cancelled
    ? `[취소] ${describe(invoice)}`
    : `${revised ? '[수정] ' : ''}${describe(invoice)} (${won(invoice.totalAmount)})`;
  return letterText(subject, [
    {
      lines: [
        `${invoice.buyer.name} 사장님, 안녕하세요.`,
        `${describe(invoice)}${cancelled ? ' 취소를 알려' : '를 보내'} 드려요.`,
        witnessLine(invoice),
      ],
    },
    { facts: cancelled ? [['비고', revisionNote(invoice)]] : facts(invoice) },
    {
      lines: [
        !invoice.pdfKey && '첨부한 PDF는 그 내용을 옮겨 적은 사본이에요.',
        isLockedPdf(invoice.pdfKey) && '첨부한 PDF에는 암호가 걸려 있어요. 보통 가게의 사업자등록번호 10자리로 열려요.',
        revised &&
          (cancelled
            ? '앞서 받으신 문서는 증빙으로 쓰지 마세요.'
            : '앞서 발행된 내용을 고친 것이니 함께 보관해 주세요.'),
        invoice.replaced && '그 뒤에 내용이 바뀌어서, 수정 발행이 끝나면 다시 보내 드릴게요.',
        '내용이 다르거나 궁금한 점이 있으면 앱의 채팅으로 알려 주세요.',
      ],
    },
  ]);
}

function cameBack({ supplier, yearMonth, taxType }: InvoiceContent): string {
  const form = taxType === 'taxable' ? 'tax invoice' : 'invoice';
  return `The e-mail with ${supplier.name}’s ${form} for ${englishMonth(yearMonth)} came back`;
}

/** The chat notice that follows a bounce. */
export function bounceNotice(invoice: InvoiceContent, recipient: string): Notice {
  return {
    ko:
      `${describe(invoice)} 이메일이 반송됐어요. (받는 주소: ${recipient})\n` +
      '설정에서 계산서 받을 이메일 주소를 고치시면 바로 다시 보내 드려요. 주소가 맞다면 이 채팅으로 알려 주세요. 계산서 탭에서 바로 내려받을 수도 있어요.',
    en:
      `${cameBack(invoice)}. (To: ${recipient})\n` +
      'Correct your invoice e-mail in Settings, and we will send it again at once. If the address is right, tell us here. You can also download it under Invoices.',
  };
}

export function ourFaultNotice(invoice: InvoiceContent): Notice {
  return {
    ko:
      `${describe(invoice)} 이메일이 저희 쪽 발송 문제로 반송됐어요.\n` +
      '주소는 고치지 않으셔도 돼요. 계산서 탭에서 바로 내려받을 수 있어요.',
    en:
      `${cameBack(invoice)} through a fault of ours.\n` +
      'You need not change your address. You can download it under Invoices.',
  };
}
