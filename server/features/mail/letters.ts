import type { AttemptOutcome } from '@flower/domain/mail';
import { setTimeout as pause } from 'node:timers/promises';
import type { NodemailerError } from 'nodemailer';
import type { Job } from '../../core/jobs';
import type { Services } from '../../core/services';
import { defineTask, isFirstDue, type Attempt, type Task, type TaskDefinition } from '../../core/tasks';
import { outageCode, reasonOf } from '../../outage';
import { blameFor, tidyDetail, withoutAddresses } from './blame';
import { openMailer, type Letter, type Mailer } from './mailer';
import { readMailState } from './state';
import { keepServerId, leaveTrace } from './traces';
import { keepToRate, pauseMail, resumeMail, takeTurn } from './turns';

/** Messages of one kind under way at once, each on its own connection. */
const LANES = 4;
const RECORD_AGAIN_MS = 500;

export interface Sending {
  /** Only a fault of the recipient is `refused`. */
  outcome: Exclude<AttemptOutcome, 'returned'>;
  /** The mail server's reply, or why there was none. */
  detail: string;
  /** Unset if the letter could not be written. */
  recipient?: string;
  /** A deferred letter is given up after this try. For one that can never go, that is the first. */
  isLastTry: boolean;
}

export interface LetterDefinition<Payload> extends Pick<
  TaskDefinition<Payload>,
  'name' | 'payload' | 'maxTries' | 'lanes'
> {
  /** Writes the letter afresh for each try, or resolves to nothing if it is no longer wanted. */
  compose: (services: Services, payload: Payload, senderDomain: string) => Promise<Letter | undefined>;
  /** Records how a try ended. It is repeated through a database outage, so it must be safe to repeat. */
  record?: (services: Services, payload: Payload, sending: Sending) => Promise<unknown>;
  /**
   * Records that the letter came back, which may be reported twice, or before `record`. Resolves to false for a repeat.
   * The payload is kept for some weeks to this end, so it should hold only the id of a record.
   */
  returned?: (services: Services, payload: Payload, bounce: { detail: string }) => Promise<unknown>;
}

interface LetterKind {
  task: Job;
  returned: (services: Services, storedPayload: unknown, detail: string) => Promise<unknown>;
}

/** Every kind that has been defined, by name. */
export const LETTER_KINDS = new Map<string, LetterKind>();

export function wakeLetters({ jobs }: Services): void {
  for (const { task } of LETTER_KINDS.values()) void jobs.wake(task);
}

/** Waits out a database outage, since a message whose acceptance is never recorded is sent again. */
async function patiently(record: () => Promise<unknown>, stopping: AbortSignal): Promise<unknown> {
  for (;;) {
    try {
      return await record();
    } catch (error) {
      if (!outageCode(error) || stopping.aborted) throw error;
      await pause(RECORD_AGAIN_MS);
    }
  }
}

/** Hands one letter to the mail server, and pauses or resumes all mail by what that says of our account. */
async function handOver(
  services: Services,
  mailer: Mailer,
  letter: Letter & { messageId: string },
  { tries, isLastTry, token, stopping }: Attempt,
): Promise<Sending | 'paused'> {
  // The trial is for the first in the queue, or a letter that keeps failing could win it ahead of the rest.
  const turn = await takeTurn(services, () => isFirstDue(services.db, [...LETTER_KINDS.keys()], token));
  if (!turn) return 'paused';
  const reply = await mailer.send(letter).catch((error: NodemailerError) => error);
  const isAccepted = typeof reply === 'string';
  const blame = isAccepted ? undefined : blameFor(reply);

  if (isAccepted) await patiently(() => keepServerId(services.db, letter.messageId, reply), stopping);
  if (!isAccepted && blame === 'account') {
    await pauseMail(services, turn, reply, tries > 1 && /^(RCPT TO|DATA)$/.test(reply.command ?? ''));
  } else if (turn === 'trial') {
    await patiently(() => resumeMail(services), stopping);
    wakeLetters(services);
  }
  return {
    outcome: isAccepted ? 'accepted' : blame === 'recipient' ? 'refused' : 'deferred',
    detail: tidyDetail(isAccepted ? reply : (reply.response ?? reply.message)),
    recipient: letter.to,
    isLastTry: isLastTry || blame === 'letter',
  };
}

/** A kind of e-mail as a task: it is tried until a mail server accepts it or refuses it for good. */
export function defineLetter<Payload extends object>({
  compose,
  record,
  returned,
  ...definition
}: LetterDefinition<Payload>): Task<Payload> {
  const { name } = definition;
  const mailers = new Map<Services, Mailer>();

  async function send(services: Services, payload: Payload, attempt: Attempt): Promise<Sending | 'paused' | undefined> {
    await keepToRate(services, attempt.stopping);
    if (attempt.stopping.aborted) return 'paused';
    const mailer = mailers.get(services) ?? openMailer(services.settings, LANES);
    mailers.set(services, mailer);
    let letter: Letter | undefined;
    try {
      letter = await compose(services, payload, mailer.domain);
    } catch (err) {
      services.log.error({ err, kind: name }, 'a letter could not be written');
      return { outcome: 'deferred', detail: tidyDetail(reasonOf(err)), isLastTry: attempt.isLastTry };
    }
    if (!letter) return undefined;
    // The same on every try, so that a mailbox can drop a copy sent again after a crash.
    const messageId = letter.messageId ?? `<letter.${attempt.token}@${mailer.domain}>`;
    // Any letter may come back through our fault, but only one with a record to mark needs its payload kept.
    await leaveTrace(services.db, messageId, name, returned ? payload : {});
    return handOver(services, mailer, { ...letter, messageId }, attempt);
  }

  const task = defineTask({
    lanes: LANES,
    ...definition,
    isHeldAfterRestore: true,
    isPaused: async ({ db, settings }) => !settings.SMTP_URL || (await readMailState(db)).isPaused,
    handle: async (services, payload, attempt) => {
      const sent = await send(services, payload, attempt);
      if (!sent || sent === 'paused') return sent;
      if (record) await patiently(() => record(services, payload, sent), attempt.stopping);
      if (sent.outcome !== 'deferred') return undefined;
      if (!sent.isLastTry) return 'retry';
      services.log.error({ kind: name, detail: withoutAddresses(sent.detail) }, 'a letter was given up');
    },
    onIdle: (services) => {
      mailers.get(services)?.close();
      mailers.delete(services);
    },
  });
  LETTER_KINDS.set(name, {
    task,
    returned: async (services, stored, detail) => returned?.(services, task.payload.parse(stored), { detail }),
  });
  return task;
}
