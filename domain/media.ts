import { z } from 'zod';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
/** The largest frame that phones sell as 50 MP. */
const MAX_PHOTO_PIXELS = 8192 * 6144;
/** JPEG's own limit is 65,500 pixels a side. */
const MAX_EDGE = 65_000;
/** The pages of a file in a scan batch, where each is a receipt. */
export const MAX_SCAN_PAGES = 100;
const RECEIPT_PIXELS = 4_000_000;
const LEGIBLE_WIDTH = 720;
/** The largest canvas that Safari draws. */
const LONG_RECEIPT_PIXELS = 16_000_000;
const CERTIFICATE_LONG_EDGE = 2000;
export const MAX_CERTIFICATE_MEGABYTES = 5;

export interface Size {
  width: number;
  height: number;
}

const shrink = ({ width, height }: Size, scale: number): Size =>
  scale >= 1
    ? { width, height }
    : { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };

/** Receipts are scaled by area, and a till roll or a long screenshot no further than to a legible width. */
export function receiptSize(size: Size): Size {
  const toArea = (pixels: number): number => Math.sqrt(pixels / (size.width * size.height));
  const toLegible = (LEGIBLE_WIDTH + 0.01) / Math.min(size.width, size.height);
  return shrink(size, Math.max(toArea(RECEIPT_PIXELS), Math.min(toLegible, toArea(LONG_RECEIPT_PIXELS))));
}

export function certificateSize(size: Size): Size {
  return shrink(size, (CERTIFICATE_LONG_EDGE + 0.01) / Math.max(size.width, size.height));
}

export function hasTooManyPixels({ width, height }: Size): boolean {
  return width * height > MAX_PHOTO_PIXELS || Math.max(width, height) > MAX_EDGE;
}

/** The files that the server turns into photos, one for each page. */
export type DocumentKind = 'pdf' | 'tiff' | 'heic';

/** Goes by a file's first bytes, since messengers and scanners name files as they please. */
export function documentKind(bytes: Uint8Array): DocumentKind | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 1024));
  if (['II*\0', 'MM\0*', 'II+\0', 'MM\0+'].includes(start.slice(0, 4))) return 'tiff';
  if (/^ftyp(hei[cx]|hev[cx]|m[is]f1)/.test(start.slice(4))) return 'heic';
  // Some web sites send a few lines of text ahead of a PDF.
  return start.split('\0')[0]!.includes('%PDF-') ? 'pdf' : undefined;
}

export const uploadedSchema = z.object({
  url: z.string(),
  /** The pages after the first of a PDF or TIFF. */
  pageUrls: z.array(z.string()),
});

export const photoUrlSchema = z.string('required').regex(/^\/media\/[0-9a-f-]{36}$/, 'photo_missing');

export function thumbnailUrl(photoUrl: string): string {
  return `${photoUrl}?size=thumb`;
}
