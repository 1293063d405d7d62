import { Refusal } from '@flower/domain/problems';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Tx } from '../../core/change';
import { invoiceHandouts, invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { resumInvoices } from './filing';

// What a change to a wholesaler does to its invoices.

/** Only a partner's invoice can be `requested`: if this wholesaler is not one, its open invoices become `self_issue`. */
export async function followPartnership(tx: Tx, wholesalerId: string): Promise<void> {
  if (await tx.$count(wholesalers, and(eq(wholesalers.id, wholesalerId), eq(wholesalers.isPartner, true)))) return;
  await makeSelfIssue(tx, eq(invoices.wholesalerId, wholesalerId));
}

/** Hands the `requested` invoices that match to their owners, who need the form: an attached PDF is set aside. */
export async function makeSelfIssue(tx: Tx, which: SQL): Promise<void> {
  const requested = and(which, eq(invoices.status, 'requested'), isNull(invoices.closedAt));
  await tx.update(invoices).set({ status: 'self_issue', pdfKey: null }).where(requested);
}

async function combine(tx: Tx, droppedId: string, keptId: string): Promise<void> {
  await tx.update(receipts).set({ invoiceId: keptId }).where(eq(receipts.invoiceId, droppedId));
  await tx.execute(sql`
    update ${invoiceHandouts} set invoice_id = ${keptId} where invoice_id = ${droppedId}
    and total_amount not in (select total_amount from ${invoiceHandouts} where invoice_id = ${keptId})`);
  await resumInvoices(tx, [droppedId, keptId]);
}

/**
 * Moves one wholesaler's invoices to another, combining two open ones of the same shop, month and tax type. Refuses if
 * either of such a pair is closed, or if both have closed revisions. The caller moves the receipts' `wholesalerId`.
 */
export async function mergeInvoices(tx: Tx, fromId: string, intoId: string): Promise<void> {
  const twin = alias(invoices, 'twin');
  const state = (table: typeof invoices | typeof twin) => ({
    id: table.id,
    closedAt: table.closedAt,
    revision: table.revision,
  });
  const pairs = await tx
    .select({ from: state(invoices), into: state(twin), shop: shops.name, month: invoices.yearMonth })
    .from(invoices)
    .innerJoin(
      twin,
      and(eq(twin.shopId, invoices.shopId), eq(twin.yearMonth, invoices.yearMonth), eq(twin.taxType, invoices.taxType)),
    )
    .innerJoin(shops, eq(shops.id, invoices.shopId))
    .where(and(eq(invoices.wholesalerId, fromId), eq(twin.wholesalerId, intoId)));

  for (const { from, into, shop, month } of pairs) {
    if (from.closedAt || into.closedAt || (from.revision > 1 && into.revision > 1)) {
      throw new Refusal('merge_invoices_collide', { params: { shop, month } });
    }
    await (from.revision > 1 ? combine(tx, into.id, from.id) : combine(tx, from.id, into.id));
  }
  await tx.update(invoices).set({ wholesalerId: intoId }).where(eq(invoices.wholesalerId, fromId));
  await followPartnership(tx, intoId);
}
