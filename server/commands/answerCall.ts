import { once } from 'node:events';
import type { Socket } from 'node:net';
import type { Database, Db } from '../db/database';
import { takeHold } from '../db/holds';
import { reasonOf } from '../outage';
import { firstLine, requestSchema, type Request } from '../storage/channel';
import { issueNewPassword } from './newPassword';

async function perform(db: Db, request: Request, hungUp: Promise<unknown>): Promise<string | undefined> {
  if ('newPasswordFor' in request) return issueNewPassword(db, request.newPasswordFor);
  const endHold = await takeHold(db, request.hold);
  // It fails only if the database has closed or restarted, which ends the hold too.
  hungUp.then(endHold).catch(() => undefined);
}

export async function answerCall(peer: Socket, database: () => Promise<Database>): Promise<void> {
  const hungUp = once(peer, 'close').catch(() => undefined);
  const line = await firstLine(peer);
  if (line === undefined) return;
  try {
    const answer = await perform((await database()).db, requestSchema.parse(JSON.parse(line)), hungUp);
    peer.write(`${JSON.stringify({ answer })}\n`);
  } catch (error) {
    peer.end(`${JSON.stringify({ error: reasonOf(error) })}\n`);
  }
}
