import { once } from 'node:events';
import { Readable, type PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Buffer | AsyncIterable<Buffer>;
}

/**
 * A zip that asks for each file only once the reader has taken the one before, so memory holds about one file.
 * Photos are deflated too, lightly: Java's reader refuses a stored entry whose size comes after it.
 * `comment` is asked for after the last file.
 */
export function streamZip(entries: AsyncIterable<ZipEntry>, comment = (): string => ''): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const closed = new AbortController();
  const { signal } = closed;
  output.once('close', () => closed.abort());
  zip.on('error', (error) => output.destroy(error));

  async function fill(): Promise<void> {
    // yazl keeps whatever it is given until the end, so it gets this function and not each file's own.
    let current: Readable;
    const handOver = (deliver: (error: null, stream: Readable) => void): void => deliver(null, current);
    for await (const { path, content } of entries) {
      current = Readable.from(content, { highWaterMark: 1 });
      zip.addReadStreamLazy(path, { compressionLevel: 1 }, handOver);
      await finished(current, { signal });
      // yazl moves to the next file without waiting for its output to drain.
      if (output.writableNeedDrain) await once(output, 'drain', { signal });
    }
    zip.end({ comment: comment(), forceZip64Format: false });
  }
  fill().catch((error) => output.destroy(error));
  return output;
}
