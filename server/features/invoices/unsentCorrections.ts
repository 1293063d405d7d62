// No request goes out for a deleted shop, so a change that had not been sent is left to the desk to pass on.
import type { UnsentCorrection } from '@flower/domain/desk';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { invoices, unsentCorrections } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { wasAskedFor } from '../../ledger/invoices/askedOrphans';
import { belongsOnInvoice, fromSources } from '../../ledger/invoices/filing';
import { matchingFilter } from '../../ledger/invoices/stages';
import { isUnfinished } from '../../ledger/invoices/standing';

const wholesalerTold = defineEvent(['invoices'], 'operators');

/** Null if nothing was asked or issued. */
const onBooks = sql<number>`coalesce((${invoices}.asked ->> 'totalAmount')::bigint,
  case when ${invoices}.closed_at is not null then ${invoices}.total_amount end)`;

/** With the receipts that came late, or are not filed yet. */
const onReceipts = sql<number>`(${invoices}.total_amount + (select coalesce(sum(${receipts}.total_amount), 0)
  from ${receipts} where ${and(belongsOnInvoice, fromSources(false))}))`;

export async function keepUnsentCorrections(tx: Tx, { shopId }: { shopId: string }): Promise<void> {
  const isLate = await matchingFilter(tx, 'late', eq(receipts.shopId, shopId));
  const isTheTeams = or(ne(invoices.status, 'self_issue'), wasAskedFor);
  const unsent = tx
    .select({
      invoiceId: invoices.id,
      askedAmount: onBooks.as('asked_amount'),
      receiptsAmount: onReceipts.as('receipts_amount'),
    })
    .from(invoices)
    .where(and(eq(invoices.shopId, shopId), or(isUnfinished, isLate), isTheTeams, ne(onBooks, onReceipts)));
  await tx.insert(unsentCorrections).select(unsent).onConflictDoNothing();
}

export function listUnsentCorrections(db: Db): Promise<UnsentCorrection[]> {
  const { invoiceId, askedAmount, receiptsAmount } = unsentCorrections;
  return db
    .select({
      ...{ invoiceId, askedAmount, receiptsAmount },
      shopName: sql<string>`coalesce(${shops.name}, ${invoices.buyer} ->> 'name')`,
      wholesalerName: wholesalers.name,
      yearMonth: invoices.yearMonth,
    })
    .from(unsentCorrections)
    .innerJoin(invoices, eq(invoices.id, invoiceId))
    .innerJoin(wholesalers, eq(wholesalers.id, invoices.wholesalerId))
    .leftJoin(shops, eq(shops.id, invoices.shopId))
    .orderBy(invoices.yearMonth, invoiceId);
}

export function dropUnsentCorrection(services: Services, caller: Caller, invoiceId: string): Promise<void> {
  return change(services, caller, [], async (tx) => {
    await tx.delete(unsentCorrections).where(eq(unsentCorrections.invoiceId, invoiceId));
    await tx.emit(wholesalerTold);
  });
}
