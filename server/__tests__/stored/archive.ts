// A folder as one small file: a line of JSON that lists its entries, then their bytes, all under Brotli.
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { packagePath } from '../../paths';

/** One archive for each release, named by its version. */
export const ARCHIVES = packagePath('server/__tests__/stored/releases');

export function packFolder(folder) {
  const entries = readdirSync(folder, { recursive: true })
    .sort()
    .map((name) => [name, statSync(join(folder, name)).isFile() ? readFileSync(join(folder, name)) : undefined]);
  const index = JSON.stringify(entries.map(([name, bytes]) => ({ name, size: bytes?.length })));
  const whole = Buffer.concat([Buffer.from(`${index}\n`), ...entries.flatMap(([, bytes]) => bytes ?? [])]);
  const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 11 };
  return brotliCompressSync(whole, { params });
}

export function unpackFolder(archive, folder) {
  const whole = brotliDecompressSync(archive);
  let offset = whole.indexOf('\n') + 1;
  for (const { name, size } of JSON.parse(whole.toString('utf8', 0, offset))) {
    if (size === undefined) mkdirSync(join(folder, name), { mode: 0o700 });
    else writeFileSync(join(folder, name), whole.subarray(offset, (offset += size)));
  }
}
