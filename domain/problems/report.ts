import type { ProblemTable } from './problem';

export const reportProblems = {} satisfies ProblemTable;
