import type { ListedReceipt, Party } from '@flower/domain/invoices';
import { ASK_KINDS, PAYMENTS, type Bill, type Word } from '@flower/domain/invoiceWord';
import { TAX_TYPES } from '@flower/domain/money';
import { REQUEST_DELIVERIES } from '@flower/domain/requests';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { amountColumns, invoices } from './invoices';
import { wholesalers } from './wholesalers';

/** The wholesaler that it was made for. A merge leaves it alone, so that links and file addresses keep their meaning. */
const wholesalerId = () =>
  uuid()
    .notNull()
    .references(() => wholesalers.id);

/** One message to one partner about one month. */
export const invoiceRequests = pgTable(
  'invoice_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    wholesalerId: wholesalerId(),
    yearMonth: text().notNull(),
    /** The link's secret. It is kept whole, since reminders and the operator's message repeat the link. */
    token: text().notNull().unique('invoice_requests_token'),
    expiresAt: instant().notNull().default(NOW),
    delivery: text({ enum: REQUEST_DELIVERIES }).notNull().default('draft'),
    /** Counts its e-mails, so that the outcome of an earlier one changes nothing. */
    sending: integer().notNull().default(0),
    recipient: text(),
    failure: text(),
    /** What the wholesaler said of the whole request. */
    payment: text({ enum: PAYMENTS }),
    createdAt: instant().notNull().default(NOW),
    askedAt: instant(),
    openedAt: instant(),
    /** The day of reminding for which a reminder was last queued, and when one was last accepted. */
    remindedFor: text(),
    remindedAt: instant(),
  },
  (table) => [
    index('invoice_requests_month').on(table.yearMonth, table.wholesalerId),
    index('invoice_requests_wholesaler').on(table.wholesalerId, table.createdAt),
    uniqueIndex('invoice_requests_one_draft')
      .on(table.wholesalerId, table.yearMonth)
      .where(sql`${table.delivery} = 'draft'`),
  ],
);

/** One row that went to a wholesaler, by request or in a downloaded file. What it says never changes. */
export const invoiceAsks = pgTable(
  'invoice_asks',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id, { onDelete: 'cascade' }),
    revision: integer().notNull(),
    revisionReason: text(),
    requestId: uuid().references(() => invoiceRequests.id),
    kind: text({ enum: ASK_KINDS }).notNull(),
    before: jsonb().$type<Bill>(),
    ...amountColumns(),
    supplier: jsonb().$type<Party>().notNull(),
    buyer: jsonb().$type<Party>().notNull(),
    receiptList: jsonb().$type<ListedReceipt[]>().notNull(),
    /** Until something later overtakes it. After a merge, an invoice may have one for each of its parts. */
    isCurrent: boolean().notNull().default(true),
    answer: jsonb().$type<Word>(),
    /** What the wholesaler said of this row alone. */
    payment: text({ enum: PAYMENTS }),
    at: instant().notNull().default(NOW),
  },
  (table) => [
    index('invoice_asks_invoice').on(table.invoiceId),
    index('invoice_asks_request').on(table.requestId, table.id),
  ],
);

/** A bulk-issue spreadsheet that has left, with a request or by a download. */
export const hometaxFiles = pgTable(
  'hometax_files',
  {
    wholesalerId: wholesalerId(),
    yearMonth: text().notNull(),
    taxType: text({ enum: TAX_TYPES }).notNull(),
    part: integer().notNull(),
    requestId: uuid().references(() => invoiceRequests.id),
    askIds: integer().array().notNull(),
    payment: text({ enum: PAYMENTS }).notNull(),
    at: instant().notNull().default(NOW),
  },
  (table) => [
    primaryKey({ columns: [table.yearMonth, table.wholesalerId, table.taxType, table.part] }),
    index('hometax_files_request').on(table.requestId),
  ],
);
