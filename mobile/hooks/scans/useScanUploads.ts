import { useEffect, useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import { showToast } from '@/store/toast';
import { api, uploadPhoto } from '@/utils/api/client';
import { errorMessage } from '@/utils/api/errors';
import { pickPhotos, sizePhoto } from '@/utils/capture/photos';

const PHOTOS_PER_PICK = 500;
const AT_ONCE = 3;

interface ScanUpload {
  /** The receipt's id, kept across retries. */
  id: string;
  uri: string;
  /** Its place among the photos that were chosen, from 1. */
  position: number;
  reason?: string;
}

export interface ScanUploads {
  total: number;
  added: number;
  failed: ScanUpload[];
  busy: boolean;
  choose: () => Promise<void>;
  retry: () => Promise<void>;
  forgetFailed: () => void;
}

/** Turns many photos into a batch's receipts, a few at a time. One that fails holds up no other. */
export function useScanUploads(requestId: string): ScanUploads {
  const [total, setTotal] = useState(0);
  const [added, setAdded] = useState(0);
  const [failed, setFailed] = useState<ScanUpload[]>([]);
  const [busy, setBusy] = useState(false);
  const waiting = useRef<ScanUpload[]>([]);
  useEffect(() => () => void waiting.current.splice(0), []);

  async function drain(): Promise<void> {
    for (let photo = waiting.current.shift(); photo; photo = waiting.current.shift()) {
      try {
        const photoUrl = await uploadPhoto(await sizePhoto(photo.uri, 'receipt'));
        await api.post(`/scan-requests/${requestId}/receipts`, { id: photo.id, photoUrl });
        setAdded((count) => count + 1);
      } catch (error) {
        const failure = { ...photo, reason: errorMessage(error) };
        setFailed((others) => [...others, failure].sort((a, b) => a.position - b.position));
      }
    }
  }

  async function run(photos: ScanUpload[]): Promise<void> {
    waiting.current = [...photos];
    setBusy(true);
    await Promise.all(Array.from({ length: AT_ONCE }, drain));
    setBusy(false);
  }

  async function choose(): Promise<void> {
    const uris = await pickPhotos(PHOTOS_PER_PICK).catch((error: unknown) => {
      showToast(errorMessage(error), 'bad');
      return [];
    });
    setTotal(total + uris.length);
    await run(uris.map((uri, index) => ({ id: uuid.v4(), uri, position: total + index + 1 })));
  }

  const forgetFailed = (): void => setFailed([]);

  async function retry(): Promise<void> {
    forgetFailed();
    await run(failed);
  }

  return { total, added, failed, busy, choose, retry, forgetFailed };
}
