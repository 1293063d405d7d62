import { unzipSync } from 'fflate';
import { parentPort, workerData } from 'node:worker_threads';
import readXlsxFile from 'read-excel-file/universal';
import { filledRows, type Sheet } from './sheets';

export type XlsxOutcome = Sheet[] | 'too_large' | 'unreadable';

const MAX_UNPACKED_BYTES = 32 * 1024 * 1024;

async function read(bytes: Uint8Array<ArrayBuffer>): Promise<XlsxOutcome> {
  // The reader unpacks each part into a buffer of its declared size, so that is what bounds its memory.
  let unpacked = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > MAX_UNPACKED_BYTES) return 'too_large';
  const sheets = await readXlsxFile(bytes);
  return sheets.map(({ sheet, data }) => ({ name: sheets.length > 1 ? sheet : '', rows: filledRows(data) }));
}

parentPort!.postMessage(await read(workerData).catch((): XlsxOutcome => 'unreadable'));
