import { TAX_TYPES } from '@flower/domain/money';
import { bigint, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { shops } from './shops';
import { wholesalers } from './wholesalers';

export const invoices = pgTable(
  'invoices',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the shop's account is deleted. */
    shopId: uuid().references(() => shops.id),
    wholesalerId: uuid()
      .notNull()
      .references(() => wholesalers.id),
    yearMonth: text().notNull(),
    taxType: text({ enum: TAX_TYPES }).notNull(),
    status: text({ enum: ['requested', 'issued', 'emailed', 'self_issue'] }).notNull(),
    supplyAmount: bigint({ mode: 'number' }).notNull().default(0),
    vatAmount: bigint({ mode: 'number' }).notNull().default(0),
    totalAmount: bigint({ mode: 'number' }).notNull().default(0),
    revision: integer().notNull().default(1),
    /** Null while the invoice is open. */
    closedAt: instant(),
    issuedAt: instant(),
    emailedAt: instant(),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [
    uniqueIndex('invoices_one_per_month').on(table.shopId, table.yearMonth, table.wholesalerId, table.taxType),
  ],
);
