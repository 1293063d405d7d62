import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { shops } from './shops';

export const scanRequests = pgTable(
  'scan_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    fromDate: date().notNull(),
    estCount: integer().notNull(),
    returnOption: text({ enum: ['return', 'discard'] }).notNull(),
    returnAddress: text(),
    status: text({ enum: ['applied', 'awaiting_mail', 'received', 'registering', 'done', 'cancelled'] })
      .notNull()
      .default('applied'),
    mailingInstructions: text(),
    note: text(),
    receivedCount: integer(),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [index('scan_requests_shop').on(table.shopId, table.createdAt)],
);
