import { groupBy } from '@flower/domain/lists';
import { findCheapest } from '@flower/domain/cheapest';
import { dayCount } from '@flower/domain/periods';
import { NO_UNIT, type PriceQuery, type PriceReport, type Seller, type WholesalerPrice } from '@flower/domain/prices';
import { averagePrice, countPurchases, type BoughtLine } from '@flower/domain/purchases';
import { standardUnit } from '@flower/domain/units';
import type { Db } from '../../db/database';
import { linesWithin, settlerFor } from '../items/lines';
import { loadShopItems, narrowTo } from '../items/shopItems';
import type { ShopPeriod } from './scope';
import { sellersOf } from './sellers';

/** Up to a quarter, a trend has a point for each day. */
const MAX_DAILY_TREND_DAYS = 92;

const figuresOf = (lines: BoughtLine[]): { unitPrice: number; purchaseCount: number } => ({
  unitPrice: averagePrice(lines),
  purchaseCount: countPurchases(lines),
});

function pricesAt(seller: Seller, lines: BoughtLine[], step: PriceReport['trendStep']): WholesalerPrice {
  const latest = lines[0]!;
  const steps = groupBy(lines, ({ date }) => (step === 'day' ? date : `${date.slice(0, 8)}01`));
  return {
    ...seller,
    ...figuresOf(lines),
    latestDate: latest.date,
    latestPrice: averagePrice([latest]),
    trend: [...steps.keys()].sort().map((date) => ({ date, unitPrice: averagePrice(steps.get(date)!) })),
  };
}

export async function priceReport(db: Db, scope: ShopPeriod, query: PriceQuery): Promise<PriceReport> {
  const shop = narrowTo(await loadShopItems(db, scope.shopId), query.item, query.varieties);
  const bought = await linesWithin(db, shop, scope);
  const settle = await settlerFor(db, shop, bought);
  const priced = settle(bought);

  const byUnit = groupBy(priced, (line) => line.unit);
  const listedUnit = shop.find(query.item).listed?.unit ?? null;
  const units = [...byUnit]
    .map(([unit, lines]) => ({ unit, purchaseCount: countPurchases(lines) }))
    .sort((a, b) => b.purchaseCount - a.purchaseCount || Number(b.unit === listedUnit) - Number(a.unit === listedUnit));
  const frequent = units[0] ? units[0].unit : listedUnit;
  const unit = query.unit === NO_UNIT ? null : query.unit ? standardUnit(query.unit) : frequent;

  const sellers = await sellersOf(db, priced);
  const lines = (byUnit.get(unit) ?? []).map((line) => ({
    ...line,
    wholesalerId: sellers.get(line.wholesalerId)!.wholesalerId,
  }));
  const trendStep = dayCount(scope) > MAX_DAILY_TREND_DAYS ? 'month' : 'day';
  return {
    unit,
    units,
    purchaseCount: countPurchases(lines),
    leftOutCount: bought.length - priced.length,
    unusualCount: bought.filter((line) => line.quantity > 0).length - priced.length,
    trendStep,
    wholesalers: [...groupBy(lines, (line) => line.wholesalerId)]
      .map(([id, own]) => pricesAt(sellers.get(id)!, own, trendStep))
      .sort((a, b) => a.unitPrice - b.unitPrice || a.name.localeCompare(b.name)),
    cheapest: findCheapest(lines),
    varieties: [...groupBy(lines, (line) => line.item)]
      .map(([item, own]) => ({ ...item, ...figuresOf(own) }))
      .sort((a, b) => a.unitPrice - b.unitPrice),
  };
}
