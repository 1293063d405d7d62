import { sharesOf } from '@flower/domain/comparisons';
import type { Period } from '@flower/domain/dates';
import { roundWon, sum } from '@flower/domain/money';
import { periodBefore } from '@flower/domain/periods';
import type { WholesalerReport } from '@flower/domain/reports';
import { and, desc, eq, gte, lte } from 'drizzle-orm';
import { countOf, sumOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { receipts } from '../../db/schema/receipts';
import { wholesalers } from '../../db/schema/wholesalers';
import { isCountedReceipt, isWaitingReceipt } from '../../ledger/receipts/states';
import { inShopPeriod, type ShopPeriod } from './scope';

/** Reads the period and the one before it in a single pass. */
function wholesalerTotals(db: Db, scope: ShopPeriod, previous: Period) {
  const { purchaseDate, totalAmount } = receipts;
  const current = gte(purchaseDate, scope.from);
  const counted = and(current, isCountedReceipt);
  const countedBefore = and(lte(purchaseDate, previous.to), isCountedReceipt);
  const totals = db
    .select({
      wholesalerId: receipts.wholesalerId,
      totalAmount: sumOf(totalAmount, counted).as('total_amount'),
      receiptCount: countOf(counted).as('receipt_count'),
      processingCount: countOf(and(current, isWaitingReceipt)).as('processing_count'),
      previousAmount: sumOf(totalAmount, countedBefore).as('previous_amount'),
    })
    .from(receipts)
    .where(inShopPeriod({ ...scope, from: previous.from }))
    .groupBy(receipts.wholesalerId)
    .as('totals');
  return db
    .select({
      wholesaler: { wholesalerId: wholesalers.id, name: wholesalers.name, marketName: wholesalers.marketName },
      totalAmount: totals.totalAmount,
      receiptCount: totals.receiptCount,
      processingCount: totals.processingCount,
      previousAmount: totals.previousAmount,
    })
    .from(totals)
    .leftJoin(wholesalers, eq(wholesalers.id, totals.wholesalerId))
    .orderBy(desc(totals.totalAmount), wholesalers.name, wholesalers.id);
}

export async function wholesalerReport(db: Db, scope: ShopPeriod): Promise<WholesalerReport> {
  const previous = periodBefore(scope);
  const rows = await wholesalerTotals(db, scope, previous);
  const total = (key: Exclude<keyof (typeof rows)[number], 'wholesaler'>): number => sum(rows.map((row) => row[key]));
  // Only a receipt that is not entered yet can lack a wholesaler.
  const ranked = rows.filter((row) => row.receiptCount > 0);
  const shares = sharesOf(ranked.map((row) => row.totalAmount));
  return {
    totalAmount: total('totalAmount'),
    receiptCount: total('receiptCount'),
    processingCount: total('processingCount'),
    previous: { ...previous, totalAmount: total('previousAmount') },
    wholesalers: ranked.map(({ wholesaler, totalAmount, receiptCount, previousAmount }, rank) => ({
      ...wholesaler!,
      totalAmount,
      receiptCount,
      share: shares[rank]!,
      averageAmount: roundWon(totalAmount / receiptCount),
      previousAmount,
    })),
  };
}
