// What ties a returned message to the letter that it was.
import { eq, inArray, lt, or } from 'drizzle-orm';
import type { Job } from '../../core/jobs';
import { fromNow, NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { letterTraces } from '../../db/schema/mail';

/** No bounce is looked for after this long. */
export const BOUNCE_WINDOW_MS = 45 * 86_400_000;

export type Trace = typeof letterTraces.$inferSelect;

const localPart = (messageId: string): string => messageId.replace(/^<|@.*/g, '');

/** Comes before sending, since a bounce can overtake the mail server's reply. */
export async function leaveTrace(db: Db, messageId: string, kind: string, payload: object): Promise<void> {
  await db
    .insert(letterTraces)
    .values({ id: localPart(messageId), kind, payload })
    .onConflictDoUpdate({ target: letterTraces.id, set: { at: NOW } });
}

/** Amazon SES answers `250 Ok <id>`, and puts that id in the place of our Message-ID. */
export async function keepServerId(db: Db, messageId: string, reply: string): Promise<void> {
  const serverId = /[\s<=]((?=[\w.+-]*\d)[\w.+-]{16,})/.exec(reply)?.[1];
  if (!serverId) return;
  await db
    .update(letterTraces)
    .set({ serverId })
    .where(eq(letterTraces.id, localPart(messageId)));
}

/** The letter that the earliest of these ids belongs to. */
export async function findTrace(db: Db, ids: string[]): Promise<Trace | undefined> {
  const traces = await db
    .select()
    .from(letterTraces)
    .where(or(inArray(letterTraces.id, ids), inArray(letterTraces.serverId, ids)))
    .limit(ids.length);
  return ids.map((id) => traces.find((trace) => trace.id === id || trace.serverId === id)).find(Boolean);
}

export const forgetOldTraces: Job = {
  name: 'forget old letters',
  everyMs: 3_600_000,
  run: async ({ db }) => void (await db.delete(letterTraces).where(lt(letterTraces.at, fromNow(-BOUNCE_WINDOW_MS)))),
};
