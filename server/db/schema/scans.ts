import { RETURN_OPTIONS, SCAN_STATUSES } from '@flower/domain/scans';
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
    returnOption: text({ enum: RETURN_OPTIONS }).notNull(),
    returnAddress: text(),
    status: text({ enum: SCAN_STATUSES }).notNull().default('applied'),
    mailingInstructions: text(),
    note: text(),
    receivedCount: integer(),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [index('scan_requests_shop').on(table.shopId, table.createdAt)],
);

/** Where a deleted account's paper goes back to. A row lasts until an operator says that it is posted. */
export const paperReturns = pgTable('paper_returns', {
  id: uuid().primaryKey().defaultRandom(),
  shopName: text().notNull(),
  recipient: text().notNull(),
  address: text(),
  status: text({ enum: SCAN_STATUSES }).notNull(),
});
