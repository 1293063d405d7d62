import type { Period } from '@flower/domain/dates';
import { and, between, eq, gte, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { receipts } from '../../db/schema/receipts';

// Reports are prepared queries, and these are the placeholders that they share.

export interface ShopPeriod extends Period {
  shopId: string;
}

export const SHOP_ID = sql.placeholder('shopId');
export const FROM = sql.placeholder('from');
export const TO = sql.placeholder('to');

export const inShop = eq(receipts.shopId, SHOP_ID);
export const inShopPeriod = and(inShop, between(receipts.purchaseDate, FROM, TO))!;

/**
 * For summing a long period. PostgreSQL takes any `between` on placeholders for a couple of rows, and would sort
 * thousands where it should hash them. It does not see a row comparison as the other end of a range.
 */
export function inShopSince(from: Placeholder): SQL {
  return and(inShop, gte(receipts.purchaseDate, from), sql`(${receipts.purchaseDate}, true) <= (${TO}::date, true)`)!;
}
