import { Refusal } from '@flower/domain/problems';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { readSeparated } from './separated';
import type { Sheet } from './sheets';
import { readWorkbook, unpacked } from './workbook';

export interface SpreadsheetJob {
  bytes: Uint8Array;
  headings: string[];
}
/** An error loses its fields on the way out of a thread. */
export type SpreadsheetOutcome = Sheet[] | Pick<Refusal, 'code' | 'detail'>;

const KOREAN_ENCODINGS = /^(ASCII|UTF-|EUC-KR)/;
const ZIP_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';

function readByContent(bytes: Buffer, headings: string[]): Sheet[] {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbook(unpacked(bytes));
  if (signature === XLS_SIGNATURE) return readWorkbook(bytes);
  const encoding = analyse(bytes).find(({ name }) => KOREAN_ENCODINGS.test(name))?.name ?? '';
  if (!iconv.encodingExists(encoding)) throw new Refusal('import_unreadable');
  const text = iconv.decode(bytes, encoding);
  const isMarkup = /^\s*</.test(text) && /<table\b/i.test(text);
  return isMarkup ? readWorkbook(text.trimStart()) : [{ name: '', rows: readSeparated(text, headings) }];
}

export default function readJob({ bytes, headings }: SpreadsheetJob): SpreadsheetOutcome {
  try {
    return readByContent(Buffer.from(bytes), headings);
  } catch (error) {
    const { code, detail } = error instanceof Refusal ? error : new Refusal('import_unreadable');
    return { code, detail };
  }
}
