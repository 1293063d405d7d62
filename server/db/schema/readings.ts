import type { Page } from '@flower/domain/reading/page';
import { READ_FIELDS } from '@flower/domain/reading/reading';
import { date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { photos } from './media';
import { receipts } from './receipts';

/** The words found on each sheet of a receipt. A row never keeps its photo: it goes with it. */
export const sheetReadings = pgTable(
  'sheet_readings',
  {
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id, { onDelete: 'cascade' }),
    photoUrl: text()
      .notNull()
      .references(() => photos.url, { onDelete: 'cascade' }),
    /** Null if the photo could not be read. */
    page: jsonb().$type<Page>(),
    readAt: instant().notNull().default(NOW),
  },
  (table) => [
    primaryKey({ columns: [table.receiptId, table.photoUrl] }),
    index('sheet_readings_photo').on(table.photoUrl),
    index('sheet_readings_age').on(table.readAt),
  ],
);

/** For each day and field, how the entries saved compared with their readings. It names no shop. */
export const readingScores = pgTable(
  'reading_scores',
  {
    day: date().notNull(),
    field: text({ enum: READ_FIELDS }).notNull(),
    entered: integer().notNull(),
    read: integer().notNull(),
    kept: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.field] })],
);
