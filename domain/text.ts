import { z } from 'zod';

/** NUL and unpaired surrogates, neither of which PostgreSQL can store. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text as it is stored: composed (NFC) and trimmed. It may be empty. */
export function freeText(max: number): z.ZodString {
  return z
    .string('required')
    .normalize('NFC')
    .trim()
    .max(max, 'too_long')
    .refine((value) => !UNSTORABLE.test(value), 'bad_characters');
}

/** One line of text: each run of white space or control characters becomes a space. */
export const oneLine = (max: number): z.ZodString =>
  freeText(max).overwrite((value) => value.replace(/[\s\p{Cc}]+/gu, ' ').trim());

export function requiredText(max: number): z.ZodString {
  return oneLine(max).min(1, 'required');
}

/** Left out it stays undefined, so that a patch leaves the field alone; blank becomes null. */
export function optionalText(max: number): z.ZodOptional<z.ZodNullable<z.ZodType<string | null, string>>> {
  return oneLine(max)
    .transform((value) => value || null)
    .nullish();
}

export const emailSchema = z
  .string('required')
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, { error: 'required', abort: true })
  .max(254, { error: 'too_long', abort: true })
  .regex(z.regexes.email, 'bad_email');

/** What two spellings of one name share, whatever their spacing, letter case or Unicode form. */
export function matchKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}
