import { probableDuplicates, unconfirmedDuplicates } from '@flower/domain/duplicates';
import { priceEntry, type Entry, type Rejection } from '@flower/domain/entry';
import { Refusal } from '@flower/domain/problems';
import { isCounted, type ReceiptDetail } from '@flower/domain/receipts';
import type { Caller } from '../../core/actors';
import type { Tx } from '../../core/change';
import type { Services } from '../../core/services';
import { checkVersion } from '../../db/results';
import { resolveWholesaler } from '../wholesalers/directory';
import { applyChange, withReceipt } from './change';
import { findLookalikes } from './lookalikes';

/** Saves an entry on a receipt whose shop is locked. */
export async function saveEntry(tx: Tx, receipt: ReceiptDetail, entry: Entry): Promise<ReceiptDetail> {
  const { lines, ...amounts } = priceEntry(entry);
  const { purchaseDate, taxType, evidence, vatIncluded = false, distinctFrom } = entry;
  checkVersion(receipt, entry.version);
  const { id: wholesalerId } = await resolveWholesaler(tx, entry.wholesalerId);
  if (distinctFrom) {
    const lookalikes = await findLookalikes(tx, receipt, { wholesalerId, purchaseDate });
    const duplicates = probableDuplicates(lookalikes, amounts.totalAmount);
    if (unconfirmedDuplicates(duplicates, distinctFrom).length > 0) throw new Refusal('probable_duplicate');
  }
  return applyChange(tx, receipt, {
    action: isCounted(receipt) ? 'corrected' : 'entered',
    fields: {
      ...amounts,
      wholesalerId,
      purchaseDate,
      taxType,
      evidence,
      vatIncluded,
      status: 'entered',
      rejectReason: null,
      duplicate: false,
    },
    lines,
  });
}

export function enterReceipt(services: Services, caller: Caller, id: string, entry: Entry): Promise<ReceiptDetail> {
  return withReceipt(services, caller, id, (tx, receipt) => saveEntry(tx, receipt, entry));
}

export function rejectReceipt(
  services: Services,
  caller: Caller,
  id: string,
  rejection: Rejection,
): Promise<ReceiptDetail> {
  const { rejectReason, duplicate = false, version } = rejection;
  return withReceipt(services, caller, id, async (tx, receipt) => {
    checkVersion(receipt, version);
    return applyChange(tx, receipt, {
      action: 'rejected',
      fields: {
        status: 'rejected',
        rejectReason,
        duplicate,
        supplyAmount: 0,
        vatAmount: 0,
        totalAmount: 0,
        vatIncluded: false,
      },
      lines: [],
    });
  });
}
