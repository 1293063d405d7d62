// When a letter may go to the mail server. Every server and every kind of letter shares one rate and one back-off.
import type { MailCause } from '@flower/domain/mail';
import { sql } from 'drizzle-orm';
import { setTimeout as pause } from 'node:timers/promises';
import type { NodemailerError } from 'nodemailer';
import type { Services } from '../../core/services';
import { retryDelay } from '../../core/tasks';
import { fromNow, NOW } from '../../db/columns';
import { mailState } from '../../db/schema/mail';
import { causeOf } from './blame';
import { changeMailState, newFault, readMailState } from './state';

const LONGEST_PAUSE_MS = 600_000;
/** The others wait this long for a trial whose server has died. */
const TRIAL_MS = 60_000;

/** After a pause, one `trial` goes alone and decides for the rest. */
export type Turn = 'ordinary' | 'trial';

/** Waits for a place under MAIL_PER_MINUTE, or until the server stops. */
export async function keepToRate({ db, settings }: Services, stopping: AbortSignal): Promise<void> {
  if (!settings.MAIL_PER_MINUTE) return;
  const gap = sql`make_interval(secs => ${60 / settings.MAIL_PER_MINUTE})`;
  const [place] = await db
    .insert(mailState)
    .values({ nextSendAt: NOW })
    .onConflictDoUpdate({
      target: mailState.only,
      set: { nextSendAt: sql`greatest(${mailState.nextSendAt} + ${gap}, ${NOW})` },
    })
    .returning({ inMs: sql`extract(epoch from ${mailState.nextSendAt} - ${NOW}) * 1000`.mapWith(Number) });
  await pause(Math.max(place!.inMs, 0), undefined, { signal: stopping }).catch(() => undefined);
}

/** Resolves to nothing while mail is paused, or when a trial is due and this one may not make it. */
export async function takeTurn(
  services: Services,
  mayTry = async (): Promise<boolean> => true,
): Promise<Turn | undefined> {
  if (!(await readMailState(services.db)).sendingFault) return 'ordinary';
  if (!(await mayTry())) return undefined;
  const isOurs = await changeMailState(services, ({ sendingFault, isPaused }) =>
    sendingFault && !isPaused ? { retryAt: fromNow(TRIAL_MS) } : undefined,
  );
  return isOurs ? 'trial' : undefined;
}

/**
 * Pauses all mail. Letters that were under way together count as one failure. The pause does not grow for a letter that
 * `wasTriedBefore`: that has its own back-off, and may be the only one that the mail server objects to.
 */
export async function pauseMail(
  services: Services,
  turn: Turn,
  error: NodemailerError,
  wasTriedBefore = false,
): Promise<void> {
  const { cause, detail } = newFault(causeOf(error), error.response ?? error.message);
  const isNews = await changeMailState(services, (state) => {
    if (state.sendingFault && turn !== 'trial') return undefined;
    const failures = wasTriedBefore ? Math.max(state.failures, 1) : state.failures + 1;
    const retryAt = fromNow(Math.min(retryDelay(failures), LONGEST_PAUSE_MS));
    return { sendingFault: newFault(cause, detail, state.sendingFault), failures, retryAt };
  });
  if (isNews) services.log.error({ cause, detail }, 'mail is paused');
}

/**
 * Pauses all mail because a letter that had been accepted came back. The mail server would accept a trial too, so the
 * pause is the longest at once.
 */
export async function pauseAfterReturn(services: Services, cause: MailCause, reason: string): Promise<void> {
  const { detail } = newFault(cause, reason);
  const isNews = await changeMailState(services, ({ sendingFault, isPaused }) =>
    isPaused ? undefined : { sendingFault: newFault(cause, detail, sendingFault), retryAt: fromNow(LONGEST_PAUSE_MS) },
  );
  if (isNews) services.log.error({ cause, detail }, 'mail is paused');
}

export async function resumeMail(services: Services): Promise<void> {
  const isNews = await changeMailState(services, ({ sendingFault }) =>
    sendingFault ? { sendingFault: null, failures: 0, retryAt: null } : undefined,
  );
  if (isNews) services.log.info('mail is going again');
}
