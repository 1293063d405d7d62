import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { receipts } from './receipts';
import { shops } from './shops';

/** Each readable line of a counted receipt, with what prices need of the receipt, in order of item and date. */
export const boughtLines = pgTable(
  'bought_lines',
  {
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    shopId: uuid().notNull(),
    /** `matchKey` of the name on the paper. */
    spelling: text().notNull(),
    purchaseDate: date().notNull(),
    registeredAt: instant().notNull(),
    /** As entered: it may since have been merged into another. */
    wholesalerId: uuid().notNull(),
    unit: text(),
    /** 0 where the line tells no price. */
    quantity: doublePrecision().notNull(),
    /** With any VAT, in tenths of a won. */
    paidTenths: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.receiptId, table.position] }),
    // Holds every column, so that a shop's purchases of an item are a few pages.
    index('bought_lines_item').on(
      table.shopId,
      table.spelling,
      table.purchaseDate,
      table.registeredAt,
      table.position,
      table.receiptId,
      table.wholesalerId,
      table.unit,
      table.quantity,
      table.paidTenths,
    ),
  ],
);

/** The spellings in a shop's `bought_lines`, each as it was first written. */
export const shopSpellings = pgTable(
  'shop_spellings',
  {
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    spelling: text().notNull(),
    name: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shopId, table.spelling] }),
    index('shop_spellings_spelling').on(table.spelling, table.shopId),
  ],
);

/** An operator's word that two items are the same, or are not. A merge is this row alone, so deleting it undoes it. */
export const itemDecisions = pgTable(
  'item_decisions',
  {
    id: uuid().primaryKey().defaultRandom(),
    itemKey: text().notNull(),
    itemName: text().notNull(),
    intoKey: text().notNull(),
    intoName: text().notNull(),
    same: boolean().notNull(),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [unique('item_decisions_pair').on(table.itemKey, table.intoKey)],
);
