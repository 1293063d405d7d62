import { isOpen } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import type { Word } from '@flower/domain/invoiceWord';
import { and, inArray, sql } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { invoices } from '../../db/schema/invoices';
import { invoiceAsks } from '../../db/schema/requests';
import { invoicesNoted } from '../events';

/** An open invoice's approval number came with its word, and goes when that figure does. */
export function withWord(invoice: Invoice, word: Word | null): Invoice {
  const keepsNumber = !isOpen(invoice) || (word?.isIssued && word.amount === invoice.word?.amount);
  return { ...invoice, word, approvalNo: keepsNumber ? invoice.approvalNo : null };
}

/** Writes what was asked and said of these invoices, which were read within this change. */
export async function saveStandings(tx: Tx, changed: Invoice[]): Promise<void> {
  if (changed.length === 0) return;
  const rows = changed.map(({ id, asked, word, payment, medium, approvalNo }) => ({
    id,
    asked,
    word,
    payment,
    medium,
    approval: approvalNo,
  }));
  await tx.execute(sql`
    update ${invoices} set asked = s.asked, word = s.word, payment = s.payment, medium = s.medium, approval_no = s.approval
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
      s (id uuid, asked jsonb, word jsonb, payment text, medium text, approval text)
    where ${invoices.id} = s.id and ${inArray(invoices.id, idsOf(changed))}`);
  await tx.emit(invoicesNoted);
}

/** Something later has overtaken what these invoices' wholesaler was asked, so its answer no longer settles them. */
export async function overtakeAsks(tx: Tx, overtaken: Pick<Invoice, 'id'>[]): Promise<void> {
  if (overtaken.length === 0) return;
  await tx
    .update(invoiceAsks)
    .set({ isCurrent: false })
    .where(and(inArray(invoiceAsks.invoiceId, idsOf(overtaken)), invoiceAsks.isCurrent));
}

export function idsOf<Id>(records: { id: Id }[]): Id[] {
  return records.map(({ id }) => id);
}
