import { bigint, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';

/** Work that is still to do. A row goes when its work is done or given up. */
export const tasks = pgTable(
  'tasks',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    kind: text().notNull(),
    payload: jsonb().notNull(),
    tries: integer().notNull().default(0),
    runAt: instant().notNull().default(NOW),
    /** A server is running it, and is taken for dead once this passes. */
    claimedUntil: instant(),
  },
  (table) => [
    index('tasks_due').on(table.kind, table.runAt, table.id),
    index('tasks_payload').using('hash', table.payload),
  ],
);
