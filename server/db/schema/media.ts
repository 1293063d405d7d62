import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { users } from './accounts';

/** Every column that holds a photo's URL is a foreign key to this table, so none can point at a removed photo. */
export const photos = pgTable(
  'photos',
  {
    url: text().primaryKey(),
    /** The uploader; an operator's upload passes to a shop's owner when it is attached to that shop. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Of the bytes as they arrived. */
    sha256: text().notNull(),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [
    index('photos_owner_hash').on(table.ownerId, table.sha256),
    index('photos_hash').on(table.sha256),
    index('photos_created').on(table.createdAt, table.url),
  ],
);

/** One row: every photo up to this one has been checked for use. */
export const uploadSweep = pgTable('upload_sweep', {
  only: boolean().primaryKey().default(true),
  createdAt: instant().notNull(),
  url: text().notNull(),
});
