import { seoulDate } from '@flower/domain/dates';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { keepCapture, newId } from '@/store/captures/queue';
import type { CaptureDetails } from '@/utils/capture/record';
import { releasePhoto } from '@/utils/device/captureShelf';
import { errorMessage } from '@/utils/api/errors';
import { findFlaw, type PhotoFlaw } from '@/utils/capture/photoFlaw';
import { samplePixels } from '@/utils/device/photoPixels';
import { pickPhotos, sizePhoto } from '@/utils/capture/photos';
import { useMe } from '@/hooks/account/useMe';

const PHOTOS_A_SESSION = 10;

export interface Picture {
  uri: string;
  /** Whether it is already an upright JPEG of the size that is uploaded. */
  sized: boolean;
}

export interface Shot {
  key: string;
  uri: string;
  sizedUri?: string;
  capturedAt: string;
  details: CaptureDetails;
  flaw?: PhotoFlaw | null;
  /** Set once it is kept. */
  receiptId?: string;
}

export interface CaptureSession {
  limit: number;
  kept: Shot[];
  /** The photos that await Keep or Retake. The first is on screen. */
  pending: Shot[];
  /** Library photos are being read. */
  reading: boolean;
  error: string | undefined;
  shoot: (take: () => Promise<Picture>) => void;
  pickFromLibrary: () => void;
  describe: (shot: Shot, details: Partial<CaptureDetails>) => void;
  keep: (shots: Shot[]) => void;
  drop: (shot: Shot) => void;
  /** Empties the strip for another ten. */
  restart: () => void;
}

function release({ uri, sizedUri }: Shot): void {
  releasePhoto(uri);
  if (sizedUri) releasePhoto(sizedUri);
}

/** One round of photos. Given a rejected receipt, it takes the one photo that replaces that receipt's. */
export function useCaptureSession(retakeOf?: CaptureDetails & { id: string }): CaptureSession {
  const { t } = useTranslation('capture');
  const userId = useMe()?.user.id;
  const [shots, showShots] = useState<Shot[]>([]);
  const [reading, setReading] = useState(false);
  const [error, setError] = useState<string>();
  const latest = useRef(shots);
  const busy = useRef(false);
  const limit = retakeOf ? 1 : PHOTOS_A_SESSION;
  const kept = shots.filter(({ receiptId }) => receiptId);

  const setShots = (next: Shot[]): void => showShots((latest.current = next));
  const update = (key: string, fields: Partial<Shot>): void =>
    setShots(latest.current.map((shot) => (shot.key === key ? { ...shot, ...fields } : shot)));
  useEffect(() => () => latest.current.forEach(release), []);

  function remove(unwanted: (shot: Shot) => unknown): void {
    latest.current.filter(unwanted).forEach(release);
    setShots(latest.current.filter((shot) => !unwanted(shot)));
  }

  /** Runs one tap's work, and ignores taps until it is over: a wet finger often lands twice. */
  async function once(work: () => Promise<void>, failure: string): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setError(undefined);
    await work().catch(() => setError(failure));
    busy.current = false;
  }

  /** Sizes and judges a photo while she looks at it. Keeping waits for neither. */
  async function examine({ key, uri, sizedUri }: Shot): Promise<void> {
    sizedUri ??= (await sizePhoto(uri, 'receipt')).uri;
    if (!latest.current.some((shot) => shot.key === key)) return releasePhoto(sizedUri);
    update(key, { sizedUri });
    update(key, { flaw: findFlaw(await samplePixels(sizedUri)) });
  }

  function add({ uri, sized }: Picture): void {
    const capturedAt = new Date().toISOString();
    const { purchaseDate = seoulDate(capturedAt), wholesalerId = null, wholesalerName = null } = retakeOf ?? {};
    const details = { purchaseDate, wholesalerId, wholesalerName };
    const shot = { key: newId(), uri, sizedUri: sized ? uri : undefined, capturedAt, details };
    setShots([...latest.current, shot]);
    // The hint is a courtesy, and the queue sizes what is not sized here.
    examine(shot).catch(() => undefined);
  }

  async function pickFromLibrary(): Promise<void> {
    setError(undefined);
    const fail = (thrown: unknown): void => setError(errorMessage(thrown));
    const uris = (await pickPhotos(limit - kept.length).catch(fail)) ?? [];
    setReading(true);
    // One at a time, because a decoded 48 MP photo takes 200 MB.
    for (const uri of uris) {
      await sizePhoto(uri, 'receipt').then((photo) => add({ uri: photo.uri, sized: true }), fail);
      releasePhoto(uri);
    }
    setReading(false);
  }

  async function keep(chosen: Shot[]): Promise<void> {
    for (const { key } of chosen) {
      const shot = latest.current.find((candidate) => candidate.key === key);
      if (!userId || !shot || shot.receiptId) continue;
      const { uri, sizedUri, capturedAt, details } = shot;
      const photo = { uri: sizedUri ?? uri, sized: sizedUri !== undefined };
      update(key, {
        receiptId: await keepCapture(userId, { ...details, ...photo, capturedAt, retakeOf: retakeOf?.id }),
      });
    }
  }

  return {
    limit,
    kept,
    pending: shots.filter(({ receiptId }) => !receiptId),
    reading,
    error,
    shoot: (take) => void once(async () => add(await take()), t('shootFailed')),
    pickFromLibrary: () => void pickFromLibrary(),
    describe: ({ key, details }, changed) => update(key, { details: { ...details, ...changed } }),
    keep: (chosen) => void once(() => keep(chosen), t('keepFailed')),
    drop: ({ key }) => void (busy.current || remove((shot) => shot.key === key)),
    restart: () => remove(({ receiptId }) => receiptId),
  };
}
