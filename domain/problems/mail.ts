import type { ProblemTable } from './problem';

export const mailProblems = {} satisfies ProblemTable;
