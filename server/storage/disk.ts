import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Store } from './store';

/** A new file's name is durable only once its folder is synced. Windows has no such call, and needs none. */
async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

async function makeFolder(path: string): Promise<void> {
  const firstMade = await mkdir(path, { recursive: true });
  if (!firstMade) return;
  for (let made = path; made.startsWith(firstMade); made = dirname(made)) await syncFolder(dirname(made));
}

export function diskStore(folder: string): Store {
  const root = resolve(folder);
  return {
    put: async (key, bytes) => {
      const path = join(root, key);
      await makeFolder(dirname(path));
      await writeFile(path, bytes, { flush: true });
      await syncFolder(dirname(path));
    },
    get: (key) => readFile(join(root, key)),
    delete: (key) => rm(join(root, key), { force: true }),
  };
}
