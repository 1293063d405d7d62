import type { MailCause, MailFault } from '@flower/domain/mail';
import { eq } from 'drizzle-orm';
import { ImapFlow, type ImapFlowError } from 'imapflow';
import type { Job } from '../../core/jobs';
import type { Services } from '../../core/services';
import { NOW } from '../../db/columns';
import { mailboxCursors } from '../../db/schema/mail';
import { reasonOf } from '../../outage';
import { ABOUT_TLS } from './blame';
import { receiveBounce } from './bounces';
import { insistsOnTls } from './mailer';
import { BOUNCE_HEAD_BYTES } from './returnedMail';
import { changeMailState, newFault } from './state';
import { BOUNCE_WINDOW_MS } from './traces';

function newClient(url: URL): ImapFlow {
  const secure = url.protocol === 'imaps:';
  const client = new ImapFlow({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 993 : 143),
    secure,
    doSTARTTLS: (!secure && insistsOnTls(url.href)) || undefined,
    auth: { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) },
    logger: false,
    disableAutoIdle: true,
    connectionTimeout: 15_000,
    socketTimeout: 60_000,
  });
  // A dropped connection fails the command under way. Without a listener it would also end the process.
  return client.on('error', () => undefined);
}

/** Resolves to nothing if the server will not give this one message. */
async function fetchHead(client: ImapFlow, uid: number): Promise<Buffer | undefined> {
  const message = await client
    .fetchOne(`${uid}`, { source: { maxLength: BOUNCE_HEAD_BYTES } }, { uid: true })
    .catch(() => undefined);
  return message ? message.source : undefined;
}

/** Reads what is new, then tries again those that could not be fetched before. */
async function readMessages(
  services: Services,
  client: ImapFlow,
  url: URL,
  stopping: AbortSignal,
): Promise<MailFault | undefined> {
  const { db } = services;
  const folder = decodeURIComponent(url.pathname.slice(1)) || 'INBOX';
  const opened = await client
    .mailboxOpen(folder, { readOnly: true })
    .catch((error: ImapFlowError) => error.responseText ?? Promise.reject(error));
  if (typeof opened === 'string') return newFault('no_folder', `${folder}: ${opened}`);
  const { uidValidity, exists } = opened;
  if (!exists) return undefined;
  const mailbox = `${url.username}@${url.host}/${folder};${uidValidity}`;
  const [cursor] = await db.select().from(mailboxCursors).where(eq(mailboxCursors.mailbox, mailbox));
  let lastUid = cursor?.lastUid ?? 0;
  const query = cursor
    ? { uid: [...cursor.skippedUids, `${lastUid + 1}:*`].join() }
    : { since: new Date(Date.now() - BOUNCE_WINDOW_MS) };
  const uids = await client.search(query, { uid: true });
  if (!uids) return newFault('refused', `The server refused SEARCH in ${folder}`);

  // A range that ends in * always includes the newest message.
  const arrived = uids.filter((uid) => uid > lastUid).sort((a, b) => a - b);
  const skipped = new Set(cursor?.skippedUids.filter((uid) => uids.includes(uid)));
  for (const uid of [...arrived, ...skipped]) {
    if (stopping.aborted || !client.usable) break;
    const head = await fetchHead(client, uid);
    if (head) await receiveBounce(services, head);
    skipped.delete(uid);
    if (!head) skipped.add(uid);
    lastUid = Math.max(lastUid, uid);
    const reached = { lastUid, skippedUids: [...skipped] };
    await db
      .insert(mailboxCursors)
      .values({ mailbox, ...reached })
      .onConflictDoUpdate({ target: mailboxCursors.mailbox, set: reached });
  }
  return skipped.size > 0 ? newFault('unreadable', `${folder}, UID ${[...skipped].join(', ')}`) : undefined;
}

function causeOf(error: ImapFlowError): MailCause {
  if (error.authenticationFailed) return 'sign_in';
  if (error.tlsFailed || ABOUT_TLS.test(error.message)) return 'tls';
  return error.responseText ? 'refused' : 'unreachable';
}

/** A fault is logged when it begins or changes, not at every read. */
async function noteRead(services: Services, fault: MailFault | undefined): Promise<void> {
  await changeMailState(services, ({ mailboxFault }) => {
    if (!fault) return { mailboxFault: null, mailboxReadAt: NOW };
    const { cause, detail } = fault;
    if (mailboxFault?.detail !== detail) services.log.error({ cause, detail }, 'the bounce mailbox cannot be read');
    return { mailboxFault: newFault(cause, detail, mailboxFault) };
  });
}

/** Two servers may read the same message; the second finds its bounce recorded. */
export const readBounceMailbox: Job = {
  name: 'read the bounce mailbox',
  everyMs: 30_000,
  run: async (services, stopping) => {
    if (!services.settings.IMAP_URL) return;
    const url = new URL(services.settings.IMAP_URL);
    const client = newClient(url);
    let fault: MailFault | undefined;
    try {
      await client.connect();
      fault = await readMessages(services, client, url, stopping);
      await client.logout();
    } catch (caught) {
      const error = caught as ImapFlowError;
      fault ??= newFault(causeOf(error), error.responseText ?? reasonOf(error));
    } finally {
      client.close();
    }
    await noteRead(services, fault);
  },
};
