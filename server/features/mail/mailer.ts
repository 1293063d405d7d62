import { Refusal } from '@flower/domain/problems';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { isLoopback, type Settings } from '../../settings';

export type Letter = Pick<SendMailOptions, 'subject' | 'text' | 'html' | 'attachments' | 'messageId'> & { to: string };

/** Repeats the Message-ID, which some providers replace with their own. */
export const LETTER_HEADER = 'X-Flower-Letter';

export interface Mailer {
  /** The sender's domain, for Message-IDs. */
  domain: string;
  /** Resolves to the mail server's reply once it has accepted the message. */
  send: (letter: Letter & { messageId: string }) => Promise<string>;
  /** Connects and signs in, and sends nothing. */
  verify: () => Promise<unknown>;
  close: () => void;
}

/** Returns the mail server's address, or refuses because none is set. */
export function checkMailServer({ SMTP_URL }: Settings): string {
  if (!SMTP_URL) throw new Refusal('mail_not_set_up');
  return SMTP_URL;
}

/** Passwords and mail leave this machine only over TLS, unless the address itself says otherwise. */
export function insistsOnTls(url: string): boolean {
  const stated = new URL(url).searchParams.get('requireTLS');
  return stated ? stated !== 'false' : !isLoopback(url);
}

/** Connections are made when needed and kept until `close`. Nothing is retried here. */
export function openMailer(settings: Settings, maxConnections = 1): Mailer {
  const from = settings.MAIL_FROM ?? 'no-reply@localhost';
  const url = checkMailServer(settings);
  const transport = createTransport({
    url,
    requireTLS: insistsOnTls(url),
    pool: true,
    maxConnections,
    maxRequeues: 0,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 60_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    domain: /@([\w.-]+)>?\s*$/.exec(from)?.[1] ?? 'localhost',
    send: async (letter) => {
      // Auto-Submitted keeps out-of-office replies away.
      const headers = { 'Auto-Submitted': 'auto-generated', [LETTER_HEADER]: letter.messageId };
      return (await transport.sendMail({ ...letter, from, headers, references: letter.messageId })).response ?? '';
    },
    verify: () => transport.verify(),
    close: () => transport.close(),
  };
}
