// Whose list a file is, and so which of our invoices it speaks for.
import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { refuseFile, type List } from './lists';

export type Side = 'supplierNo' | 'buyerNo';

export function numbersOn({ rows }: List, side: Side): string[] {
  return [...new Set(rows.map((row) => row[side]))];
}

/** Refuses a list unless this business is on this side of every row. */
export function checkOwnList(list: List, side: Side, ownNo: string): void {
  const stray = list.rows.find((row) => row[side] !== ownNo);
  if (!stray) return;
  if (stray.supplierNo === ownNo) throw refuseFile(list, 'list_not_purchases');
  if (stray.buyerNo === ownNo) throw refuseFile(list, 'list_not_sales');
  throw refuseFile(list, 'list_other_business', { row: stray.row, expected: formatBizRegNo(ownNo) });
}

/** An operator may hold a shop's purchases or wholesalers' sales, but not a list that names nobody here. */
export async function holderSide(db: Db, list: List): Promise<Side> {
  const namesSomeone =
    (await db.$count(wholesalers, inArray(wholesalers.bizRegNo, numbersOn(list, 'supplierNo')))) ||
    (await db.$count(shops, inArray(shops.bizRegNo, numbersOn(list, 'buyerNo'))));
  if (!namesSomeone) throw refuseFile(list, 'list_of_strangers');
  return list.rows.every(({ buyerNo }) => buyerNo === list.holderNo) ? 'buyerNo' : 'supplierNo';
}
