import {
  probableDuplicates,
  unconfirmedDuplicates,
  type Lookalike,
  type LookalikeQuery,
} from '@flower/domain/duplicates';
import { Refusal } from '@flower/domain/problems';
import { sheetsOf, type Receipt } from '@flower/domain/receipts';
import { and, desc, eq, inArray, ne, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../../core/change';
import type { Db } from '../../db/database';
import { photos } from '../../db/schema/media';
import { distinctReceipts, receipts, receiptSheets } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { ofWholesaler } from '../wholesalers/directory';
import { paperIds, receiptFields } from './read';
import { isCountedReceipt } from './states';

type Visit = LookalikeQuery | Pick<Receipt, 'wholesalerId' | 'purchaseDate'>;

const MAX_LOOKALIKES = 200;

/** The condition that a receipt has a sheet which arrived with the same bytes as one of these photos. */
export async function sharesPhoto(db: Db, photoUrls: string[]): Promise<SQL<boolean>> {
  const hashes = db.select({ sha256: photos.sha256 }).from(photos).where(inArray(photos.url, photoUrls));
  const same = await db.select({ url: photos.url }).from(photos).where(inArray(photos.sha256, hashes));
  const urls = sql.param(same.map(({ url }) => url));
  return sql`(${receipts.photoUrl} = any(${urls})
    or ${receipts.id} = any(array(select receipt_id from ${receiptSheets} where photo_url = any(${urls}))))`;
}

function isOfVisit(shopId: string, { wholesalerId, purchaseDate }: Visit): SQL | undefined {
  if (!wholesalerId || !purchaseDate) return undefined;
  return and(
    eq(receipts.shopId, shopId),
    eq(receipts.purchaseDate, purchaseDate),
    ofWholesaler(receipts.wholesalerId, wholesalerId),
    isCountedReceipt,
  );
}

/** The receipts that this one may duplicate. Rejected ones count nowhere, and its other half is no copy. */
export async function findLookalikes(db: Db, receipt: Receipt, visit: Visit): Promise<Lookalike[]> {
  const samePhoto = await sharesPhoto(db, sheetsOf(receipt));
  const paper = sql`coalesce(${receipts.paperId}, ${receipts.id})`;
  const toldApart = sql<boolean>`${paper} in (
    select coalesce(told.paper_id, told.id) from ${distinctReceipts} join ${receipts} told on told.id = ${distinctReceipts.otherId}
    where ${inArray(distinctReceipts.receiptId, paperIds(receipt))})`;
  const isAlike = or(samePhoto, isOfVisit(receipt.shopId, visit));
  return db
    .select({ ...receiptFields, shopName: shops.name, samePhoto: samePhoto.as('same_photo'), toldApart })
    .from(receipts)
    .innerJoin(shops, eq(shops.id, receipts.shopId))
    .where(and(isAlike, ne(receipts.status, 'rejected'), ne(paper, receipt.paperId ?? receipt.id)))
    .orderBy((row) => [desc(row.samePhoto), desc(isCountedReceipt), receipts.createdAt])
    .limit(MAX_LOOKALIKES);
}

/** Remembers that these are other papers than this receipt's. An id that is no receipt's is passed over. */
export async function tellApart(tx: Tx, receipt: Receipt, otherIds: string[]): Promise<void> {
  if (otherIds.length === 0) return;
  // One may be another shop's, which is not locked.
  const others = await tx
    .select({ id: receipts.id })
    .from(receipts)
    .where(and(inArray(receipts.id, otherIds), notInArray(receipts.id, paperIds(receipt))))
    .for('key share');
  const pairs = others.flatMap(({ id }) => {
    const [low, high] = id < receipt.id ? [id, receipt.id] : [receipt.id, id];
    return [
      { receiptId: low, otherId: high },
      { receiptId: high, otherId: low },
    ];
  });
  if (pairs.length > 0) await tx.insert(distinctReceipts).values(pairs).onConflictDoNothing();
}

/** What was said of a receipt's old photo does not hold for a new one. */
export async function forgetToldApart(tx: Tx, { id }: Receipt): Promise<void> {
  await tx.delete(distinctReceipts).where(or(eq(distinctReceipts.receiptId, id), eq(distinctReceipts.otherId, id)));
}

/** Refuses figures that probably count a purchase twice, unless an operator has told the papers apart. */
export async function checkDistinct(
  tx: Tx,
  receipt: Receipt,
  figures: Visit & Pick<Receipt, 'totalAmount'>,
  distinctFrom: string[],
): Promise<void> {
  await tellApart(tx, receipt, distinctFrom);
  const duplicates = probableDuplicates(await findLookalikes(tx, receipt, figures), figures.totalAmount);
  if (unconfirmedDuplicates(duplicates, distinctFrom).length > 0) throw new Refusal('probable_duplicate');
}
