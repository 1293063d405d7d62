import { boolean, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { shops } from './shops';

/** A random number, drawn again by each change that the shop's invoices may show. */
export const shopStamps = pgTable('shop_stamps', {
  shopId: uuid()
    .primaryKey()
    .references(() => shops.id, { onDelete: 'cascade' }),
  stamp: integer().notNull(),
});

/** The same for a change that any shop's invoices may show. It has one row at most. */
export const ledgerStamp = pgTable('ledger_stamp', {
  only: boolean().primaryKey().default(true),
  stamp: integer().notNull(),
});
