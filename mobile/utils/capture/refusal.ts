import { MAX_PHOTO_BYTES } from '@flower/domain/media';
import { describeProblem, PROBLEMS, type ProblemCode } from '@flower/domain/problems';
import { MAX_SHEETS } from '@flower/domain/receipts';
import { currentLanguage, i18n } from '@/utils/format/i18n';
import type { Capture } from './record';

/** Refusals whose general wording would not tell her what to do about a queued photo. */
const EXPLAINED = ['future_date', 'not_found', 'photo_lost'] as const;
const LIMITS = { pages: MAX_SHEETS, megabytes: MAX_PHOTO_BYTES / 2 ** 20 };

function reasonFor(code: string): string {
  const explained = EXPLAINED.find((known) => known === code);
  if (!explained && code in PROBLEMS) return describeProblem(code as ProblemCode, currentLanguage(), LIMITS);
  return i18n.t(`refused.${explained ?? 'other'}`, { ns: 'receipts' });
}

/** Why a capture was refused, with the name of the file at fault. */
export function describeRefusal({ refusal, sheets }: Capture): string | null {
  return refusal && [sheets.find(({ urls }) => !urls)?.fileName, reasonFor(refusal)].filter(Boolean).join(': ');
}
