import { useEffect } from 'react';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { upload } from '@/utils/api/client';
import { errorMessage } from '@/utils/api/errors';
import { preparePicked } from '@/utils/capture/photos';
import { releasePhoto } from '@/utils/device/captureShelf';
import { pickPhotos } from '@/utils/device/pickPhotos';
import type { Picked } from '@/utils/device/pickReceiptFiles';
import { resumeInterrupted, takePhoto } from '@/utils/device/systemCamera';
import { showFailure } from './useInvoiceFiles';

export interface StampedPhoto {
  url: string | undefined;
  isUploading: boolean;
  error: string | undefined;
  shoot: () => void;
  choose: () => void;
  remove: () => void;
}

async function uploadPicked([picked]: Picked[]): Promise<string | undefined> {
  if (!picked) return undefined;
  const photo = await preparePicked(picked, 'receipt');
  return (await upload('/media', photo).finally(() => releasePhoto(photo.uri))).url;
}

/** The photo of an invoice's stamped form, uploaded as soon as she has it. */
export function useStampedPhoto(invoiceId: string): StampedPhoto {
  const { data, isPending, error, mutate, reset } = useApiMutation(uploadPicked);
  useEffect(() => void resumeInterrupted(invoiceId).then((left) => left && mutate(left.photo)), [invoiceId, mutate]);
  return {
    url: data,
    isUploading: isPending,
    error: error ? errorMessage(error) : undefined,
    shoot: () => void takePhoto(invoiceId, {}).then(mutate, showFailure),
    choose: () => void pickPhotos('library').then(mutate, showFailure),
    remove: reset,
  };
}
