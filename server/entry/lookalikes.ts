import type { Lookalike, LookalikeQuery } from '@flower/domain/duplicates';
import type { Receipt } from '@flower/domain/receipts';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { photos } from '../db/schema/media';
import { receipts } from '../db/schema/receipts';
import { shops } from '../db/schema/shops';
import { isCountedReceipt, receiptFields } from '../receipts/read';
import { ofWholesaler } from '../wholesalers/directory';

const MAX_OF_A_KIND = 100;

/** The receipts that this one may duplicate. Rejected ones count nowhere, and the other half of a split is no copy. */
export async function findLookalikes(db: Db, receipt: Receipt, query: LookalikeQuery): Promise<Lookalike[]> {
  const others = (alike: SQL | undefined, samePhoto: boolean): Promise<Lookalike[]> =>
    db
      .select({ ...receiptFields, shopName: shops.name })
      .from(receipts)
      .innerJoin(shops, eq(shops.id, receipts.shopId))
      .where(
        and(
          alike,
          ne(receipts.status, 'rejected'),
          sql`coalesce(${receipts.paperId}, ${receipts.id}) <> ${receipt.paperId ?? receipt.id}`,
        ),
      )
      .orderBy(sql`${isCountedReceipt} desc`, receipts.createdAt)
      .limit(MAX_OF_A_KIND)
      .then((rows) => rows.map((row) => ({ ...row, samePhoto })));

  const itsHash = db.select({ sha256: photos.sha256 }).from(photos).where(eq(photos.url, receipt.photoUrl));
  const copies = db.select({ url: photos.url }).from(photos).where(eq(photos.sha256, itsHash));
  const byPhoto = await others(inArray(receipts.photoUrl, copies), true);

  const { wholesalerId, purchaseDate } = query;
  if (!wholesalerId || !purchaseDate) return byPhoto;
  const sameVisit = and(
    eq(receipts.shopId, receipt.shopId),
    eq(receipts.purchaseDate, purchaseDate),
    ofWholesaler(receipts.wholesalerId, wholesalerId),
    isCountedReceipt,
  );
  const byVisit = await others(sameVisit, false);
  return [...byPhoto, ...byVisit.filter(({ id }) => !byPhoto.some((other) => other.id === id))];
}
