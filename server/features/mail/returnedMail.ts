// Tells a message that reports a lasting failure from delay warnings, replies and other mail.
import PostalMime, { type Email } from 'postal-mime';
import { SENDING_LIMIT } from './blame';
import { LETTER_HEADER } from './mailer';

/** The report and our headers come first; the rest of a returned message is our own attachment. */
export const BOUNCE_HEAD_BYTES = 128 * 1024;
const MAX_IDS = 20;

const QUOTED_ID = new RegExp(`(?:${LETTER_HEADER}|message-id|references):\\s{0,20}<?([\\w.+=$-]{1,200})@`, 'gi');
/** Where the mail system's own words end and the copy of our message begins. */
const COPY = /^[> \t]*(received|return-path|dkim-signature):[^]*/im;
const LASTING_REPLY = /(?<![\w.-])(5[0-5]\d[ :-]|5\.\d\.\d{1,3}(?!\.?\d))/;
const MAIL_SYSTEM = /mailer-?daemon|post_?master|mail delivery (sub)?system/i;
const FAILURE =
  /undeliver|not (be |been )?delivered|delivery.{0,25}error|non-?delivery|delivery (has )?fail|fail(ure|ed)|returned mail|unable to deliver|반송|(발송|전송|전달|배달) ?실패/i;
const NO_FAILURE_SUBJECT =
  /^(re|fwd?):|warning|delay|지연( ?안내|되)|(발송|전송|전달) ?지연|자동 ?(응답|회신)|부재|success|complaint|abuse|auto.{0,8}reply|out of (the )?office/i;
const STILL_TRYING =
  /warning (message )?only|only a warning|will (be retried|retry|(keep|continue) (trying|to try))|not (yet been|need to resend)|has been delayed/i;

export interface Bounce {
  reason: string;
  /** What stands before the @ in each Message-ID that it quotes. */
  ids: string[];
}

const field = (report: string, name: string): string | undefined =>
  new RegExp(`^${name} ?:[ \\t]*(.*(?:\\r?\\n[ \\t].*)*)`, 'im').exec(report)?.[1];

/** The verdict of a standard report (RFC 3464), if it gives one. */
function reportsFailure(report: string): boolean | undefined {
  if (field(report, 'action')) return /^action ?:[ \t]*(fail|expired)/im.test(report);
  const status = field(report, 'status')?.[0];
  return status === '5' || status === '2' ? status === '5' : undefined;
}

/** For the mail systems that write prose instead, such as qmail and Yahoo's, or leave their report empty. */
function describesFailure({ subject = '', headers }: Email, prose: string, report?: string): boolean {
  const header = (name: string): string | undefined => headers.find(({ key }) => key === name)?.value;
  if (NO_FAILURE_SUBJECT.test(subject) || STILL_TRYING.test(prose)) return false;
  if (header('x-failed-recipients') !== undefined) return true;
  if (report !== undefined || MAIL_SYSTEM.test(header('from') ?? '')) {
    return LASTING_REPLY.test(`${prose}\n${report}`) || FAILURE.test(`${subject}\n${prose}`);
  }
  // Automatic replies have no return path either, so here the subject must say it.
  return header('return-path') === '<>' && FAILURE.test(subject);
}

export async function readBounce(raw: Buffer): Promise<Bounce | undefined> {
  const head = raw.subarray(0, BOUNCE_HEAD_BYTES);
  const message = await PostalMime.parse(head, { forceRfc822Attachments: true }).catch(() => undefined);
  if (!message) return undefined;
  const parts = message.attachments.map(({ mimeType, content }) => ({
    mimeType,
    text: Buffer.from(content as ArrayBuffer).toString(),
  }));
  if (parts.some(({ mimeType }) => mimeType === 'message/feedback-report')) return undefined;

  // A message whose MIME boundaries are broken has no parts at all.
  const body = message.text ?? message.html ?? (parts.length > 0 ? '' : head.toString().replace(/^[^]*?\n\r?\n/, ''));
  const prose = body.replace(COPY, '');
  const report = parts.find(({ mimeType }) => /^message\/(global-)?delivery-status$/.test(mimeType))?.text;
  if (!(reportsFailure(report ?? '') ?? describesFailure(message, prose, report))) return undefined;

  const reason =
    field(report ?? '', 'diagnostic-code')?.replace(/^smtp;\s*/i, '') ||
    prose.split('\n').find((line) => LASTING_REPLY.test(line) || SENDING_LIMIT.test(line)) ||
    field(report ?? '', 'status') ||
    message.subject;
  const quoted = [...parts.map(({ text }) => text), body].join('\n');
  const answered = `${message.inReplyTo} ${message.references}`;
  const ids = [...quoted.matchAll(QUOTED_ID), ...answered.matchAll(/<([\w.+=$-]+)@/g)].map(([, id]) => id!);
  return { reason: reason ?? '', ids: [...new Set(ids)].slice(0, MAX_IDS) };
}
