// The copy of the directory that each device keeps, and how it is brought up to date.
import { z } from 'zod';
import { idSchema } from './api';
import { wholesalerSchema } from './wholesalers';

/** Phones hear of a change together, so each waits a random part of this before it asks. */
export const DIRECTORY_SPREAD_MS = 1500;

/** What choosing a wholesaler takes. The rest is left out, so that a whole market fits on the device. */
const listingSchema = wholesalerSchema.pick({
  id: true,
  name: true,
  marketName: true,
  isPartner: true,
  active: true,
  defaultTaxType: true,
});
export const LISTED_FIELDS = listingSchema.keyof().options;

const listedWholesalerSchema = listingSchema.extend({
  /** The names of those that were merged into it, if any. */
  formerNames: z.array(z.string()).optional(),
});
export type ListedWholesaler = z.infer<typeof listedWholesalerSchema>;

export const directoryQuerySchema = z.object({ since: idSchema.optional() });

export const directoryUpdateSchema = z.object({
  /** To send as `since` next time. */
  version: z.string(),
  /** Whether `items` replace the device's copy rather than amend it. */
  whole: z.boolean(),
  items: z.array(listedWholesalerSchema),
  removedIds: z.array(z.string()),
});
export type DirectoryUpdate = z.infer<typeof directoryUpdateSchema>;

export interface Directory {
  version: string;
  /** By name. */
  items: ListedWholesaler[];
}

export function updatedDirectory(held: Directory | undefined, update: DirectoryUpdate): Directory {
  const { version, whole, items, removedIds } = update;
  if (!whole && held?.version === version) return held;
  const replaced = new Set([...removedIds, ...items.map(({ id }) => id)]);
  const kept = whole || !held ? [] : held.items.filter(({ id }) => !replaced.has(id));
  return { version, items: [...kept, ...items].sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name)) };
}
