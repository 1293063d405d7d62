import { z } from 'zod';
import { wholesalerPatchSchema } from './wholesalers';

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 5000;

export const importQuerySchema = z.object({
  /** Says what would happen, and changes nothing. */
  preview: z.stringbool().optional(),
  /** From a preview: the import is refused if it would now do anything else. */
  previewKey: z.string().max(100).optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

export const IMPORT_OUTCOMES = ['changed', 'skipped', 'added'] as const;

const skipReasonSchema = z.enum(['merged', 'header', 'total', 'note', 'second_contact']);
export type SkipReason = z.infer<typeof skipReasonSchema>;

const valueSchema = z.union([z.string(), z.boolean()]);
const fieldChangeSchema = z.object({
  field: wholesalerPatchSchema.keyof(),
  from: valueSchema.nullable(),
  to: valueSchema,
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const importedRowSchema = z.object({
  /** Empty unless the file has several. */
  sheet: z.string(),
  row: z.number(),
  /** The wholesaler's name before the import, or the text of a row that is no wholesaler. */
  name: z.string(),
  outcome: z.enum(IMPORT_OUTCOMES),
  changes: z.array(fieldChangeSchema).optional(),
  /** E-mail addresses after the first, which are not stored. */
  leftOut: z.array(z.string()).optional(),
  reason: skipReasonSchema.optional(),
  /** The wholesaler that this one was merged into. */
  keptName: z.string().optional(),
});
export type ImportedRow = z.infer<typeof importedRowSchema>;

export const importResultSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** Rows left out because they name a wholesaler that was merged into another. */
  merged: z.number(),
  /** Headers that name no field. */
  ignoredColumns: z.array(z.string()),
  /** Each row that adds, changes or is skipped. */
  rows: z.array(importedRowSchema),
  previewKey: z.string(),
  applied: z.boolean(),
});
export type ImportResult = z.infer<typeof importResultSchema>;
