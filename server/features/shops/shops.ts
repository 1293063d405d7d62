import type { Page } from '@flower/domain/api';
import { Refusal } from '@flower/domain/problems';
import type { Shop, ShopInput, ShopPatch, ShopQuery, ShopReview } from '@flower/domain/shops';
import { and, eq, or, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Caller } from '../../core/actors';
import { change, type Tx } from '../../core/change';
import { defineEvent } from '../../core/events';
import { keyset, pageRows } from '../../core/http/paging';
import { attachPhoto, releasePhoto } from '../../core/photos';
import type { Services } from '../../core/services';
import { NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { checkVersion, found, onViolation } from '../../db/results';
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

export async function listShops(db: Db, query: ShopQuery): Promise<Page<Shop>> {
  const { status, q } = query;
  const named = q
    ? or(sql`strpos(lower(${shops.name}), lower(${q})) > 0`, eq(shops.bizRegNo, q.replaceAll('-', '')))
    : undefined;
  const rows = await db
    .select()
    .from(shops)
    .where(and(status && eq(shops.status, status), named, oldestFirst.after(query.cursor)))
    .orderBy(...oldestFirst.orderBy)
    .limit(pageRows(query));
  return oldestFirst.page(rows, query);
}

export function createShop(services: Services, caller: Caller, input: ShopInput): Promise<Shop> {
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

export function updateShop(services: Services, caller: Caller, id: string, patch: ShopPatch): Promise<Shop> {
  return changeShop(services, caller, id, async (shop, tx) => {
    const byOwner = caller.role === 'owner';
    if (byOwner && shop.status === 'verified' && (patch.bizRegNo ?? shop.bizRegNo) !== shop.bizRegNo) {
      throw new Refusal('biz_reg_no_locked', { field: 'bizRegNo' });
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
    if (shop.status === 'verified' && review.status === 'rejected') throw new Refusal('shop_already_verified');
    return { status: review.status, rejectNote: (review.status === 'rejected' && review.rejectNote) || null };
  });
}
