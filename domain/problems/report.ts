import type { ProblemTable } from './problem';

export const reportProblems = {
  period_reversed: {
    status: 400,
    en: 'The period ends before it starts.',
    ko: '종료일이 시작일보다 빨라요.',
  },
} satisfies ProblemTable;
