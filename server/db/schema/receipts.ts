import { RECEIPT_ACTIONS } from '@flower/domain/history';
import { TAX_TYPES } from '@flower/domain/money';
import type { PaperFacts } from '@flower/domain/receiptMessages';
import { EVIDENCE_KINDS, RECEIPT_SOURCES, RECEIPT_STATUSES, RECHECK_REASONS } from '@flower/domain/receipts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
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
    unlistedWholesaler: text(),
    note: text(),
    /** The first sheet. */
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
    duplicateOf: uuid().references((): AnyPgColumn => receipts.id),
    complaint: text(),
    /** The paper as it stood when she complained. */
    complainedOf: jsonb().$type<PaperFacts>(),
    recheck: text({ enum: RECHECK_REASONS }),
    /** Of the latest change, if its sender gave one. */
    saveId: uuid(),
    version: integer().notNull().default(1),
    /** When it last entered the operators' queue. */
    queuedAt: instant().notNull().default(NOW),
    createdAt: instant().notNull().default(NOW),
    updatedAt: instant().notNull().default(NOW),
  },
  (table) => [
    // In the list's order. It also holds every column that a report reads, so that a shop's year is a few pages and not
    // one for each receipt.
    index('receipts_shop_date').on(
      table.shopId,
      table.purchaseDate,
      table.createdAt,
      table.id,
      table.status,
      table.wholesalerId,
      table.totalAmount,
      table.vatAmount,
      table.taxType,
      table.evidence,
      table.invoiceId,
      table.paperId,
    ),
    index('receipts_uncounted')
      .on(table.shopId, table.status, table.duplicate)
      .where(sql`${table.status} in ('uploaded', 'rejected')`),
    index('receipts_date').on(table.purchaseDate),
    index('receipts_queue')
      .on(table.queuedAt, table.id)
      .where(sql`${table.status} = 'uploaded' or ${table.complaint} is not null or ${table.recheck} is not null`),
    index('receipts_paper')
      .on(table.paperId)
      .where(sql`${table.paperId} is not null`),
    index('receipts_original')
      .on(table.duplicateOf)
      .where(sql`${table.duplicateOf} is not null`),
    index('receipts_noted')
      .on(table.shopId)
      .where(sql`${table.note} is not null or ${table.unlistedWholesaler} is not null`),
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
    /** The receipt's shop, repeated so that one index finds a shop's lines of an amount. */
    shopId: uuid().notNull(),
    position: integer().notNull(),
    itemName: text().notNull(),
    /** `matchKey` of the name. */
    itemKey: text().notNull(),
    quantity: doublePrecision(),
    unit: text(),
    unitPrice: integer(),
    amount: integer().notNull(),
    printedUnitPrice: integer(),
    printedAmount: integer(),
  },
  (table) => [
    // Carries what a list's rows and a wholesaler's sold items read.
    index('receipt_lines_receipt').on(
      table.receiptId,
      table.position,
      table.itemKey,
      table.itemName,
      table.amount,
      table.printedAmount,
    ),
    index('receipt_lines_amount').on(table.shopId, sql`coalesce(${table.printedAmount}, ${table.amount})`),
  ],
);

/** A receipt's photos after the first. */
export const receiptSheets = pgTable(
  'receipt_sheets',
  {
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    photoUrl: text()
      .notNull()
      .references(() => photos.url),
  },
  (table) => [
    primaryKey({ columns: [table.receiptId, table.position] }),
    index('receipt_sheets_photo').on(table.photoUrl),
  ],
);

/** How an operator turned a photo. It stays with the photo through a split, a join or a parting. */
export const photoTurns = pgTable('photo_turns', {
  photoUrl: text()
    .primaryKey()
    .references(() => photos.url, { onDelete: 'cascade' }),
  degrees: integer().notNull(),
});

/** Lookalikes that an operator told apart. Each pair is held both ways round. */
export const distinctReceipts = pgTable(
  'distinct_receipts',
  {
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id, { onDelete: 'cascade' }),
    otherId: uuid()
      .notNull()
      .references(() => receipts.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.receiptId, table.otherId] }),
    index('distinct_receipts_other').on(table.otherId),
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
  tab: uuid(),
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
