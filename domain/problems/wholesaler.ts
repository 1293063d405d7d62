import type { ProblemTable } from './problem';

export const wholesalerProblems = {
  unknown_wholesaler: { status: 400, en: 'This wholesaler does not exist.', ko: '등록되지 않은 도매상이에요.' },
  partner_needs_biz_reg_no: {
    status: 400,
    en: 'A partner needs a registration number.',
    ko: '제휴 도매상은 사업자등록번호가 필요해요.',
  },
} satisfies ProblemTable;
