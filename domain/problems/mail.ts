import type { ProblemTable } from './problem';

export const mailProblems = {
  mail_not_set_up: {
    status: 409,
    en: 'E-mail cannot be sent because no mail server is set up (SMTP_URL).',
    ko: '메일 서버(SMTP_URL)가 설정되지 않아 이메일을 보낼 수 없어요.',
  },
  not_a_pdf: {
    status: 415,
    en: 'The file is not a PDF, or it is incomplete.',
    ko: 'PDF 파일이 아니거나 일부만 저장된 파일이에요.',
  },
  hometax_fields_missing: {
    status: 409,
    en: 'Hometax needs the registration number, name and representative of {name}. Fill them in first.',
    ko: '홈택스에는 {name}의 사업자등록번호, 상호, 대표자가 꼭 필요해요. 먼저 입력해 주세요.',
  },
} satisfies ProblemTable;
