import { and, eq, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Actor } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { invoices } from '../../db/schema/invoices';
import { invoiceAsks, invoiceRequests } from '../../db/schema/requests';
import { invoicesNoted } from '../../ledger/events';
import type { RequestRow } from './read';

export type RequestFields = PgUpdateSetSource<typeof invoiceRequests>;

/** A change to a request is one to its shops, whose invoices show how far it has come. */
export async function changeRequest<Result>(
  services: Services,
  actor: Actor,
  id: string,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const rows = await services.db
    .selectDistinct({ shopId: invoices.shopId })
    .from(invoiceAsks)
    .innerJoin(invoices, eq(invoices.id, invoiceAsks.invoiceId))
    .where(eq(invoiceAsks.requestId, id));
  return change(
    services,
    actor,
    rows.flatMap(({ shopId }) => shopId ?? []),
    work,
  );
}

/** Resolves to the changed request, or to nothing unless `condition` held. */
export async function updateRequest(
  tx: Tx,
  id: string,
  fields: RequestFields,
  condition?: SQL,
): Promise<RequestRow | undefined> {
  const [row] = await tx
    .update(invoiceRequests)
    .set(fields)
    .where(and(eq(invoiceRequests.id, id), condition))
    .returning();
  if (row) await tx.emit(invoicesNoted);
  return row;
}

/** The same, as a change of its own. */
export function noteRequest(
  services: Services,
  actor: Actor,
  id: string,
  fields: RequestFields,
  condition?: SQL,
): Promise<RequestRow | undefined> {
  return changeRequest(services, actor, id, (tx) => updateRequest(tx, id, fields, condition));
}
