import { chunks } from '@flower/domain/lists';
import { z } from 'zod';
import { isHeld } from '../db/holds';
import type { Tx } from './change';
import { defineTask, enqueue } from './tasks';

const FILES_PER_TASK = 50;

export const removeFiles = defineTask({
  name: 'remove files',
  payload: z.object({ keys: z.array(z.string()) }),
  maxTries: Infinity,
  // A backup that starts after this check no longer sees these files' records.
  isPaused: ({ db }) => isHeld(db, 'fileRemoval'),
  handle: async ({ store }, { keys }) => void (await Promise.all(keys.map((key) => store.delete(key)))),
});

/** Removes files from the store if, and only if, the change commits. */
export function discardFiles(tx: Tx, keys: string[]): Promise<void> {
  return enqueue(
    tx,
    removeFiles,
    chunks(keys, FILES_PER_TASK).map((keys) => ({ keys })),
  );
}
