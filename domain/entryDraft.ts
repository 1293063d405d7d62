import { z } from 'zod';
import { seoulDate, shiftDate } from './dates';
import { entrySchema, priceEntry, type Entry } from './entry';
import {
  amountsFromSupply,
  amountsFromTotal,
  groupDigits,
  roundWon,
  sum,
  taxTypeSchema,
  type Amounts,
  type TaxType,
} from './money';
import type { Reading, ReadLine } from './reading/reading';
import { EVIDENCE_KINDS, isCounted, type ReceiptDetail, type ReceiptLine } from './receipts';
import { readAmount, readDate, readQuantity, readUnit, roundQuantity } from './typed';
import { isUndated } from './undated';

// An entry as the operator types it, every figure still text, and its way to and from the API's entry.

const draftLineSchema = z.object({
  itemName: z.string(),
  quantity: z.string(),
  unitPrice: z.string(),
  amount: z.string(),
  /** Its cells as they were when a saved receipt was opened. */
  saved: z.array(z.string()).optional(),
  /** The row of a machine's reading that filled it in. */
  read: z.custom<ReadLine & { row: number }>().optional(),
});
export type DraftLine = z.infer<typeof draftLineSchema>;

export const COLUMNS = ['itemName', 'quantity', 'unitPrice', 'amount'] as const;
export type Column = (typeof COLUMNS)[number];

/** A reading that has filled a draft in, with what the draft held before. */
interface DraftReading extends Omit<Reading, 'lines'> {
  given: { wholesalerId: string; purchaseDate: string; taxType: TaxType; vatIncluded: boolean };
}

const draftSchema = z.object({
  wholesalerId: z.string(),
  purchaseDate: z.string(),
  /** Settles the year of a date that is typed without one. */
  dateNear: z.string(),
  taxType: taxTypeSchema,
  /** The tax type is settled, so a wholesaler no longer presets it. */
  taxChosen: z.boolean().optional(),
  vatIncluded: z.boolean(),
  evidence: z.enum(EVIDENCE_KINDS),
  lines: z.array(draftLineSchema),
  /** The sum on the paper: the supply amount, or the total where prices include VAT. */
  stated: z.string(),
  /** The paper also has goods of the other tax type, which become a second receipt. */
  split: z.boolean(),
  /** The id that the second receipt was given when she first tried to split. */
  restId: z.string().optional(),
  /** The receipt's when the typing began: null if it was typed for a whole paper. */
  paperId: z.string().nullish(),
  reading: z.custom<DraftReading>().nullish(),
  /** Words for the owner, if the save settles her complaint. */
  answer: z.string().optional(),
  /** The keys of the questions to which she has said that it is right as it stands. */
  confirmed: z.array(z.string()).optional(),
});
export type EntryDraft = z.infer<typeof draftSchema>;

export const BLANK_LINE: DraftLine = { itemName: '', quantity: '', unitPrice: '', amount: '' };

export function isBlankLine({ itemName, quantity, unitPrice, amount }: DraftLine): boolean {
  return !(itemName + quantity + unitPrice + amount).trim();
}

export function isAsSaved(line: DraftLine): boolean {
  return COLUMNS.every((column, at) => line[column] === line.saved?.[at]);
}

export const FIGURE_READERS = { quantity: readQuantity, unitPrice: readAmount, amount: readAmount };
export type Figure = keyof typeof FIGURE_READERS;
export type LineFigures = Partial<Record<Figure, number>>;

/** Any two of the figures give the third. */
export function completeFigures({ quantity, unitPrice, amount }: LineFigures): LineFigures {
  if (amount === undefined) {
    const known = quantity !== undefined && unitPrice !== undefined;
    // Thousandths keep the product exact: 1.005 × 100 is 100.5, where floating point falls just short.
    return { quantity, unitPrice, amount: known ? roundWon((Math.round(quantity * 1000) * unitPrice) / 1000) : amount };
  }
  return {
    quantity: quantity ?? (unitPrice ? roundQuantity(amount / unitPrice) : undefined),
    unitPrice: unitPrice ?? (quantity ? roundWon(amount / quantity) : undefined),
    amount,
  };
}

export function lineFigures(line: DraftLine): LineFigures {
  return completeFigures({
    quantity: readQuantity(line.quantity),
    unitPrice: readAmount(line.unitPrice),
    amount: readAmount(line.amount),
  });
}

const includesVat = (draft: EntryDraft): boolean => draft.vatIncluded && draft.taxType === 'taxable';

export interface Tally extends Amounts {
  linesTotal: number;
  stated: number | undefined;
  vatIncluded: boolean;
}

/** The running figures of a draft. Until the paper's sum is typed, the amounts follow the lines. */
export function tallyDraft(draft: EntryDraft): Tally {
  const linesTotal = sum(draft.lines.map((line) => lineFigures(line).amount ?? 0));
  const stated = readAmount(draft.stated);
  const vatIncluded = includesVat(draft);
  const base = stated ?? linesTotal;
  const amounts = vatIncluded ? amountsFromTotal(base) : amountsFromSupply(base, draft.taxType);
  return { ...amounts, linesTotal, stated, vatIncluded };
}

type Path = PropertyKey[];

/** Reads a draft into an entry, with each fault on the field that holds it. Blank lines are left out. */
export const entryDraftSchema = draftSchema.transform((draft, context): Entry => {
  const faulty = new Set<string>();
  const fault = (path: Path, message: string): void => {
    if (!faulty.has(path.join())) context.addIssue({ code: 'custom', path, message });
    faulty.add(path.join());
  };
  const rows = draft.lines.flatMap((line, index) => (isBlankLine(line) ? [] : [{ line, index }]));
  const { linesTotal, stated, vatIncluded } = tallyDraft(draft);

  if (!draft.wholesalerId) fault(['wholesalerId'], 'required');
  if (rows.length === 0) fault(['lines', 0, 'itemName'], 'required');
  for (const { line, index } of rows) {
    for (const figure of ['quantity', 'unitPrice', 'amount'] as const) {
      if (!line[figure].trim() || FIGURE_READERS[figure](line[figure]) !== undefined) continue;
      fault(['lines', index, figure], figure === 'quantity' ? 'unclear_quantity' : 'unclear_amount');
    }
    if (lineFigures(line).amount === undefined) fault(['lines', index, 'amount'], 'required');
  }
  if (stated === undefined) fault(['stated'], draft.stated.trim() ? 'unclear_amount' : 'required');
  else if (stated !== linesTotal) fault(['stated'], 'lines_mismatch');

  const entry = entrySchema.safeParse({
    wholesalerId: draft.wholesalerId,
    purchaseDate: readDate(draft.purchaseDate, draft.dateNear),
    taxType: draft.taxType,
    evidence: draft.evidence,
    ...(vatIncluded ? { vatIncluded, totalAmount: stated } : { supplyAmount: stated }),
    lines: rows.map(({ line }) => ({ itemName: line.itemName, ...lineFigures(line) })),
  });
  for (const { path, message } of entry.error?.issues ?? []) {
    const [field, position, column = 'itemName'] = path;
    fault(field === 'lines' ? [field, rows[Number(position)]?.index ?? 0, column] : path, message);
  }
  return entry.data ?? z.NEVER;
});

type Figures = Record<Figure, number | null> & { itemName: string | null; unit: string | null };

/** A line's values as the form's cells show them. */
export function cellsOf({ itemName, quantity, unit, unitPrice, amount }: Figures): Record<Column, string> {
  const written = (figure: number | null, suffix = ''): string => (figure === null ? '' : groupDigits(figure) + suffix);
  // A unit price that follows from the rest stays blank, so that it follows a correction too.
  const derived = completeFigures({ quantity: quantity ?? undefined, amount: amount ?? undefined }).unitPrice;
  return {
    itemName: itemName ?? '',
    // A unit such as 10kg must not run into the quantity.
    quantity: written(quantity, unit?.replace(/^[\d.,]/, ' $&')),
    unitPrice: unitPrice === derived ? '' : written(unitPrice),
    amount: written(amount),
  };
}

function draftLineOf({ printedAmount, printedUnitPrice, ...line }: ReceiptLine): DraftLine {
  const cells = cellsOf({
    ...line,
    amount: printedAmount ?? line.amount,
    unitPrice: printedUnitPrice ?? line.unitPrice,
  });
  return { ...cells, saved: COLUMNS.map((column) => cells[column]) };
}

const HALF_A_YEAR = 182;

export function draftOf(receipt: ReceiptDetail): EntryDraft {
  const { purchaseDate, taxType, vatIncluded, evidence, paperId } = receipt;
  const saved = isCounted(receipt);
  const undated = isUndated(receipt);
  const midYear = shiftDate(purchaseDate, HALF_A_YEAR);
  return {
    wholesalerId: receipt.wholesalerId ?? '',
    purchaseDate: undated ? '' : purchaseDate,
    dateNear: undated ? [midYear, seoulDate()].sort()[0]! : purchaseDate,
    taxType,
    taxChosen: saved || Boolean(paperId),
    vatIncluded,
    evidence,
    lines: [...receipt.lines.map(draftLineOf), BLANK_LINE],
    stated: saved ? groupDigits(vatIncluded ? receipt.totalAmount : receipt.supplyAmount) : '',
    split: false,
    paperId,
    answer: '',
    confirmed: [],
  };
}

/** The receipt that a split makes for the goods of the other tax type. */
export function restOf(receipt: ReceiptDetail, first: Entry, id: string): ReceiptDetail {
  const { wholesalerId, purchaseDate, evidence = 'none' } = first;
  return {
    ...receipt,
    ...amountsFromSupply(0, 'exempt'),
    ...{ id, wholesalerId, purchaseDate, evidence },
    paperId: receipt.id,
    taxType: first.taxType === 'exempt' ? 'taxable' : 'exempt',
    vatIncluded: false,
    status: 'uploaded',
    version: 1,
    complaint: null,
    recheck: null,
    messageCount: 0,
    otherHalf: {
      id: receipt.id,
      status: 'entered',
      taxType: first.taxType,
      totalAmount: priceEntry(first).totalAmount,
    },
    lines: [],
  };
}

/** Whether a receipt is saved just as a draft says. A unit that the draft does not name may have been filled in. */
export function holdsDraft(receipt: ReceiptDetail, draft: EntryDraft): boolean {
  const [saved, typed] = [draftOf(receipt), draft].map((each) => JSON.stringify(entryDraftSchema.safeParse(each).data));
  const units = draft.lines.filter((line) => !isBlankLine(line)).map(({ quantity }) => readUnit(quantity));
  return (
    typed !== undefined &&
    saved === typed &&
    units.every((unit, at) => !unit || unit === receipt.lines[at]?.unit) &&
    Boolean(receipt.paperId) === Boolean(draft.split || draft.paperId)
  );
}
