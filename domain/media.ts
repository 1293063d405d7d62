import { z } from 'zod';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
/** The largest frame that phones sell as 50 MP. */
export const MAX_PHOTO_PIXELS = 8192 * 6144;
const RECEIPT_PIXELS = 4_000_000;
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

/** Receipts are scaled by area, so that a long till roll keeps a legible width. */
export function receiptSize(size: Size): Size {
  return shrink(size, Math.sqrt(RECEIPT_PIXELS / (size.width * size.height)));
}

export function certificateSize(size: Size): Size {
  return shrink(size, (CERTIFICATE_LONG_EDGE + 0.01) / Math.max(size.width, size.height));
}

export const photoUrlSchema = z.string('required').regex(/^\/media\/[0-9a-f-]{36}$/, 'photo_missing');

export function thumbnailUrl(photoUrl: string): string {
  return `${photoUrl}?size=thumb`;
}
