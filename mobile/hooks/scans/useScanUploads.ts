import { useEffect, useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import { showToast } from '@/store/toast';
import { api, upload } from '@/utils/api/client';
import { DeviceError, errorMessage } from '@/utils/api/errors';
import { preparePicked, type Prepared } from '@/utils/capture/photos';
import { releasePhoto } from '@/utils/device/captureShelf';
import { pickPhotos } from '@/utils/device/pickPhotos';
import type { Picked, PickSource } from '@/utils/device/pickReceiptFiles';

const PHOTOS_PER_PICK = 500;
const AT_ONCE = 3;

/** A chosen file and how far it has come. A retry goes on from there, so that no page is added twice. */
interface ScanUpload {
  picked: Picked;
  /** Its place among the files that were chosen. */
  position: number;
  prepared?: Promise<Prepared>;
  /** The receipts that it has yet to become. */
  pages?: { id: string; photoUrl: string }[];
  /** Its name, and why it failed. */
  reason?: string;
}

export interface ScanUploads {
  /** A file counts as one until the server has told its pages. */
  total: number;
  added: number;
  failed: ScanUpload[];
  busy: boolean;
  choose: (source: PickSource) => Promise<void>;
  retry: () => Promise<void>;
  forgetFailed: () => void;
}

/** Turns many photos, and each page of many files, into a batch's receipts. One that fails holds up no other. */
export function useScanUploads(requestId: string): ScanUploads {
  const [total, setTotal] = useState(0);
  const [added, setAdded] = useState(0);
  const [failed, setFailed] = useState<ScanUpload[]>([]);
  const [busy, setBusy] = useState(false);
  const waiting = useRef<ScanUpload[]>([]);
  useEffect(() => () => void waiting.current.splice(0), []);

  async function send({ picked, position, prepared, pages }: ScanUpload): Promise<void> {
    try {
      prepared ??= preparePicked(picked, 'receipt');
      if (!pages) {
        const file = await prepared;
        const { url, pageUrls } = await upload('/media', file);
        releasePhoto(file.uri);
        pages = [url, ...pageUrls].map((photoUrl) => ({ id: uuid.v4(), photoUrl }));
        setTotal((count) => count + pageUrls.length);
      }
      for (; pages[0]; pages = pages.slice(1)) {
        await api.post(`/scan-requests/${requestId}/receipts`, pages[0]);
        setAdded((count) => count + 1);
      }
    } catch (error) {
      const reason = error instanceof DeviceError ? error.message : `${picked.name}: ${errorMessage(error)}`;
      const failure = { picked, position, prepared, pages, reason };
      setFailed((others) => [...others, failure].sort((a, b) => a.position - b.position));
    }
  }

  async function drain(): Promise<void> {
    for (let next = waiting.current.shift(); next; next = waiting.current.shift()) await send(next);
  }

  async function run(uploads: ScanUpload[]): Promise<void> {
    waiting.current = [...uploads];
    setBusy(true);
    await Promise.all(Array.from({ length: AT_ONCE }, drain));
    setBusy(false);
  }

  async function choose(source: PickSource): Promise<void> {
    const picks = await pickPhotos(source, PHOTOS_PER_PICK).catch((error: unknown) => {
      showToast(errorMessage(error), 'bad');
      return [];
    });
    setTotal(total + picks.length);
    await run(picks.map((picked, index) => ({ picked, position: total + index })));
  }

  const forgetFailed = (): void => setFailed([]);

  async function retry(): Promise<void> {
    forgetFailed();
    await run(failed);
  }

  return { total, added, failed, busy, choose, retry, forgetFailed };
}
