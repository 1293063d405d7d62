import type { ProblemTable } from './problem';

export const reportProblems = {
  period_reversed: {
    status: 400,
    en: 'The period ends before it starts.',
    ko: '종료일이 시작일보다 빨라요.',
  },
  no_accountant: {
    status: 409,
    en: 'Add your accountant’s e-mail address first.',
    ko: '세무사 이메일을 먼저 등록해 주세요.',
  },
  mailing_waiting: {
    status: 409,
    en: 'This period’s spreadsheet is already waiting to be sent.',
    ko: '이 기간의 자료는 이미 발송을 기다리고 있어요.',
  },
  workbook_too_long: {
    status: 400,
    en: 'This period has more rows than Excel can open. Choose a shorter period.',
    ko: '이 기간은 자료가 너무 많아 엑셀에서 열 수 없어요. 기간을 더 짧게 골라 주세요.',
  },
  too_many_mailings: {
    status: 429,
    en: 'You can e-mail it {limit} times a day. Try again tomorrow, or download it.',
    ko: '이메일은 하루에 {limit}번까지 보낼 수 있어요. 내일 다시 보내거나 파일로 받아 주세요.',
  },
  same_item: { status: 409, en: 'These are one item already.', ko: '이미 같은 품목이에요.' },
  item_merged: {
    status: 409,
    en: 'This item has been merged into “{name}”. Undo that first.',
    ko: '이미 ‘{name}’ 품목에 합쳐졌어요. 먼저 되돌려 주세요.',
  },
  item_listed: {
    status: 409,
    en: '“{name}” is a standard item. Merge the other one into it.',
    ko: '‘{name}’ 품목은 기본 품목이에요. 다른 품목을 이쪽으로 합쳐 주세요.',
  },
} satisfies ProblemTable;
