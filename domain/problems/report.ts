import type { ProblemTable } from './problem';

export const reportProblems = {
  period_reversed: {
    status: 400,
    en: 'The period ends before it starts.',
    ko: '종료일이 시작일보다 빨라요.',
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
