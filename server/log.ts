import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

interface ErrorFacts {
  type: string;
  message: string;
  code?: string;
  stack?: string;
  cause?: ErrorFacts;
}

/** PostgreSQL quotes the offending value in its "data exception" messages, and so does a JSON parser. */
function safeMessage(error: NodeJS.ErrnoException): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query.slice(0, 500)}`;
  if (/^22\w{3}$/.test(error.code ?? '') || error instanceof SyntaxError) return 'A value was not valid';
  return error.message;
}

/** What may be logged of an error. Database errors carry their parameters and rows: tokens, hashes and chat text. */
export function errorFacts(error: unknown): ErrorFacts {
  if (!(error instanceof Error)) return { type: typeof error, message: 'Not an error object' };
  const frames = error.stack?.replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: safeMessage(error),
    code: (error as NodeJS.ErrnoException).code,
    stack: frames?.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause === undefined ? undefined : errorFacts(error.cause),
  };
}

/** One JSON object a line. */
export function createLog(level: string, destination: DestinationStream = process.stdout): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: errorFacts, req: ({ method }) => ({ method }), res: ({ statusCode }) => ({ statusCode }) },
      hooks: {
        // Pino and Fastify would repeat the error's own message as the line's.
        logMethod(args, write) {
          const [first, message] = args as unknown[];
          const fields = (first instanceof Error ? { err: first } : first) as { err?: Error } | undefined;
          const repeats = fields?.err && (message === undefined || message === fields.err.message);
          write.apply(this, repeats ? [fields, 'failed'] : args);
        },
      },
    },
    destination,
  );
}
