// The waiting letters of every kind, as operators see and steer them.
import type { MailStatus } from '@flower/domain/mail';
import { and, gt, inArray, not, type SQL } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { countOf, NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { mailState } from '../../db/schema/mail';
import { tasks } from '../../db/schema/tasks';
import { LETTER_KINDS, wakeLetters } from './letters';
import { mailStateChanged, readMailState } from './state';

const isLetter = (): SQL => inArray(tasks.kind, [...LETTER_KINDS.keys()]);

export async function countLetters(db: Db): Promise<{ waiting: number; held: number }> {
  const [counts] = await db
    .select({ waiting: countOf(not(tasks.isRestored)), held: countOf(tasks.isRestored) })
    .from(tasks)
    .where(isLetter());
  return counts!;
}

export async function readMailStatus({ db, settings }: Services): Promise<MailStatus> {
  const { sendingFault, retryAt, mailboxFault, mailboxReadAt } = await readMailState(db);
  return {
    ...(await countLetters(db)),
    sending: settings.SMTP_URL
      ? { state: sendingFault ? 'paused' : 'working', fault: sendingFault, retryAt }
      : { state: 'off', fault: null, retryAt: null },
    bounceReader: settings.IMAP_URL
      ? {
          state: mailboxFault ? 'failing' : mailboxReadAt ? 'working' : 'starting',
          fault: mailboxFault,
          readAt: mailboxReadAt,
        }
      : { state: 'off', fault: null, readAt: null },
  };
}

/** Brings the next trial forward. The fault stands until that succeeds. */
export async function cutPauseShort(tx: Tx): Promise<void> {
  await tx.update(mailState).set({ retryAt: NOW }).where(gt(mailState.retryAt, NOW));
  await tx.emit(mailStateChanged);
  tx.afterCommit(wakeLetters);
}

export function retryLetters(services: Services, caller: Caller): Promise<void> {
  return change(services, caller, [], async (tx) => {
    await tx
      .update(tasks)
      .set({ runAt: NOW })
      .where(and(isLetter(), gt(tasks.runAt, NOW)));
    await cutPauseShort(tx);
  });
}

export function releaseLetters(services: Services, caller: Caller): Promise<void> {
  return change(services, caller, [], async (tx) => {
    await tx.update(tasks).set({ isRestored: false }).where(and(isLetter(), tasks.isRestored));
    await cutPauseShort(tx);
  });
}
