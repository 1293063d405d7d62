import { monthOf } from './dates';
import { BLANK_LINE, cellsOf, COLUMNS, isBlankLine, type Column, type DraftLine, type EntryDraft } from './entryDraft';
import type { TaxType } from './money';
import type { Reading } from './reading/reading';

// A machine's reading inside a draft. A value is a suggestion for as long as it stands as it was read.

export const HEAD_FIELDS = ['wholesalerId', 'purchaseDate'] as const;
export type HeadField = (typeof HEAD_FIELDS)[number];

export function hasSuggestions(reading: Reading | undefined): reading is Reading {
  return reading?.status === 'done' && (reading.lines.length > 0 || HEAD_FIELDS.some((field) => reading[field]));
}

export function isSuggested(line: DraftLine, column: Column): boolean {
  return line.read !== undefined && line[column] !== '' && line[column] === cellsOf(line.read)[column];
}

/** Whether the lines' sum rests on something that the machine read. */
export function hasSuggestedAmount({ lines }: EntryDraft): boolean {
  return lines.some((line) => isSuggested(line, line.amount ? 'amount' : 'unitPrice'));
}

/** The paper names another wholesaler than the owner chose, or another month than the capture's. */
export function contradicts(field: HeadField, given: string, read: string | null): boolean {
  if (!given || !read) return false;
  return field === 'purchaseDate' ? monthOf(given) !== monthOf(read) : given !== read;
}

/** Fills in a draft that has no lines. It leaves alone the sum, and whatever the reading contradicts. */
export function withReading(draft: EntryDraft, reading: Reading, usualTaxType: TaxType = draft.taxType): EntryDraft {
  const { wholesalerId, purchaseDate, taxType, vatIncluded, taxChosen } = draft;
  const { lines, ...read } = reading;
  const head = (field: HeadField): string =>
    contradicts(field, draft[field], read[field]) ? draft[field] : (read[field] ?? draft[field]);
  const readTax =
    read.vatIncluded === null
      ? { taxType: wholesalerId ? taxType : usualTaxType }
      : { taxType: 'taxable' as const, vatIncluded: read.vatIncluded };
  return {
    ...draft,
    ...(!taxChosen && readTax),
    wholesalerId: head('wholesalerId'),
    purchaseDate: head('purchaseDate'),
    lines: [...lines.map((line, row) => ({ ...cellsOf(line), read: { ...line, row } })), BLANK_LINE],
    reading: { ...read, given: { wholesalerId, purchaseDate, taxType, vatIncluded } },
  };
}

export function isTaxSuggested({ reading, taxChosen }: Pick<EntryDraft, 'reading' | 'taxChosen'>): boolean {
  return !taxChosen && typeof reading?.vatIncluded === 'boolean';
}

/** Whether choosing a wholesaler still presets the tax type: neither she nor the paper has said what it is. */
export function isTaxOpen(draft: EntryDraft): boolean {
  return !draft.taxChosen && !isTaxSuggested(draft);
}

/** Takes out every suggestion, and leaves what she typed. */
export function withoutReading(draft: EntryDraft): EntryDraft {
  const { reading, taxChosen } = draft;
  if (!reading) return draft;
  const { taxType, vatIncluded } = reading.given;
  const head = (field: HeadField): string => (draft[field] === reading[field] ? reading.given[field] : draft[field]);
  const typedPart = (line: DraftLine): DraftLine => ({
    ...BLANK_LINE,
    ...Object.fromEntries(COLUMNS.flatMap((column) => (isSuggested(line, column) ? [] : [[column, line[column]]]))),
  });
  const taxWasRead = isTaxSuggested(draft) || (!taxChosen && head('wholesalerId') !== draft.wholesalerId);
  return {
    ...draft,
    ...(taxWasRead && { taxType, vatIncluded }),
    wholesalerId: head('wholesalerId'),
    purchaseDate: head('purchaseDate'),
    lines: [...draft.lines.map(typedPart).filter((line) => !isBlankLine(line)), BLANK_LINE],
    reading: null,
  };
}
