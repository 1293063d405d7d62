import { existsSync } from 'node:fs';
import { mkdir, open, opendir, readFile, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { MissingFile, type Store } from './store';

/** Files stop here, so that the database on the same disk can go on: people can still sign in, read and delete. */
const RESERVED_BYTES = 64 * 2 ** 20;
const RECHECK_ROOM_MS = 200;

/** A new file's name is durable only once its folder is synced. Windows has no such call, and needs none. */
export async function syncPath(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

async function makeFolder(path: string): Promise<void> {
  const firstMade = await mkdir(path, { recursive: true, mode: 0o700 });
  if (!firstMade) return;
  for (let made = path; made.startsWith(firstMade); made = dirname(made)) await syncPath(dirname(made));
}

async function* walk(root: string, prefix: string): AsyncIterable<string> {
  for await (const entry of await opendir(join(root, prefix))) {
    if (entry.isDirectory()) yield* walk(root, `${prefix}${entry.name}/`);
    else yield prefix + entry.name;
  }
}

export function diskStore(folder: string): Store {
  const root = resolve(folder);
  let roomSeenAt = -Infinity;

  const checkRoom = async (): Promise<void> => {
    if (performance.now() - roomSeenAt < RECHECK_ROOM_MS) return;
    const { bavail, bsize, blocks } = await statfs(root);
    // Some network file systems report no size at all.
    if (blocks > 0 && bavail * bsize < RESERVED_BYTES) {
      throw Object.assign(new Error(`The disk of ${root} is nearly full`), { code: 'ENOSPC' });
    }
    roomSeenAt = performance.now();
  };

  return {
    put: async (key, bytes) => {
      const path = join(root, key);
      await makeFolder(dirname(path));
      await checkRoom();
      await writeFile(path, bytes, { flush: true }).catch(async (error: unknown) => {
        await rm(path, { force: true });
        throw error;
      });
      await syncPath(dirname(path));
    },
    get: (key) =>
      readFile(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? new MissingFile(key) : error;
      }),
    delete: (key) => rm(join(root, key), { force: true }),
    keys: async function* () {
      if (existsSync(root)) yield* walk(root, '');
    },
  };
}
