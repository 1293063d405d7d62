import { INVOICE_ACTIONS, INVOICE_STATUSES, type ListedReceipt, type Party } from '@flower/domain/invoices';
import { MEDIUMS, PAYMENTS, WITNESSES, type Bill, type Word } from '@flower/domain/invoiceWord';
import { TAX_TYPES, type Amounts } from '@flower/domain/money';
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
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { photos } from './media';
import { shops } from './shops';
import { wholesalers } from './wholesalers';

const wonColumn = () => bigint({ mode: 'number' }).notNull().default(0);

export const amountColumns = (): Record<keyof Amounts, ReturnType<typeof wonColumn>> => ({
  supplyAmount: wonColumn(),
  vatAmount: wonColumn(),
  totalAmount: wonColumn(),
});

/** One revision. The current one is the invoice's own row; revising copies these columns to `invoice_revisions`. */
const revisionColumns = () => ({
  revision: integer().notNull().default(1),
  revisionReason: text(),
  status: text({ enum: INVOICE_STATUSES }).notNull(),
  ...amountColumns(),
  receiptCount: integer().notNull().default(0),
  approvalNo: text(),
  /** The store's key of the attached PDF. */
  pdfKey: text(),
  word: jsonb().$type<Word>(),
  payment: text({ enum: PAYMENTS }),
  medium: text({ enum: MEDIUMS }),
  stampedPhotoUrl: text().references(() => photos.url),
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

const whereSet = (name: string, column: ExtraConfigColumn) =>
  index(name)
    .on(column)
    .where(sql`${column} is not null`);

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
    asked: jsonb().$type<Bill>(),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [
    uniqueIndex('invoices_one_per_month').on(table.shopId, table.yearMonth, table.wholesalerId, table.taxType),
    index('invoices_month').on(table.yearMonth, table.id),
    index('invoices_wholesaler').on(table.wholesalerId, table.yearMonth),
    index('invoices_unfinished')
      .on(table.shopId)
      .where(sql`${table.closedAt} is null or ${table.status} = 'issued' or ${table.word} @> '{"differs": true}'`),
    whereSet('invoices_approval', table.approvalNo),
    whereSet('invoices_photo', table.stampedPhotoUrl),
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
  (table) => [
    primaryKey({ columns: [table.invoiceId, table.revision] }),
    whereSet('invoice_revisions_approval', table.approvalNo),
    whereSet('invoice_revisions_photo', table.stampedPhotoUrl),
  ],
);

/** Each total of an open invoice that went out on a form or a Hometax row, with the receipts that made it up. */
export const invoiceHandouts = pgTable(
  'invoice_handouts',
  {
    invoiceId: invoiceId(),
    ...amountColumns(),
    receiptList: jsonb().$type<ListedReceipt[]>().notNull(),
    /** The parties as they went out, where that was recorded. */
    supplier: jsonb().$type<Party>(),
    buyer: jsonb().$type<Party>(),
    /** The PDF that was attached at this total. The invoice shows it whenever it has this total. */
    pdfKey: text(),
    at: instant().notNull().default(NOW),
  },
  (table) => [primaryKey({ columns: [table.invoiceId, table.totalAmount] })],
);

/** What Received overwrites, so that it can be undone. */
export interface BeforeReceiving {
  asked: Bill | null;
  handouts: Omit<typeof invoiceHandouts.$inferInsert, 'pdfKey'>[];
}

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
    by: text({ enum: WITNESSES }),
    amount: bigint({ mode: 'number' }),
    note: text(),
    /** The file that this took off an issued invoice. It is never removed. */
    pdfKey: text(),
    before: jsonb().$type<BeforeReceiving>(),
    at: instant().notNull().default(NOW),
  },
  (table) => [index('invoice_events_invoice').on(table.invoiceId)],
);

/** A deleted shop's invoice whose wholesaler was left with another amount. A row lasts until an operator has told it. */
export const unsentCorrections = pgTable('unsent_corrections', {
  invoiceId: invoiceId().primaryKey(),
  askedAmount: wonColumn(),
  receiptsAmount: wonColumn(),
});
