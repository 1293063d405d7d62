import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';

/** Work that is still to do. A row goes when its work is done or given up. */
export const tasks = pgTable(
  'tasks',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    token: uuid().notNull().defaultRandom(),
    kind: text().notNull(),
    payload: jsonb().notNull(),
    tries: integer().notNull().default(0),
    runAt: instant().notNull().default(NOW),
    /** A server is running it, and is taken for dead once this passes. */
    claimedUntil: instant(),
    /** It came out of a backup, so the old server may have done it since. */
    isRestored: boolean().notNull().default(false),
  },
  (table) => [
    index('tasks_due').on(table.kind, table.runAt, table.id),
    index('tasks_payload').using('hash', table.payload),
  ],
);
