import { Refusal } from '@flower/domain/problems';
import { sheetsOf, type ReceiptDetail } from '@flower/domain/receipts';
import type { Turn } from '@flower/domain/sheets';
import { sql } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import type { Services } from '../../core/services';
import { photoTurns, receipts } from '../../db/schema/receipts';
import { withReceipt } from './change';

const sheetTurned = defineEvent<ReceiptDetail>(['receipts']);

/** For a query on `receipts`: the degrees that its first sheet was turned by. */
export const firstSheetTurn = sql<number>`coalesce(
  (select turn.degrees from ${photoTurns} turn where turn.photo_url = ${receipts}.photo_url), 0)`;

/** Remembers these turns, except for a sheet that an operator has turned herself. */
export async function keepTurns(tx: Tx, turns: (typeof photoTurns.$inferInsert)[]): Promise<void> {
  if (turns.length > 0) await tx.insert(photoTurns).values(turns).onConflictDoNothing();
}

/** Remembers which way up a sheet is read. The file and the receipt's version stay as they are. */
export function turnSheet(services: Services, caller: Caller, id: string, turn: Turn): Promise<ReceiptDetail> {
  return withReceipt(services, caller, id, async (tx, receipt) => {
    if (!sheetsOf(receipt).includes(turn.photoUrl)) throw new Refusal('sheet_not_found', { field: 'photoUrl' });
    await tx.insert(photoTurns).values(turn).onConflictDoUpdate({ target: photoTurns.photoUrl, set: turn });
    const turned = { ...receipt, turns: { ...receipt.turns, [turn.photoUrl]: turn.degrees } };
    await tx.emit(sheetTurned, turned);
    return turned;
  });
}
