import type { Page } from '@flower/domain/reading/page';
import { isWaiting, sheetsOf, type Receipt } from '@flower/domain/receipts';
import { and, eq, inArray, lt, not } from 'drizzle-orm';
import { z } from 'zod';
import { SYSTEM } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { defineEvent, on } from '../../core/events';
import type { Job } from '../../core/jobs';
import { photoKeys } from '../../core/photos';
import type { Services } from '../../core/services';
import { defineTask, enqueue, type Attempt, type Task } from '../../core/tasks';
import { fromNow } from '../../db/columns';
import type { Db } from '../../db/database';
import { sheetReadings } from '../../db/schema/readings';
import { receipts } from '../../db/schema/receipts';
import { tasks } from '../../db/schema/tasks';
import { receiptAdded, receiptChanged, receiptDeleted, receiptSplit } from '../../ledger/events';
import { findReceipt } from '../../ledger/receipts/read';
import { isWaitingReceipt } from '../../ledger/receipts/states';
import type { Settings } from '../../settings';
import { chooseModels } from './models';
import { createReader, type Reader } from './reader';

const readers = new WeakMap<Settings, Reader>();

const sheetRead = defineEvent(['readings'], 'operators');

/** Chooses the models as the server starts, so that a wrong folder stops it with a message. */
export function prepareReader(settings: Settings): void {
  const models = chooseModels(settings);
  if (models) readers.set(settings, createReader(models));
}

/** The first sheet that is still to read, while the receipt waits. */
async function nextSheet(db: Db, receiptId: string): Promise<{ shopId: string; photoUrl: string } | undefined> {
  const receipt = await findReceipt(db, SYSTEM, receiptId);
  if (!receipt || !isWaiting(receipt)) return undefined;
  const read = await db
    .select({ url: sheetReadings.photoUrl })
    .from(sheetReadings)
    .where(eq(sheetReadings.receiptId, receiptId));
  const photoUrl = sheetsOf(receipt).find((sheet) => !read.some(({ url }) => url === sheet));
  return photoUrl ? { shopId: receipt.shopId, photoUrl } : undefined;
}

/** Null for a photo that defeats the reader. A store that fails is tried again. */
async function pageOf(services: Services, photoUrl: string, { isLastTry, stopping }: Attempt): Promise<Page | null> {
  // A sheet that came from another receipt, by a split or a parting, has been read there.
  const [known] = await services.db.select().from(sheetReadings).where(eq(sheetReadings.photoUrl, photoUrl)).limit(1);
  if (known?.page) return known.page;
  let photo: Buffer | undefined;
  try {
    photo = await services.store.get(photoKeys(photoUrl).photo);
    return await readers.get(services.settings)!(photo, stopping);
  } catch (err) {
    if (!photo && !isLastTry) throw err;
    if (!stopping.aborted) services.log.warn({ err }, 'a photo was not read');
    return null;
  }
}

const reading = defineTask({
  name: 'read receipt',
  payload: z.object({ toRead: z.string() }),
  maxTries: 4,
  async handle(services, { toRead: receiptId }, attempt) {
    for (let sheet; (sheet = await nextSheet(services.db, receiptId));) {
      const { shopId, photoUrl } = sheet;
      const page = await pageOf(services, photoUrl, attempt);
      if (attempt.stopping.aborted) return 'continue';
      await change(services, SYSTEM, [shopId], async (tx) => {
        // The receipt or its photo may have gone meanwhile.
        if ((await nextSheet(tx, receiptId))?.photoUrl !== photoUrl) return;
        await tx.insert(sheetReadings).values({ receiptId, photoUrl, page });
        await tx.emit(sheetRead);
      });
    }
  },
});

/** A server with reading off leaves these tasks to the others. */
export const readReceiptTask: Task<{ toRead: string }> = {
  ...reading,
  run: async (services, stopping) => (readers.has(services.settings) ? reading.run(services, stopping) : undefined),
};

const read = (tx: Tx, { id }: Receipt): Promise<void> => enqueue(tx, readReceiptTask, [{ toRead: id }]);
const forget = async (tx: Tx, { id }: Receipt): Promise<unknown> =>
  tx.delete(tasks).where(eq(tasks.payload, { toRead: id }));

export const readingReactions = [
  on(receiptAdded, read),
  on(receiptSplit, (tx, { rest }) => read(tx, rest)),
  on(receiptDeleted, forget),
  on(receiptChanged, async (tx, { before, after }) => {
    if (!isWaiting(after)) return isWaiting(before) && forget(tx, after);
    if (!isWaiting(before) || sheetsOf(before).join() !== sheetsOf(after).join()) await read(tx, after);
  }),
];

const HOUR_MS = 3_600_000;
const SWEEP_STEP = 200;

/** The words of a receipt that has left the queue go once they are a day old. */
export const sweepReadings: Job = {
  name: 'sweep readings',
  everyMs: HOUR_MS,
  async run({ db, giveWay }, stopping) {
    const spent = db
      .select({ id: receipts.id })
      .from(sheetReadings)
      .innerJoin(receipts, eq(receipts.id, sheetReadings.receiptId))
      .where(and(lt(sheetReadings.readAt, fromNow(-24 * HOUR_MS)), not(isWaitingReceipt)))
      .orderBy(sheetReadings.readAt)
      .limit(SWEEP_STEP);
    while (!stopping.aborted) {
      const gone = await db
        .delete(sheetReadings)
        .where(inArray(sheetReadings.receiptId, spent))
        .returning({ id: sheetReadings.receiptId });
      if (gone.length < SWEEP_STEP) return;
      await giveWay();
    }
  },
};
