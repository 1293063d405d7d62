import { SHOP_STATUSES } from '@flower/domain/shops';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { users } from './accounts';
import { photos } from './media';

export const shops = pgTable(
  'shops',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .unique('shops_owner')
      .references(() => users.id),
    name: text().notNull(),
    representative: text().notNull(),
    bizRegNo: text().notNull(),
    invoiceEmail: text().notNull(),
    accountantEmail: text(),
    certPhotoUrl: text()
      .notNull()
      .references(() => photos.url),
    address: text(),
    businessType: text(),
    businessItem: text(),
    status: text({ enum: SHOP_STATUSES }).notNull().default('pending'),
    rejectNote: text(),
    version: integer().notNull().default(1),
    submittedAt: instant().notNull().default(NOW),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [
    uniqueIndex('shops_verified_biz_reg_no')
      .on(table.bizRegNo)
      .where(sql`${table.status} = 'verified'`),
    index('shops_queue').on(table.status, table.submittedAt, table.id),
    index('shops_certificate').on(table.certPhotoUrl),
  ],
);
