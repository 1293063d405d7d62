import type { Period } from '@flower/domain/dates';
import { EVERY_YEAR } from '@flower/domain/exports';
import type { Language } from '@flower/domain/problems';
import type { Services } from '../../core/services';
import { createTurns } from '../../core/turns';
import type { ShopPeriod } from '../reports/scope';

export interface ExportJob {
  shopId: string;
  /** Unset for every year. */
  period?: Period;
  language: Language;
  /** Stops the work at its next step. */
  signal?: AbortSignal;
}

export type ExportWork = Omit<ExportJob, 'language'>;

export function scopeOf({ shopId, period = EVERY_YEAR }: ExportWork): ShopPeriod {
  return { shopId, ...period };
}

/** A long one gives way within its turn, so a short one needs a place beside it. */
const inTurn = createTurns({ atOnce: 2, perAccount: 1 });

/** Shops take turns step by step, so neither a long export nor a slow reader holds up another. */
export function takeStep<Result>({ giveWay }: Services, job: ExportWork, step: () => Promise<Result>): Promise<Result> {
  return inTurn(job.shopId, () => giveWay().then(step), job.signal);
}
