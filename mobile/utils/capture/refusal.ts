import { MAX_PHOTO_BYTES } from '@flower/domain/media';
import { describeProblem, PROBLEMS, type ProblemCode } from '@flower/domain/problems';
import { MAX_SHEETS } from '@flower/domain/receipts';
import { currentLanguage, i18n } from '@/utils/format/i18n';
import { isLeftOut, type Capture } from './record';

/** Refusals whose general wording would not tell her what to do about a queued photo. */
const EXPLAINED = ['future_date', 'not_found', 'photo_lost'] as const;
const LIMITS = { pages: MAX_SHEETS, megabytes: MAX_PHOTO_BYTES / 2 ** 20 };

function reasonFor(code: string): string {
  const explained = EXPLAINED.find((known) => known === code);
  if (!explained && code in PROBLEMS) return describeProblem(code as ProblemCode, currentLanguage(), LIMITS);
  return i18n.t(`refused.${explained ?? 'other'}`, { ns: 'receipts' });
}

/** The place of the sheet at fault: the one whose upload was refused, or whose pages go past the limit. Else -1. */
function faultyPlace({ refusal, sheets }: Capture): number {
  if (refusal !== 'too_many_sheets') return refusal ? sheets.findIndex(({ urls }) => !urls) : -1;
  return sheets.findIndex((_, at) => sheets.slice(0, at + 1).flatMap(({ urls }) => urls).length > MAX_SHEETS);
}

/** The sheet that holds a capture up, if the others could go without it. */
export function sheetToLeaveOut(capture: Capture): { at: number; name: string } | undefined {
  const at = faultyPlace(capture);
  const sheet = capture.sheets[at];
  const kept = capture.sheets.filter((each) => !isLeftOut(each));
  if (!sheet || kept.length === 1) return undefined;
  const place = { number: kept.indexOf(sheet) + 1, total: kept.length };
  return { at, name: sheet.fileName ?? i18n.t('photo.sheet', { ns: 'receipts', ...place }) };
}

/** Why a capture was refused, with the name of the sheet at fault. */
export function describeRefusal(capture: Capture): string | null {
  const name = sheetToLeaveOut(capture)?.name ?? capture.sheets[faultyPlace(capture)]?.fileName;
  return capture.refusal && [name, reasonFor(capture.refusal)].filter(Boolean).join(': ');
}
