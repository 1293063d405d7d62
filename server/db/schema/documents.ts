import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../columns';
import { invoices } from './invoices';

/** Every change of an invoice's PDF. A revision's latest row counts; the rest stay as the record. */
export const invoicePdfs = pgTable(
  'invoice_pdfs',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    /** Null once the invoice is removed, until the file has been too. */
    invoiceId: uuid().references(() => invoices.id, { onDelete: 'set null' }),
    revision: integer().notNull(),
    /** The attached file, or null for a return to the generated document. */
    fileKey: text(),
    /** The invoice's total at the time. An open invoice that has changed since no longer serves the file. */
    totalAmount: bigint({ mode: 'number' }).notNull(),
    actorEmail: text().notNull(),
    at: instant().notNull().default(NOW),
  },
  (table) => [index('invoice_pdfs_invoice').on(table.invoiceId, table.revision, table.id)],
);
