import type { ProblemTable } from './problem';

export const commonProblems = {
  invalid: { status: 400, en: 'Some of the details are not valid.', ko: '입력한 내용을 확인해 주세요.' },
  required: { status: 400, en: 'This is required.', ko: '꼭 입력해야 하는 항목이에요.' },
  bad_value: { status: 400, en: 'Check this value.', ko: '값을 확인해 주세요.' },
  too_long: { status: 400, en: 'This is too long.', ko: '너무 길어요.' },
  out_of_range: { status: 400, en: 'This is out of range.', ko: '입력할 수 있는 범위를 벗어났어요.' },
  bad_characters: {
    status: 400,
    en: 'This contains a character that cannot be saved.',
    ko: '저장할 수 없는 문자가 들어 있어요.',
  },
  bad_email: { status: 400, en: 'Check the e-mail address.', ko: '이메일 주소를 확인해 주세요.' },
  bad_date: { status: 400, en: 'Check the date.', ko: '날짜를 확인해 주세요.' },
  future_date: { status: 400, en: 'The date cannot be in the future.', ko: '미래 날짜는 입력할 수 없어요.' },
  bad_biz_reg_no: { status: 400, en: 'Check the registration number.', ko: '사업자등록번호를 확인해 주세요.' },
  bad_amount: {
    status: 400,
    en: 'Enter a whole amount of at most 1,000,000,000 won.',
    ko: '10억 원 이하의 금액을 원 단위로 입력해 주세요.',
  },
  bad_cursor: {
    status: 400,
    en: 'This page link is not valid. Load the list again.',
    ko: '목록을 처음부터 다시 불러와 주세요.',
  },
  bad_request: { status: 400, en: 'The request could not be read.', ko: '요청을 읽을 수 없어요.' },
  file_required: { status: 400, en: 'Attach a file that is not empty.', ko: '내용이 있는 파일을 첨부해 주세요.' },
  unauthorized: { status: 401, en: 'Please sign in again.', ko: '다시 로그인해 주세요.' },
  forbidden: { status: 403, en: 'This account cannot do that.', ko: '이 계정으로는 할 수 없는 작업이에요.' },
  shop_not_verified: {
    status: 403,
    en: 'This is available once your shop is verified.',
    ko: '사업자 확인이 끝나면 이용할 수 있어요.',
  },
  not_found: {
    status: 404,
    en: 'It was not found. It may have been deleted.',
    ko: '찾을 수 없어요. 삭제되었을 수 있어요.',
  },
  stale_version: {
    status: 409,
    en: 'Someone else changed this in the meantime.',
    ko: '그사이 다른 사람이 내용을 바꿨어요.',
  },
  too_large: { status: 413, en: 'The request is too large.', ko: '보낸 내용이 너무 커요.' },
  file_too_large: { status: 413, en: 'The file is larger than {megabytes} MB.', ko: '파일이 {megabytes}MB보다 커요.' },
  wrong_content_type: { status: 415, en: 'This kind of content is not accepted here.', ko: '받을 수 없는 형식이에요.' },
  too_many_files: {
    status: 413,
    en: 'Too many files. Send at most {maxFiles} at a time.',
    ko: '파일은 한 번에 {maxFiles}개까지 올릴 수 있어요.',
  },
  too_often: {
    status: 429,
    en: 'Too many attempts. Try again in a few minutes.',
    ko: '시도가 너무 많았어요. 잠시 후 다시 해 주세요.',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    ko: '서버에 문제가 생겼어요. 다시 시도해 주세요.',
  },
  unavailable: {
    status: 503,
    en: 'The service is unavailable for a moment. Please try again.',
    ko: '잠시 서비스를 이용할 수 없어요. 다시 시도해 주세요.',
  },
  storage_full: {
    status: 503,
    en: 'The server is out of storage space, so this was not saved. Please try again later.',
    ko: '서버 저장 공간이 부족해 저장하지 못했어요. 잠시 후 다시 시도해 주세요.',
  },
} satisfies ProblemTable;
