import type { MailCause } from '@flower/domain/mail';
import type { NodemailerError } from 'nodemailer';
import type { Job } from '../../core/jobs';
import type { Services } from '../../core/services';
import { wakeLetters } from './letters';
import { openMailer } from './mailer';
import { countLetters } from './queue';
import { readMailState } from './state';
import { pauseMail, resumeMail, takeTurn, type Turn } from './turns';

/** Signing in does not show that these have passed; only a letter does. */
const SHOWN_BY_SENDING: MailCause[] = ['quota', 'refused'];

const started = new WeakSet<Services>();

async function turnToCheck(services: Services): Promise<Turn | undefined> {
  const isStart = !started.has(services);
  started.add(services);
  const { sendingFault, isPaused } = await readMailState(services.db);
  if (!sendingFault) return isStart ? 'ordinary' : undefined;
  if (isPaused && !isStart) return undefined;
  if (SHOWN_BY_SENDING.includes(sendingFault.cause) && (await countLetters(services.db)).waiting > 0) return undefined;
  // A start may bring corrected settings, so it does not sit out the pause.
  return isStart ? 'trial' : takeTurn(services);
}

/** Signs in at the start, so that a wrong setting shows before a letter waits on it, and again after each pause. */
export const checkMailAccount: Job = {
  name: 'check the mail account',
  everyMs: 5_000,
  run: async (services) => {
    const turn = services.settings.SMTP_URL && (await turnToCheck(services));
    if (!turn) return;
    const mailer = openMailer(services.settings);
    try {
      await mailer.verify().finally(mailer.close);
    } catch (error) {
      return pauseMail(services, turn, error as NodemailerError);
    }
    if (turn !== 'trial') return;
    await resumeMail(services);
    wakeLetters(services);
  },
};
