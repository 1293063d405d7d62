import { z } from 'zod';
import { idSchema } from './api';
import { monthSchema } from './dates';
import { taxTypeSchema, type TaxType } from './money';

/** The legal name of the document for each kind of goods. */
export const FORM_TITLES: Record<TaxType, string> = { exempt: '계산서', taxable: '세금계산서' };

export const HOMETAX_ROWS_PER_FILE = 100;

export const hometaxQuerySchema = z.object({ yearMonth: monthSchema, wholesalerId: idSchema });
export type HometaxQuery = z.infer<typeof hometaxQuerySchema>;

export const hometaxFileQuerySchema = hometaxQuerySchema.extend({
  taxType: taxTypeSchema,
  part: z.coerce.number().int().min(1).default(1),
});

export const HOMETAX_MANDATORY_FIELDS = ['bizRegNo', 'name', 'representative'] as const;

export const hometaxPlanSchema = z.object({
  /** No file can be downloaded until this is empty. */
  missing: z.array(
    z.object({
      party: z.enum(['wholesaler', 'shop']),
      id: z.string(),
      name: z.string(),
      fields: z.array(z.enum(HOMETAX_MANDATORY_FIELDS)),
    }),
  ),
  /** Revised invoices are in no file: the wholesaler corrects them on Hometax one by one. */
  revisedCount: z.number(),
  files: z.array(
    z.object({
      name: z.string(),
      url: z.string(),
      taxType: taxTypeSchema,
      part: z.number(),
      rowCount: z.number(),
      totalAmount: z.number(),
    }),
  ),
});
export type HometaxPlan = z.infer<typeof hometaxPlanSchema>;

/** At four bytes a character, this leaves room for the rest of a name within a file system's 255. */
const MAX_NAME_PART = 40;

/** A person's text as part of a file name that every system accepts. */
export function fileNamePart(text: string): string {
  const safe = text.normalize('NFC').replace(/[\s\p{Cc}\p{Cf}\\/:*?"<>|%#]+/gu, ' ');
  return (
    [...safe]
      .slice(0, MAX_NAME_PART)
      .join('')
      .replace(/^[ .]+|[ .]+$/g, '') || '_'
  );
}

interface NamedInvoice {
  yearMonth: string;
  wholesalerName: string;
  taxType: TaxType;
  revision: number;
}

/** Such as `2026-05_장미상회_계산서.pdf`. */
export function invoiceFileName({ yearMonth, wholesalerName, taxType, revision }: NamedInvoice): string {
  const revised = revision > 1 ? `_수정${revision - 1}` : '';
  return `${yearMonth}_${fileNamePart(wholesalerName)}_${FORM_TITLES[taxType]}${revised}.pdf`;
}

/** Numbers the repeats, counting as a file system that ignores letter case would. */
export function distinctFileNames(names: readonly string[]): string[] {
  const taken = new Set<string>();
  return names.map((name) => {
    let candidate = name;
    for (let copy = 2; taken.has(candidate.toLowerCase()); copy++)
      candidate = name.replace(/(\.\w+)?$/, ` (${copy})$1`);
    taken.add(candidate.toLowerCase());
    return candidate;
  });
}
