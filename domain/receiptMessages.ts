import { z } from 'zod';
import { idSchema } from './api';
import { groupDigits, TAX_TYPES } from './money';
import type { Language } from './problems';
import { EVIDENCE_KINDS } from './receipts';
import { rejectReasonIn } from './rejections';
import { freeText } from './text';

export const MAX_REMARK_LENGTH = 500;

/** An owner's "This is wrong", or an operator's question. */
export const remarkSchema = z.object({
  /** The message's id. Made by the sender, so that a repeat says nothing twice. */
  id: idSchema.optional(),
  text: freeText(MAX_REMARK_LENGTH).min(1, 'required'),
});
export type Remark = z.infer<typeof remarkSchema>;

/** What an owner sees of a paper, over both halves if it is split. */
const paperFactsSchema = z.object({
  totalAmount: z.number(),
  vatAmount: z.number(),
  purchaseDate: z.string(),
  wholesalerName: z.string().nullable(),
  taxType: z.enum([...TAX_TYPES, 'mixed']),
  evidence: z.enum(EVIDENCE_KINDS),
  /** Each line as it reads: `장미 2단 30,000`. */
  lines: z.array(z.string()),
});
export type PaperFacts = z.infer<typeof paperFactsSchema>;

/** What a message about a receipt is, with enough to name the receipt once it is gone. */
const aboutReceiptSchema = z.object({
  kind: z.enum(['mention', 'complaint', 'question', 'settled', 'rejected']),
  purchaseDate: z.string(),
  wholesalerName: z.string().nullable(),
  /** For `settled`: the facts that changed since her complaint, and the operator's own words. */
  before: paperFactsSchema.partial().optional(),
  after: paperFactsSchema.partial().optional(),
  answer: z.string().optional(),
  /** For `rejected`. */
  reason: z.string().optional(),
  needsRetake: z.boolean().optional(),
});
export type AboutReceipt = z.infer<typeof aboutReceiptSchema>;

/** What a message is beyond its body: one about a receipt, or any other notice, whose Korean body has this English. */
export const aboutSchema = z.discriminatedUnion('kind', [
  aboutReceiptSchema,
  z.object({ kind: z.literal('notice'), en: z.string() }),
]);
export type About = z.infer<typeof aboutSchema>;

/** The items of `from` that are left once each of `taken` has removed one. */
function without(from: string[], taken: string[]): string[] {
  const left = [...from];
  for (const item of taken) if (left.includes(item)) left.splice(left.indexOf(item), 1);
  return left;
}

/** The facts that differ. Of the lines, those that went and those that came. */
export function changedFacts(old: PaperFacts, now: PaperFacts): Pick<AboutReceipt, 'before' | 'after'> {
  const before = { ...old, lines: without(old.lines, now.lines) };
  const after = { ...now, lines: without(now.lines, old.lines) };
  const differing = paperFactsSchema.keyof().options.filter((fact) => String(before[fact]) !== String(after[fact]));
  const pick = (facts: PaperFacts): Partial<PaperFacts> =>
    Object.fromEntries(differing.map((fact) => [fact, facts[fact]]));
  return { before: pick(before), after: pick(after) };
}

const EN = {
  receipt: (name: string) => `Receipt of ${name}`,
  corrected: 'We checked it and corrected it.',
  unchanged: 'We checked it, and nothing was changed.',
  rejected: 'It is left out of your totals.',
  retake: 'Please take its photo again.',
  totalAmount: 'Total',
  vatAmount: 'VAT',
  purchaseDate: 'Date',
  wholesalerName: 'Wholesaler',
  taxType: 'Tax type',
  evidence: 'Evidence',
  lines: 'Items',
  exempt: 'Exempt',
  taxable: 'Taxable',
  mixed: 'Exempt and taxable',
  none: 'None',
  card: 'Card',
  cash_receipt: 'Cash receipt',
};

const WORDS: Record<Language, typeof EN> = {
  en: EN,
  ko: {
    receipt: (name) => `${name} 영수증`,
    corrected: '확인하고 바로잡았어요.',
    unchanged: '확인했고, 바뀐 내용은 없어요.',
    rejected: '합계에 넣지 않았어요.',
    retake: '사진을 다시 찍어 주세요.',
    totalAmount: '합계',
    vatAmount: '부가세',
    purchaseDate: '날짜',
    wholesalerName: '도매상',
    taxType: '과세 구분',
    evidence: '증빙',
    lines: '품목',
    exempt: '면세',
    taxable: '과세',
    mixed: '면세·과세',
    none: '없음',
    card: '카드',
    cash_receipt: '현금영수증',
  },
};

const MAX_LINES_TOLD = 5;

function sayFacts(facts: Partial<PaperFacts>, words: typeof EN): Record<keyof PaperFacts, string | null | undefined> {
  const { totalAmount = 0, vatAmount = 0, purchaseDate, wholesalerName, taxType, evidence, lines = [] } = facts;
  return {
    totalAmount: groupDigits(totalAmount),
    vatAmount: groupDigits(vatAmount),
    purchaseDate,
    wholesalerName,
    taxType: taxType && words[taxType],
    evidence: evidence && words[evidence],
    lines: lines.slice(0, MAX_LINES_TOLD).join(' · ') + (lines.length > MAX_LINES_TOLD ? ' …' : ''),
  };
}

function sayChanges({ before = {}, after = {} }: AboutReceipt, words: typeof EN): string[] {
  const [old, now] = [sayFacts(before, words), sayFacts(after, words)];
  const changes = paperFactsSchema
    .keyof()
    .options.filter((fact) => fact in after)
    .map((fact) => `${words[fact]}: ${old[fact] || '–'} → ${now[fact] || '–'}`);
  return [changes.length > 0 ? words.corrected : words.unchanged, ...changes];
}

/** How a complaint was settled, or why a receipt was rejected. */
export function noticeSentences(about: AboutReceipt, language: Language): string[] {
  const words = WORDS[language];
  const sentences =
    about.kind === 'settled'
      ? [...sayChanges(about, words), about.answer]
      : [rejectReasonIn(about.reason ?? '', language), words.rejected, about.needsRetake && words.retake];
  return sentences.flatMap((sentence) => sentence || []);
}

/** A message as it is shown: a notice in the reader's language, and anything else as it was written. */
export function messageText({ body, about }: { body: string; about?: About | null }, language: Language): string {
  if (about?.kind === 'notice' && language === 'en') return about.en;
  if (about?.kind !== 'settled' && about?.kind !== 'rejected') return body;
  const name = [about.purchaseDate, about.wholesalerName].filter(Boolean).join(' ');
  return [WORDS[language].receipt(name), ...noticeSentences(about, language)].join('\n');
}
