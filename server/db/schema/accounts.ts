import { ROLES } from '@flower/domain/accounts';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique('users_email'),
  passwordHash: text().notNull(),
  role: text({ enum: ROLES }).notNull(),
  disabledAt: instant(),
  createdAt: instant().notNull().default(NOW),
});

/** Each version of the terms and the privacy policy that an owner has agreed to, and when she first did. */
export const agreements = pgTable(
  'agreements',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    version: text().notNull(),
    agreedAt: instant().notNull().default(NOW),
  },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);

/** Accounts that their owners have deleted, and whose records are still being erased. */
export const closedAccounts = pgTable('closed_accounts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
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
