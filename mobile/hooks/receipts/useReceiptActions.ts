import { RECEIPT_TOPICS } from '@flower/domain/live';
import { discardCapture, editCapture, forgetReceipt } from '@/store/captures/queue';
import type { CaptureDetails } from '@/utils/capture/record';
import { api, download } from '@/utils/api/client';
import { hasCode } from '@/utils/api/errors';
import { saveToGallery } from '@/store/files';
import { readPhoto } from '@/utils/device/gallery';
import { photoOf, type ReceiptItem } from '@/utils/receipts/receiptRows';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';

// A capture can reach the server between her tap and its effect. Each action then goes to the server instead.

export function useEditReceipt(receipt: ReceiptItem): ApiMutation<CaptureDetails> {
  return useApiMutation(async (details: CaptureDetails) => {
    if (receipt.status === 'uploading' && (await editCapture(receipt.capture, details))) return;
    await api.patch(`/receipts/${receipt.id}`, {
      purchaseDate: details.purchaseDate,
      wholesalerId: details.wholesalerId,
    });
  }, RECEIPT_TOPICS);
}

/** Discarding a queued retake leaves its receipt in place. */
export function useDeleteReceipt(receipt: ReceiptItem): ApiMutation {
  return useApiMutation(async () => {
    const queued = receipt.status === 'uploading';
    const discarded = queued && (await discardCapture(receipt.capture));
    if (queued && receipt.capture.retake) return;
    if (!discarded) {
      await api.delete(`/receipts/${receipt.id}`).catch((error: unknown) => {
        // An earlier try deleted it, and only its reply was lost.
        if (!hasCode(error, 'not_found')) throw error;
      });
    }
    forgetReceipt(receipt.id);
  }, RECEIPT_TOPICS);
}

export function useSavePhoto(receipt: ReceiptItem): ApiMutation {
  return useApiMutation(async () => {
    const name = `receipt-${receipt.purchaseDate}-${receipt.id.slice(0, 8)}.jpg`;
    const url = photoOf(receipt) ?? '';
    const bytes = receipt.status === 'uploading' ? await readPhoto(url) : (await download(url, name)).bytes;
    await saveToGallery({ name, mimeType: 'image/jpeg', bytes });
  });
}
