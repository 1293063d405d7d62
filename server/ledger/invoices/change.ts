import type { Invoice, InvoiceAction } from '@flower/domain/invoices';
import { chunks } from '@flower/domain/lists';
import { inArray } from 'drizzle-orm';
import type { Actor } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { invoiceEvents, invoices } from '../../db/schema/invoices';
import { invoicesChanged } from '../events';
import { readInvoice, selectInvoices } from './read';

/** On the embedded database, every other request waits for a step. */
const INVOICES_AT_ONCE = 12;

/** Runs `work` as a change that holds the locks of these invoices' shops. Read the invoices only within it. */
export async function changeInvoices<Result>(
  services: Services,
  actor: Actor,
  ids: string[],
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const rows = await services.db
    .selectDistinct({ shopId: invoices.shopId })
    .from(invoices)
    .where(inArray(invoices.id, ids));
  const shopIds = rows.flatMap(({ shopId }) => shopId ?? []);
  return change(services, actor, shopIds, work);
}

/** Works through many invoices in short changes. `work` gets those that still exist, as they are under the lock. */
export async function changeInSteps(
  services: Services,
  actor: Actor,
  ids: string[],
  work: (tx: Tx, current: Invoice[]) => Promise<unknown>,
): Promise<void> {
  for (const step of chunks([...new Set(ids)], INVOICES_AT_ONCE)) {
    await changeInvoices(services, actor, step, async (tx) =>
      work(tx, await selectInvoices(tx, inArray(invoices.id, step))),
    );
    await services.giveWay();
  }
}

/** Runs `work` as a change to one invoice, and returns the invoice as that leaves it. */
export function withInvoice(
  services: Services,
  actor: Actor,
  id: string,
  work: (tx: Tx, invoice: Invoice) => Promise<unknown>,
): Promise<Invoice> {
  return changeInvoices(services, actor, [id], async (tx) => {
    await work(tx, await readInvoice(tx, actor, id));
    return readInvoice(tx, actor, id);
  });
}

const WITNESS_OF = { operator: 'operator', owner: 'owner', link: 'wholesaler', system: null } as const;

type EventFacts = Pick<typeof invoiceEvents.$inferInsert, 'note' | 'amount' | 'by' | 'pdfKey' | 'before'>;
export type InvoiceEvent = EventFacts & { invoice: Pick<Invoice, 'id' | 'revision'>; action: InvoiceAction };

export async function recordInvoiceEvents(tx: Tx, events: InvoiceEvent[]): Promise<void> {
  if (events.length === 0) return;
  const actor = { actorEmail: tx.actor.role === 'operator' ? tx.actor.email : null, by: WITNESS_OF[tx.actor.role] };
  await tx.insert(invoiceEvents).values(
    events.map(({ invoice, ...facts }) => ({
      invoiceId: invoice.id,
      revision: invoice.revision,
      ...actor,
      ...facts,
    })),
  );
  await tx.emit(invoicesChanged);
}
