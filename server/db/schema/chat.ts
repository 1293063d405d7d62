import { ROLES } from '@flower/domain/accounts';
import type { About } from '@flower/domain/receiptMessages';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { photos } from './media';
import { shops } from './shops';

export const messages = pgTable(
  'messages',
  {
    id: uuid().notNull(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    /** Drawn under the shop's lock, as is `sentAt`, so both follow a thread's order of commits. */
    seq: bigint({ mode: 'number' }).generatedByDefaultAsIdentity().unique('messages_seq'),
    senderId: text().notNull(),
    senderRole: text({ enum: ROLES }).notNull(),
    body: text().notNull(),
    attachmentUrl: text().references(() => photos.url),
    /** No foreign key: the message outlives the receipt. */
    receiptId: uuid(),
    about: jsonb().$type<About>(),
    sentAt: instant()
      .notNull()
      .default(sql`clock_timestamp()`),
    readAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.shopId, table.id] }),
    index('messages_thread').on(table.shopId, table.seq),
    index('messages_unread')
      .on(table.shopId)
      .where(sql`${table.readAt} is null`),
    index('messages_receipt')
      .on(table.receiptId)
      .where(sql`${table.receiptId} is not null`),
    index('messages_attachment').on(table.attachmentUrl),
  ],
);

/** A summary of each shop's messages, kept with every change so that the inbox never counts them. */
export const threads = pgTable(
  'threads',
  {
    shopId: uuid()
      .primaryKey()
      .references(() => shops.id, { onDelete: 'cascade' }),
    lastSeq: bigint({ mode: 'number' }).notNull(),
    unreadByOwner: integer().notNull().default(0),
    unreadByTeam: integer().notNull().default(0),
  },
  (table) => [index('threads_latest').on(table.lastSeq)],
);
