import type { ProblemTable } from './problem';

export const scanProblems = {} satisfies ProblemTable;
