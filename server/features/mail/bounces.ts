import PostalMime, { type Email } from 'postal-mime';
import type { Services } from '../../core/services';
import { recordOutcome } from './outcomes';

/** The report and our headers come first; the rest of a returned message is our own attachment. */
export const BOUNCE_HEAD_BYTES = 128 * 1024;

const OUR_MESSAGE_ID = /\binvoice\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})@/i;

/** The same on every attempt, so that a mailbox can drop a copy sent again after a crash. */
export function messageIdOf(deliveryId: string, domain: string): string {
  return `<invoice.${deliveryId}@${domain}>`;
}

const field = (report: string, name: string): string | undefined =>
  new RegExp(`^${name}:[ \\t]*(.*(?:\\r?\\n[ \\t].*)*)`, 'im').exec(report)?.[1];

/** From a standard report (RFC 3464), where only `failed` is final. */
function reportedFailure(report: string): string | undefined {
  if (!/^action:[ \t]*failed/im.test(report)) return undefined;
  return (
    field(report, 'diagnostic-code')
      ?.replace(/^smtp;/i, '')
      .trim() ||
    field(report, 'status') ||
    ''
  );
}

/** From the mail systems that write prose instead, such as qmail and older Exim. */
function describedFailure({ from, subject = '', text = '', headers }: Email): string | undefined {
  const reply = /^.*(?:\b5\d\d[ -]|\b5\.\d\.\d{1,3}\b(?!\.\d)).*$/m.exec(text.replace(/^received:[^]*/im, ''))?.[0];
  if (headers.some(({ key }) => key === 'x-failed-recipients')) return reply ?? subject;
  const fromMailSystem = /^(mailer-daemon|postmaster)@/i.test(from?.address ?? '');
  return fromMailSystem && !/warning|delay|지연/i.test(subject) ? reply : undefined;
}

/** The delivery that a message reports as failed for good, and why. */
async function readBounce(raw: Buffer): Promise<{ deliveryId: string; reason: string } | undefined> {
  const head = raw.subarray(0, BOUNCE_HEAD_BYTES);
  const message = await PostalMime.parse(head, { forceRfc822Attachments: true }).catch(() => undefined);
  if (!message) return undefined;
  const parts = message.attachments.map(({ mimeType, content }) => ({
    mimeType,
    text: Buffer.from(content as ArrayBuffer).toString(),
  }));

  const report = parts.find(({ mimeType }) => /^message\/(global-)?delivery-status$/.test(mimeType));
  const reason = report ? reportedFailure(report.text) : describedFailure(message);
  const quoted = [...parts.map(({ text }) => text), message.text, message.inReplyTo, message.references].join('\n');
  const deliveryId = OUR_MESSAGE_ID.exec(quoted)?.[1];
  return reason === undefined || !deliveryId ? undefined : { deliveryId, reason };
}

/** Acts on one returned message. Resolves to whether it was a bounce of ours that had not been recorded yet. */
export async function receiveBounce(services: Services, raw: Buffer): Promise<boolean> {
  const bounce = await readBounce(raw);
  if (!bounce) return false;
  return recordOutcome(services, bounce.deliveryId, { outcome: 'returned', detail: bounce.reason });
}
