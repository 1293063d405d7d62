import { Refusal } from '@flower/domain/problems';
import { sheetsOf, type ReceiptDetail } from '@flower/domain/receipts';
import type { Turn } from '@flower/domain/sheets';
import type { Caller } from '../../core/actors';
import { defineEvent } from '../../core/events';
import type { Services } from '../../core/services';
import { photoTurns } from '../../db/schema/receipts';
import { withReceipt } from './change';

const sheetTurned = defineEvent<ReceiptDetail>(['receipts']);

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
