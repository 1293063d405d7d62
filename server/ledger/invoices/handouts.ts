import { isOpen } from '@flower/domain/invoiceRules';
import { and, inArray, isNull, notInArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { SYSTEM } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { discardFiles } from '../../core/fileRemoval';
import type { Services } from '../../core/services';
import { NOW } from '../../db/columns';
import { invoiceHandouts, invoices } from '../../db/schema/invoices';
import { invoicesNoted } from '../events';
import type { InvoiceContent } from './content';

/** Skips any invoice that has closed, gone or been revised since its content was read. */
export async function recordHandouts(tx: Tx, contents: InvoiceContent[]): Promise<void> {
  const ids = contents.map(({ id }) => id);
  const open = await tx
    .select({ id: invoices.id, revision: invoices.revision })
    .from(invoices)
    .where(and(inArray(invoices.id, ids), isNull(invoices.closedAt)));
  const openRevisions = new Map(open.map(({ id, revision }) => [id, revision]));
  const rows = contents
    .filter(({ id, revision }) => openRevisions.get(id) === revision)
    .map(({ id, supplyAmount, vatAmount, totalAmount, receipts }) => ({
      invoiceId: id,
      supplyAmount,
      vatAmount,
      totalAmount,
      receiptList: receipts,
    }));
  if (rows.length === 0) return;
  await tx
    .insert(invoiceHandouts)
    .values(rows)
    .onConflictDoUpdate({
      target: [invoiceHandouts.invoiceId, invoiceHandouts.totalAmount],
      set: {
        supplyAmount: sql`excluded.supply_amount`,
        vatAmount: sql`excluded.vat_amount`,
        receiptList: sql`excluded.receipt_list`,
        at: NOW,
      },
    });
  await tx.emit(invoicesNoted);
}

/** For a statement on `invoices`: the PDF that was attached while the open invoice had this total. */
export function pdfForTotal(total: SQLWrapper): SQL<string | null> {
  return sql`(select h.pdf_key from ${invoiceHandouts} h where h.invoice_id = ${invoices}.id and h.total_amount = ${total})`;
}

/** Forgets what went out for these invoices, and their PDFs. The one that each shows now stays, as do the spared. */
export async function dropHandouts(
  tx: Tx,
  invoiceIds: string[] | SQLWrapper,
  sparedPdfs: string[] = [],
): Promise<void> {
  const shown = sql`(select i.pdf_key from ${invoices} i where i.id = ${invoiceHandouts}.invoice_id)`;
  const dropped = await tx
    .delete(invoiceHandouts)
    .where(
      and(
        inArray(invoiceHandouts.invoiceId, invoiceIds),
        notInArray(sql`coalesce(${invoiceHandouts.pdfKey}, '')`, sparedPdfs),
      ),
    )
    .returning({ key: sql<string | null>`nullif(${invoiceHandouts}.pdf_key, ${shown})` });
  await discardFiles(
    tx,
    dropped.flatMap(({ key }) => key ?? []),
  );
}

/** Notes that these very figures went out on a form or a Hometax row, so the wholesaler may issue them. */
export async function noteHandedOut(services: Services, contents: InvoiceContent[]): Promise<void> {
  const open = contents.filter(isOpen);
  if (open.length === 0) return;
  const shopIds = [...new Set(open.flatMap(({ shopId }) => shopId ?? []))];
  await change(services, SYSTEM, shopIds, (tx) => recordHandouts(tx, open));
}
