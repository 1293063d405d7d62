import { z } from 'zod';

// What a wholesaler was asked for, and what is said to have been issued.

/** 영수 or 청구. Only the wholesaler can say which. */
export const PAYMENTS = ['paid', 'owed'] as const;
export type Payment = (typeof PAYMENTS)[number];

export const MEDIUMS = ['paper', 'electronic'] as const;

/** A month's net on the wholesaler's books, and the registration numbers that it stands under. */
export const billSchema = z.object({
  totalAmount: z.number(),
  supplierNo: z.string().nullable(),
  buyerNo: z.string().nullable(),
});
export type Bill = z.infer<typeof billSchema>;

type Numbered = { bizRegNo: string | null };

export function billOf({
  totalAmount,
  supplier,
  buyer,
}: {
  totalAmount: number;
  supplier: Numbered;
  buyer: Numbered;
}): Bill {
  return { totalAmount, supplierNo: supplier.bizRegNo, buyerNo: buyer.bizRegNo };
}

export const WITNESSES = ['wholesaler', 'hometax', 'operator', 'owner'] as const;
export type Witness = (typeof WITNESSES)[number];

export const wordSchema = z.object({
  by: z.enum(WITNESSES),
  /** The month's net. */
  amount: z.number(),
  /** The VAT on Hometax's list, where that alone was not the invoice's. */
  vatAmount: z.number().optional(),
  /** False if the wholesaler holds off, and `amount` is only what its own book says. */
  isIssued: z.boolean(),
  /** It is not what was asked for, and nobody has settled that. */
  differs: z.boolean(),
  note: z.string().nullable(),
});
export type Word = z.infer<typeof wordSchema>;

/**
 * How far an open partner invoice has come with its wholesaler. `held` is a total of 0 or less, which nobody can be
 * asked to issue; `unsent` is in a request that has not reached the wholesaler. Any invoice can be `differing`.
 */
export const ASK_STATES = ['to_ask', 'held', 'unsent', 'asked', 'confirmed', 'differing'] as const;
export type AskState = (typeof ASK_STATES)[number];

type Spoken = { word: Word | null; totalAmount: number; vatAmount: number };

/** Whether this total is said to be issued with another VAT. */
export function differsInVat({ word, totalAmount, vatAmount }: Spoken): boolean {
  return word?.amount === totalAmount && (word.vatAmount ?? vatAmount) !== vatAmount;
}

/** Whether the wholesaler itself or Hometax says that this very total was issued. */
export function isKnownIssued(invoice: Spoken): boolean {
  const { word, totalAmount } = invoice;
  if (differsInVat(invoice)) return false;
  return !!word?.isIssued && word.amount === totalAmount && (word.by === 'wholesaler' || word.by === 'hometax');
}

/**
 * Only `new` goes into a Hometax file. `check` asks that the month's net be this total, where the wholesaler may or may
 * not have issued it already.
 */
export const ASK_KINDS = ['new', 'correction', 'cancellation', 'check'] as const;
export type AskKind = (typeof ASK_KINDS)[number];

/** Whatever is issued is either paid or owed. A cancellation is neither. */
export function needsPayment(rows: { kind: AskKind }[]): boolean {
  return rows.some(({ kind }) => kind !== 'cancellation');
}

/** A number that was only filled in since is no change. */
export function changedNumbers(before: Bill, now: Bill): ('supplierNo' | 'buyerNo')[] {
  return (['supplierNo', 'buyerNo'] as const).filter((side) => before[side] && before[side] !== now[side]);
}

/** What takes the wholesaler from `asked` to `wanted`. `wasSeen` is whether a form or PDF of it exists. */
export function askKind(asked: Bill | null, wanted: Bill, wasSeen: boolean): AskKind {
  if (!asked && !wasSeen) return 'new';
  if (wanted.totalAmount === 0) return 'cancellation';
  if (!asked?.totalAmount) return 'check';
  return asked.totalAmount === wanted.totalAmount && changedNumbers(asked, wanted).length === 0
    ? 'check'
    : 'correction';
}
