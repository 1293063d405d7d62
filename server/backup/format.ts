// A backup is a folder:
//   records/<table>/<n>.json.gz   rows, as arrays of JSON objects
//   files/<key>                   the stored files
//   checksums/<n>.json.gz         pairs of key and SHA-256
//   manifest.json                 written last
import { sql } from 'drizzle-orm';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { z } from 'zod';
import { rawRows, type Db } from '../db/database';
import { StartError } from '../settings';
import type { Store } from '../storage/store';

export const MANIFEST = 'manifest.json';
export const FORMAT = 1;
export const ROWS_PER_PART = 2000;
export const FILES_PER_PART = 1000;
const FILES_AT_ONCE = 8;

export const manifestSchema = z.object({
  format: z.int(),
  id: z.string(),
  takenAt: z.string(),
  /** The migrations that the database had been through. */
  migrations: z.array(z.int()),
  /** Rows in each table. */
  tables: z.record(z.string().regex(/^\w+$/), z.int()),
  /** The next value of each counter. */
  sequences: z.record(z.string(), z.string()),
  files: z.int(),
  /** Files that a record uses and the store did not have. */
  lostFiles: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const checksumsSchema = z.array(z.tuple([z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/), z.string()]));

export function partNames(folder: string, items: number, perPart: number): string[] {
  return Array.from({ length: Math.ceil(items / perPart) }, (_, index) => partName(folder, index));
}

export function partName(folder: string, index: number): string {
  return `${folder}/${index + 1}.json.gz`;
}

export async function writePart(backup: Store, name: string, json: string): Promise<void> {
  await backup.put(name, await promisify(gzip)(json));
}

export function damaged(name: string): StartError {
  return new StartError(`The backup is damaged: ${name} is missing or altered.`);
}

/** Gzip's own checksum finds damage. */
export async function readPart(backup: Store, name: string): Promise<string> {
  try {
    return (await promisify(gunzip)(await backup.get(name))).toString();
  } catch {
    throw damaged(name);
  }
}

export async function tableNames(db: Db): Promise<string[]> {
  const query = sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`;
  return (await rawRows<{ name: string }>(db, query)).map(({ name }) => name);
}

/** Works through the items a few at a time. After a failure it starts no more, and waits for those under way. */
export async function forEachFile<Item>(items: Item[], work: (item: Item) => Promise<void>): Promise<void> {
  const queue = [...items];
  const worker = async (): Promise<void> => {
    try {
      while (queue.length > 0) await work(queue.pop()!);
    } finally {
      queue.length = 0;
    }
  };
  const workers = Array.from({ length: FILES_AT_ONCE }, worker);
  await Promise.allSettled(workers);
  await Promise.all(workers);
}
