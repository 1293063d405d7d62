import { monthOf, type Period } from '@flower/domain/dates';
import { and, between, eq, type SQL } from 'drizzle-orm';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';

export interface ShopPeriod extends Period {
  shopId: string;
}

export function inShopPeriod({ shopId, from, to }: ShopPeriod): SQL {
  return and(eq(receipts.shopId, shopId), between(receipts.purchaseDate, from, to))!;
}

/** The shop's invoices of every month that the period touches. */
export function inShopMonths({ shopId, from, to }: ShopPeriod): SQL {
  return and(eq(invoices.shopId, shopId), between(invoices.yearMonth, monthOf(from), monthOf(to)))!;
}
