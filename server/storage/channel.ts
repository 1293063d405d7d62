// A command cannot open an embedded database that a server holds, so it asks that server, over the socket in the
// data folder: one line of JSON each way.
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { StartError, type Settings } from '../settings';
import { dialHolder } from './folderSocket';

export const requestSchema = z.union([
  z.object({ hold: z.enum(['fileRemoval', 'checkpoints']) }),
  z.object({ newPasswordFor: z.string() }),
]);
export type Request = z.infer<typeof requestSchema>;

export interface Call {
  answer?: string;
  isOpen: () => boolean;
  /** Ends a hold. So does the end of this process. */
  hangUp: () => void;
}

/** Resolves to undefined if the other side hangs up first. */
export function firstLine(socket: Socket): Promise<string | undefined> {
  return new Promise((resolve) => {
    socket.once('close', () => resolve(undefined));
    createInterface(socket)
      .once('line', resolve)
      .on('error', () => undefined);
  });
}

/** Resolves to undefined if no server holds the data folder. */
export async function callServer(settings: Settings, request: Request): Promise<Call | undefined> {
  const socket = settings.DATABASE_URL ? undefined : await dialHolder(settings.DATA_DIR);
  if (!socket) return undefined;
  socket.write(`${JSON.stringify(request)}\n`);
  const line = await firstLine(socket);
  const reply: { answer?: string; error?: string } = line
    ? JSON.parse(line)
    : { error: `Another command is using ${settings.DATA_DIR}. Try again when it has finished.` };
  if (reply.error) throw new StartError(reply.error);
  return { answer: reply.answer, isOpen: () => !socket.destroyed, hangUp: () => socket.destroy() };
}
