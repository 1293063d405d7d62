import { Refusal } from '@flower/domain/problems';
import { eq, type Column, type SQL } from 'drizzle-orm';
import type { Caller } from './sessions';

/** Who may call a route. `verified` is an operator or the owner of a verified shop. */
export type Access = 'anyone' | 'signedIn' | 'owner' | 'verifiedOwner' | 'verified' | 'operator';

export function checkAccess(access: Exclude<Access, 'anyone'>, caller: Caller | undefined): Caller {
  if (!caller) throw new Refusal('unauthorized');
  const isOwner = caller.role === 'owner';
  const wrongRole = isOwner ? access === 'operator' : access === 'owner' || access === 'verifiedOwner';
  if (wrongRole) throw new Refusal('forbidden');
  const needsVerifiedShop = isOwner && (access === 'verified' || access === 'verifiedOwner');
  if (needsVerifiedShop && caller.shopStatus !== 'verified') throw new Refusal('shop_not_verified');
  return caller;
}

export function ownShopId(caller: Caller): string {
  if (!caller.shopId) throw new Refusal('shop_not_verified');
  return caller.shopId;
}

/** The shop that a call is about: always an owner's own, and for an operator the one she names, if any. */
export function scopedShopId(caller: Caller, requested?: string): string | undefined {
  if (caller.role === 'operator') return requested;
  if (requested && requested !== caller.shopId) throw new Refusal('not_found');
  return ownShopId(caller);
}

/** The condition that keeps a query to the rows that the caller may see. */
export function inScope(shopColumn: Column, caller: Caller, requested?: string): SQL | undefined {
  const shopId = scopedShopId(caller, requested);
  return shopId ? eq(shopColumn, shopId) : undefined;
}
