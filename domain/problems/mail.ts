import type { ProblemTable } from './problem';

export const mailProblems = {
  mail_not_set_up: {
    status: 409,
    en: 'E-mail cannot be sent because no mail server is set up (SMTP_URL).',
    ko: '메일 서버(SMTP_URL)가 설정되지 않아 이메일을 보낼 수 없어요.',
  },
  email_before_issue: {
    status: 409,
    en: 'Mark the invoice issued before e-mailing it.',
    ko: '발행 완료로 표시한 뒤에 이메일을 보낼 수 있어요.',
  },
  email_self_issue: {
    status: 409,
    en: 'A self-issue invoice is not e-mailed. The owner downloads its form.',
    ko: '직접 발행 계산서는 이메일로 보내지 않아요. 사장님이 양식을 내려받아요.',
  },
  email_orphaned: {
    status: 409,
    en: "The shop's account was deleted, so there is no address to send to.",
    ko: '탈퇴한 꽃집이라 보낼 주소가 없어요.',
  },
  not_a_pdf: {
    status: 415,
    en: 'The file is not a PDF, or it is incomplete.',
    ko: 'PDF 파일이 아니거나 일부만 저장된 파일이에요.',
  },
  pdf_orphaned: {
    status: 409,
    en: "The shop's account was deleted, so this record can no longer change.",
    ko: '탈퇴한 꽃집의 보관 기록이라 바꿀 수 없어요.',
  },
  hometax_fields_missing: {
    status: 409,
    en: 'Hometax needs the registration number, name and representative of {name}. Fill them in first.',
    ko: '홈택스에는 {name}의 사업자등록번호, 상호, 대표자가 꼭 필요해요. 먼저 입력해 주세요.',
  },
} satisfies ProblemTable;
