import { boolean, date, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { invoices } from './invoices';
import { shops } from './shops';

/** When the owner last set out to ask the wholesaler for one revision of a self-issue invoice. */
export const invoiceNudges = pgTable(
  'invoice_nudges',
  {
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id, { onDelete: 'cascade' }),
    revision: integer().notNull(),
    calledAt: instant(),
    sharedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.invoiceId, table.revision] })],
);

export const collectReminders = pgTable('collect_reminders', {
  shopId: uuid()
    .primaryKey()
    .references(() => shops.id, { onDelete: 'cascade' }),
  byEmail: boolean().notNull().default(true),
  /** The latest day of reminding whose reminder the shop has had. */
  remindedFor: date(),
});
