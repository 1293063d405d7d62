import { COLUMNS, isAsSaved, isBlankLine, lineFigures, tallyDraft, type Column, type EntryDraft } from './entryDraft';
import { likeliestWrongLine, runnerUpThatAddsUp, type RunnerUp } from './reading/misreading';
import type { Mark, Place } from './reading/reading';
import { contradicts, HEAD_FIELDS, isSuggested, type HeadField } from './suggestions';

// Where the operator's eye and cursor go in a draft that a machine filled in.

export type FieldName = HeadField | `lines.${number}.${Column}` | 'stated';
export type Standing = 'suggested' | 'doubtful';

interface Field {
  name: FieldName;
  /** Left out for what she or the owner gave. */
  standing?: Standing;
  place?: Place | null;
  /** The entry cannot be saved until she has seen to it. */
  needed?: boolean;
  /** The reading has nothing for it, though the paper may. */
  unread?: boolean;
}

const standingOf = (mark: Mark<unknown> | null | undefined): Standing => (mark?.doubtful ? 'doubtful' : 'suggested');

/** The field on which the paper contradicts the owner, until the operator has said which is right. */
export function disputedField({ reading, confirmed, ...draft }: EntryDraft): HeadField | undefined {
  if (!reading) return undefined;
  return HEAD_FIELDS.find(
    (field) =>
      draft[field] === reading.given[field] &&
      contradicts(field, draft[field], reading[field]) &&
      !confirmed?.includes(field),
  );
}

function fieldOf(draft: EntryDraft, name: FieldName): Field {
  const { reading, lines } = draft;
  if (name === 'stated') return { name, needed: true };
  if (name === 'wholesalerId' || name === 'purchaseDate') {
    const mark = reading?.marks[name];
    const suggested = draft[name] === reading?.[name] && draft[name] !== reading.given[name];
    const needed = !draft[name] || disputedField(draft) === name;
    return { name, needed, place: mark?.place, standing: suggested ? standingOf(mark) : undefined };
  }
  const [, row, column] = name.split('.') as [string, string, Column];
  const line = lines[Number(row)];
  if (!line || isBlankLine(line)) return { name, needed: name === 'lines.0.itemName' && lines.every(isBlankLine) };
  const marks = line.read?.marks;
  const missing = column === 'itemName' ? !line.itemName : lineFigures(line)[column] === undefined;
  return {
    name,
    standing: isSuggested(line, column) ? standingOf(marks?.[column]) : undefined,
    // A cell that was not seen still shows which row of the paper it is on.
    place: marks?.[column]?.place ?? marks?.amount?.place,
    needed: missing && (column === 'itemName' || column === 'amount'),
    unread: missing && column === 'quantity' && marks !== undefined,
  };
}

/** The form's fields, from top to bottom. */
export function fieldNames({ lines }: EntryDraft): FieldName[] {
  const cells = lines.flatMap((_, row) => COLUMNS.map((column) => `lines.${row}.${column}` as const));
  return [...HEAD_FIELDS, ...cells, 'stated'];
}

function fieldsAfter(draft: EntryDraft, from?: FieldName): Field[] {
  const names = fieldNames(draft);
  return names.slice(from ? names.indexOf(from) + 1 : 0).map((name) => fieldOf(draft, name));
}

export const standingAt = (draft: EntryDraft, name: FieldName): Standing | undefined => fieldOf(draft, name).standing;

export type PlaceOnSheet = Place & { url: string };

export function placeAt(draft: EntryDraft, name: FieldName): PlaceOnSheet | undefined {
  const { place } = fieldOf(draft, name);
  const sheet = place && draft.reading?.sheets[place.sheet];
  return sheet ? { ...place, url: sheet.url } : undefined;
}

/** Where she starts: at the first thing that nobody gave, at the sum if all was read, or else where she left off. */
export function firstStop(draft: EntryDraft): FieldName {
  const { name } = fieldsAfter(draft).find(({ needed }) => needed)!;
  if (name !== 'stated' || draft.reading) return name;
  if (draft.lines.some(isAsSaved)) return 'lines.0.itemName';
  return draft.stated ? name : `lines.${draft.lines.length - 1}.itemName`;
}

/** Where Enter leads in a reading: past what was read with confidence, and past doubts too once the lines add up. */
export function nextStop(draft: EntryDraft, from: FieldName): FieldName {
  const { stated, linesTotal } = tallyDraft(draft);
  const stops = ({ needed, unread, standing }: Field): unknown =>
    needed || (stated !== linesTotal && (unread || standing === 'doubtful'));
  return fieldsAfter(draft, from).find(stops)?.name ?? 'stated';
}

/** The doubts go round by way of the sum. */
export function nextDoubt(draft: EntryDraft, from: FieldName | undefined): FieldName {
  const fields = fieldsAfter(draft, from === 'stated' ? undefined : from);
  return fields.find(({ needed, standing }) => needed || standing === 'doubtful')!.name;
}

/** For lines that miss the sum that she typed: the one to look at, and the other reading that would mend it. */
export function misreadLine(draft: EntryDraft): { index?: number; runnerUp?: RunnerUp } {
  const { stated } = tallyDraft(draft);
  if (stated === undefined) return {};
  const lines = draft.lines.map((line) => {
    const column = line.amount ? 'amount' : 'unitPrice';
    return { amount: lineFigures(line).amount, mark: isSuggested(line, column) ? line.read?.marks[column] : null };
  });
  return { index: likeliestWrongLine(lines, stated), runnerUp: runnerUpThatAddsUp(lines, stated) };
}
