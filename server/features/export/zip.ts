import { once } from 'node:events';
import { Readable, type PassThrough } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  read: () => Promise<Buffer>;
}

/**
 * A zip that reads each file only once the reader has taken the one before, so memory holds about one file. The files
 * are stored as they are, being compressed already. One that cannot be read breaks the stream: a download that fails
 * is better than an archive with a gap in it.
 */
export function streamZip(entries: ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  zip.on('error', (error) => output.destroy(error));
  for (const { path, read } of entries) {
    zip.addReadStreamLazy(path, { compress: false }, (deliver) => {
      if (output.destroyed) return;
      // yazl moves to the next file without waiting for its output to drain.
      (output.writableNeedDrain ? once(output, 'drain') : Promise.resolve()).then(read).then(
        (bytes) => deliver(null, Readable.from(bytes)),
        (error) => output.destroy(error),
      );
    });
  }
  zip.end();
  return output;
}
