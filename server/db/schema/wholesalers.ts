import { TAX_TYPES } from '@flower/domain/money';
import { boolean, index, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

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
  },
  (table) => [index('wholesalers_name').on(table.name, table.id)],
);
