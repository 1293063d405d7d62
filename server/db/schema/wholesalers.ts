import { TAX_TYPES } from '@flower/domain/money';
import { boolean, index, integer, pgTable, primaryKey, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { shops } from './shops';

export const wholesalers = pgTable(
  'wholesalers',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    marketName: text().notNull(),
    bizRegNo: text(),
    isPartner: boolean().notNull(),
    active: boolean().notNull().default(true),
    defaultTaxType: text({ enum: TAX_TYPES }).notNull().default('exempt'),
    representative: text(),
    address: text(),
    businessType: text(),
    businessItem: text(),
    phone: text(),
    email: text(),
    /** The wholesaler that took this one's place; never itself a merged one. */
    mergedInto: uuid().references((): AnyPgColumn => wholesalers.id),
    /** The directory's version at which phones last had to hear of it. */
    listedIn: integer().notNull().default(0),
  },
  (table) => [
    index('wholesalers_name').on(table.name, table.id),
    index('wholesalers_merged_into').on(table.mergedInto),
    index('wholesalers_listed_in').on(table.listedIn),
  ],
);

/** Phones hold a version's id and not its number, which a restored backup would give out again. */
export const directoryVersions = pgTable('directory_versions', {
  number: integer().primaryKey().generatedByDefaultAsIdentity(),
  id: uuid().notNull().unique().defaultRandom(),
});

/** The shops whose records a merge has yet to move. */
export const pendingMerges = pgTable(
  'pending_merges',
  {
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    fromId: uuid()
      .notNull()
      .references(() => wholesalers.id),
    actorEmail: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shopId, table.fromId] })],
);
