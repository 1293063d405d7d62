import type { Lookalike, LookalikeQuery } from '@flower/domain/duplicates';
import type { Receipt } from '@flower/domain/receipts';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { photos } from '../../db/schema/media';
import { receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { ofWholesaler } from '../wholesalers/directory';
import { receiptFields } from './read';
import { isCountedReceipt } from './states';

const MAX_OF_A_KIND = 100;

/** Rejected receipts count nowhere, and the other half of a split is no copy. */
function othersAlike(db: Db, receipt: Receipt, alike: SQL | undefined) {
  const isAnotherPaper = sql`coalesce(${receipts.paperId}, ${receipts.id}) <> ${receipt.paperId ?? receipt.id}`;
  return db
    .select({ ...receiptFields, shopName: shops.name })
    .from(receipts)
    .innerJoin(shops, eq(shops.id, receipts.shopId))
    .where(and(alike, ne(receipts.status, 'rejected'), isAnotherPaper))
    .orderBy(sql`${isCountedReceipt} desc`, receipts.createdAt)
    .limit(MAX_OF_A_KIND);
}

function hasSamePhoto(db: Db, { photoUrl }: Receipt): SQL {
  const itsHash = db.select({ sha256: photos.sha256 }).from(photos).where(eq(photos.url, photoUrl));
  return inArray(receipts.photoUrl, db.select({ url: photos.url }).from(photos).where(eq(photos.sha256, itsHash)));
}

function isOfVisit(shopId: string, wholesalerId: string, purchaseDate: string): SQL | undefined {
  return and(
    eq(receipts.shopId, shopId),
    eq(receipts.purchaseDate, purchaseDate),
    ofWholesaler(receipts.wholesalerId, wholesalerId),
    isCountedReceipt,
  );
}

/** The receipts that this one may duplicate. */
export async function findLookalikes(db: Db, receipt: Receipt, query: LookalikeQuery): Promise<Lookalike[]> {
  const { wholesalerId, purchaseDate } = query;
  const byPhoto = await othersAlike(db, receipt, hasSamePhoto(db, receipt));
  const byVisit =
    wholesalerId && purchaseDate
      ? await othersAlike(db, receipt, isOfVisit(receipt.shopId, wholesalerId, purchaseDate))
      : [];
  return [
    ...byPhoto.map((row) => ({ ...row, samePhoto: true })),
    ...byVisit
      .filter(({ id }) => !byPhoto.some((other) => other.id === id))
      .map((row) => ({ ...row, samePhoto: false })),
  ];
}
