import { isOpen, isVoid } from '@flower/domain/invoiceRules';
import { isKnownIssued } from '@flower/domain/invoiceWord';
import type { InvoiceContent } from '../ledger/invoices/content';
import { won } from './wording';

/** `mark` stands beside the title, and `note` above the form. */
type Standing = [mark: string, note: string];

/** What an owner's form asks of the wholesaler, who must never come to bill a month twice. */
function formStanding({ totalAmount, earlierAmount, revision }: InvoiceContent): Standing {
  const total = won(totalAmount);
  if (earlierAmount) {
    const earlier = `앞서 ${won(earlierAmount)}으로 ${revision > 1 ? '발행하신 건입니다.' : '부탁드린 건입니다. 아직 발행 전이면 이 양식대로 발행해 주세요. 이미 발행하셨다면'}`;
    const task =
      earlierAmount === totalAmount
        ? '내용이 다른 곳만 수정 발행해 주세요.'
        : `합계가 ${total}이 되도록 수정 발행해 주세요. (차액 ${won(totalAmount - earlierAmount)})`;
    return [revision > 1 ? '수정' : '', `${earlier} 새로 발행하지 마시고, ${task}`];
  }
  if (totalAmount <= 0)
    return [
      '확인용',
      `이 달 합계가 ${total}이어서 새로 발행할 것이 없습니다. 앞서 발행하신 거래의 반품이라면 그 건을 수정 발행해 주세요.`,
    ];
  return [
    '',
    '공급자께서는 내용을 확인하고 두 장에 도장을 찍은 뒤 파란색 장을 공급받는자에게 주시거나, 같은 내용을 홈택스에서 발행해 주세요.',
  ];
}

/** Only the supplier can issue an invoice, so every document says what it is, and on whose word. */
export function standingOf(invoice: InvoiceContent): Standing {
  if (invoice.replaced) return ['수정 전 사본', '이 문서는 수정하기 전 내용의 사본입니다. 기록으로만 보관해 주세요.'];
  if (isVoid(invoice)) {
    const earlier = invoice.earlierAmount ? `${won(invoice.earlierAmount)}으로 ` : '';
    return isOpen(invoice)
      ? [
          '취소 요청',
          `이 건에 남은 거래가 없습니다. 도장을 찍거나 발행하지 마시고, 앞서 ${earlier}발행하셨다면 취소해 주세요.`,
        ]
      : ['취소', '이 건은 취소된 것으로 기록되었습니다. 증빙으로 쓸 수 없습니다.'];
  }
  if (isOpen(invoice)) {
    return invoice.status === 'self_issue'
      ? formStanding(invoice)
      : ['발행 전 사본', '이 문서는 영수증을 모아 적은 사본입니다. 아직 발행 완료로 처리되지 않았습니다.'];
  }
  if (isKnownIssued(invoice))
    return ['사본', '이 문서는 사본입니다. 공급자가 발행한 내용을 옮겨 적은 것으로, 원본을 대신하지 않습니다.'];
  const recorded = invoice.status === 'self_issue' ? '받았다고 기록한' : '고객센터가 발행 완료로 기록한';
  return [
    '사본',
    `이 문서는 ${recorded} 내용의 사본입니다. 공급자의 답이나 홈택스 목록으로 확인한 것은 아니며, 원본을 대신하지 않습니다.`,
  ];
}
