import type { ProblemTable } from './problem';

export const chatProblems = {} satisfies ProblemTable;
