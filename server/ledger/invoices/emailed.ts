import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import { NOW } from '../../db/columns';
import { invoices } from '../../db/schema/invoices';
import { invoicesNoted } from '../events';

/** Records that a revision's e-mail was accepted, or has bounced. An earlier revision's outcome changes no status. */
export async function setEmailed(
  tx: Tx,
  { invoiceId, revision }: { invoiceId: string; revision: number },
  isEmailed: boolean,
): Promise<void> {
  await tx
    .update(invoices)
    .set(isEmailed ? { status: 'emailed', emailedAt: NOW } : { status: 'issued', emailedAt: null })
    .where(and(eq(invoices.id, invoiceId), eq(invoices.revision, revision)));
  await tx.emit(invoicesNoted);
}
