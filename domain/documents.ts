import { z } from 'zod';
import { idSchema } from './api';
import { monthSchema } from './dates';
import type { InvoiceStatus } from './invoices';
import { taxTypeSchema, type TaxType } from './money';

/** The legal name of the document for each kind of goods. */
export const FORM_TITLES: Record<TaxType, string> = { exempt: '계산서', taxable: '세금계산서' };

export const HOMETAX_ROWS_PER_FILE = 100;

export const hometaxQuerySchema = z.object({ yearMonth: monthSchema, wholesalerId: idSchema });
export type HometaxQuery = z.infer<typeof hometaxQuerySchema>;

export const hometaxFileQuerySchema = hometaxQuerySchema.extend({
  taxType: taxTypeSchema,
  part: z.coerce.number().int().min(1).max(100_000).default(1),
});
export type HometaxFileQuery = z.infer<typeof hometaxFileQuerySchema>;

export const HOMETAX_MANDATORY_FIELDS = ['bizRegNo', 'name', 'representative'] as const;

export const hometaxPlanSchema = z.object({
  /** No new file can be downloaded until this is empty. */
  missing: z.array(
    z.object({
      party: z.enum(['wholesaler', 'shop']),
      id: z.string(),
      name: z.string(),
      fields: z.array(z.enum(HOMETAX_MANDATORY_FIELDS)),
    }),
  ),
  /** Corrections and cancellations are in no file: they go in a request, and are keyed into Hometax one by one. */
  revisedCount: z.number(),
  /** Totals of 0 or less, which nobody is asked to issue. */
  heldCount: z.number(),
  /** Receipts on the open invoices that their owner has questioned, or that may be counted twice. */
  underReviewCount: z.number(),
  /** Invoices about to go out whose VAT is `vatDrift` won off a tenth of the supply. */
  drifting: z.array(
    z.object({ invoiceId: z.string(), shopName: z.string(), wholesalerName: z.string(), vatDrift: z.number() }),
  ),
  files: z.array(
    z.object({
      name: z.string(),
      url: z.string(),
      taxType: taxTypeSchema,
      part: z.number(),
      rowCount: z.number(),
      totalAmount: z.number(),
      /** When it first left, since when its rows are fixed. */
      takenAt: z.string().nullable(),
    }),
  ),
});
export type HometaxPlan = z.infer<typeof hometaxPlanSchema>;

/** At four bytes a character, this leaves room for the rest of a name within a file system's 255. */
const MAX_NAME_PART = 40;

/** A person's text as part of a file name that every system accepts. */
export function fileNamePart(text: string, length = MAX_NAME_PART): string {
  const safe = text.normalize('NFC').replace(/[\s\p{Cc}\p{Cf}\\/:*?"<>|%#]+/gu, ' ');
  return (
    [...safe]
      .slice(0, length)
      .join('')
      .replace(/^[ .]+|[ .]+$/g, '') || '_'
  );
}

interface NamedInvoice {
  yearMonth: string;
  wholesalerName: string;
  taxType: TaxType;
  revision: number;
  /** Both may be left out of one that is closed. */
  status?: InvoiceStatus;
  closedAt?: string | null;
}

/**
 * Such as `2026-05_장미상회_계산서.pdf`. What is neither issued nor a first form to stamp says so. Give `shopName` for a
 * reader who handles many shops.
 */
export function invoiceFileName(invoice: NamedInvoice, shopName?: string): string {
  const { yearMonth, wholesalerName, taxType, revision, status, closedAt } = invoice;
  const names = shopName ? [wholesalerName, shopName] : [wholesalerName];
  const parts = [
    yearMonth,
    ...names.map((name) => fileNamePart(name, MAX_NAME_PART / names.length)),
    FORM_TITLES[taxType],
    revision > 1 && `수정${revision - 1}`,
    closedAt === null && (revision > 1 || status === 'requested') && '발행전',
  ];
  return `${parts.filter(Boolean).join('_')}.pdf`;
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
