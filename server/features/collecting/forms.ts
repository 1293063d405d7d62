import { monthPeriod } from '@flower/domain/dates';
import { and, between, inArray, sql, type SQL } from 'drizzle-orm';
import { SYSTEM } from '../../core/actors';
import type { Services } from '../../core/services';
import { keptCount } from '../../core/stamps';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { wholesalers } from '../../db/schema/wholesalers';
import { createInvoices } from '../../ledger/invoices/create';
import { awaitsInvoice, fromSources } from '../../ledger/invoices/filing';
import { neverWentOut } from '../../ledger/invoices/standing';

/** A receipt of these shops whose wholesaler is no partner, and whose form is missing or has not been taken. */
function wantsForm(shopIds: string[], yearMonth: string): SQL {
  const taken = sql`select ${invoices.shopId}, ${invoices.wholesalerId}, ${invoices.taxType} from ${invoices}
    where ${inArray(invoices.shopId, shopIds)} and ${invoices.yearMonth} = ${yearMonth}
      and (${invoices.closedAt} is not null or not ${neverWentOut})`;
  return sql`${inArray(receipts.shopId, shopIds)}
    and ${receipts.wholesalerId} in (select w.id from ${wholesalers} w where not w.is_partner)
    and (${receipts.shopId}, ${receipts.wholesalerId}, ${receipts.taxType}) not in (${taken})`;
}

type ShopsBehind = () => Promise<{ shopId: string }[]>;

/** Only shops that have changed since the last look are searched again. */
function watchShops(services: Services, yearMonth: string): ShopsBehind {
  const { from, to } = monthPeriod(yearMonth);
  const unfiled = and(awaitsInvoice, between(receipts.purchaseDate, from, to), fromSources(false));
  return keptCount(services, (shopIds) =>
    services.db
      .selectDistinct({ shopId: receipts.shopId })
      .from(receipts)
      .where(and(unfiled, wantsForm(shopIds ?? [], yearMonth))),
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
    await createInvoices(services, SYSTEM, { yearMonth, shopId, status: 'self_issue' }, wantsForm([shopId], yearMonth));
  }
}
