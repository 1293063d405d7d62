import { scanApplicationSchema, scanPatchSchema } from '@flower/domain/scans';
import { z } from 'zod';

/** A count as people type it, such as `1,200` or `300장`. Anything else becomes NaN, which the rule refuses. */
const typedCount = z.string().transform((typed) => {
  const digits = typed.normalize('NFKC').replace(/[,\s]|장$/g, '');
  if (!digits) return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
});

export const applicationFormSchema = scanApplicationSchema.extend({
  estCount: typedCount.transform((count) => count ?? NaN).pipe(scanApplicationSchema.shape.estCount),
});

export const batchFormSchema = scanPatchSchema.omit({ status: true }).extend({
  receivedCount: typedCount.pipe(scanPatchSchema.shape.receivedCount.unwrap()),
});
