import { once } from 'node:events';
import { constants } from 'node:fs';
import { mkdir, open, stat } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { StartError } from '../settings';

type Release = () => Promise<unknown>;
const DARWIN_O_EXLOCK = 0x20;

async function holdFile(folder: string): Promise<Release> {
  const file = await open(join(folder, 'lock'), constants.O_CREAT | constants.O_NONBLOCK | DARWIN_O_EXLOCK);
  return () => file.close();
}

async function holdSocket(folder: string): Promise<Release> {
  const { dev, ino } = await stat(folder, { bigint: true });
  const prefix = process.platform === 'win32' ? '\\\\.\\pipe\\' : '\0';
  const socket = createServer((peer) => peer.destroy()).listen(`${prefix}flower-receipts-${dev}-${ino}`);
  await once(socket.unref(), 'listening');
  return () => once(socket.close(), 'close');
}

/**
 * Keeps a second process out of a data folder, where it would silently lose rows. The operating system holds the
 * lock, so a stall cannot lose it and a crash cannot leave it behind.
 */
export async function lockFolder(folder: string): Promise<Release> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return (process.platform === 'darwin' ? holdFile : holdSocket)(folder).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE' && error.code !== 'EAGAIN') throw error;
    throw new StartError(`Another server is using ${folder}. Stop it, or set DATA_DIR to another folder.`);
  });
}
