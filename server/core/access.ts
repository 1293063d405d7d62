import { Refusal } from '@flower/domain/problems';
import { eq, type Column, type SQL } from 'drizzle-orm';
import type { Actor, Caller } from './actors';

/** Who may call a route. `verified` is an operator or the owner of a verified shop. */
export type Access = 'anyone' | 'signedIn' | 'owner' | 'verifiedOwner' | 'verified' | 'operator' | 'link';
type Restricted = Exclude<Access, 'anyone'>;

/** A role that is not listed is refused. */
const ADMITTED: Record<Restricted, { roles: Actor['role'][]; needsVerifiedShop?: true }> = {
  signedIn: { roles: ['owner', 'operator'] },
  owner: { roles: ['owner'] },
  verifiedOwner: { roles: ['owner'], needsVerifiedShop: true },
  verified: { roles: ['owner', 'operator'], needsVerifiedShop: true },
  operator: { roles: ['operator'] },
  link: { roles: ['link'] },
};

export function checkAccess(access: Restricted, actor: Actor | undefined): void {
  if (!actor) throw new Refusal('unauthorized');
  const { roles, needsVerifiedShop } = ADMITTED[access];
  if (!roles.includes(actor.role)) throw new Refusal('forbidden');
  if (needsVerifiedShop && actor.role === 'owner' && actor.shopStatus !== 'verified') {
    throw new Refusal('shop_not_verified');
  }
}

export function ownShopId(caller: Caller): string {
  if (!caller.shopId) throw new Refusal('shop_not_verified');
  return caller.shopId;
}

/** The shop that a call is about: always an owner's own, and for the team the one named, if any. A link has none. */
export function scopedShopId(actor: Actor, requested?: string): string | undefined {
  if (actor.role === 'operator' || actor.role === 'system') return requested;
  if (actor.role !== 'owner' || (requested && requested !== actor.shopId)) throw new Refusal('not_found');
  return ownShopId(actor);
}

/** The condition that keeps a query to the rows that the actor may see. */
export function inScope(shopColumn: Column, actor: Actor, requested?: string): SQL | undefined {
  const shopId = scopedShopId(actor, requested);
  return shopId ? eq(shopColumn, shopId) : undefined;
}
