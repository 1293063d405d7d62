import { RECEIPT_ACTIONS } from '@flower/domain/history';
import { TAX_TYPES } from '@flower/domain/money';
import { EVIDENCE_KINDS, RECEIPT_SOURCES, RECEIPT_STATUSES } from '@flower/domain/receipts';
import { sql } from 'drizzle-orm';
import { boolean, check, date, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { sessions } from './accounts';
import { invoices } from './invoices';
import { photos } from './media';
import { scanRequests } from './scans';
import { shops } from './shops';
import { wholesalers } from './wholesalers';

export const receipts = pgTable(
  'receipts',
  {
    id: uuid().primaryKey(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    wholesalerId: uuid().references(() => wholesalers.id),
    photoUrl: text()
      .notNull()
      .references(() => photos.url),
    purchaseDate: date().notNull(),
    source: text({ enum: RECEIPT_SOURCES }).notNull().default('camera'),
    status: text({ enum: RECEIPT_STATUSES }).notNull().default('uploaded'),
    taxType: text({ enum: TAX_TYPES }).notNull().default('exempt'),
    supplyAmount: integer().notNull().default(0),
    vatAmount: integer().notNull().default(0),
    totalAmount: integer().notNull().default(0),
    vatIncluded: boolean().notNull().default(false),
    evidence: text({ enum: EVIDENCE_KINDS }).notNull().default('none'),
    invoiceId: uuid().references(() => invoices.id),
    scanRequestId: uuid().references(() => scanRequests.id),
    /** Shared by the two halves of a split receipt. */
    paperId: uuid(),
    rejectReason: text(),
    duplicate: boolean().notNull().default(false),
    version: integer().notNull().default(1),
    /** When it last entered the operators' queue. */
    queuedAt: instant().notNull().default(NOW),
    createdAt: instant().notNull().default(NOW),
    updatedAt: instant().notNull().default(NOW),
  },
  (table) => [
    index('receipts_shop_date').on(table.shopId, table.purchaseDate, table.createdAt, table.id),
    // Holds every column that a report reads, so that a shop's year is a few pages and not one for each receipt.
    index('receipts_totals').on(
      table.shopId,
      table.purchaseDate,
      table.status,
      table.wholesalerId,
      table.totalAmount,
      table.vatAmount,
      table.taxType,
      table.evidence,
      table.invoiceId,
      table.id,
    ),
    index('receipts_uncounted')
      .on(table.shopId, table.status, table.duplicate)
      .where(sql`${table.status} in ('uploaded', 'rejected')`),
    index('receipts_date').on(table.purchaseDate),
    index('receipts_queue')
      .on(table.queuedAt, table.id)
      .where(sql`${table.status} = 'uploaded'`),
    index('receipts_awaiting_invoice')
      .on(table.shopId, table.wholesalerId, table.purchaseDate)
      .where(sql`${table.status} = 'entered' and ${table.evidence} = 'none'`),
    index('receipts_wholesaler').on(table.wholesalerId, table.purchaseDate, table.shopId),
    index('receipts_invoice')
      .on(table.invoiceId)
      .where(sql`${table.invoiceId} is not null`),
    index('receipts_scan_request')
      .on(table.scanRequestId)
      .where(sql`${table.scanRequestId} is not null`),
    index('receipts_photo').on(table.photoUrl),
    check('receipts_total', sql`${table.totalAmount} = ${table.supplyAmount} + ${table.vatAmount}`),
    check('receipts_invoiced', sql`(${table.status} = 'invoiced') = (${table.invoiceId} is not null)`),
  ],
);

export const receiptLines = pgTable(
  'receipt_lines',
  {
    id: uuid().primaryKey().defaultRandom(),
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id, { onDelete: 'cascade' }),
    /** The receipt's shop, repeated so that one index finds a shop's purchases of an item. */
    shopId: uuid().notNull(),
    position: integer().notNull(),
    itemName: text().notNull(),
    /** `matchKey` of the name. */
    itemKey: text().notNull(),
    quantity: doublePrecision(),
    unitPrice: integer(),
    amount: integer().notNull(),
    printedUnitPrice: integer(),
    printedAmount: integer(),
  },
  (table) => [
    // Both carry what the item reports read.
    index('receipt_lines_receipt').on(
      table.receiptId,
      table.position,
      table.itemKey,
      table.itemName,
      table.amount,
      table.printedAmount,
    ),
    index('receipt_lines_item').on(
      table.shopId,
      table.itemKey,
      table.itemName,
      table.receiptId,
      table.quantity,
      table.amount,
      table.printedAmount,
    ),
  ],
);

/** Which sign-in is working on a waiting receipt. Signing out ends its claims. */
export const receiptClaims = pgTable('receipt_claims', {
  receiptId: uuid()
    .primaryKey()
    .references(() => receipts.id, { onDelete: 'cascade' }),
  tokenHash: text()
    .notNull()
    .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  operatorEmail: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Who changed what. */
export const receiptChanges = pgTable(
  'receipt_changes',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id, { onDelete: 'cascade' }),
    actorEmail: text().notNull(),
    action: text({ enum: RECEIPT_ACTIONS }).notNull(),
    /** Each changed field as `[before, after]`. */
    changes: jsonb().$type<Record<string, [unknown, unknown]>>().notNull(),
    at: instant().notNull().default(NOW),
  },
  (table) => [index('receipt_changes_receipt').on(table.receiptId)],
);

/** Ids of deleted receipts, so that a device's late repeat cannot bring one back. */
export const deletedReceipts = pgTable(
  'deleted_receipts',
  {
    id: uuid().primaryKey(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
  },
  (table) => [index('deleted_receipts_shop').on(table.shopId)],
);
