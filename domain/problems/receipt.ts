import type { ProblemTable } from './problem';

export const receiptProblems = {
  lines_mismatch: {
    status: 400,
    en: 'The lines add up to {lines}, which does not match {expected}.',
    ko: '품목 합계 {lines}원이 입력한 금액 {expected}원과 맞지 않아요.',
  },
  vat_on_exempt: {
    status: 400,
    en: 'An exempt receipt has no VAT to include.',
    ko: '면세 영수증에는 부가세가 없어요.',
  },
  unclear_amount: {
    status: 400,
    en: 'This amount is unclear. Type it in full, such as 15,000.',
    ko: '금액이 분명하지 않아요. 15,000처럼 끝까지 입력해 주세요.',
  },
  unclear_quantity: {
    status: 400,
    en: 'This quantity is unclear. Type a number, such as 2 or 1.5.',
    ko: '수량이 분명하지 않아요. 2나 1.5처럼 입력해 주세요.',
  },
  probable_duplicate: {
    status: 409,
    en: 'This looks like a receipt that is already saved. Compare the two.',
    ko: '이미 저장된 영수증과 같아 보여요. 두 영수증을 비교해 주세요.',
  },
  already_split: { status: 409, en: 'This receipt is already split in two.', ko: '이미 둘로 나눈 영수증이에요.' },
  receipt_was_split: {
    status: 409,
    en: 'This paper was split into an exempt and a taxable receipt. Enter here only what is not on the other half.',
    ko: '면세와 과세로 나뉜 영수증이에요. 다른 쪽에 없는 품목만 입력해 주세요.',
  },
  split_was_undone: {
    status: 409,
    en: 'This paper is no longer split. Open it again and enter all of it.',
    ko: '나눴던 영수증이 다시 하나가 됐어요. 다시 열어 전체를 입력해 주세요.',
  },
  same_tax_type: {
    status: 409,
    en: 'The other half of this paper has this tax type already.',
    ko: '나눈 영수증의 다른 쪽과 과세 구분이 같아요.',
  },
  no_original: {
    status: 409,
    en: 'No counted or waiting receipt of this shop was found as the original. Choose one, or enter this receipt.',
    ko: '이 가게의 등록됐거나 대기 중인 영수증에서 원본을 찾지 못했어요. 원본을 고르거나 이 영수증을 입력해 주세요.',
  },
  too_many_sheets: {
    status: 400,
    en: 'A receipt can have up to 10 sheets.',
    ko: '영수증 하나에 10장까지 넣을 수 있어요.',
  },
  sheet_not_found: { status: 409, en: 'This sheet is not on the receipt.', ko: '이 영수증에 없는 사진이에요.' },
  no_sheet_left: {
    status: 400,
    en: 'Leave at least one sheet on this receipt.',
    ko: '이 영수증에 한 장은 남겨 주세요.',
  },
  not_joinable: {
    status: 409,
    en: 'Choose another receipt of the same shop.',
    ko: '같은 가게의 다른 영수증을 골라 주세요.',
  },
  receipt_is_duplicate: {
    status: 409,
    en: 'This receipt is a duplicate. Open its original.',
    ko: '중복으로 반려된 영수증이에요. 원본을 열어 주세요.',
  },
  receipt_not_entered: { status: 409, en: 'This receipt is not entered yet.', ko: '아직 입력되지 않은 영수증이에요.' },
  receipt_id_taken: { status: 409, en: 'This receipt id is already in use.', ko: '이미 사용 중인 영수증 번호예요.' },
  receipt_deleted: { status: 409, en: 'This receipt was deleted.', ko: '삭제된 영수증이에요.' },
  receipt_not_editable: {
    status: 409,
    en: 'This receipt has been processed. Ask the care team to change it.',
    ko: '처리가 끝난 영수증이에요. 수정은 고객센터에 요청해 주세요.',
  },
  receipt_not_rejected: {
    status: 409,
    en: 'Only a rejected receipt can be retaken.',
    ko: '반려된 영수증만 다시 찍을 수 있어요.',
  },
  receipt_invoiced: {
    status: 409,
    en: 'This receipt is on an invoice and cannot be deleted.',
    ko: '계산서에 포함된 영수증은 삭제할 수 없어요.',
  },
  receipt_on_closed_invoice: {
    status: 409,
    en: 'This receipt is on a closed invoice. Revise the invoice first.',
    ko: '마감된 계산서에 포함된 영수증이에요. 먼저 계산서를 수정 발행해 주세요.',
  },
} satisfies ProblemTable;
