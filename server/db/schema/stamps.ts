import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { shops } from './shops';

/** A random number, drawn again by each change that the shop's invoices may show. */
export const shopStamps = pgTable('shop_stamps', {
  shopId: uuid()
    .primaryKey()
    .references(() => shops.id, { onDelete: 'cascade' }),
  stamp: integer().notNull(),
});
