// Puts right which sheets make up a paper.
import { Refusal } from '@flower/domain/problems';
import { isCounted, MAX_SHEETS, sheetsOf, type Receipt, type ReceiptDetail } from '@flower/domain/receipts';
import type { Join, Parting } from '@flower/domain/sheets';
import type { Caller } from '../../core/actors';
import type { Services } from '../../core/services';
import { checkVersion } from '../../db/results';
import { receiptAdded } from '../events';
import { applyChange, BACK_IN_QUEUE, isRepeat, placeInQueue, withReceipt, type ReceiptChange } from './change';
import { addedComplaint } from './complaints';
import { passCopies } from './copies';
import { recordChange } from './history';
import { tellApart } from './lookalikes';
import { readReceipt, type StoredReceipt } from './read';
import { branchReceipt } from './register';
import { removeReceipt } from './remove';

/** A receipt whose sheets changed needs an operator's eye, since its entry may no longer be the whole of it. */
function toBeLookedAt(receipt: Receipt): ReceiptChange['fields'] {
  if (receipt.duplicate) throw new Refusal('receipt_is_duplicate');
  if (isCounted(receipt)) return { recheck: 'sheets', ...placeInQueue(receipt) };
  return receipt.status === 'rejected' ? BACK_IN_QUEUE : {};
}

/** What the owner wrote on either receipt. */
function joinedWords(kept: StoredReceipt, other: StoredReceipt): ReceiptChange['fields'] {
  const notes = [...new Set([kept.note, other.note])].filter(Boolean).join(' / ');
  return {
    note: notes || null,
    unlistedWholesaler: kept.unlistedWholesaler ?? other.unlistedWholesaler,
    wholesalerId: kept.wholesalerId ?? other.wholesalerId,
    complaint: other.complaint ? addedComplaint(other.complaint) : undefined,
    complainedOf: kept.complainedOf ?? other.complainedOf,
  };
}

/** Makes one receipt of two that are one paper. Joining the halves of a split undoes it. */
export function joinReceipts(services: Services, caller: Caller, id: string, join: Join): Promise<ReceiptDetail> {
  return withReceipt(services, caller, id, async (tx, kept) => {
    if (isRepeat(kept, join.saveId)) return kept;
    const other = await readReceipt(tx, tx.actor, join.otherId);
    if (other.id === id || other.shopId !== kept.shopId) throw new Refusal('not_joinable', { field: 'otherId' });
    checkVersion(kept, join.version);
    checkVersion(other, join.otherVersion);
    if (other.paperId !== kept.paperId) throw new Refusal('already_split');
    const sheets = sheetsOf({ photoUrl: kept.photoUrl, pageUrls: [...kept.pageUrls, ...sheetsOf(other)] });
    if (sheets.length > MAX_SHEETS) throw new Refusal('too_many_sheets', { field: 'otherId' });

    const fields = { ...toBeLookedAt(kept), ...joinedWords(kept, other), paperId: null, saveId: join.saveId };
    await applyChange(tx, kept, { action: 'joined', fields, sheets });
    await passCopies(tx, [other.id], id);
    await removeReceipt(tx, other);
    return readReceipt(tx, tx.actor, id);
  });
}

/** Gives some of a receipt's sheets to a new one, which waits for entry. */
export function partReceipt(
  services: Services,
  caller: Caller,
  id: string,
  { photoUrls, shared, saveId, version }: Parting,
): Promise<{ kept: ReceiptDetail; parted: ReceiptDetail }> {
  return withReceipt(services, caller, id, async (tx, receipt) => {
    if (saveId && isRepeat(receipt, saveId)) return { kept: receipt, parted: await readReceipt(tx, tx.actor, saveId) };
    checkVersion(receipt, version);
    if (receipt.paperId) throw new Refusal('already_split');
    const all = sheetsOf(receipt);
    if (photoUrls.some((url) => !all.includes(url))) throw new Refusal('sheet_not_found', { field: 'photoUrls' });
    const going = all.filter((url) => photoUrls.includes(url));
    const sheets = all.filter((url) => shared || !going.includes(url));
    if (sheets.length === 0) throw new Refusal('no_sheet_left', { field: 'photoUrls' });

    const parted = await branchReceipt(tx, receipt, going, { id: saveId });
    if (shared) await tellApart(tx, receipt, [parted.id]);
    await recordChange(tx, 'parted', parted, parted);
    await tx.emit(receiptAdded, parted);
    const fields = { ...toBeLookedAt(receipt), saveId };
    return { kept: await applyChange(tx, receipt, { action: 'parted', fields, sheets }), parted };
  });
}
