import { z } from 'zod';

export const PACE_DAYS = 7;

/** From a photo's arrival to its entry, over the latest entries of the last `PACE_DAYS`. */
export const entryPaceSchema = z.object({ enteredCount: z.number(), medianSeconds: z.number().nullable() });
export type EntryPace = z.infer<typeof entryPaceSchema>;
