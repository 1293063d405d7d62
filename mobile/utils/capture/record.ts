import { z } from 'zod';

/** Raise this when a field changes its meaning, and keep reading the formats before it. */
const FORMAT = 1;

const captureSchema = z.object({
  /** Names the record and its photo on the device. */
  id: z.string(),
  userId: z.string(),
  /** The receipt that it becomes or, for a retake, whose photo it replaces. */
  receiptId: z.string(),
  retake: z.boolean(),
  capturedAt: z.string(),
  purchaseDate: z.string(),
  wholesalerId: z.string().nullable(),
  wholesalerName: z.string().nullable(),
  /** False while the photo is as the camera gave it. */
  sized: z.boolean(),
  /** Set once the photo is uploaded. From then on the server may have the receipt, though no reply has said so. */
  photoUrl: z.string().nullable(),
  /** How many times she has changed the date or wholesaler. */
  edits: z.number(),
  /** She deleted it when the server might already have it, so the server must be told. */
  withdrawn: z.boolean(),
  /** The code of a refusal that waits for her. */
  refusal: z.string().nullable(),
});
const storedSchema = captureSchema.extend({ format: z.literal(FORMAT) });

export type Capture = z.infer<typeof captureSchema>;
export type QueuedCapture = Capture & { localUri: string | null };
export type CaptureDetails = Pick<Capture, 'purchaseDate' | 'wholesalerId' | 'wholesalerName'>;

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
