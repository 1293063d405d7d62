import type { Lookalike, LookalikeQuery } from '@flower/domain/duplicates';
import type { Receipt } from '@flower/domain/receipts';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { placeholders } from '../../db/columns';
import { perDatabase, type Db } from '../../db/database';
import { photos } from '../../db/schema/media';
import { receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { isCountedReceipt, receiptFields } from './read';
import { ofWholesaler } from '../wholesalers/directory';

const MAX_OF_A_KIND = 100;

const given = placeholders('paperId', 'photoUrl', 'shopId', 'purchaseDate', 'wholesalerId');

/** Rejected receipts count nowhere, and the other half of a split is no copy. */
function othersAlike(name: string, alike: (db: Db) => SQL | undefined) {
  return perDatabase((db) =>
    db
      .select({ ...receiptFields, shopName: shops.name })
      .from(receipts)
      .innerJoin(shops, eq(shops.id, receipts.shopId))
      .where(
        and(
          alike(db),
          ne(receipts.status, 'rejected'),
          sql`coalesce(${receipts.paperId}, ${receipts.id}) <> ${given.paperId}`,
        ),
      )
      .orderBy(sql`${isCountedReceipt} desc`, receipts.createdAt)
      .limit(MAX_OF_A_KIND)
      .prepare(name),
  );
}

const withSamePhoto = othersAlike('same_photo', (db) => {
  const itsHash = db.select({ sha256: photos.sha256 }).from(photos).where(eq(photos.url, given.photoUrl));
  return inArray(receipts.photoUrl, db.select({ url: photos.url }).from(photos).where(eq(photos.sha256, itsHash)));
});

const ofSameVisit = othersAlike('same_visit', () =>
  and(
    eq(receipts.shopId, given.shopId),
    eq(receipts.purchaseDate, given.purchaseDate),
    ofWholesaler(receipts.wholesalerId, given.wholesalerId),
    isCountedReceipt,
  ),
);

/** The receipts that this one may duplicate. */
export async function findLookalikes(db: Db, receipt: Receipt, query: LookalikeQuery): Promise<Lookalike[]> {
  const { wholesalerId, purchaseDate } = query;
  const values = { ...receipt, paperId: receipt.paperId ?? receipt.id, wholesalerId, purchaseDate };
  const byPhoto = await withSamePhoto(db).execute(values);
  const byVisit = wholesalerId && purchaseDate ? await ofSameVisit(db).execute(values) : [];
  return [
    ...byPhoto.map((row) => ({ ...row, samePhoto: true })),
    ...byVisit
      .filter(({ id }) => !byPhoto.some((other) => other.id === id))
      .map((row) => ({ ...row, samePhoto: false })),
  ];
}
