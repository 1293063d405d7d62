// The process that holds a data folder listens on a socket file inside it. Whoever can enter the folder can reach it,
// from another container too, and nobody else can.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdtemp, open, readdir, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const SOCKET_NAME = /^holder-\w+\.sock$/;

/** A socket's path may be only some 100 bytes long, so the folder is reached by a short alias. */
async function viaShortPath<Result>(folder: string, work: (alias: string) => Promise<Result>): Promise<Result> {
  if (process.platform === 'linux') {
    const handle = await open(folder, 'r');
    return work(`/proc/self/fd/${handle.fd}`).finally(() => handle.close());
  }
  const scratch = await mkdtemp(join(tmpdir(), 'fr-'));
  await symlink(resolve(folder), join(scratch, 'd'));
  return work(join(scratch, 'd')).finally(() => rm(scratch, { recursive: true }));
}

async function socketNames(folder: string): Promise<string[]> {
  return (await readdir(folder)).filter((name) => SOCKET_NAME.test(name));
}

/** Resolves to undefined if the socket's process is gone. */
function dial(folder: string, name: string): Promise<Socket | undefined> {
  return viaShortPath(folder, async (alias) => {
    const socket = connect(join(alias, name));
    return once(socket, 'connect').then(
      () => socket.on('error', () => socket.destroy()),
      (error: NodeJS.ErrnoException) =>
        error.code === 'ECONNREFUSED' || error.code === 'ENOENT' ? undefined : Promise.reject(error),
    );
  });
}

/** A connection to the process that holds the folder, if there is one. */
export async function dialHolder(folder: string, except?: string): Promise<Socket | undefined> {
  for (const name of await socketNames(folder)) {
    const socket = name === except ? undefined : await dial(folder, name);
    if (socket) return socket;
  }
}

/**
 * Listens in the folder, then looks for another listener: of two that start together, at least one sees the other.
 * Resolves to the function that stops listening, or to undefined if the folder is taken.
 */
export async function claimFolderSocket(
  folder: string,
  onPeer: (peer: Socket) => void,
): Promise<(() => Promise<void>) | undefined> {
  const name = `holder-${randomBytes(6).toString('hex')}.sock`;
  const server = createServer((peer) => onPeer(peer.unref().on('error', () => peer.destroy()))).unref();
  const release = async (): Promise<void> => {
    server.close();
    await rm(join(folder, name), { force: true });
  };
  // Some file systems have no sockets. The folder's other lock still holds there.
  await viaShortPath(folder, (alias) => once(server.listen(join(alias, name)), 'listening')).then(
    () => chmod(join(folder, name), 0o600),
    () => undefined,
  );

  const rival = await dialHolder(folder, name);
  if (rival) {
    rival.destroy();
    return release().then(() => undefined);
  }
  for (const stale of await socketNames(folder)) if (stale !== name) await rm(join(folder, stale), { force: true });
  return release;
}
