import { hasTooManyPixels, receiptSize, type Size } from '@flower/domain/media';
import type { PDFiumLibrary } from '@hyzyla/pdfium';

export interface PageJob {
  kind: 'pdf' | 'heic';
  bytes: Uint8Array;
  index: number;
  maxPages: number;
}

/** Four bytes a pixel: red, green, blue and alpha. */
type Drawn = Size & { pixels: Uint8Array; pageCount: number };
export type PageOutcome =
  Drawn | 'file_locked' | 'file_damaged' | 'file_too_complex' | 'file_too_many_pages' | 'photo_too_many_pixels';

declare const WebAssembly: { Memory: { prototype: { buffer: ArrayBuffer; grow(pages: number): number } } };

const MAX_MEMORY_BYTES = 768 * 2 ** 20;
const WASM_PAGE_BYTES = 65_536;
const PIXELS_PER_POINT = 300 / 72;

// A thread's limits leave out WebAssembly's memory, which both decoders enlarge through this call.
let outOfMemory = false;
const { grow } = WebAssembly.Memory.prototype;
WebAssembly.Memory.prototype.grow = function (pages: number): number {
  outOfMemory = this.buffer.byteLength + pages * WASM_PAGE_BYTES > MAX_MEMORY_BYTES || outOfMemory;
  if (outOfMemory) throw new RangeError('The page needs too much memory');
  return grow.call(this, pages);
};

// The decoders print their complaints, which would break the server's log of JSON lines.
console.log = console.warn = console.error = () => undefined;

/** Memory that the server's thread reads without a copy. */
function shared(data: ArrayLike<number>): Uint8Array {
  const pixels = new Uint8Array(new SharedArrayBuffer(data.length));
  pixels.set(data);
  return pixels;
}

let pdfium: PDFiumLibrary | undefined;

async function drawPdf({ bytes, index, maxPages }: PageJob): Promise<PageOutcome> {
  pdfium ??= await (await import('@hyzyla/pdfium')).PDFiumLibrary.init();
  const document = await pdfium.loadDocument(bytes);
  try {
    const pageCount = document.getPageCount();
    if (pageCount > maxPages) return 'file_too_many_pages';
    const page = document.getPage(index);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    if (!(originalWidth >= 1 && originalHeight >= 1)) return 'file_damaged';
    const size = receiptSize({ width: originalWidth * PIXELS_PER_POINT, height: originalHeight * PIXELS_PER_POINT });
    if (hasTooManyPixels(size)) return 'photo_too_many_pixels';
    const { width, height, data } = await page.render({ ...size, scale: 1, render: 'bitmap' });
    return { width, height, pixels: shared(data), pageCount };
  } finally {
    document.destroy();
  }
}

async function drawHeic({ bytes }: PageJob): Promise<PageOutcome> {
  const pictures = await (await import('heic-decode')).default.all({ buffer: bytes });
  try {
    if (hasTooManyPixels(pictures[0])) return 'photo_too_many_pixels';
    const { width, height, data } = await pictures[0].decode();
    return { width, height, pixels: shared(data), pageCount: 1 };
  } finally {
    pictures.dispose();
  }
}

export default async function drawPage(job: PageJob): Promise<PageOutcome> {
  outOfMemory = false;
  const outcome = await (job.kind === 'pdf' ? drawPdf : drawHeic)(job).catch((error: unknown): PageOutcome => {
    // A failure may leave its memory in any state.
    pdfium = undefined;
    return /password|security/i.test(String(error)) ? 'file_locked' : 'file_damaged';
  });
  // PDFium leaves out a picture that it has no room for, and says nothing.
  return outOfMemory ? 'file_too_complex' : outcome;
}
