import { eq } from 'drizzle-orm';
import { ImapFlow } from 'imapflow';
import type { Job } from '../../core/jobs';
import type { Services } from '../../core/services';
import { mailboxCursors } from '../../db/schema/mail';
import { BOUNCE_HEAD_BYTES, receiveBounce } from './bounces';

/** Older mail is left unread when a mailbox is first connected. */
const FIRST_READ_MS = 45 * 86_400_000;

async function readNewMessages(services: Services, client: ImapFlow, url: URL, stopping: AbortSignal): Promise<void> {
  const { db } = services;
  const folder = decodeURIComponent(url.pathname.slice(1)) || 'INBOX';
  const { uidValidity, exists } = await client.mailboxOpen(folder, { readOnly: true });
  if (!exists) return;
  const mailbox = `${url.username}@${url.host}/${folder};${uidValidity}`;
  const [cursor] = await db.select().from(mailboxCursors).where(eq(mailboxCursors.mailbox, mailbox));
  const after = cursor?.lastUid ?? 0;
  const query = cursor ? { uid: `${after + 1}:*` } : { since: new Date(Date.now() - FIRST_READ_MS) };
  const uids = (await client.search(query, { uid: true })) || [];

  // A range that ends in * always includes the newest message.
  for (const lastUid of uids.filter((uid) => uid > after).sort((a, b) => a - b)) {
    if (stopping.aborted) return;
    const message = await client.fetchOne(`${lastUid}`, { source: { maxLength: BOUNCE_HEAD_BYTES } }, { uid: true });
    // It may come again next time, if it was not simply deleted.
    if (!message || !message.source) return;
    await receiveBounce(services, message.source);
    await db
      .insert(mailboxCursors)
      .values({ mailbox, lastUid })
      .onConflictDoUpdate({ target: mailboxCursors.mailbox, set: { lastUid } });
  }
}

/** Two servers may read the same message; the second finds its bounce recorded. */
export const readBounceMailbox: Job = {
  name: 'read the bounce mailbox',
  everyMs: 30_000,
  run: async (services, stopping) => {
    if (!services.settings.IMAP_URL) return;
    const url = new URL(services.settings.IMAP_URL);
    const secure = url.protocol === 'imaps:';
    const client = new ImapFlow({
      host: url.hostname.replace(/^\[|\]$/g, ''),
      port: Number(url.port) || (secure ? 993 : 143),
      secure,
      auth: { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) },
      logger: false,
      disableAutoIdle: true,
      connectionTimeout: 15_000,
      socketTimeout: 60_000,
    });
    // Without a listener, a dropped connection would end the process.
    client.on('error', (err: unknown) => services.log.warn({ err }, 'the bounce mailbox dropped the connection'));
    try {
      await client.connect();
      await readNewMessages(services, client, url, stopping);
      await client.logout();
    } finally {
      client.close();
    }
  },
};
