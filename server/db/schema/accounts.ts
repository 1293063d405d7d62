import { ROLES } from '@flower/domain/accounts';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique('users_email'),
  passwordHash: text().notNull(),
  role: text({ enum: ROLES }).notNull(),
  disabledAt: instant(),
  createdAt: instant().notNull().default(NOW),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** Attempts counted in the database, so that a limit holds across servers and restarts. */
export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  attempts: integer().notNull(),
  resetsAt: instant().notNull(),
});

/** One-time links that create the first operator. */
export const setupCodes = pgTable('setup_codes', { codeHash: text().primaryKey() });

/** The latest code asked for each address. Every address gets one, so that asking takes as long with no account. */
export const resetCodes = pgTable('reset_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});
