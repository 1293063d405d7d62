import { seoulDate, shiftDate } from '@flower/domain/dates';
import { ACCURACY_DAYS, READ_FIELDS, type FieldScore } from '@flower/domain/reading/reading';
import { scoreReading } from '@flower/domain/reading/score';
import { isCounted, isWaiting, type ReceiptDetail } from '@flower/domain/receipts';
import { gt, sql } from 'drizzle-orm';
import { on } from '../../core/events';
import { sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { readingScores } from '../../db/schema/readings';
import { receiptChanged } from '../../ledger/events';
import { suggestEntry } from './suggestion';

const { day, field, entered, read, kept } = readingScores;

async function addScores(db: Db, before: ReceiptDetail, after: ReceiptDetail): Promise<void> {
  const reading = await suggestEntry(db, before, after.wholesalerId ?? undefined);
  if (reading.status !== 'done') return;
  await db
    .insert(readingScores)
    .values(scoreReading(reading, after).map((score) => ({ ...score, day: seoulDate() })))
    .onConflictDoUpdate({
      target: [day, field],
      set: {
        entered: sql`${entered} + excluded.entered`,
        read: sql`${read} + excluded.read`,
        kept: sql`${kept} + excluded.kept`,
      },
    });
}

/** Compares a first entry with its reading. Half of a split paper is left out, since the reading is of the whole. */
export const scoreEntry = on(receiptChanged, async (tx, { before, after }) => {
  if (!isWaiting(before) || !isCounted(after) || after.paperId) return;
  // Behind a savepoint, so that nothing on a photo can keep its entry from being saved.
  await tx
    .transaction((db) => addScores(db, before, after))
    .catch((err: unknown) => tx.afterCommit(({ log }) => log.error({ err }, 'a reading was not scored')));
});

export async function recentScores(db: Db): Promise<FieldScore[]> {
  const rows = await db
    .select({ field, entered: sumOf(entered), read: sumOf(read), kept: sumOf(kept) })
    .from(readingScores)
    .where(gt(day, shiftDate(seoulDate(), -ACCURACY_DAYS)))
    .groupBy(field);
  return READ_FIELDS.map(
    (name) => rows.find((row) => row.field === name) ?? { field: name, entered: 0, read: 0, kept: 0 },
  );
}
