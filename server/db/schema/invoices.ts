import { INVOICE_ACTIONS, INVOICE_STATUSES, type ListedReceipt, type Party } from '@flower/domain/invoices';
import { TAX_TYPES } from '@flower/domain/money';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { shops } from './shops';
import { wholesalers } from './wholesalers';

const amountColumns = () => ({
  supplyAmount: bigint({ mode: 'number' }).notNull().default(0),
  vatAmount: bigint({ mode: 'number' }).notNull().default(0),
  totalAmount: bigint({ mode: 'number' }).notNull().default(0),
});

/** One revision. The current one is the invoice's own row; revising copies these columns to `invoice_revisions`. */
const revisionColumns = () => ({
  revision: integer().notNull().default(1),
  revisionReason: text(),
  status: text({ enum: INVOICE_STATUSES }).notNull(),
  ...amountColumns(),
  receiptCount: integer().notNull().default(0),
  approvalNo: text(),
  /** The store's key of the PDF that an operator attached. */
  pdfKey: text(),
  /** Null while it is open, as are the three copies below, which closing makes. */
  closedAt: instant(),
  supplier: jsonb().$type<Party>(),
  buyer: jsonb().$type<Party>(),
  receiptList: jsonb().$type<ListedReceipt[]>(),
  issuedAt: instant(),
  emailedAt: instant(),
});

export type RevisionColumn = keyof ReturnType<typeof revisionColumns>;
export const REVISION_COLUMNS = Object.keys(revisionColumns()) as RevisionColumn[];

export const invoices = pgTable(
  'invoices',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the shop's account is deleted, which is what `orphaned` means. */
    shopId: uuid().references(() => shops.id),
    wholesalerId: uuid()
      .notNull()
      .references(() => wholesalers.id),
    yearMonth: text().notNull(),
    taxType: text({ enum: TAX_TYPES }).notNull(),
    ...revisionColumns(),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [
    uniqueIndex('invoices_one_per_month').on(table.shopId, table.yearMonth, table.wholesalerId, table.taxType),
    index('invoices_month').on(table.yearMonth, table.id),
    index('invoices_wholesaler').on(table.wholesalerId, table.yearMonth),
    check('invoices_total', sql`${table.totalAmount} = ${table.supplyAmount} + ${table.vatAmount}`),
  ],
);

const invoiceId = () =>
  uuid()
    .notNull()
    .references(() => invoices.id, { onDelete: 'cascade' });

/** Closed revisions that a later one has replaced. */
export const invoiceRevisions = pgTable(
  'invoice_revisions',
  { invoiceId: invoiceId(), ...revisionColumns() },
  (table) => [primaryKey({ columns: [table.invoiceId, table.revision] })],
);

/** Each total of an open invoice that went out on a form or a Hometax row, with the receipts that made it up. */
export const invoiceHandouts = pgTable(
  'invoice_handouts',
  {
    invoiceId: invoiceId(),
    ...amountColumns(),
    receiptList: jsonb().$type<ListedReceipt[]>().notNull(),
    /** The PDF that was attached at this total. The invoice shows it whenever it has this total. */
    pdfKey: text(),
    at: instant().notNull().default(NOW),
  },
  (table) => [primaryKey({ columns: [table.invoiceId, table.totalAmount] })],
);

/** Who did what to an invoice. */
export const invoiceEvents = pgTable(
  'invoice_events',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    invoiceId: invoiceId(),
    revision: integer().notNull(),
    action: text({ enum: INVOICE_ACTIONS }).notNull(),
    /** Null for the owner, whose address must not outlive her account. */
    actorEmail: text(),
    note: text(),
    at: instant().notNull().default(NOW),
  },
  (table) => [index('invoice_events_invoice').on(table.invoiceId)],
);
