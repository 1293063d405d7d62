import type { ProblemTable } from './problem';

export const shopProblems = {
  certificate_required: {
    status: 400,
    en: 'Attach a photo of the business registration certificate.',
    ko: '사업자등록증 사진을 첨부해 주세요.',
  },
  shop_exists: { status: 409, en: 'This account already has a shop.', ko: '이 계정에는 이미 등록된 가게가 있어요.' },
  biz_reg_no_taken: {
    status: 409,
    en: 'Another verified shop has this registration number.',
    ko: '같은 사업자등록번호로 확인된 가게가 이미 있어요.',
  },
  biz_reg_no_locked: {
    status: 409,
    en: 'Ask the care team to change a verified registration number.',
    ko: '확인된 사업자등록번호는 고객센터에서만 바꿀 수 있어요.',
  },
  certificate_locked: {
    status: 409,
    en: 'Ask the care team to replace a verified certificate.',
    ko: '확인된 사업자등록증은 고객센터에서만 바꿀 수 있어요.',
  },
  certificate_too_large: {
    status: 413,
    en: 'The certificate photo is larger than {megabytes} MB.',
    ko: '사업자등록증 사진이 {megabytes}MB보다 커요.',
  },
} satisfies ProblemTable;
