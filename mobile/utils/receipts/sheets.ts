import { sheetsOf, type ReceiptDetail } from '@flower/domain/receipts';
import { isLeftOut } from '@/utils/capture/record';
import type { ReceiptItem } from './receiptRows';

export interface ShownSheet {
  /** Null for a queued file that only the server can draw, or a photo that has gone from the device. */
  url: string | null;
  fileName?: string;
  /** Clockwise quarter turns. */
  turns: number;
}

/** Every sheet of a receipt, each the way up that the operator read it. */
export function shownSheets(receipt: ReceiptItem, degrees: ReceiptDetail['turns'] = {}): ShownSheet[] {
  if (receipt.status !== 'uploading') return sheetsOf(receipt).map((url) => ({ url, turns: (degrees[url] ?? 0) / 90 }));
  const { sheets, sheetUris } = receipt.capture;
  return sheets.flatMap((sheet, index): ShownSheet | [] => {
    if (isLeftOut(sheet)) return [];
    return sheet.fileName
      ? { url: null, fileName: sheet.fileName, turns: 0 }
      : { url: sheetUris[index] ?? null, turns: 0 };
  });
}
