import type { Entry } from './entry';
import { isAsSaved, isBlankLine, lineFigures, type DraftLine, type EntryDraft } from './entryDraft';
import { identifyItem } from './itemNames';
import type { UsualItem } from './items';
import { readUnit } from './typed';

export type UsualOf = (itemName: string) => UsualItem | undefined;

/** The unit that is filled in beside a bare quantity. A line that was saved with none, and is untouched, stays so. */
export function presumedUnit(line: DraftLine, usual: UsualItem | undefined): string | undefined {
  if (readUnit(line.quantity) || isAsSaved(line)) return undefined;
  return usual?.unit ?? identifyItem(line.itemName).listed?.unit;
}

export function lineUnit(line: DraftLine, usual: UsualItem | undefined): string | undefined {
  if (lineFigures(line).quantity === undefined) return undefined;
  return readUnit(line.quantity) ?? presumedUnit(line, usual);
}

/** The entry that was read from `draft`, with a unit on each line that has one. */
export function withUnits(entry: Entry, draft: EntryDraft, usualOf: UsualOf): Entry {
  const units = draft.lines.filter((line) => !isBlankLine(line)).map((line) => lineUnit(line, usualOf(line.itemName)));
  return { ...entry, lines: entry.lines.map((line, index) => ({ ...line, unit: units[index] })) };
}
