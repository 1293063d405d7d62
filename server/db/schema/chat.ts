import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { photos } from './media';
import { shops } from './shops';

export const messages = pgTable(
  'messages',
  {
    id: uuid().notNull(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    senderId: text().notNull(),
    body: text().notNull(),
    attachmentUrl: text().references(() => photos.url),
    sentAt: instant().notNull().default(NOW),
    readAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.shopId, table.id] }), index('messages_attachment').on(table.attachmentUrl)],
);
