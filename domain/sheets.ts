import { z } from 'zod';
import { idSchema } from './api';
import { photoUrlSchema } from './media';
import { MAX_SHEETS } from './receipts';

export const joinSchema = z.object({
  /** The receipt whose sheets follow this one's. It is removed, with whatever was entered on it. */
  otherId: idSchema,
  saveId: idSchema.optional(),
  version: z.int32().optional(),
  otherVersion: z.int32().optional(),
});
export type Join = z.infer<typeof joinSchema>;

export const partingSchema = z.object({
  /** The sheets that are another paper. */
  photoUrls: z.array(photoUrlSchema).min(1, 'required').max(MAX_SHEETS, 'too_many_sheets'),
  /** They show both papers, and so stay on this receipt too. */
  shared: z.boolean().optional(),
  /** As on an entry. It also becomes the new receipt's id. */
  saveId: idSchema.optional(),
  version: z.int32().optional(),
});
export type Parting = z.infer<typeof partingSchema>;

export const turnSchema = z.object({ photoUrl: photoUrlSchema, degrees: z.literal([0, 90, 180, 270]) });
export type Turn = z.infer<typeof turnSchema>;
