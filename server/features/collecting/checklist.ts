import type { ChecklistRow } from '@flower/domain/collecting';
import { checkMove } from '@flower/domain/invoiceRules';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Services } from '../../core/services';
import { NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { invoiceNudges } from '../../db/schema/collecting';
import { invoices } from '../../db/schema/invoices';
import { wholesalers } from '../../db/schema/wholesalers';
import { invoicesNoted } from '../../ledger/events';
import { changeInvoices } from '../../ledger/invoices/change';
import { readInvoice, selectInvoices } from '../../ledger/invoices/read';
import { hasDeadline, isToCollect } from '../../ledger/invoices/uncollected';

const { invoiceId, revision, calledAt, sharedAt } = invoiceNudges;

/** Nearest deadline first, and those with none last. */
export async function readChecklist(db: Db, shopId: string): Promise<ChecklistRow[]> {
  const hers = and(eq(invoices.shopId, shopId), isToCollect);
  const { marketName, phone } = wholesalers;
  const rows = await db
    .select({ id: invoices.id, isDated: hasDeadline, marketName, phone, calledAt, sharedAt })
    .from(invoices)
    .innerJoin(wholesalers, eq(wholesalers.id, invoices.wholesalerId))
    .leftJoin(invoiceNudges, and(eq(invoiceId, invoices.id), eq(revision, invoices.revision)))
    .where(hers)
    .orderBy(
      desc(hasDeadline),
      invoices.yearMonth,
      sql`${wholesalers.name} collate "C"`,
      wholesalers.id,
      invoices.taxType,
    );
  const forms = new Map((await selectInvoices(db, hers)).map((form) => [form.id, form]));
  return rows.flatMap(({ isDated, ...row }) => {
    const form = forms.get(row.id);
    return form ? { ...form, ...row, deadline: isDated ? form.dueDate : null } : [];
  });
}

/** Notes that she has just set out to ask for this open form. Resolves to the time. */
export function noteNudge(
  services: Services,
  caller: Caller,
  id: string,
  way: 'calledAt' | 'sharedAt',
): Promise<string> {
  return changeInvoices(services, caller, [id], async (tx) => {
    const invoice = await readInvoice(tx, caller, id);
    checkMove(invoice, 'receive');
    const [noted] = await tx
      .insert(invoiceNudges)
      .values({ invoiceId: id, revision: invoice.revision, [way]: NOW })
      .onConflictDoUpdate({ target: [invoiceId, revision], set: { [way]: NOW } })
      .returning();
    await tx.emit(invoicesNoted);
    return noted![way]!;
  });
}
