import { z } from 'zod';
import { idSchema } from './api';
import { dateSchema, seoulDate, type Period } from './dates';
import { FIRST_YEAR, monthsPeriod, wholeMonths } from './periods';
import type { Language } from './problems';

const REVERSED = { error: 'period_reversed', path: ['to'] };
const isInOrder = ({ from, to }: Partial<Period>): boolean => !from || !to || from <= to;

/** Its period is a `year`, or `from` and `to`, or with neither every year. */
export const exportQuerySchema = z
  .object({
    year: z.coerce.number().int().min(FIRST_YEAR).max(2099).optional(),
    half: z.enum(['1', '2']).optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    /** `zip` adds the invoice PDFs, the stamped forms and the photos. */
    format: z.enum(['xlsx', 'zip']).default('xlsx'),
  })
  .refine(({ year, half }) => year || !half, { error: 'required', path: ['year'] })
  .refine(({ from, to }) => from || !to, { error: 'required', path: ['from'] })
  .refine(({ from, to }) => to || !from, { error: 'required', path: ['to'] })
  .refine(({ year, from }) => !(year && from), { error: 'bad_value', path: ['year'] })
  .refine(isInOrder, REVERSED);
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const EVERY_YEAR = monthsPeriod(`${FIRST_YEAR}-01`, 1200);

/** Undefined for every year. */
export function exportPeriod({ year, half, from, to }: Omit<ExportQuery, 'format'>): Period | undefined {
  if (year) return monthsPeriod(`${year}-${half === '2' ? '07' : '01'}`, half ? 6 : 12);
  return from && to ? { from, to } : undefined;
}

const NAMES = {
  ko: { stem: '매입자료', all: '전체', halves: ['상반기', '하반기'], quarters: ['1분기', '2분기', '3분기', '4분기'] },
  en: { stem: 'purchases', all: 'all-years', halves: ['H1', 'H2'], quarters: ['Q1', 'Q2', 'Q3', 'Q4'] },
};

const compact = (date: string): string => date.replaceAll('-', '');

function periodName(period: Period, language: Language): string {
  const months = wholeMonths(period);
  const [year, monthIndex] = [period.from.slice(0, 4), Number(period.from.slice(5, 7)) - 1];
  if (months === 1) return period.from.slice(0, 7);
  if (months === 3 && monthIndex % 3 === 0) return `${year}_${NAMES[language].quarters[monthIndex / 3]}`;
  if (months === 6 && monthIndex % 6 === 0) return `${year}_${NAMES[language].halves[monthIndex / 6]}`;
  return months === 12 && monthIndex === 0 ? year : `${compact(period.from)}-${compact(period.to)}`;
}

/** Ends with today's date, so that a new export never takes the place of an earlier day's. */
export function exportFileName(query: ExportQuery, language: Language): string {
  const { stem, all } = NAMES[language];
  const period = exportPeriod(query);
  return `${stem}_${period ? periodName(period, language) : all}_${compact(seoulDate())}.${query.format}`;
}

/** A zip is streamed, so only its closing comment can tell the app that the server's store had lost some of its files. */
export const lostFilesComment = (count: number): string => (count > 0 ? `Missing files: ${count}` : '');
/** So many bytes from a zip's end hold that comment. */
export const ZIP_TAIL_BYTES = 32;

export function lostFileCount(zipTail: Uint8Array): number {
  return Number(/Missing files: (\d+)$/.exec(String.fromCharCode(...zipTail))?.[1] ?? 0);
}

export const MAILINGS_A_DAY = 5;

/**
 * What became of a workbook e-mailed to the accountant. `accepted` is by a mail server, and may still turn `bounced`.
 * `failed` was given up through no fault of the address. `withdrawn` was still waiting when she changed the address.
 */
export const MAILING_STATUSES = ['waiting', 'accepted', 'bounced', 'failed', 'withdrawn'] as const;
export type MailingStatus = (typeof MAILING_STATUSES)[number];

/** The device makes the id, so a repeat sends nothing more. */
export const newMailingSchema = z
  .object({ id: idSchema, from: dateSchema, to: dateSchema })
  .refine(isInOrder, REVERSED);
export type NewMailing = z.infer<typeof newMailingSchema>;

export const mailingSchema = z.object({
  id: z.string(),
  from: z.string(),
  to: z.string(),
  recipient: z.string(),
  status: z.enum(MAILING_STATUSES),
  createdAt: z.string(),
});
export type Mailing = z.infer<typeof mailingSchema>;

export const mailingsSchema = z.object({ items: z.array(mailingSchema), leftToday: z.number(), canMail: z.boolean() });
export type Mailings = z.infer<typeof mailingsSchema>;

/** The most rows of one sheet that Excel opens. */
export const MAX_SHEET_ROWS = 1_048_576;
