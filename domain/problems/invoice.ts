import type { ProblemTable } from './problem';

export const invoiceProblems = {
  bad_approval_no: {
    status: 400,
    en: 'An approval number has 24 characters and begins with a date.',
    ko: '승인번호는 날짜 8자리로 시작하는 24자리예요.',
  },
  invoice_closed: {
    status: 409,
    en: 'This invoice is already closed. To change it, it must be revised.',
    ko: '이미 마감된 계산서예요. 바꾸려면 수정 발행이 필요해요.',
  },
  invoice_still_open: {
    status: 409,
    en: 'This invoice is still open, so it needs no revision.',
    ko: '아직 마감 전이라 수정 발행하지 않아도 돼요.',
  },
  invoice_self_issue: {
    status: 409,
    en: 'This is a self-issue invoice: the owner gets it from the wholesaler herself.',
    ko: '사장님이 도매상에서 직접 받는 계산서예요.',
  },
  invoice_not_self_issue: {
    status: 409,
    en: 'The care team is handling this invoice.',
    ko: '고객센터에서 처리하고 있는 계산서예요.',
  },
  invoice_not_partner: {
    status: 409,
    en: "Only a partner wholesaler's invoice can be requested.",
    ko: '제휴 도매상의 계산서만 발행을 요청할 수 있어요.',
  },
  invoice_not_issued: { status: 409, en: 'This invoice is not issued yet.', ko: '아직 발행되지 않은 계산서예요.' },
  invoice_orphaned: {
    status: 409,
    en: "This shop's account was deleted. Its invoice is kept as a record only.",
    ko: '탈퇴한 가게의 계산서라 보관만 할 수 있어요.',
  },
  invoice_amount_moved: {
    status: 409,
    en: 'The total has just changed to {total} won. Check it and try again.',
    ko: '합계가 방금 {total}원으로 바뀌었어요. 확인하고 다시 해 주세요.',
  },
  invoice_changed_since_seen: {
    status: 409,
    en: 'The wholesaler was given {seen} won, but the total is now {total} won. Say which amount it issued.',
    ko: '도매상에 전달한 금액은 {seen}원인데 지금 합계는 {total}원이에요. 실제로 발행된 금액을 골라 주세요.',
  },
  invoice_amount_unknown: {
    status: 409,
    en: 'This invoice never had that total. Its receipts must be corrected first.',
    ko: '이 계산서의 합계였던 적이 없는 금액이에요. 영수증을 먼저 고쳐야 해요.',
  },
  merge_invoices_collide: {
    status: 409,
    en: 'Both wholesalers have an invoice to {shop} for {month}, and one was closed. They cannot be merged.',
    ko: '두 도매상 모두 {shop}의 {month} 계산서가 있고 이미 마감된 것이 있어 합칠 수 없어요.',
  },
} satisfies ProblemTable;
