import type { MailCause } from '@flower/domain/mail';
import type { NodemailerError } from 'nodemailer';

/**
 * Whose fault a failed try is. `recipient` is a bounce, `recipient_for_now` a busy or full mailbox, and `letter` one
 * that can never go as it is. All else is put down to our own `account`, since providers refuse for a spent quota or a
 * blocked sender with the same 5xx, at the same steps.
 */
export type Blame = 'recipient' | 'recipient_for_now' | 'letter' | 'account';

const MAX_DETAIL = 500;

/** Enhanced status codes (RFC 3463), without their class. */
const RECIPIENT_STATUSES = ['1.1', '1.2', '1.3', '1.6', '1.10', '2.0', '2.1', '2.2'];
const STATUS = /(?<![\d.])[45]\.(\d\.\d{1,3})(?!\.?\d)/;

const TOO_LARGE = /message (file )?(size|length)|too (large|big)/i;
const ABOUT_SENDER = /sender|sending|sendas|submission/i;
const ABOUT_US =
  /relay|client|auth|spam|block|banned|policy|limit|too many|\b(ip|rate|quota|spf|helo|from|verif\w+)\b/i;
const NO_MAILBOX =
  /(no such|unknown|invalid) (user|mailbox|recipient)|(user|mailbox) (unknown|not found|(is )?full)|5\.4\.1 recipient/i;
export const ABOUT_TLS = /certificate|\b(ssl|tls|starttls)\b/i;
const QUOTA = /quota|limit|throttl|too many|\brate\b/i;

export const SENDING_LIMIT =
  /\b(sending|sender|daily|hourly)\b.{0,20}\b(limit|quota)|limit for sending|mails per hour/i;
const SENDER_REFUSED =
  /sender.{0,30}(reject|block|denied|verif)|client host|bl[ao]ck ?list|\b(spf|dkim|dmarc|spam\w*|reputation|unauthenticated)\b/i;
const SENDER_STATUS = /^(1\.[78]|2\.3|3\.4|4\.5|7\.2\d)$/;

export function withoutAddresses(text: string): string {
  return text.replace(/[^\s<>@]{1,64}@[^\s<>@]+/g, '…');
}

/** A mail system's words, as one line that the database can hold. */
export function tidyDetail(text: string): string {
  return text
    .slice(0, MAX_DETAIL)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

const statusIn = (words: string): string => STATUS.exec(words)?.[1] ?? '';
const isAboutLetter = (words: string): boolean => /^(2\.3|3\.4|6\.\d+)$/.test(statusIn(words)) || TOO_LARGE.test(words);
const refusalCause = (words: string): MailCause => (QUOTA.test(words) ? 'quota' : 'refused');

export function blameFor({ code, command, message, response, responseCode = 0 }: NodemailerError): Blame {
  const words = withoutAddresses(response ?? message);
  const status = statusIn(words);
  const isTemporary = responseCode >= 400 && responseCode < 500;
  if (!isTemporary && isAboutLetter(words)) return 'letter';
  // Nodemailer turns down a malformed address itself.
  if (code === 'EENVELOPE' && command === 'API' && /recipient/i.test(message)) return 'recipient';
  if ((command !== 'RCPT TO' && command !== 'DATA') || ABOUT_SENDER.test(words)) return 'account';

  const isBare =
    command === 'RCPT TO' &&
    [450, 451, 452, 550, 551, 553].includes(responseCode) &&
    /^([015]\.0)?$/.test(status) &&
    !ABOUT_US.test(words);
  const isTheirs =
    isBare || RECIPIENT_STATUSES.includes(status) || NO_MAILBOX.test(words) || /gr[ae]ylist/i.test(words);
  if (!isTheirs) return 'account';
  return isTemporary ? 'recipient_for_now' : 'recipient';
}

/** Whether a returned message's reason names our account or the letter. One that says nothing clear is the address's. */
export function isOurFault(reason: string): boolean {
  const words = withoutAddresses(reason);
  const status = statusIn(words);
  if ((RECIPIENT_STATUSES.includes(status) || NO_MAILBOX.test(words)) && !ABOUT_SENDER.test(words)) return false;
  return SENDER_STATUS.test(status) || [SENDING_LIMIT, SENDER_REFUSED, TOO_LARGE].some((sign) => sign.test(words));
}

/** What a returned message's reason says is wrong with our account, if that is at fault and not the one letter. */
export function causeOfReturn(reason: string): MailCause | undefined {
  const words = withoutAddresses(reason);
  if (!isOurFault(reason) || isAboutLetter(words)) return undefined;
  return refusalCause(words);
}

/** What is wrong with our account. */
export function causeOf({ code, message, response, responseCode }: NodemailerError): MailCause {
  const words = withoutAddresses(response ?? message);
  if (code === 'ETLS' || ABOUT_TLS.test(words)) return 'tls';
  if (code === 'EAUTH' || responseCode === 530) return 'sign_in';
  if (!responseCode) return 'unreachable';
  return refusalCause(words);
}
