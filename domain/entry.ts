import { z } from 'zod';
import { idSchema } from './api';
import { pastDateSchema } from './dates';
import { toldApartSchema } from './duplicates';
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
import { MAX_REMARK_LENGTH } from './receiptMessages';
import { freeText, optionalText, requiredText } from './text';
import { MAX_QUANTITY } from './typed';

export const MAX_LINES = 200;
/** The item name of a line whose handwriting cannot be read. */
export const UNREADABLE_ITEM = '판독 불가';

const entryLineSchema = z.object({
  itemName: requiredText(100),
  quantity: z.number().min(-MAX_QUANTITY, 'out_of_range').max(MAX_QUANTITY, 'out_of_range').nullish(),
  unit: optionalText(20),
  unitPrice: wonSchema.nullish(),
  amount: wonSchema,
});

/** Made by the sender. The same one again, while nothing else has changed the receipt, returns it as it was saved. */
const saveId = idSchema.optional();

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
  distinctFrom: toldApartSchema.shape.distinctFrom.optional(),
  /** The receipt's `paperId` when the typing began. The entry is refused if the paper was split or joined since. */
  paperId: idSchema.nullish(),
  /** Words for the owner, if this settles her complaint. */
  answer: freeText(MAX_REMARK_LENGTH).optional(),
  saveId,
  version: z.int32().optional(),
});
export type Entry = z.infer<typeof entrySchema>;

/** `restId` is the second receipt's id, for a sender who wants to open it before the reply. */
export const splitSchema = entrySchema.extend({ restId: idSchema.optional() });
export type Split = z.infer<typeof splitSchema>;

/** Ends a review and leaves the entry as it is. */
export const settlementSchema = entrySchema.pick({ answer: true, distinctFrom: true, saveId: true, version: true });
export type Settlement = z.infer<typeof settlementSchema>;

export const rejectionSchema = z.object({
  rejectReason: requiredText(300),
  duplicate: z.boolean().optional(),
  /** A counted or waiting receipt of the same shop. Left out, a duplicate takes the one that it resembles. */
  duplicateOf: idSchema.nullish(),
  saveId,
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
    lines: entry.lines.map(({ itemName, quantity = null, unit = null, unitPrice = null, amount }, index) => ({
      itemName,
      quantity,
      unit,
      unitPrice: vatIncluded && unitPrice !== null ? withoutVat(unitPrice) : unitPrice,
      amount: netAmounts[index]!,
      printedUnitPrice: vatIncluded ? unitPrice : null,
      printedAmount: vatIncluded ? amount : null,
    })),
  };
}
