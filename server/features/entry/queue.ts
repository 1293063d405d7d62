import type { Page, PageQuery } from '@flower/domain/api';
import type { QueuedBatch, QueuedReceipt, QueuedShop, QueueKind, QueueSummary } from '@flower/domain/queue';
import { and, count, eq, min, notInArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { keyset, pageRows, type Keyset } from '../../core/http/paging';
import type { Db } from '../../db/database';
import { receiptClaims, receipts } from '../../db/schema/receipts';
import { scanRequests } from '../../db/schema/scans';
import { shops } from '../../db/schema/shops';
import { receiptFields } from '../../ledger/receipts/read';
import { isQueuedReceipt } from '../../ledger/receipts/states';
import { firstSheetTurn } from '../../ledger/receipts/turns';
import { othersClaim, type Claimant } from './claims';

interface Lane {
  waiting: SQL;
  since: PgColumn;
  order: Keyset<{ since: unknown; id: unknown }>;
}

const lane = (waiting: SQL, since: PgColumn, id: PgColumn): Lane => ({
  waiting,
  since,
  order: keyset('asc', { since, id }),
});

const LANES: Record<QueueKind, Lane> = {
  shops: lane(eq(shops.status, 'pending'), shops.submittedAt, shops.id),
  batches: lane(notInArray(scanRequests.status, ['done', 'cancelled']), scanRequests.createdAt, scanRequests.id),
  receipts: lane(isQueuedReceipt, receipts.queuedAt, receipts.id),
};

export async function summarizeQueue(db: Db): Promise<QueueSummary> {
  const backlog = async ({ waiting, since }: Lane): Promise<QueueSummary[QueueKind]> => {
    const [row] = await db
      .select({ count: count(), oldest: min(since).mapWith((at) => new Date(at).toISOString()) })
      .from(since.table)
      .where(waiting);
    return row!;
  };
  return {
    shops: await backlog(LANES.shops),
    batches: await backlog(LANES.batches),
    receipts: await backlog(LANES.receipts),
  };
}

export async function listQueuedShops(db: Db, query: PageQuery): Promise<Page<QueuedShop>> {
  const { waiting, order } = LANES.shops;
  const { id, name: shopName, submittedAt: since, representative, bizRegNo } = shops;
  const rows = await db
    .select({ id, shopName, since, representative, bizRegNo })
    .from(shops)
    .where(and(waiting, order.after(query.cursor)))
    .orderBy(...order.orderBy)
    .limit(pageRows(query));
  return order.page(rows, query);
}

export async function listQueuedBatches(db: Db, query: PageQuery): Promise<Page<QueuedBatch>> {
  const { waiting, order } = LANES.batches;
  const { id, createdAt: since, status, estCount } = scanRequests;
  const rows = await db
    .select({ id, shopName: shops.name, since, status, estCount })
    .from(scanRequests)
    .innerJoin(shops, eq(shops.id, scanRequests.shopId))
    .where(and(waiting, order.after(query.cursor)))
    .orderBy(...order.orderBy)
    .limit(pageRows(query));
  return order.page(rows, query);
}

export async function listQueuedReceipts(db: Db, claimant: Claimant, query: PageQuery): Promise<Page<QueuedReceipt>> {
  const { waiting, order } = LANES.receipts;
  const { id, queuedAt: since, photoUrl, wholesalerName, purchaseDate, source } = receiptFields;
  const { unlistedWholesaler, complaint, recheck } = receipts;
  const rows = await db
    .select({
      ...{ id, since, photoUrl, wholesalerName, unlistedWholesaler, purchaseDate, source, complaint, recheck },
      turn: firstSheetTurn,
      shopName: shops.name,
      heldBy: receiptClaims.operatorEmail,
    })
    .from(receipts)
    .innerJoin(shops, eq(shops.id, receipts.shopId))
    .leftJoin(receiptClaims, othersClaim(claimant))
    .where(and(waiting, order.after(query.cursor)))
    .orderBy(...order.orderBy)
    .limit(pageRows(query));
  return order.page(rows, query);
}
