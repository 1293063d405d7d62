import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { NOW } from '../../db/columns';
import { sessions, users } from '../../db/schema/accounts';
import type { Caller } from '../actors';
import type { Job } from '../jobs';

/** Signing out closes a socket at once. This closes those of this server whose token ended in any other way. */
export const closeExpiredSockets: Job = {
  name: 'close expired sockets',
  everyMs: 30_000,
  run: async ({ db, live }) => {
    const open = [...live.io.sockets.sockets.values()].map((socket) => ({ socket, ...(socket.data as Caller) }));
    if (open.length === 0) return;
    const current = await db
      .select({ tokenHash: sessions.tokenHash })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(
        and(
          sql`${sessions.tokenHash} = any(${sql.param(open.map(({ tokenHash }) => tokenHash))})`,
          gt(sessions.expiresAt, NOW),
          isNull(users.disabledAt),
        ),
      );
    const valid = new Set(current.map(({ tokenHash }) => tokenHash));
    for (const { socket, tokenHash } of open) if (!valid.has(tokenHash)) socket.disconnect(true);
  },
};
