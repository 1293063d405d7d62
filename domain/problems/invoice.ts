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
  invoice_revised_since: {
    status: 409,
    en: 'This invoice has just been revised. Check it and try again.',
    ko: '계산서가 방금 수정됐어요. 확인하고 다시 해 주세요.',
  },
  invoice_under_review: {
    status: 409,
    en: 'It stays open, because a receipt on it is being checked and the total may change.',
    ko: '확인 중인 영수증이 있어 합계가 바뀔 수 있어요. 마감하지 않고 그대로 뒀어요.',
  },
  invoice_renumbered: {
    status: 409,
    en: 'A registration number changed after this went to the wholesaler. Say which number it was issued under.',
    ko: '도매상에 전달한 뒤 사업자등록번호가 바뀌었어요. 어느 번호로 발행됐는지 골라 주세요.',
  },
  invoice_differs: {
    status: 409,
    en: 'It is said to be {said} won, but the total is {total} won. Say which amount was issued.',
    ko: '{said}원이라는 답이 있는데 합계는 {total}원이에요. 실제로 발행된 금액을 알려 주세요.',
  },
  invoice_not_differing: {
    status: 409,
    en: 'No differing amount is waiting to be settled on this invoice.',
    ko: '이 계산서에는 정리할 금액 차이가 없어요.',
  },
  invoice_not_void: {
    status: 409,
    en: 'This invoice still has receipts, so it cannot be cancelled.',
    ko: '영수증이 남아 있는 계산서는 취소할 수 없어요.',
  },
  invoice_not_undoable: {
    status: 409,
    en: 'This can no longer be undone. Ask the care team to revise the invoice.',
    ko: '이제는 되돌릴 수 없어요. 고객센터에 수정을 요청해 주세요.',
  },
  approval_no_taken: {
    status: 409,
    en: 'Another invoice has this approval number.',
    ko: '다른 계산서에 이미 등록된 승인번호예요.',
  },
  public_url_missing: {
    status: 409,
    en: 'Links cannot be e-mailed until PUBLIC_URL is set on the server.',
    ko: '서버에 PUBLIC_URL을 설정해야 링크를 메일로 보낼 수 있어요.',
  },
  link_dead: {
    status: 404,
    en: 'This link is wrong, has expired or was withdrawn. Ask the care team for a new one.',
    ko: '주소가 잘못됐거나 사용 기간이 끝난 링크예요. 고객센터에 새 링크를 요청해 주세요.',
  },
  request_row_overtaken: {
    status: 409,
    en: 'This invoice has changed since the request. Use the later request, or contact the care team.',
    ko: '이 요청 뒤에 내용이 바뀐 건이에요. 나중에 받으신 요청에서 하시거나 고객센터로 연락해 주세요.',
  },
  payment_required: {
    status: 400,
    en: 'Choose whether it is paid or still owed.',
    ko: '영수인지 청구인지 골라 주세요.',
  },
  hometax_file_requested: {
    status: 409,
    en: 'This file has since gone into a request to the wholesaler. Find it under that request.',
    ko: '이 파일은 그사이 도매상 발행 요청에 들어갔어요. 보낸 요청에서 확인해 주세요.',
  },
  pdf_shop_unknown: {
    status: 400,
    en: "It is not clear which one shop this PDF is for. Upload it on that shop's page.",
    ko: '어느 한 꽃집의 PDF인지 알 수 없어요. 그 꽃집을 눌러서 따로 올려 주세요.',
  },
  pdf_of_other_shop: {
    status: 400,
    en: "This PDF has another shop's registration number in it. Upload one PDF for each shop.",
    ko: '다른 꽃집의 사업자등록번호가 적힌 PDF예요. 꽃집마다 따로 저장해서 올려 주세요.',
  },
  too_many_pdfs: {
    status: 413,
    en: 'Upload at most {count} PDFs at a time.',
    ko: 'PDF는 한 번에 {count}개까지 올릴 수 있어요.',
  },
  merge_invoices_collide: {
    status: 409,
    en: 'Both wholesalers have an invoice to {shop} for {month}, and one was closed. They cannot be merged.',
    ko: '두 도매상 모두 {shop}의 {month} 계산서가 있고 이미 마감된 것이 있어 합칠 수 없어요.',
  },
} satisfies ProblemTable;
