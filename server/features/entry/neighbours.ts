import { shiftDate } from '@flower/domain/dates';
import type { Receipt } from '@flower/domain/receipts';
import { and, between, eq, notInArray, or, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { receipts } from '../../db/schema/receipts';
import { paperIds, receiptFields } from '../../ledger/receipts/read';
import { isCountedReceipt, isWaitingReceipt } from '../../ledger/receipts/states';

const DAYS_AROUND = 7;
const SECONDS_A_DAY = 86_400;
const MOST = 200;

/**
 * The shop's counted or waiting papers that could be this one, those sent closest to it first. Two sheets that were sent
 * together count whatever their dates, since only the one that shows the date may have been given it.
 */
export function findNeighbours(db: Db, receipt: Receipt): Promise<Receipt[]> {
  const { shopId, scanRequestId, purchaseDate, createdAt } = receipt;
  const secondsApart = sql`abs(extract(epoch from ${receipts.createdAt} - ${createdAt}::timestamptz))`;
  const isNear = scanRequestId
    ? eq(receipts.scanRequestId, scanRequestId)
    : or(
        between(receipts.purchaseDate, shiftDate(purchaseDate, -DAYS_AROUND), shiftDate(purchaseDate, DAYS_AROUND)),
        sql`${secondsApart} <= ${SECONDS_A_DAY}`,
      );
  return db
    .select(receiptFields)
    .from(receipts)
    .where(
      and(
        eq(receipts.shopId, shopId),
        notInArray(receipts.id, paperIds(receipt)),
        or(isCountedReceipt, isWaitingReceipt),
        isNear,
      ),
    )
    .orderBy(secondsApart, receipts.id)
    .limit(MOST);
}
