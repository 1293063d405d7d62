import { newPasswordSchema } from '@flower/domain/accounts';
import { emailSchema } from '@flower/domain/text';
import { z } from 'zod';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  IMAP_URL: z.url({ protocol: /^imaps?$/ }).optional(),
  OPERATOR_EMAIL: emailSchema.optional(),
  OPERATOR_PASSWORD: newPasswordSchema.optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(12_000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** A reason not to start that whoever runs the server can act on. It is printed without a stack. */
export class StartError extends Error {}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!result.success) throw new StartError(z.prettifyError(result.error));
  return result.data;
}
