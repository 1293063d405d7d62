import type { DocumentKind } from '@flower/domain/media';
import { Refusal } from '@flower/domain/problems';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { packagePath } from '../../paths';
import { checkPixels, HEAVY_AT_ONCE, inHeavyTurn, openImage, readHeader, toReceiptJpeg } from './images';
import type { PageJob, PageOutcome } from './page.worker';

/** These count drawing, and not the wait for a turn. */
const TIME_LIMITS = { pageMs: 30_000, fileMs: 120_000 };

const drawing = new Piscina<PageJob, PageOutcome>({
  filename: packagePath('dist/page.worker.js'),
  minThreads: 0,
  maxThreads: HEAVY_AT_ONCE,
  // WebAssembly gives its memory back only when its thread ends.
  idleTimeout: 30_000,
  resourceLimits: { maxOldGenerationSizeMb: 256 },
});

export interface PagedFile {
  kind: DocumentKind;
  bytes: Buffer;
  maxPages: number;
}

interface Page {
  jpeg: Buffer;
  pageCount: number;
}

const refusal = (code: Extract<PageOutcome, string>, { maxPages }: PagedFile): Refusal =>
  new Refusal(code, { field: 'file', params: { pages: maxPages } });

async function drawTiffPage(file: PagedFile, index: number, limitMs: number): Promise<Page> {
  const header = await readHeader(file.bytes, index);
  if (!header) throw refusal('file_damaged', file);
  const { pages: pageCount = 1 } = header;
  if (pageCount > file.maxPages) throw refusal('file_too_many_pages', file);
  checkPixels(header);
  const page = openImage(file.bytes, index).timeout({ seconds: Math.ceil(limitMs / 1000) });
  const jpeg = await toReceiptJpeg(page, header.autoOrient).catch(({ message }: Error) => {
    throw refusal(message.includes('timeout') ? 'file_too_complex' : 'file_damaged', file);
  });
  return { jpeg, pageCount };
}

async function drawPage(file: PagedFile, index: number, limitMs: number): Promise<Page> {
  const { kind } = file;
  if (kind === 'tiff') return drawTiffPage(file, index, limitMs);
  const signal = AbortSignal.timeout(limitMs);
  const outcome = await drawing.run({ ...file, kind, index }, { signal }).catch((error: NodeJS.ErrnoException) => {
    throw signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? refusal('file_too_complex', file) : error;
  });
  if (typeof outcome === 'string') throw refusal(outcome, file);
  const { pixels, pageCount, ...size } = outcome;
  return { jpeg: await toReceiptJpeg(sharp(pixels, { raw: { ...size, channels: 4 } }), size), pageCount };
}

/** Every page of a file as a JPEG. Each takes a turn of its own, so that a long file holds up no short one. */
export async function drawPages(
  account: string,
  file: PagedFile,
  abandoned?: AbortSignal,
  { pageMs, fileMs } = TIME_LIMITS,
): Promise<Buffer[]> {
  const pages: Page[] = [];
  let spentMs = 0;
  async function drawNext(): Promise<void> {
    if (spentMs > fileMs) throw refusal('file_too_complex', file);
    const start = performance.now();
    pages.push(await drawPage(file, pages.length, pageMs));
    spentMs += performance.now() - start;
  }
  while (pages.length < (pages[0]?.pageCount ?? 1)) await inHeavyTurn(account, drawNext, abandoned);
  return pages.map(({ jpeg }) => jpeg);
}
