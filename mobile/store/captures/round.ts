import { MAX_SHEETS } from '@flower/domain/receipts';
import { createStore, type StoreApi } from 'zustand';
import { useSession } from '@/store/session';
import { errorMessage } from '@/utils/api/errors';
import { findFlaw } from '@/utils/capture/photoFlaw';
import { preparePicked, sizePhoto } from '@/utils/capture/photos';
import type { CaptureDetails } from '@/utils/capture/record';
import { releaseSheet, type Shot, type ShotSheet } from '@/utils/capture/shot';
import { releasePhoto } from '@/utils/device/captureShelf';
import { samplePixels } from '@/utils/device/photoPixels';
import { pickPhotos } from '@/utils/device/pickPhotos';
import type { Picked, PickSource } from '@/utils/device/pickReceiptFiles';
import { i18n } from '@/utils/format/i18n';
import { keepCapture, newId } from './queue';
import { today } from './today';

const PHOTOS_A_PICK = 50;

export type Retaken = CaptureDetails & { id: string };

/** The receipts photographed at one go, from the shutter or a picker until each is kept in the queue. */
export interface Round {
  shots: Shot[];
  /** Where the next photo goes, while she is adding a sheet. */
  adding?: { key: string; at: number };
  /** Picked photos are being read. */
  reading: boolean;
  errors: string[];
  shoot: (take: () => Promise<ShotSheet>) => Promise<void>;
  pick: (source: PickSource) => Promise<void>;
  describe: (shots: Shot[], details: Partial<CaptureDetails>) => void;
  turn: (sheet: ShotSheet) => Promise<void>;
  addSheet: (shot: Shot) => void;
  stopAdding: () => void;
  /** Makes these the sheets of one receipt. */
  join: (shots: Shot[]) => void;
  /** Drops a sheet, and has the next photo take its place. */
  retake: (shot: Shot, sheet: ShotSheet) => void;
  drop: (shot: Shot) => void;
  keep: (shots: Shot[]) => Promise<void>;
  /** Empties the strip for another ten. */
  restart: () => void;
  close: () => Promise<void>;
}

/** Given a rejected receipt, the round takes the sheets that replace that receipt's. */
export function createRound(userId: string, retakeOf?: Retaken): StoreApi<Round> {
  return createStore<Round>((set, get) => {
    const t = i18n.getFixedT(null, 'capture');
    let lastChange = Promise.resolve();

    const find = (key?: string): Shot | undefined => get().shots.find((shot) => shot.key === key);
    const report = (error: string): void => set(({ errors }) => ({ errors: [...errors, error] }));
    const forgetErrors = (): void => set((round) => (round.errors.length > 0 ? { errors: [] } : round));
    const update = (key: string, change: (shot: Shot) => Partial<Shot>): void =>
      set(({ shots }) => ({ shots: shots.map((shot) => (shot.key === key ? { ...shot, ...change(shot) } : shot)) }));

    /** False if the sheet has gone. */
    function updateSheet(uri: string, change: (sheet: ShotSheet) => ShotSheet): boolean {
      const shot = get().shots.find(({ sheets }) => sheets.some((sheet) => sheet.uri === uri));
      if (shot)
        update(shot.key, ({ sheets }) => ({ sheets: sheets.map((one) => (one.uri === uri ? change(one) : one)) }));
      return Boolean(shot);
    }

    function remove(unwanted: (shot: Shot) => unknown): void {
      for (const { sheets } of get().shots.filter(unwanted)) sheets.forEach(releaseSheet);
      set(({ shots }) => ({ shots: shots.filter((shot) => !unwanted(shot)) }));
    }

    /** Work on the files goes in the order of her taps, so that Keep just after Turn keeps the turned photo. */
    function inOrder(work: () => unknown, failure?: string): Promise<void> {
      lastChange = lastChange.then(work).then(
        () => undefined,
        (error: unknown) => report(failure ?? errorMessage(error)),
      );
      return lastChange;
    }

    /** Sizes and judges a photo while she looks at it. Keeping waits for neither: the queue sizes what is left. */
    async function examine({ uri, sizedUri, fileName }: ShotSheet): Promise<void> {
      if (fileName) return;
      try {
        sizedUri ??= (await sizePhoto(uri, 'receipt')).uri;
        if (!updateSheet(uri, (sheet) => ({ ...sheet, sizedUri }))) return releasePhoto(sizedUri);
        const flaw = findFlaw(await samplePixels(sizedUri));
        updateSheet(uri, (sheet) => ({ ...sheet, flaw }));
      } catch {
        // The hint is a courtesy.
      }
    }

    function add(sheet: ShotSheet, ownDate?: string): void {
      const { adding } = get();
      if (adding) {
        const { key, at } = adding;
        update(key, ({ sheets }) => ({ sheets: [...sheets.slice(0, at), sheet, ...sheets.slice(at)] }));
        set({ adding: { key, at: at + 1 } });
      } else {
        const { purchaseDate = ownDate ?? today(), wholesalerId = null, wholesalerName = null, note } = retakeOf ?? {};
        const details = { purchaseDate, wholesalerId, wholesalerName, note };
        const shot = { key: newId(), sheets: [sheet], capturedAt: new Date().toISOString(), details, ownDate };
        // All that she picks for a retake is one receipt.
        set(({ shots }) => ({ shots: [...shots, shot], adding: retakeOf && { key: shot.key, at: 1 } }));
      }
      void examine(sheet);
    }

    async function addPicked(picked: Picked): Promise<void> {
      if (find(get().adding?.key)?.sheets.length === MAX_SHEETS) {
        releasePhoto(picked.uri);
        return report(t('noRoomForSheet', { name: picked.name, number: MAX_SHEETS }));
      }
      const { uri, fileName, takenOn } = await preparePicked(picked, 'receipt');
      add({ uri, sizedUri: uri, fileName }, takenOn && takenOn < today() ? takenOn : undefined);
    }

    async function keepOne(key: string): Promise<void> {
      const shot = find(key);
      if (!shot || shot.receiptId) return;
      const sheets = shot.sheets.map(({ uri, sizedUri, fileName }) => ({
        uri: sizedUri ?? uri,
        sized: Boolean(sizedUri),
        fileName,
      }));
      const receiptId = await keepCapture(userId, {
        ...shot.details,
        sheets,
        capturedAt: shot.capturedAt,
        retakeOf: retakeOf?.id,
      });
      update(key, () => ({ receiptId }));
    }

    return {
      shots: [],
      reading: false,
      errors: [],

      async shoot(take) {
        forgetErrors();
        try {
          add(await take());
          set({ adding: undefined });
        } catch {
          report(t('shootFailed'));
        }
      },

      async pick(source) {
        forgetErrors();
        const fail = (error: unknown): void => report(errorMessage(error));
        const sheets = find(get().adding?.key)?.sheets ?? (retakeOf && []);
        const picks = await pickPhotos(source, sheets ? MAX_SHEETS - sheets.length : PHOTOS_A_PICK).catch(fail);
        if (!picks?.length) return;
        set({ reading: true });
        // One at a time, because a decoded 48 MP photo takes 200 MB.
        for (const picked of picks) await addPicked(picked).catch(fail);
        set({ reading: false, adding: undefined });
      },

      describe(shots, changed) {
        for (const { key } of shots) update(key, ({ details }) => ({ details: { ...details, ...changed } }));
      },

      turn: (sheet) =>
        inOrder(async () => {
          const { uri } = await sizePhoto(sheet.uri, 'receipt', 90);
          updateSheet(sheet.uri, (before) => {
            releaseSheet(before);
            return { uri, sizedUri: uri };
          });
          void examine({ uri, sizedUri: uri });
        }),

      addSheet: ({ key, sheets }) => set({ adding: { key, at: sheets.length } }),
      stopAdding: () => set({ adding: undefined }),

      join(joined) {
        update(joined[0]!.key, () => ({ sheets: joined.flatMap(({ sheets }) => sheets) }));
        set(({ shots }) => ({ shots: shots.filter((shot) => !joined.slice(1).some(({ key }) => key === shot.key)) }));
      },

      retake(shot, sheet) {
        if (shot.sheets.length === 1) return get().drop(shot);
        update(shot.key, ({ sheets }) => ({ sheets: sheets.filter(({ uri }) => uri !== sheet.uri) }));
        set({ adding: { key: shot.key, at: shot.sheets.indexOf(sheet) } });
        void inOrder(() => releaseSheet(sheet));
      },

      drop: ({ key }) => void inOrder(() => remove((shot) => shot.key === key && !shot.receiptId)),

      keep: (shots) =>
        inOrder(async () => {
          forgetErrors();
          for (const { key } of shots) await keepOne(key);
          set({ adding: undefined });
        }, t('keepFailed')),

      restart: () => remove(({ receiptId }) => receiptId),

      async close() {
        // She did not choose to leave, so what she was looking at waits in the queue for her next sign-in.
        if (useSession.getState().expired) await get().keep(get().shots);
        await inOrder(() => remove(() => true));
      },
    };
  });
}
