import { priceEntry, type Entry, type Rejection } from '@flower/domain/entry';
import { isCounted, type ReceiptDetail } from '@flower/domain/receipts';
import type { Caller } from '../accounts/sessions';
import { checkVersion } from '../db/results';
import { applyChange, withReceipt } from '../receipts/change';
import type { Services } from '../services';
import { resolveWholesaler } from '../wholesalers/wholesalers';

export function enterReceipt(services: Services, caller: Caller, id: string, entry: Entry): Promise<ReceiptDetail> {
  const { lines, ...amounts } = priceEntry(entry);
  const { purchaseDate, taxType, evidence, vatIncluded = false } = entry;
  return withReceipt(services, caller, id, async (tx, receipt) => {
    checkVersion(receipt, entry.version);
    const { id: wholesalerId } = await resolveWholesaler(tx, entry.wholesalerId);
    return applyChange(tx, caller, receipt, {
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
  });
}

export function rejectReceipt(
  services: Services,
  caller: Caller,
  id: string,
  rejection: Rejection,
): Promise<ReceiptDetail> {
  const { rejectReason, duplicate = false, version } = rejection;
  return withReceipt(services, caller, id, (tx, receipt) => {
    checkVersion(receipt, version);
    return applyChange(tx, caller, receipt, {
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
