import { Refusal } from '@flower/domain/problems';
import {
  isCounted,
  isLive,
  isWaiting,
  ownerCanEdit,
  ownerCanRetake,
  sheetsOf,
  type Receipt,
  type ReceiptDetail,
  type ReceiptPatch,
} from '@flower/domain/receipts';
import type { Caller } from '../../core/actors';
import type { Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { applyChange, BACK_IN_QUEUE, differing, withReceipt } from './change';
import { moveOtherHalf } from './halves';
import { forgetToldApart } from './lookalikes';
import { readPaper, readReceipt, type StoredReceipt } from './read';
import { wholesalerFields } from './register';
import { removeReceipt } from './remove';
import { attachSheets } from './sheets';

/** The sheets that a patch asks for, unless they are the ones that the receipt has. */
function newSheets(receipt: Receipt, { photoUrl = receipt.photoUrl, pageUrls }: ReceiptPatch): string[] | undefined {
  const sheets = sheetsOf({ photoUrl, pageUrls: pageUrls ?? (photoUrl === receipt.photoUrl ? receipt.pageUrls : []) });
  return sheets.join() === sheetsOf(receipt).join() ? undefined : sheets;
}

interface Amendment {
  visit: Partial<Pick<Receipt, 'purchaseDate' | 'wholesalerId'>> | undefined;
  words: Partial<Pick<Receipt, 'note' | 'unlistedWholesaler'>> | undefined;
  sheets: string[] | undefined;
}

/** A counted half keeps the photos that it was entered from. */
async function amendOtherHalf(tx: Tx, other: StoredReceipt, { visit, words, sheets }: Amendment): Promise<void> {
  if (visit && other.invoiceId) throw new Refusal('receipt_not_editable');
  if (isCounted(other) && visit?.wholesalerId === null) throw new Refusal('required', { field: 'wholesalerId' });
  const itsSheets = isWaiting(other) ? sheets : undefined;
  if (!visit && !words && !itsSheets) return;
  await (visit ? moveOtherHalf : applyChange)(tx, other, {
    action: 'edited',
    fields: { ...visit, ...words },
    sheets: itsSheets,
  });
}

async function amend(tx: Tx, receipt: StoredReceipt, patch: ReceiptPatch): Promise<ReceiptDetail> {
  const { purchaseDate, note, unlistedWholesaler } = patch;
  const sheets = newSheets(receipt, patch);
  const isRetake = Boolean(sheets) && ownerCanRetake(receipt);
  if (sheets && !isRetake && sheets[0] !== receipt.photoUrl) throw new Refusal('receipt_not_rejected');
  const preset = patch.wholesalerId === undefined ? undefined : await wholesalerFields(tx, patch.wholesalerId);
  const visit = differing(receipt, { purchaseDate, wholesalerId: preset?.wholesalerId });
  // A retake may be sent again, with its details, after the receipt was entered.
  const editsPaper = sheets || (patch.photoUrl ? visit : purchaseDate || preset);
  if (editsPaper && !isRetake && !ownerCanEdit(receipt)) throw new Refusal('receipt_not_editable');
  if (sheets) await attachSheets(tx, receipt.shopId, sheets);

  const words = differing(receipt, { note, unlistedWholesaler });
  if (!visit && !words && !sheets) return receipt;

  const [, other] = await readPaper(tx, tx.actor, receipt);
  // With both halves rejected, one retake is of the whole paper.
  const isWhole = !other || (isRetake && !isLive(other));
  const taxType = editsPaper ? preset?.taxType : undefined;
  const fields = { ...visit, ...words, ...(isWhole && { paperId: null, taxType }) };
  if (isRetake) {
    await forgetToldApart(tx, receipt);
    await applyChange(tx, receipt, { action: 'retaken', fields: { ...fields, ...BACK_IN_QUEUE }, sheets });
  } else {
    await applyChange(tx, receipt, { action: 'edited', fields, sheets });
  }
  if (other) await (isWhole ? removeReceipt(tx, other) : amendOtherHalf(tx, other, { visit, words, sheets }));
  return readReceipt(tx, tx.actor, receipt.id);
}

/** An owner's edit of a paper, or her retake of a rejected one, which puts it back in the queue. */
export function amendReceipt(
  services: Services,
  caller: Caller,
  id: string,
  patch: ReceiptPatch,
): Promise<ReceiptDetail> {
  return withReceipt(services, caller, id, (tx, receipt) => amend(tx, receipt, patch));
}

/** The team's new scan of mailed-in paper. */
export function rescanReceipt(
  services: Services,
  caller: Caller,
  id: string,
  scan: Pick<ReceiptPatch, 'photoUrl' | 'pageUrls'>,
): Promise<ReceiptDetail> {
  return withReceipt(services, caller, id, async (tx, receipt) => {
    if (receipt.source !== 'scan_proxy') throw new Refusal('not_found');
    return amend(tx, receipt, scan);
  });
}
