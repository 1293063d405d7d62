import type { Page } from '@flower/domain/api';
import { MAX_CERTIFICATE_MEGABYTES } from '@flower/domain/media';
import { Refusal } from '@flower/domain/problems';
import { matchesSearch } from '@flower/domain/search';
import type { Shop, ShopInput, ShopPatch, ShopQuery, ShopReview } from '@flower/domain/shops';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Caller } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import { keyset, pageRows } from '../../core/http/paging';
import { attachPhoto, photoKeys, releasePhoto } from '../../core/photos';
import type { Services } from '../../core/services';
import { NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { checkVersion, found, onViolation } from '../../db/results';
import { photos } from '../../db/schema/media';
import { shops } from '../../db/schema/shops';

export const shopChanged = defineEvent<{ before?: Shop; after: Shop }>(['me', 'shops', 'queue', 'invoices']);
const oldestFirst = keyset('asc', { submittedAt: shops.submittedAt, id: shops.id });

export async function readShop(db: Db, caller: Caller, id: string): Promise<Shop> {
  const visible = caller.role === 'owner' ? eq(shops.ownerId, caller.userId) : undefined;
  return found(
    (
      await db
        .select()
        .from(shops)
        .where(and(eq(shops.id, id), visible))
    )[0],
  );
}

export async function isNumberTaken(db: Db, { id, bizRegNo }: Shop): Promise<boolean> {
  return (
    (await db.$count(shops, and(eq(shops.bizRegNo, bizRegNo), eq(shops.status, 'verified'), ne(shops.id, id)))) > 0
  );
}

async function foundBy(db: Db, q: string): Promise<SQL> {
  const all = await db.select({ id: shops.id, name: shops.name, bizRegNo: shops.bizRegNo }).from(shops);
  return sql`${shops.id} = any(${sql.param(all.filter(matchesSearch(q)).map(({ id }) => id))}::uuid[])`;
}

export async function listShops(db: Db, query: ShopQuery): Promise<Page<Shop>> {
  const { status, q } = query;
  const named = q ? await foundBy(db, q) : undefined;
  const rows = await db
    .select()
    .from(shops)
    .where(and(status && eq(shops.status, status), named, oldestFirst.after(query.cursor)))
    .orderBy(...oldestFirst.orderBy)
    .limit(pageRows(query));
  return oldestFirst.page(rows, query);
}

/** Reads the file, and so comes before the change. A photo that is not the caller's is left for the change to refuse. */
async function checkCertificateSize({ db, store }: Services, caller: Caller, url: string | undefined): Promise<void> {
  if (!url || !(await db.$count(photos, and(eq(photos.url, url), eq(photos.ownerId, caller.userId))))) return;
  if ((await store.get(photoKeys(url).photo)).length <= MAX_CERTIFICATE_MEGABYTES * 1_000_000) return;
  throw new Refusal('certificate_too_large', {
    field: 'certPhotoUrl',
    params: { megabytes: MAX_CERTIFICATE_MEGABYTES },
  });
}

export async function createShop(services: Services, caller: Caller, input: ShopInput): Promise<Shop> {
  await checkCertificateSize(services, caller, input.certPhotoUrl);
  return change(services, caller, [], async (tx) => {
    await attachPhoto(tx, input.certPhotoUrl, caller.userId, 'certPhotoUrl');
    const [created] = await tx
      .insert(shops)
      .values({ ...input, ownerId: caller.userId })
      .returning()
      .catch(onViolation('shops_owner', 'shop_exists'));
    const shop = created!;
    await tx.emit(shopChanged, { after: shop });
    // The change began with no shop, so her own open screens are not yet among those that hear of it.
    tx.afterCommit(({ live }) => {
      live.joinShop(caller.userId, shop.id);
      live.changed([shop.id], shopChanged.topics);
    });
    return shop;
  });
}

function changeShop(
  services: Services,
  caller: Caller,
  id: string,
  decide: (shop: Shop, tx: Tx) => Promise<PgUpdateSetSource<typeof shops>>,
): Promise<Shop> {
  return change(services, caller, [id], async (tx) => {
    const before = await readShop(tx, caller, id);
    const [after] = await tx
      .update(shops)
      .set({ ...(await decide(before, tx)), version: before.version + 1 })
      .where(eq(shops.id, id))
      .returning()
      .catch(onViolation('shops_verified_biz_reg_no', 'biz_reg_no_taken', 'bizRegNo'));
    await releasePhoto(tx, before.certPhotoUrl);
    await tx.emit(shopChanged, { before, after: after! });
    return after!;
  });
}

/** What an operator checked, and so only an operator changes once the shop is verified. */
const LOCKED = [
  ['bizRegNo', 'biz_reg_no_locked'],
  ['certPhotoUrl', 'certificate_locked'],
] as const;

export async function updateShop(services: Services, caller: Caller, id: string, patch: ShopPatch): Promise<Shop> {
  const { certPhotoUrl } = await readShop(services.db, caller, id);
  if (patch.certPhotoUrl !== certPhotoUrl) await checkCertificateSize(services, caller, patch.certPhotoUrl);
  return changeShop(services, caller, id, async (shop, tx) => {
    const byOwner = caller.role === 'owner';
    for (const [field, code] of byOwner && shop.status === 'verified' ? LOCKED : []) {
      if ((patch[field] ?? shop[field]) !== shop[field]) throw new Refusal(code, { field });
    }
    if (patch.certPhotoUrl) await attachPhoto(tx, patch.certPhotoUrl, shop.ownerId, 'certPhotoUrl');
    return byOwner && shop.status === 'rejected'
      ? { ...patch, status: 'pending', rejectNote: null, submittedAt: NOW }
      : patch;
  });
}

export function reviewShop(services: Services, caller: Caller, id: string, review: ShopReview): Promise<Shop> {
  return changeShop(services, caller, id, async (shop) => {
    checkVersion(shop, review.version);
    return { status: review.status, rejectNote: (review.status === 'rejected' && review.rejectNote) || null };
  });
}
