import type { Period } from '@flower/domain/dates';
import { and, between, eq, type SQL } from 'drizzle-orm';
import { receipts } from '../../db/schema/receipts';

export interface ShopPeriod extends Period {
  shopId: string;
}

export function inShopPeriod({ shopId, from, to }: ShopPeriod): SQL {
  return and(eq(receipts.shopId, shopId), between(receipts.purchaseDate, from, to))!;
}
