import { roundWon, sum } from '@flower/domain/money';
import { dayCount } from '@flower/domain/periods';
import type { PriceReport, WholesalerPrice } from '@flower/domain/reports';
import { matchKey } from '@flower/domain/text';
import { and, eq, sql } from 'drizzle-orm';
import { countOf, sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { wholesalers } from '../../db/schema/wholesalers';
import { isPricedLine, isReadableLine, paidTenths } from './lines';
import { inShopPeriod, type ShopPeriod } from './scope';

/** Up to a quarter, a trend has a point for each day. */
const MAX_DAILY_TREND_DAYS = 92;

type Day = [date: string, paidTenths: number, quantity: number];

function daysByWholesaler(db: Db, scope: ShopPeriod, itemKey: string) {
  const days = db
    .select({
      wholesalerId: receipts.wholesalerId,
      date: receipts.purchaseDate,
      paid: sumOf(paidTenths, isPricedLine).as('paid'),
      quantity: sumOf(receiptLines.quantity, isPricedLine).as('bought'),
      priced: countOf(isPricedLine).as('priced'),
      lines: countOf().as('lines'),
    })
    .from(receiptLines)
    .innerJoin(receipts, eq(receipts.id, receiptLines.receiptId))
    .where(
      and(
        eq(receiptLines.shopId, scope.shopId),
        eq(receiptLines.itemKey, itemKey),
        isReadableLine,
        inShopPeriod(scope),
      ),
    )
    .groupBy(receipts.wholesalerId, receipts.purchaseDate)
    .as('days');
  return db
    .select({
      wholesalerId: wholesalers.id,
      name: wholesalers.name,
      purchaseCount: sumOf(days.priced),
      lineCount: sumOf(days.lines),
      days: sql<Day[]>`json_agg(json_build_array(${days.date}, ${days.paid}, ${days.quantity}) order by ${days.date})
        filter (where ${days.priced} > 0)`,
    })
    .from(days)
    .innerJoin(wholesalers, eq(wholesalers.id, days.wholesalerId))
    .groupBy(wholesalers.id)
    .orderBy(wholesalers.name, wholesalers.id);
}

/** Weighted: everything paid over everything bought. */
function priceOfOne(days: Day[]): number {
  return roundWon(sum(days.map(([, paid]) => paid)) / (10 * sum(days.map(([, , quantity]) => quantity))));
}

function trendOf(days: Day[], step: PriceReport['trendStep']): WholesalerPrice['trend'] {
  const steps = new Map<string, Day[]>();
  for (const day of days) {
    const date = step === 'day' ? day[0] : `${day[0].slice(0, 8)}01`;
    steps.set(date, [...(steps.get(date) ?? []), day]);
  }
  return [...steps].map(([date, within]) => ({ date, unitPrice: priceOfOne(within) }));
}

export async function priceReport(db: Db, scope: ShopPeriod, item: string): Promise<PriceReport> {
  const sellers = await daysByWholesaler(db, scope, matchKey(item));
  const trendStep = dayCount(scope) > MAX_DAILY_TREND_DAYS ? 'month' : 'day';
  const purchaseCount = sum(sellers.map((wholesaler) => wholesaler.purchaseCount));
  return {
    purchaseCount,
    leftOutCount: sum(sellers.map((wholesaler) => wholesaler.lineCount)) - purchaseCount,
    trendStep,
    wholesalers: sellers
      .filter((wholesaler) => wholesaler.purchaseCount > 0)
      .map(({ days, lineCount, ...wholesaler }) => ({
        ...wholesaler,
        unitPrice: priceOfOne(days),
        latestPrice: priceOfOne(days.slice(-1)),
        latestDate: days.at(-1)![0],
        trend: trendOf(days, trendStep),
      }))
      .sort((a, b) => a.unitPrice - b.unitPrice),
  };
}
