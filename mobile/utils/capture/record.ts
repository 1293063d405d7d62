import { z } from 'zod';

/** Raise this when a field changes its meaning, and keep reading the formats before it. */
const FORMAT = 2;

const sheetSchema = z.object({
  /** False while the photo is as the camera gave it. */
  sized: z.boolean(),
  /** The name of a file that only the server can draw, such as a PDF. Null for a photo. */
  fileName: z.string().nullable(),
  /** Its pages on the server, once it is uploaded. None if it was refused, and she has left it out. */
  urls: z.array(z.string()).nullable(),
});

const captureSchema = z.object({
  /** Names the record and its sheets on the device. */
  id: z.string(),
  userId: z.string(),
  /** The receipt that it becomes or, for a retake, whose sheets it replaces. */
  receiptId: z.string(),
  retake: z.boolean(),
  capturedAt: z.string(),
  purchaseDate: z.string(),
  wholesalerId: z.string().nullable(),
  /** With no `wholesalerId`, her own name for a wholesaler that is not listed. */
  wholesalerName: z.string().nullable(),
  note: z.string(),
  sheets: z.array(sheetSchema).min(1),
  /** How many times she has changed its details. */
  edits: z.number(),
  /** She deleted it when the server might already have it, so the server must be told. */
  withdrawn: z.boolean(),
  /** The code of a refusal that waits for her. */
  refusal: z.string().nullable(),
});

export type Capture = z.infer<typeof captureSchema>;
export type CaptureDetails = Pick<Capture, 'purchaseDate' | 'wholesalerId' | 'wholesalerName'> & { note?: string };

export interface QueuedCapture extends Capture {
  /** Where each sheet is on the device; null for one that has gone. */
  sheetUris: (string | null)[];
  /** The first sheet that can be shown. */
  localUri: string | null;
}

const onePhotoSchema = captureSchema
  .omit({ note: true, sheets: true })
  .extend({ format: z.literal(1), sized: z.boolean(), photoUrl: z.string().nullable() })
  .transform(({ sized, photoUrl, ...rest }) => ({
    ...rest,
    note: '',
    // Some of what was refused then is now accepted or settled without her.
    refusal: null,
    sheets: [{ sized, fileName: null, urls: photoUrl ? [photoUrl] : null }],
  }));
const storedSchema = z.union([captureSchema.extend({ format: z.literal(FORMAT) }), onePhotoSchema]);

/** From then on the server may have the receipt, though no reply has said so. */
export function isUploaded({ sheets }: Capture): boolean {
  return sheets.every(({ urls }) => urls);
}

export function isLeftOut({ urls }: Capture['sheets'][number]): boolean {
  return urls?.length === 0;
}

export function writeCapture(capture: Capture): string {
  return JSON.stringify({ format: FORMAT, ...captureSchema.parse(capture) });
}

/** Undefined for a record that is damaged or was written by a newer app. */
export function readCapture(text: string): Capture | undefined {
  try {
    const { format, ...capture } = storedSchema.parse(JSON.parse(text));
    return capture;
  } catch {
    return undefined;
  }
}
