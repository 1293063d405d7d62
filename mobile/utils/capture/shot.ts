import { releasePhoto } from '@/utils/device/captureShelf';
import type { PhotoFlaw } from './photoFlaw';
import type { CaptureDetails } from './record';

/** A photo or file of a receipt that is under review. */
export interface ShotSheet {
  uri: string;
  /** What is uploaded, once that is ready. */
  sizedUri?: string;
  /** Set for a file that only the server can draw. */
  fileName?: string;
  flaw?: PhotoFlaw | null;
}

/** One receipt of a round. */
export interface Shot {
  key: string;
  sheets: ShotSheet[];
  capturedAt: string;
  details: CaptureDetails;
  /** The day on which a library photo was taken. */
  ownDate?: string;
  /** Set once it is kept. */
  receiptId?: string;
}

export function flawOf({ sheets }: Shot): PhotoFlaw | null | undefined {
  return sheets.find(({ flaw }) => flaw)?.flaw;
}

export function releaseSheet({ uri, sizedUri }: ShotSheet): void {
  releasePhoto(uri);
  if (sizedUri) releasePhoto(sizedUri);
}
