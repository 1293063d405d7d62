import type { ProblemTable } from './problem';

export const accountProblems = {
  short_password: { status: 400, en: 'Use at least 8 characters.', ko: '8자 이상 입력해 주세요.' },
  wrong_credentials: { status: 401, en: 'The e-mail or password is wrong.', ko: '이메일 또는 비밀번호가 맞지 않아요.' },
  email_taken: {
    status: 409,
    en: 'This e-mail already has an account. Sign in instead.',
    ko: '이미 가입된 이메일이에요. 로그인해 주세요.',
  },
  agreement_required: {
    status: 400,
    en: 'Agree to the terms and the privacy policy to sign up.',
    ko: '가입하려면 약관과 개인정보 처리에 동의해 주세요.',
  },
  setup_link_spent: {
    status: 403,
    en: 'This set-up link is no longer valid. If an operator was created with it, sign in.',
    ko: '더 이상 쓸 수 없는 설정 링크예요. 이미 운영자를 등록했다면 로그인해 주세요.',
  },
  wrong_password: { status: 400, en: 'The current password is wrong.', ko: '현재 비밀번호가 맞지 않아요.' },
  wrong_reset_code: { status: 400, en: 'The code is wrong or has expired.', ko: '인증번호가 맞지 않거나 만료됐어요.' },
  reset_needs_mail: {
    status: 409,
    en: 'This service cannot send e-mail yet, so it cannot send a code. Please contact the care team.',
    ko: '아직 이메일 발송이 설정되지 않아 인증번호를 보낼 수 없어요. 고객센터에 문의해 주세요.',
  },
  cannot_disable_self: {
    status: 409,
    en: 'You cannot disable your own account.',
    ko: '내 계정은 사용 중지할 수 없어요.',
  },
} satisfies ProblemTable;
