import { Refusal } from '@flower/domain/problems';
import { createTransport, type SendMailOptions } from 'nodemailer';
import type { Settings } from '../../settings';

export type Letter = Pick<SendMailOptions, 'subject' | 'text' | 'html' | 'attachments' | 'messageId'> & { to: string };

export interface Mailer {
  /** The sender's domain, for Message-IDs. */
  domain: string;
  /** Resolves to the mail server's reply once it has accepted the message. */
  send: (letter: Letter) => Promise<string>;
  close: () => void;
}

/** Returns the mail server's address, or refuses because none is set. */
export function checkMailServer({ SMTP_URL }: Settings): string {
  if (!SMTP_URL) throw new Refusal('mail_not_set_up');
  return SMTP_URL;
}

/** Connections are made when needed and kept until `close`. Nothing is retried here. */
export function openMailer(settings: Settings, maxConnections = 1): Mailer {
  const from = settings.MAIL_FROM ?? 'no-reply@localhost';
  const transport = createTransport({
    url: checkMailServer(settings),
    pool: true,
    maxConnections,
    maxRequeues: 0,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 60_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  // The header keeps out-of-office replies away.
  const headers = { 'Auto-Submitted': 'auto-generated' };
  return {
    domain: /@([\w.-]+)>?\s*$/.exec(from)?.[1] ?? 'localhost',
    send: async (letter) => (await transport.sendMail({ ...letter, from, headers })).response ?? '',
    close: () => transport.close(),
  };
}

/** Sends one message now. Mail that must outlive an outage goes through the deliveries instead. */
export async function sendMail(settings: Settings, letter: Letter): Promise<void> {
  const mailer = openMailer(settings);
  await mailer.send(letter).finally(mailer.close);
}
