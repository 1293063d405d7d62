import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { DeletionScope } from '@flower/domain/receipts';
import { discardCapture, editCapture, forgetReceipt } from '@/store/captures/queue';
import type { CaptureDetails } from '@/utils/capture/record';
import { api, download } from '@/utils/api/client';
import { hasCode } from '@/utils/api/errors';
import { saveToGallery } from '@/store/files';
import { readPhoto } from '@/utils/device/gallery';
import { deletedWith } from '@/utils/receipts/deletion';
import { visitOf, type ReceiptItem } from '@/utils/receipts/receiptRows';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { listedReceipts, showSaved } from './useReceipts';

// A capture can reach the server between her tap and its effect. Each action then goes to the server instead.

export function useEditReceipt(receipt: ReceiptItem): ApiMutation<CaptureDetails> {
  return useApiMutation(async (visit: CaptureDetails) => {
    if (receipt.status === 'uploading' && (await editCapture(receipt.capture, visit))) return;
    const { purchaseDate, wholesalerId, wholesalerName } = visit;
    const unlistedWholesaler = wholesalerId ? null : wholesalerName;
    showSaved(await api.patch(`/receipts/${receipt.id}`, { purchaseDate, wholesalerId, unlistedWholesaler }));
  }, RECEIPT_TOPICS);
}

export function useEditNote(receipt: ReceiptItem): ApiMutation<string> {
  return useApiMutation(
    async (note: string) => {
      if (receipt.status === 'uploading' && (await editCapture(receipt.capture, { ...visitOf(receipt), note }))) return;
      showSaved(await api.patch(`/receipts/${receipt.id}`, { note }));
    },
    ['receipts'],
  );
}

/** False if an earlier try deleted it, and only its reply was lost. */
async function deleteOnServer(id: string, scope: DeletionScope): Promise<boolean> {
  try {
    await api.delete(`/receipts/${id}`, { params: { scope } });
    return true;
  } catch (error) {
    if (hasCode(error, 'not_found')) return false;
    throw error;
  }
}

/** Discarding a queued retake leaves its receipt in place. */
export function useDeleteReceipt(receipt: ReceiptItem): ApiMutation<DeletionScope> {
  return useApiMutation(async (scope: DeletionScope) => {
    if (receipt.status === 'uploading') {
      const discarded = await discardCapture(receipt.capture);
      if (receipt.capture.retake) return;
      if (!discarded) await deleteOnServer(receipt.id, scope);
      forgetReceipt(receipt.id);
    } else {
      // The earlier try may have been of this copy alone.
      const known = (await deleteOnServer(receipt.id, scope)) ? scope : 'copy';
      deletedWith(receipt, known, listedReceipts()).forEach(forgetReceipt);
    }
  }, RECEIPT_TOPICS);
}

/** `sheet` numbers one of several, from 1. */
export function useSavePhoto(receipt: ReceiptItem): ApiMutation<{ url: string; sheet?: number }> {
  return useApiMutation(async ({ url, sheet }) => {
    const name = `receipt-${receipt.purchaseDate}-${receipt.id.slice(0, 8)}${sheet ? `_${sheet}` : ''}.jpg`;
    const bytes = receipt.status === 'uploading' ? await readPhoto(url) : (await download(url, name)).bytes;
    await saveToGallery({ name, mimeType: 'image/jpeg', bytes });
  });
}
