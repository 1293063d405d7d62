import { MAILING_STATUSES } from '@flower/domain/exports';
import { date, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { shops } from './shops';

/** Each time that an owner asked for her workbook to be e-mailed to her accountant. */
export const workbookMailings = pgTable(
  'workbook_mailings',
  {
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    from: date('period_from').notNull(),
    to: date('period_to').notNull(),
    recipient: text().notNull(),
    status: text({ enum: MAILING_STATUSES }).notNull().default('waiting'),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [primaryKey({ columns: [table.shopId, table.id] })],
);
