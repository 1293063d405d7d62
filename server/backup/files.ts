import { chunks } from '@flower/domain/lists';
import { sql } from 'drizzle-orm';
import { photoKeys } from '../core/photos';
import { sha256 } from '../core/secrets';
import { rawRows, type Db } from '../db/database';
import { photos } from '../db/schema/media';
import { MissingFile, type Store } from '../storage/store';
import { FILES_PER_PART, forEachFile, partName, writePart } from './format';
import { inBatches } from './records';

const PHOTO_FOLDER = 'photos/';

/** Those of the photos that a row of any table points at. Only an upload that never finished may lack its files. */
async function usedPhotos(db: Db, urls: string[]): Promise<string[]> {
  if (urls.length === 0) return [];
  const uses = await rawRows<{ table: string; column: string }>(
    db,
    sql`select conrelid::regclass::text as table, quote_ident(attname) as column
        from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
        where contype = 'f' and confrelid = 'photos'::regclass`,
  );
  const queries = uses.map(
    ({ table, column }) =>
      sql`select ${sql.raw(column)} as url from ${sql.raw(table)} where ${sql.raw(column)} = any(${sql.param(urls)})`,
  );
  return (await rawRows<{ url: string }>(db, sql.join(queries, sql` union `))).map(({ url }) => url);
}

const keysOf = (url: string): string[] => Object.values(photoKeys(url));

/**
 * Copies the photos in `snapshot` and the files that its rows name, and reports those that the store lacks. Whatever
 * else the store lists is copied too, but for photos uploaded since.
 */
export async function copyFiles(
  snapshot: Db,
  fileKeys: Set<string>,
  store: Store,
  backup: Store,
): Promise<{ files: number; lostFiles: string[] }> {
  const checksums: [string, string][] = [];
  const lostFiles: string[] = [];
  let files = 0;

  const writeChecksums = async (atLeast: number): Promise<void> => {
    while (checksums.length >= atLeast) {
      const part = checksums.splice(0, FILES_PER_PART);
      await writePart(backup, partName('checksums', files / FILES_PER_PART), JSON.stringify(part));
      files += part.length;
    }
  };
  /** Resolves to the keys that the store does not have. */
  const copy = async (keys: string[]): Promise<Set<string>> => {
    const missing = new Set<string>();
    await forEachFile(keys, async (key) => {
      const bytes = await store.get(key).catch((error: unknown) => {
        if (!(error instanceof MissingFile)) throw error;
      });
      if (!bytes) return void missing.add(key);
      await backup.put(`files/${key}`, bytes);
      checksums.push([key, sha256(bytes)]);
    });
    await writeChecksums(FILES_PER_PART);
    return missing;
  };

  for await (const urls of inBatches(snapshot, sql`select ${photos.url} as value from ${photos}`)) {
    const missing = await copy(urls.flatMap(keysOf));
    const isMissing = (key: string): boolean => missing.has(key);
    const incomplete = urls.filter((url) => keysOf(url).some(isMissing));
    lostFiles.push(...(await usedPhotos(snapshot, incomplete)).flatMap(keysOf).filter(isMissing));
  }

  for (const keys of chunks([...fileKeys], FILES_PER_PART)) lostFiles.push(...(await copy(keys)));

  const others: string[] = [];
  for await (const key of store.keys()) {
    if (key.startsWith(PHOTO_FOLDER) || fileKeys.has(key)) continue;
    if (others.push(key) === FILES_PER_PART) await copy(others.splice(0));
  }
  await copy(others.splice(0));
  await writeChecksums(1);
  return { files, lostFiles };
}
