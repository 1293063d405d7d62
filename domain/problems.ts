import { accountProblems } from './problems/account';
import { chatProblems } from './problems/chat';
import { commonProblems } from './problems/common';
import { hometaxListProblems } from './problems/hometaxList';
import { invoiceProblems } from './problems/invoice';
import { mailProblems } from './problems/mail';
import { mediaProblems } from './problems/media';
import type { Language } from './problems/problem';
import { receiptProblems } from './problems/receipt';
import { reportProblems } from './problems/report';
import { scanProblems } from './problems/scan';
import { shopProblems } from './problems/shop';
import { wholesalerProblems } from './problems/wholesaler';

export { LANGUAGES, type Language } from './problems/problem';

/** Every error code of the API. A zod check gives one of these codes as its message. */
export const PROBLEMS = {
  ...commonProblems,
  ...accountProblems,
  ...shopProblems,
  ...mediaProblems,
  ...receiptProblems,
  ...wholesalerProblems,
  ...invoiceProblems,
  ...hometaxListProblems,
  ...mailProblems,
  ...reportProblems,
  ...chatProblems,
  ...scanProblems,
};

export type ProblemCode = keyof typeof PROBLEMS;
export type ProblemParams = Record<string, string | number>;

export function describeProblem(code: ProblemCode, language: Language, params: ProblemParams = {}): string {
  return PROBLEMS[code][language].replace(/\{(\w+)\}/g, (_, name: string) => String(params[name] ?? ''));
}

const isProblemCode = (text: string): text is ProblemCode => Object.hasOwn(PROBLEMS, text);

/** Words for a failed zod check, given its issue code (`type`) and message, as forms and the server report them. */
export function describeFieldError(error: { type?: string; message?: string }, language: Language): string {
  const message = error.message ?? '';
  if (isProblemCode(message)) return describeProblem(message, language);
  const outOfRange = error.type === 'too_big' || error.type === 'too_small';
  return describeProblem(outOfRange ? 'out_of_range' : 'bad_value', language);
}

/** A request that a rule turns down. The server answers it with the problem's status, code and wording. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    /** `field` names the input that the message belongs beside. */
    readonly detail: { params?: ProblemParams; field?: string } = {},
  ) {
    super(describeProblem(code, 'en', detail.params));
  }
}
