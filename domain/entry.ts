import { z } from 'zod';
import { idSchema } from './api';
import { pastDateSchema } from './dates';
import {
  amountsFromSupply,
  amountsFromTotal,
  groupDigits,
  linesWithoutVat,
  sum,
  taxTypeSchema,
  withoutVat,
  wonSchema,
  type Amounts,
} from './money';
import { Refusal } from './problems';
import { EVIDENCE_KINDS, type ReceiptLine } from './receipts';
import { requiredText } from './text';
import { MAX_QUANTITY } from './typed';

export const MAX_LINES = 200;
/** The item name of a line whose handwriting cannot be read. */
export const UNREADABLE_ITEM = '판독 불가';

const entryLineSchema = z.object({
  itemName: requiredText(100),
  quantity: z.number().min(-MAX_QUANTITY, 'out_of_range').max(MAX_QUANTITY, 'out_of_range').nullish(),
  unitPrice: wonSchema.nullish(),
  amount: wonSchema,
});

export const entrySchema = z.object({
  wholesalerId: idSchema,
  purchaseDate: pastDateSchema,
  taxType: taxTypeSchema,
  supplyAmount: wonSchema.optional(),
  /** With `totalAmount`, in place of `supplyAmount`: the lines are typed as printed, VAT and all. */
  vatIncluded: z.boolean().optional(),
  totalAmount: wonSchema.optional(),
  evidence: z.enum(EVIDENCE_KINDS).optional(),
  lines: z.array(entryLineSchema).min(1, 'required').max(MAX_LINES, 'out_of_range'),
  /** When given, the entry is refused if it probably duplicates a saved receipt other than these. */
  distinctFrom: z.array(idSchema).max(200).optional(),
  version: z.int32().optional(),
});
export type Entry = z.infer<typeof entrySchema>;

export const rejectionSchema = z.object({
  rejectReason: requiredText(300),
  duplicate: z.boolean().optional(),
  version: z.int32().optional(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export interface PricedEntry extends Amounts {
  lines: Omit<ReceiptLine, 'id' | 'receiptId'>[];
}

export function mismatch(linesTotal: number, stated: number, field?: string): Refusal {
  const params = { lines: groupDigits(linesTotal), expected: groupDigits(stated) };
  return new Refusal('lines_mismatch', { field, params });
}

/** Turns what the operator typed into the amounts that are stored, or throws the refusal that blocks Save. */
export function priceEntry(
  entry: Pick<Entry, 'taxType' | 'supplyAmount' | 'vatIncluded' | 'totalAmount' | 'lines'>,
): PricedEntry {
  const { taxType, vatIncluded } = entry;
  if (vatIncluded && taxType === 'exempt') throw new Refusal('vat_on_exempt', { field: 'vatIncluded' });
  const field = vatIncluded ? 'totalAmount' : 'supplyAmount';
  const stated = entry[field];
  if (stated === undefined) throw new Refusal('required', { field });

  const typed = entry.lines.map((line) => line.amount);
  if (sum(typed) !== stated) throw mismatch(sum(typed), stated, field);

  const netAmounts = vatIncluded ? linesWithoutVat(typed) : typed;
  return {
    ...(vatIncluded ? amountsFromTotal(stated) : amountsFromSupply(stated, taxType)),
    lines: entry.lines.map(({ itemName, quantity = null, unitPrice = null, amount }, index) => ({
      itemName,
      quantity,
      unitPrice: vatIncluded && unitPrice !== null ? withoutVat(unitPrice) : unitPrice,
      amount: netAmounts[index]!,
      printedUnitPrice: vatIncluded ? unitPrice : null,
      printedAmount: vatIncluded ? amount : null,
    })),
  };
}
