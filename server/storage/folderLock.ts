import { once } from 'node:events';
import { constants } from 'node:fs';
import { mkdir, open, stat } from 'node:fs/promises';
import { createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import { StartError } from '../settings';
import { claimFolderSocket } from './folderSocket';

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

class FolderTaken extends StartError {
  constructor(folder: string) {
    super(`Another server is using ${folder}. Stop it, or set DATA_DIR to another folder.`);
  }
}

/**
 * Keeps a second process out of a data folder, where it would silently lose rows. The operating system holds the
 * lock, so a stall cannot lose it and a crash cannot leave it behind. `onPeer` gets the commands that call in.
 */
export async function lockFolder(
  folder: string,
  onPeer: (peer: Socket) => void = (peer) => peer.destroy(),
): Promise<Release> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const hold = process.platform === 'darwin' ? holdFile : holdSocket;
  const release = await hold(folder).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' || error.code === 'EAGAIN' ? new FolderTaken(folder) : error;
  });
  if (process.platform === 'win32') return release;
  // Linux keeps that lock's name per network namespace, so a container that shares the folder would not see it.
  const releaseSocket = await claimFolderSocket(folder, onPeer);
  if (releaseSocket) return () => releaseSocket().finally(release);
  await release();
  throw new FolderTaken(folder);
}
