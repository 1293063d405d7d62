import { monthPeriod, shiftMonth, thisMonth } from '@flower/domain/dates';
import { explainChange } from '@flower/domain/monthChange';
import type { ChangeQuery, MonthChange } from '@flower/domain/prices';
import type { Db } from '../../db/database';
import { linesWithin, settlerFor } from '../items/lines';
import { loadShopItems } from '../items/shopItems';
import { monthlyReport } from './monthly';

export async function monthChange(db: Db, shopId: string, query: ChangeQuery): Promise<MonthChange> {
  const { month = thisMonth(), against = shiftMonth(month, -1) } = query;
  const totalOf = async (to: string): Promise<number> =>
    (await monthlyReport(db, shopId, { to, months: 1 })).months[0]!.totalAmount;
  const shop = await loadShopItems(db, shopId);
  const now = await linesWithin(db, shop, monthPeriod(month));
  const before = await linesWithin(db, shop, monthPeriod(against));
  const difference = (await totalOf(month)) - (await totalOf(against));
  const settle = await settlerFor(db, shop, [...now, ...before]);
  return { month, against, difference, causes: explainChange(difference, { now, before }, settle) };
}
