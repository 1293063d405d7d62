import type { AttemptOutcome } from '@flower/domain/mail';
import { setTimeout as pause } from 'node:timers/promises';
import type { NodemailerError } from 'nodemailer';
import type { Services } from '../../core/services';
import { defineTask, type Task, type TaskDefinition } from '../../core/tasks';
import { outageCode } from '../../outage';
import { openMailer, type Letter, type Mailer } from './mailer';

/** Messages of one kind under way at once, each on its own connection. */
const LANES = 4;
const RECORD_AGAIN_MS = 500;

export interface Sending {
  outcome: Exclude<AttemptOutcome, 'returned'>;
  /** The mail server's reply, or why there was none. */
  detail: string;
  /** Unset if the letter could not be written. */
  recipient?: string;
  /** A deferred letter is given up after this try. */
  isLastTry: boolean;
}

export interface LetterDefinition<Payload> extends Pick<TaskDefinition<Payload>, 'name' | 'payload' | 'maxTries'> {
  /** Writes the letter afresh for each try, or resolves to nothing if it is no longer wanted. */
  compose: (services: Services, payload: Payload, senderDomain: string) => Promise<Letter | undefined>;
  /** Records how a try ended. It is repeated through a database outage, so it must be safe to repeat. */
  record?: (services: Services, payload: Payload, sending: Sending) => Promise<unknown>;
}

/** A permanent refusal of the recipient or the message. One of our sign-in, or of relaying for us, is not the owner's. */
function isBounce({ responseCode = 0, command, response = '' }: NodemailerError): boolean {
  const ourFault = responseCode === 530 || /\brelay(ing)?\b.{0,20}(denied|not (permitted|allowed))/i.test(response);
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA') && !ourFault;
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

/** A kind of e-mail as a task: it is tried until a mail server accepts it or refuses it for good. */
export function defineLetter<Payload extends object>({
  compose,
  record,
  ...task
}: LetterDefinition<Payload>): Task<Payload> {
  const mailers = new Map<Services, Mailer>();

  async function send(services: Services, payload: Payload): Promise<Omit<Sending, 'isLastTry'> | undefined> {
    const mailer = mailers.get(services) ?? openMailer(services.settings, LANES);
    mailers.set(services, mailer);
    let letter: Letter | undefined;
    try {
      letter = await compose(services, payload, mailer.domain);
      return letter && { outcome: 'accepted', detail: await mailer.send(letter), recipient: letter.to };
    } catch (caught) {
      const error = caught as NodemailerError;
      return {
        outcome: isBounce(error) ? 'refused' : 'deferred',
        detail: error.response ?? error.message,
        recipient: letter?.to,
      };
    }
  }

  return defineTask({
    ...task,
    lanes: LANES,
    isPaused: ({ settings }) => !settings.SMTP_URL,
    handle: async (services, payload, { isLastTry, stopping }) => {
      const sent = await send(services, payload);
      if (sent && record) await patiently(() => record(services, payload, { ...sent, isLastTry }), stopping);
      return sent?.outcome === 'deferred' ? 'retry' : undefined;
    },
    onIdle: (services) => {
      mailers.get(services)?.close();
      mailers.delete(services);
    },
  });
}
