// Turns photos, and each page of a file, into a batch's receipts. It goes on when she leaves the batch's screen.
import uuid from 'react-native-uuid';
import { create } from 'zustand';
import { api, upload } from '@/utils/api/client';
import { DeviceError, errorMessage } from '@/utils/api/errors';
import { preparePicked, type Prepared } from '@/utils/capture/photos';
import { releasePhoto } from '@/utils/device/captureShelf';
import type { Picked } from '@/utils/device/pickReceiptFiles';
import { askBeforeUnload } from '@/utils/device/unload';
import { i18n } from '@/utils/format/i18n';
import { forgetOwed, noteOwed } from './scanTrail';
import { useSession } from './session';
import { showToast } from './toast';

const AT_ONCE = 3;

/** A chosen file and how far it has come. A retry goes on from there. */
interface ScanUpload {
  key: string;
  picked: Picked;
  prepared?: Promise<Prepared>;
  /** The receipts that it becomes. */
  pages?: { id: string; photoUrl: string }[];
  addedPages: number;
  /** Its name, and why it failed. */
  reason?: string;
}

export interface ScanRun {
  /** Of the files chosen since the app started, in order. */
  keys: string[];
  /** A file counts as one until the server has told its pages. */
  total: number;
  added: number;
  /** Of those, the ones that the batch had already. */
  repeated: number;
  failed: ScanUpload[];
  busy: boolean;
}

export const NO_RUN: ScanRun = { keys: [], total: 0, added: 0, repeated: 0, failed: [], busy: false };

/** By batch. */
export const useScanRuns = create<Record<string, ScanRun>>(() => ({}));

function update(batchId: string, changes: (run: ScanRun) => Partial<ScanRun>): void {
  useScanRuns.setState(({ [batchId]: run = NO_RUN }) => ({ [batchId]: { ...run, ...changes(run) } }));
}

const failedOf = (batchId: string): ScanUpload[] => useScanRuns.getState()[batchId]?.failed ?? [];

async function send(batchId: string, { key, picked, prepared, pages, addedPages }: ScanUpload): Promise<void> {
  try {
    prepared ??= preparePicked(picked, 'receipt');
    if (!pages) {
      const file = await prepared;
      const { url, pageUrls } = await upload('/media', file);
      releasePhoto(file.uri);
      pages = [url, ...pageUrls].map((photoUrl) => ({ id: uuid.v4(), photoUrl }));
      update(batchId, ({ total }) => ({ total: total + pageUrls.length }));
    }
    for (const page of pages.slice(addedPages)) {
      const { id } = await api.post(`/scan-requests/${batchId}/receipts`, { ...page, unlessRepeat: true });
      addedPages++;
      update(batchId, ({ added, repeated }) => ({ added: added + 1, repeated: repeated + Number(id !== page.id) }));
    }
    forgetOwed([{ key }]);
  } catch (error) {
    const reason = error instanceof DeviceError ? error.message : `${picked.name}: ${errorMessage(error)}`;
    const failure = { key, picked, prepared, pages, addedPages, reason };
    update(batchId, ({ failed, keys }) => ({
      failed: [...failed, failure].sort((a, b) => keys.indexOf(a.key) - keys.indexOf(b.key)),
    }));
  }
}

/** One file that fails holds up no other. If her sign-in ends, those not yet begun are cut off. */
async function sendAll(batchId: string, uploads: ScanUpload[]): Promise<void> {
  const waiting = [...uploads];
  const { token } = useSession.getState();
  const isSignedIn = (): boolean => useSession.getState().token === token;
  async function drain(): Promise<void> {
    while (waiting.length > 0 && isSignedIn()) await send(batchId, waiting.shift()!);
  }
  update(batchId, () => ({ busy: true }));
  await Promise.all(Array.from({ length: AT_ONCE }, drain)).finally(askBeforeUnload());
  update(batchId, ({ keys }) => ({
    busy: false,
    keys: keys.filter((key) => !waiting.some((file) => file.key === key)),
  }));
  if (failedOf(batchId).length > 0 && isSignedIn()) showToast(i18n.t('photos.someFailed', { ns: 'scans' }), 'bad');
}

export function addScans(batchId: string, picks: Picked[]): Promise<void> {
  const uploads = picks.map((picked) => ({ key: uuid.v4(), picked, addedPages: 0 }));
  update(batchId, ({ keys, total }) => ({
    keys: [...keys, ...uploads.map(({ key }) => key)],
    total: total + picks.length,
  }));
  noteOwed(uploads.map(({ picked, key }) => ({ key, batchId, name: picked.name })));
  return sendAll(batchId, uploads);
}

function takeFailed(batchId: string): ScanUpload[] {
  const failed = failedOf(batchId);
  update(batchId, () => ({ failed: [] }));
  return failed;
}

export const retryFailedScans = (batchId: string): Promise<void> => sendAll(batchId, takeFailed(batchId));
export const forgetFailedScans = (batchId: string): void => forgetOwed(takeFailed(batchId));
