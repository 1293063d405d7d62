import type { Period } from '@flower/domain/dates';
import { and, between, eq, sql } from 'drizzle-orm';
import { receipts } from '../db/schema/receipts';

// Reports are prepared queries, and these are the placeholders that they share.

export interface ShopPeriod extends Period {
  shopId: string;
}

export const SHOP_ID = sql.placeholder('shopId');
export const FROM = sql.placeholder('from');
export const TO = sql.placeholder('to');

export const inShop = eq(receipts.shopId, SHOP_ID);
export const inShopPeriod = and(inShop, between(receipts.purchaseDate, FROM, TO))!;
export const isProcessing = eq(receipts.status, 'uploaded');
