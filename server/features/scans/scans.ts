import type { Page, PageQuery } from '@flower/domain/api';
import { Refusal } from '@flower/domain/problems';
import type { Receipt } from '@flower/domain/receipts';
import {
  canCancelScan,
  isScanOpen,
  scanMoveProblem,
  takesScannedPhotos,
  type ScanApplication,
  type ScannedPhoto,
  type ScanPatch,
  type ScanRequest,
} from '@flower/domain/scans';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { inScope, ownShopId } from '../../core/access';
import type { Caller } from '../../core/actors';
import { change, lockedShop, type Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import { keyset, pageRows } from '../../core/http/paging';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { receipts } from '../../db/schema/receipts';
import { scanRequests } from '../../db/schema/scans';
import { shops } from '../../db/schema/shops';
import { sharesPhoto } from '../../ledger/receipts/lookalikes';
import { receiptFields } from '../../ledger/receipts/read';
import { addReceipt } from '../../ledger/receipts/register';
import { isCountedReceipt, isWaitingReceipt } from '../../ledger/receipts/states';
import { postNotice } from '../chat/messages';

const newestFirst = keyset('desc', { createdAt: scanRequests.createdAt, id: scanRequests.id });

const scanRequestChanged = defineEvent(['scans', 'queue']);

const anyWaiting = sql`bool_or(${isWaitingReceipt})`;
const anyCounted = sql`bool_or(${isCountedReceipt})`;

/** How many of a batch's papers meet a condition on their one or two receipts. */
const papers = (which: SQL): SQL<number> =>
  sql`(select count(*) from (select from ${receipts} where ${receipts.scanRequestId} = ${scanRequests.id}
    group by coalesce(${receipts.paperId}, ${receipts.id}) having ${which}) papers)`.mapWith(Number);

function selectRequests(db: Db, which: SQL | undefined, limit: number): Promise<ScanRequest[]> {
  return db
    .select({
      ...getTableColumns(scanRequests),
      shopName: shops.name,
      registeredCount: papers(sql`${anyCounted} and not ${anyWaiting}`),
      processingCount: papers(anyWaiting),
      rejectedCount: papers(sql`not ${anyCounted} and not ${anyWaiting}`),
    })
    .from(scanRequests)
    .innerJoin(shops, eq(shops.id, scanRequests.shopId))
    .where(which)
    .orderBy(...newestFirst.orderBy)
    .limit(limit);
}

const visible = (caller: Caller, id: string): SQL | undefined =>
  and(eq(scanRequests.id, id), inScope(scanRequests.shopId, caller));

export async function listScanRequests(
  db: Db,
  caller: Caller,
  query: PageQuery & { shopId?: string },
): Promise<Page<ScanRequest>> {
  const which = and(inScope(scanRequests.shopId, caller, query.shopId), newestFirst.after(query.cursor));
  return newestFirst.page(await selectRequests(db, which, pageRows(query)), query);
}

export async function readScanRequest(db: Db, caller: Caller, id: string): Promise<ScanRequest> {
  return found((await selectRequests(db, visible(caller, id), 1))[0]);
}

export async function applyForScan(services: Services, caller: Caller, input: ScanApplication): Promise<ScanRequest> {
  return change(services, caller, [ownShopId(caller)], async (tx) => {
    const shop = lockedShop(tx, ownShopId(caller));
    const earlier = await tx.select().from(scanRequests).where(eq(scanRequests.shopId, shop.id));
    const isRepeat = earlier.some(({ id }) => id === input.id);
    if (!isRepeat && earlier.some(isScanOpen)) throw new Refusal('scan_already_open');
    const returnAddress = (input.returnOption === 'return' && input.returnAddress) || null;
    const terms = { ...input, returnAddress };
    // She may have changed the form after a try whose reply was lost.
    const isUnanswered = and(eq(scanRequests.shopId, shop.id), eq(scanRequests.status, 'applied'));
    const [created] = await tx
      .insert(scanRequests)
      .values({ ...terms, shopId: shop.id })
      .onConflictDoUpdate({ target: scanRequests.id, set: terms, setWhere: isUnanswered })
      .returning({ id: scanRequests.id });
    await tx.emit(scanRequestChanged);
    return readScanRequest(tx, caller, created?.id ?? input.id!);
  });
}

/** The lock of the request's shop puts a cancellation and the team's moves in a row. */
async function withScanRequest<Result>(
  services: Services,
  caller: Caller,
  id: string,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const [request] = await services.db
    .select({ shopId: scanRequests.shopId })
    .from(scanRequests)
    .where(visible(caller, id));
  return change(services, caller, [found(request).shopId], work);
}

export async function changeScanRequest(
  services: Services,
  caller: Caller,
  id: string,
  patch: ScanPatch,
): Promise<ScanRequest> {
  return withScanRequest(services, caller, id, async (tx) => {
    const before = await readScanRequest(tx, caller, id);
    const { status = before.status } = patch;
    const problem = scanMoveProblem(before, status);
    if (problem) throw new Refusal(problem);
    const [after] = await tx
      .update(scanRequests)
      .set({ ...patch, status })
      .where(eq(scanRequests.id, id))
      .returning();
    await tx.emit(scanRequestChanged);
    const request = { ...before, ...after };
    const { mailingInstructions } = request;
    if (canCancelScan(request) && mailingInstructions && mailingInstructions !== before.mailingInstructions) {
      await postNotice(tx, request.shopId, {
        ko: `스캔 대행 영수증을 이렇게 보내 주세요.\n${mailingInstructions}`,
        en: `Please mail your receipts for scanning like this:\n${mailingInstructions}`,
      });
    }
    return request;
  });
}

async function findScanned(tx: Tx, batchId: string, photoUrl: string): Promise<Receipt | undefined> {
  const [same] = await tx
    .select(receiptFields)
    .from(receipts)
    .where(and(eq(receipts.scanRequestId, batchId), await sharesPhoto(tx, [photoUrl])))
    .limit(1);
  return same;
}

/** A scanned photo becomes a receipt that waits for ordinary entry, dated the batch's start until then. */
export async function addScannedPhoto(
  services: Services,
  caller: Caller,
  id: string,
  { unlessRepeat, ...photo }: ScannedPhoto,
): Promise<Receipt> {
  return withScanRequest(services, caller, id, async (tx) => {
    const request = found((await tx.select().from(scanRequests).where(eq(scanRequests.id, id)))[0]);
    if (!takesScannedPhotos(request)) throw new Refusal('scan_not_taking_photos');
    const repeat = unlessRepeat && (await findScanned(tx, id, photo.photoUrl));
    if (repeat) return repeat;
    if (request.status === 'received') {
      await tx.update(scanRequests).set({ status: 'registering' }).where(eq(scanRequests.id, id));
    }
    const origin = { source: 'scan_proxy', scanRequestId: id, purchaseDate: request.fromDate } as const;
    return addReceipt(tx, request.shopId, { ...photo, ...origin });
  });
}
