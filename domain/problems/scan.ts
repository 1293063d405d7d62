import type { ProblemTable } from './problem';

export const scanProblems = {
  scan_start_too_early: {
    status: 400,
    en: 'The start date must be 1 January of last year or later.',
    ko: '시작일은 작년 1월 1일부터 고를 수 있어요.',
  },
  bad_scan_count: {
    status: 400,
    en: 'Enter the number of receipts, up to 100,000.',
    ko: '영수증 장수를 숫자로 입력해 주세요. 10만 장까지 가능해요.',
  },
  scan_already_open: {
    status: 409,
    en: 'A scan request is already under way. Apply again once it is done or cancelled.',
    ko: '진행 중인 스캔 대행이 있어요. 끝나거나 취소한 뒤에 다시 신청해 주세요.',
  },
  scan_already_received: {
    status: 409,
    en: 'The receipts have already arrived, so this can no longer be cancelled.',
    ko: '영수증이 이미 도착해서 취소할 수 없어요.',
  },
  scan_cancelled: { status: 409, en: 'This request was cancelled.', ko: '취소된 신청이에요.' },
  scan_moved_on: {
    status: 409,
    en: 'This batch is already past that step.',
    ko: '이미 지난 단계로는 되돌릴 수 없어요.',
  },
  scan_still_processing: {
    status: 409,
    en: 'Some of its receipts are still waiting to be entered.',
    ko: '아직 입력을 기다리는 영수증이 있어요.',
  },
  scan_not_taking_photos: {
    status: 409,
    en: 'Photos can be added once the batch is received, until it is done.',
    ko: '사진은 영수증이 도착한 뒤부터 완료 전까지 추가할 수 있어요.',
  },
} satisfies ProblemTable;
