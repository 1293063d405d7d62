import { forgetOwed, useScanTrail, type OwedFile } from '@/store/scanTrail';
import { addScans, forgetFailedScans, NO_RUN, retryFailedScans, useScanRuns, type ScanRun } from '@/store/scanUploads';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import { pickPhotos } from '@/utils/device/pickPhotos';
import type { PickSource } from '@/utils/device/pickReceiptFiles';

const PHOTOS_PER_PICK = 500;

export interface ScanUploads extends ScanRun {
  /** Files that a reload or a sign-out cut off, which she must choose again. */
  cutOff: OwedFile[];
  choose: (source: PickSource) => Promise<void>;
  retry: () => Promise<void>;
  forgetFailed: () => void;
  forgetCutOff: () => void;
}

export function useScanUploads(batchId: string): ScanUploads {
  const run = useScanRuns((runs) => runs[batchId] ?? NO_RUN);
  const cutOff = useScanTrail(({ owed }) => owed).filter(
    (file) => file.batchId === batchId && !run.keys.includes(file.key),
  );

  async function choose(source: PickSource): Promise<void> {
    const picks = await pickPhotos(source, PHOTOS_PER_PICK).catch((error: unknown) => {
      showToast(errorMessage(error), 'bad');
      return [];
    });
    if (picks.length === 0) return;
    forgetOwed(cutOff.filter((file) => picks.some(({ name }) => name === file.name)));
    await addScans(batchId, picks);
  }

  return {
    ...run,
    cutOff,
    choose,
    retry: () => retryFailedScans(batchId),
    forgetFailed: () => forgetFailedScans(batchId),
    forgetCutOff: () => forgetOwed(cutOff),
  };
}

export function useIsUploadingScans(): boolean {
  return useScanRuns((runs) => Object.values(runs).some(({ busy }) => busy));
}
