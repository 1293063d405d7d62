import type { ProblemTable } from './problem';

export const accountProblems = {
  short_password: { status: 400, en: 'Use at least 8 characters.', ko: '8자 이상 입력해 주세요.' },
  wrong_credentials: { status: 401, en: 'The e-mail or password is wrong.', ko: '이메일 또는 비밀번호가 맞지 않아요.' },
  email_taken: {
    status: 409,
    en: 'This e-mail already has an account. Sign in instead.',
    ko: '이미 가입된 이메일이에요. 로그인해 주세요.',
  },
  setup_link_spent: {
    status: 403,
    en: 'This set-up link is no longer valid.',
    ko: '더 이상 쓸 수 없는 설정 링크예요.',
  },
} satisfies ProblemTable;
