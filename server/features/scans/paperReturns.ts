import { mayAwaitReturn, type PaperReturn } from '@flower/domain/scans';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { paperReturns, scanRequests } from '../../db/schema/scans';
import { shops } from '../../db/schema/shops';

const paperPosted = defineEvent(['scans'], 'operators');

export async function keepReturnAddresses(tx: Tx, { shopId }: { shopId: string }): Promise<void> {
  const { id, status, returnOption, returnAddress: address } = scanRequests;
  const batches = await tx
    .select({ id, status, returnOption, address, shopName: shops.name, recipient: shops.representative })
    .from(scanRequests)
    .innerJoin(shops, eq(shops.id, scanRequests.shopId))
    .where(eq(shops.id, shopId));
  const owed = batches.filter(mayAwaitReturn);
  if (owed.length > 0) await tx.insert(paperReturns).values(owed).onConflictDoNothing();
}

export function listPaperReturns(db: Db): Promise<PaperReturn[]> {
  return db.select().from(paperReturns).orderBy(paperReturns.shopName, paperReturns.id);
}

export function erasePaperReturn(services: Services, caller: Caller, id: string): Promise<void> {
  return change(services, caller, [], async (tx) => {
    await tx.delete(paperReturns).where(eq(paperReturns.id, id));
    await tx.emit(paperPosted);
  });
}
