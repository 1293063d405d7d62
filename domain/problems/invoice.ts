import type { ProblemTable } from './problem';

export const invoiceProblems = {} satisfies ProblemTable;
