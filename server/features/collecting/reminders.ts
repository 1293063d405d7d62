import { monthOf } from '@flower/domain/dates';
import { and, eq, isNull, lt, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { ownShopId } from '../../core/access';
import { SYSTEM, type Caller } from '../../core/actors';
import { change, lockedShop } from '../../core/change';
import type { Services } from '../../core/services';
import { enqueue } from '../../core/tasks';
import type { Db } from '../../db/database';
import { collectReminders } from '../../db/schema/collecting';
import { invoices } from '../../db/schema/invoices';
import { shops } from '../../db/schema/shops';
import { invoicesNoted } from '../../ledger/events';
import { isToCollect } from '../../ledger/invoices/uncollected';
import { collectLetter, collectNotice } from '../../templates/collecting';
import { postNotice } from '../chat/messages';
import { defineLetter } from '../mail/letters';
import { readChecklist } from './checklist';

const { shopId: itsShop, byEmail, remindedFor } = collectReminders;

const isOwed = (day: string): SQL | undefined => or(isNull(remindedFor), lt(remindedFor, day));

export async function remindsByEmail(db: Db, shopId: string): Promise<boolean> {
  return !(await db.$count(collectReminders, and(eq(itsShop, shopId), eq(byEmail, false))));
}

export function chooseReminderEmail(services: Services, caller: Caller, isWanted: boolean): Promise<void> {
  const shopId = ownShopId(caller);
  return change(services, caller, [shopId], async (tx) => {
    await tx
      .insert(collectReminders)
      .values({ shopId: lockedShop(tx, shopId).id, byEmail: isWanted })
      .onConflictDoUpdate({ target: itsShop, set: { byEmail: isWanted } });
    await tx.emit(invoicesNoted);
  });
}

/** One that had to wait is dropped once a later reminder has come, she has turned them off, or nothing is left. */
export const sendCollectLetters = defineLetter({
  name: 'remind an owner to collect',
  payload: z.object({ shopId: z.string(), day: z.string() }),
  compose: async ({ db, settings, publicUrl }, { shopId, day }) => {
    const [shop] = await db
      .select({ to: shops.invoiceEmail })
      .from(shops)
      .innerJoin(collectReminders, eq(itsShop, shops.id))
      .where(and(eq(shops.id, shopId), byEmail, eq(remindedFor, day)));
    const rows = shop ? await readChecklist(db, shopId) : [];
    if (!shop || rows.length === 0) return undefined;
    return { to: shop.to, ...collectLetter(rows, day, settings.PUBLIC_URL && `${publicUrl()}/app/collect`) };
  },
});

/** The mark, the notice and the letter are one change, so each shop gets them once. */
function remindShop(services: Services, shopId: string, day: string): Promise<void> {
  return change(services, SYSTEM, [shopId], async (tx) => {
    const rows = await readChecklist(tx, shopId);
    if (rows.length === 0) return;
    const marked = await tx
      .insert(collectReminders)
      .values({ shopId, remindedFor: day })
      .onConflictDoUpdate({ target: itsShop, set: { remindedFor: day }, setWhere: isOwed(day) })
      .returning();
    if (marked.length === 0) return;
    await postNotice(tx, shopId, collectNotice(rows, day));
    if (services.settings.SMTP_URL && marked[0]!.byEmail) await enqueue(tx, sendCollectLetters, [{ shopId, day }]);
  });
}

/** Reminds each shop that has a past month's invoice to collect and has not had this day's reminder. */
export async function remindOwners(services: Services, day: string, stopping?: AbortSignal): Promise<void> {
  const owed = await services.db
    .selectDistinct({ shopId: invoices.shopId })
    .from(invoices)
    .leftJoin(collectReminders, eq(itsShop, invoices.shopId))
    .where(and(isToCollect, lt(invoices.yearMonth, monthOf(day)), isOwed(day)));
  for (const shopId of owed.flatMap((row) => row.shopId ?? [])) {
    if (stopping?.aborted) return;
    await remindShop(services, shopId, day);
    await services.giveWay();
  }
}
