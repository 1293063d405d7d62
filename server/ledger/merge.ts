import type { ReceiptAction } from '@flower/domain/history';
import { Refusal } from '@flower/domain/problems';
import { mergedWholesaler, type Wholesaler } from '@flower/domain/wholesalers';
import { eq, or, sql } from 'drizzle-orm';
import type { Caller } from '../core/actors';
import type { Services } from '../core/services';
import { NOW } from '../db/columns';
import { found } from '../db/results';
import { receiptChanges, receipts } from '../db/schema/receipts';
import { wholesalers } from '../db/schema/wholesalers';
import { mergeInvoices } from './invoices/wholesalerChanges';
import { changeWholesalers, findWholesaler, resolveWholesaler } from './wholesalers/directory';

const RECORDED_AS: ReceiptAction = 'edited';

/** Moves a wholesaler's receipts and invoices to another, which its id stands for from then on. Safe to repeat. */
export function mergeWholesalers(
  services: Services,
  caller: Caller,
  fromId: string,
  intoId: string,
): Promise<Wholesaler> {
  return changeWholesalers(services, caller, async (tx) => {
    const from = found(await findWholesaler(tx, fromId));
    const into = await resolveWholesaler(tx, intoId, 'intoId');
    if (from.mergedInto === into.id) return into;
    if (from.mergedInto) throw new Refusal('wholesaler_merged');

    const kept = mergedWholesaler(from, into);
    await tx.update(wholesalers).set(kept).where(eq(wholesalers.id, kept.id));
    await tx
      .update(wholesalers)
      .set({ mergedInto: kept.id })
      .where(or(eq(wholesalers.id, fromId), eq(wholesalers.mergedInto, fromId)));
    await mergeInvoices(tx, fromId, kept.id);

    const itsReceipts = eq(receipts.wholesalerId, fromId);
    await tx.execute(sql`
      insert into ${receiptChanges} (receipt_id, actor_email, action, changes)
      select id, ${caller.email}, ${RECORDED_AS}, ${JSON.stringify({ wholesalerName: [from.name, kept.name] })}::text::jsonb
      from ${receipts} where ${itsReceipts}`);
    // The version stays: an entry that is being typed against the old id still saves, to the right wholesaler.
    await tx.update(receipts).set({ wholesalerId: kept.id, updatedAt: NOW }).where(itsReceipts);
    return kept;
  });
}
