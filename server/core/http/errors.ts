import type { ErrorBody } from '@flower/domain/api';
import {
  describeFieldError,
  describeProblem,
  PROBLEMS,
  Refusal,
  type Language,
  type ProblemCode,
} from '@flower/domain/problems';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { outageCode } from '../../outage';

const RETRY_AFTER_SECONDS = 5;
const MAX_FIELD_ERRORS = 50;
const CODE_BY_STATUS: Record<number, ProblemCode> = {
  404: 'not_found',
  406: 'wrong_content_type',
  413: 'too_large',
  415: 'wrong_content_type',
};

/** Names a request for the log. Its real address could hold a search or a code. */
export function routeOf(request: FastifyRequest): string {
  return `${request.method} ${request.routeOptions.url ?? '(no route)'}`;
}

export function languageOf(request: Pick<FastifyRequest, 'headers'>): Language {
  return request.headers['accept-language']?.toLowerCase().startsWith('ko') ? 'ko' : 'en';
}

export function refusalBody({ code, detail: { params, field } }: Refusal, language: Language): ErrorBody {
  const message = describeProblem(code, language, params);
  return { code, message, fields: field ? { [field]: message } : undefined };
}

/** The body for input that failed its schema. Its message repeats the first field's. */
export function invalidBody(issues: { path: string; type: string; message?: string }[], language: Language): ErrorBody {
  const worded = issues
    .slice(0, MAX_FIELD_ERRORS)
    .map((issue) => [issue.path, describeFieldError(issue, language)] as const);
  const message = worded[0]?.[1] ?? describeProblem('invalid', language);
  return { code: 'invalid', message, fields: Object.fromEntries(worded.reverse()) };
}

export function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  return new Refusal(CODE_BY_STATUS[status] ?? (status < 500 ? 'bad_request' : (outageCode(error) ?? 'server_error')));
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const language = languageOf(request);
  reply.type('application/json').removeHeader('content-disposition').header('cache-control', 'no-store');
  if ('validation' in error && error.validation) {
    const issues = error.validation.map(({ instancePath, keyword, message }) => ({
      path: instancePath.slice(1).replaceAll('/', '.'),
      type: keyword,
      message,
    }));
    return void reply.code(400).send(invalidBody(issues, language));
  }
  const refusal = asRefusal(error);
  const { status } = PROBLEMS[refusal.code];
  if (status >= 500) request.log.error({ err: error, route: routeOf(request) }, 'request failed');
  if (status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply.code(status).send(refusalBody(refusal, language));
}
