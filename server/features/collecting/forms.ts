import { monthPeriod } from '@flower/domain/dates';
import { and, between, inArray, sql, type SQL } from 'drizzle-orm';
import { SYSTEM } from '../../core/actors';
import type { Services } from '../../core/services';
import { keptCount } from '../../core/stamps';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { wholesalers } from '../../db/schema/wholesalers';
import { createInvoices } from '../../ledger/invoices/create';
import { awaitsInvoice, fromSources, isInvoiceOf } from '../../ledger/invoices/filing';
import { neverWentOut } from '../../ledger/invoices/standing';

/** A receipt whose wholesaler is no partner, and whose form is missing or has not been taken. */
function wantsForm(yearMonth: string): SQL {
  return sql`${receipts.wholesalerId} in (select w.id from ${wholesalers} w where not w.is_partner)
    and not exists (select from ${invoices} where ${isInvoiceOf(receipts, yearMonth)}
      and (${invoices.closedAt} is not null or not ${neverWentOut}))`;
}

type ShopsBehind = () => Promise<{ shopId: string }[]>;

/** Only shops that have changed since the last look are searched again. */
function watchShops(services: Services, yearMonth: string): ShopsBehind {
  const { from, to } = monthPeriod(yearMonth);
  const unfiled = and(
    awaitsInvoice,
    between(receipts.purchaseDate, from, to),
    fromSources(false),
    wantsForm(yearMonth),
  );
  return keptCount(services, (shopIds) =>
    services.db
      .selectDistinct({ shopId: receipts.shopId })
      .from(receipts)
      .where(and(inArray(receipts.shopId, shopIds ?? []), unfiled)),
  );
}

const watches = new WeakMap<Services, { yearMonth: string; shopsBehind: ShopsBehind }>();

/** Makes the month's missing self-issue forms, a shop at a time. */
export async function prepareForms(services: Services, yearMonth: string, stopping?: AbortSignal): Promise<void> {
  if (watches.get(services)?.yearMonth !== yearMonth) {
    watches.set(services, { yearMonth, shopsBehind: watchShops(services, yearMonth) });
  }
  for (const { shopId } of await watches.get(services)!.shopsBehind()) {
    if (stopping?.aborted) return;
    await createInvoices(services, SYSTEM, { yearMonth, shopId, status: 'self_issue' }, wantsForm(yearMonth));
  }
}
