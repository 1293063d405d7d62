import { newPasswordSchema } from '@flower/domain/accounts';
import { POLICY_VERSION } from '@flower/domain/policies';
import { describeFieldError } from '@flower/domain/problems';
import { emailSchema } from '@flower/domain/text';
import { z } from 'zod';

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function address(protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> {
  return z.url({ protocol, error: `must be an address such as ${example}` }).optional();
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);

const SENDER = /^\s*([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)\s*$/;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export const isLoopback = (url: string): boolean => LOOPBACK.test(new URL(url).hostname);

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://flowers.example.com'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .refine(
      (list) => list.every((item) => proxySchema.safeParse(item).success),
      'must list the addresses of your proxies, such as loopback or 10.0.0.5,10.1.0.0/16',
    )
    .optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/database'),
  DATABASE_CONNECTIONS: wholeNumber(2, 500).default(10),
  S3_ENDPOINT: address(/^https?$/, 'https://files.example.com'),
  S3_BUCKET: z
    .string()
    .regex(/^[a-z0-9][a-z0-9.-]{1,61}[a-z0-9]$/, 'must be 3 to 63 lower-case letters, digits, dots and hyphens')
    .optional(),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z
    .string()
    .regex(SENDER, 'must be an address such as care@example.com or "Care team <care@example.com>"')
    .optional(),
  MAIL_PER_MINUTE: wholeNumber(1, 1_000_000).optional(),
  IMAP_URL: address(/^imaps?$/, 'imaps://user:password@mail.example.com'),
  MONTHLY_FORMS: z.enum(['on', 'off'], 'must be on or off').default('on'),
  READER_MODELS: z.string().optional(),
  MODEL_HUB_URL: address(/^https?$/, 'https://mirror.example.com').default('https://huggingface.co'),
  SERVICE_NAME: z.string().optional(),
  SERVICE_CONTACT: z.string().optional(),
  PRIVACY_OFFICER: z.string().optional(),
  PRIVACY_PROCESSORS: z.string().optional(),
  POLICY_DIR: z.string().optional(),
  POLICY_VERSION: z.string().max(40, 'must be at most 40 characters').default(POLICY_VERSION),
  OPERATOR_EMAIL: emailSchema.optional(),
  OPERATOR_PASSWORD: newPasswordSchema.optional(),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(12_000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Settings that mean nothing without each other. */
const GROUPS: (keyof Settings)[][] = [
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'],
  ['OPERATOR_EMAIL', 'OPERATOR_PASSWORD'],
];

/** A reason not to start that whoever runs the server can act on. It is printed without a stack. */
export class StartError extends Error {}

function describeIssue({ path, code, message }: z.core.$ZodIssue): string {
  const name = String(path[0]);
  return message.startsWith('must ')
    ? `${name} ${message}.`
    : `${name}: ${describeFieldError({ type: code, message }, 'en')}`;
}

/** Names every fault at once, and never repeats a value, which may hold a password. An empty variable is unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  const faults = new Set(result.error?.issues.map(describeIssue));
  for (const group of GROUPS) {
    const given = group.find((name) => env[name]);
    if (given) for (const name of group) if (!env[name]) faults.add(`${name} must be set, because ${given} is.`);
  }
  // Only a listener on this machine, such as a test's, can be expected to take mail from a made-up sender.
  const { SMTP_URL = '', MAIL_FROM } = env;
  if (!MAIL_FROM && URL.canParse(SMTP_URL) && !isLoopback(SMTP_URL)) {
    faults.add('MAIL_FROM must be set, because SMTP_URL names another machine.');
  }
  if (!result.success || faults.size > 0) throw new StartError([...faults].join('\n'));
  return result.data;
}
