import { isCounted, isWaiting } from '@flower/domain/receipts';
import { and, eq, gt, sql } from 'drizzle-orm';
import { on } from '../../core/events';
import { sheetReadings } from '../../db/schema/readings';
import { receiptChanged } from '../../ledger/events';
import { keepTurns } from '../../ledger/receipts/turns';

const { receiptId, photoUrl, page } = sheetReadings;
const degrees = sql<number>`(${page} ->> 'turn')::int * 90`;

/** An operator who enters a receipt the way up that it was read has agreed to that turn, which outlasts the reading. */
export const keepReadTurns = on(receiptChanged, async (tx, { before, after }) => {
  if (!isWaiting(before) || !isCounted(after)) return;
  const isTurned = and(eq(receiptId, after.id), gt(degrees, 0));
  await keepTurns(tx, await tx.select({ photoUrl, degrees }).from(sheetReadings).where(isTurned));
});
