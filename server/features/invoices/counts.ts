import { monthPeriod, seoulDate } from '@flower/domain/dates';
import type { DeskCount } from '@flower/domain/desk';
import { hasReceiptUnderReview } from '@flower/domain/invoiceRules';
import { isKnownIssued } from '@flower/domain/invoiceWord';
import { and, between, eq, inArray, isNull } from 'drizzle-orm';
import type { Services } from '../../core/services';
import { keptCount } from '../../core/stamps';
import { countOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { awaitsReminder } from '../../ledger/invoices/reminding';
import { groupWaiting, isOverdueInvoice, stage, underReviewCount } from '../../ledger/invoices/stages';
import { askState, hasChanged, isRequestOpened, isUnfinished } from '../../ledger/invoices/standing';
import { isWaitingReceipt } from '../../ledger/receipts/states';

/** Beside the desk's counts: the team's invoices, those whose request was opened, and those that were answered for. */
export type Figure = DeskCount | 'invoiceCount' | 'totalAmount' | 'issuableCount' | 'handled' | 'opened' | 'answered';

/** What one invoice, or one shop's waiting receipts from one wholesaler, add to the desk. */
export interface Counted {
  shopId: string | null;
  wholesalerId: string | null;
  yearMonth: string;
  figures: [Figure, number][];
}

/** Reads one month's rows or, with no month, those of all months that may need attention. */
export type ReadCounts = (yearMonth?: string) => Promise<Counted[]>;

const MONTHS_KEPT = 8;

function nonZero(figures: Partial<Record<Figure, number | boolean | null>>): Counted['figures'] {
  return Object.entries(figures).flatMap(([name, value]) => (value ? [[name as Figure, Number(value)]] : []));
}

async function countInvoices(db: Db, shopIds: string[] | null, month?: string): Promise<Counted[]> {
  const { shopId, wholesalerId, yearMonth, totalAmount, vatAmount, status, word } = invoices;
  const rows = await db
    .select({
      ...{ shopId, wholesalerId, yearMonth, totalAmount, vatAmount, status, word, stage, askState, underReviewCount },
      overdue: isOverdueInvoice(),
      changed: hasChanged,
      opened: isRequestOpened,
      toRemind: awaitsReminder(),
    })
    .from(invoices)
    .innerJoin(wholesalers, eq(wholesalers.id, wholesalerId))
    .leftJoin(shops, eq(shops.id, shopId))
    .where(and(shopIds ? inArray(shopId, shopIds) : isNull(shopId), month ? eq(yearMonth, month) : isUnfinished));
  return rows.map(({ shopId, wholesalerId, yearMonth, ...row }) => ({
    ...{ shopId, wholesalerId, yearMonth },
    figures: nonZero({
      [row.stage]: 1,
      ...(row.askState && { [row.askState]: 1 }),
      invoiceCount: 1,
      totalAmount: row.totalAmount,
      overdue: row.overdue,
      changed: row.changed,
      under_review: hasReceiptUnderReview(row),
      to_remind: row.toRemind,
      issuableCount: row.askState === 'confirmed' && !hasReceiptUnderReview(row),
      handled: shopId !== null && row.status !== 'self_issue' && row.askState !== 'held',
      opened: row.askState === 'asked' && row.opened,
      answered: shopId !== null && row.status !== 'self_issue' && (row.askState === 'confirmed' || isKnownIssued(row)),
    }),
  }));
}

const WAITING_FIGURES = { camera: ['ready', 'late'], scan_proxy: ['scanned', 'late_scans'] } as const;

async function countReceipts(db: Db, shopIds: string[], month?: string): Promise<Counted[]> {
  const period = month ? monthPeriod(month) : undefined;
  const theirs = and(
    inArray(receipts.shopId, shopIds),
    period && between(receipts.purchaseDate, period.from, period.to),
  );
  const waiting = (await groupWaiting(db, theirs)).map(({ source, count, closedId, ...row }) => {
    const [ofReceipts, ofClosedInvoices] = WAITING_FIGURES[source];
    return { ...row, figures: nonZero(closedId ? { [ofClosedInvoices]: 1 } : { [ofReceipts]: count }) };
  });
  if (!month) return waiting;
  const { shopId, wholesalerId } = receipts;
  const unprocessed = await db
    .select({ shopId, wholesalerId, count: countOf() })
    .from(receipts)
    .where(and(theirs, isWaitingReceipt))
    .groupBy(shopId, wholesalerId);
  return [
    ...waiting,
    ...unprocessed.map(({ count, ...row }) => ({ ...row, yearMonth: month, figures: nonZero({ unprocessed: count }) })),
  ];
}

/** Keeps the counts of the months lately asked for. They last a day at most, since what is overdue or due a reminder goes by the date. */
export function keepCounts(services: Services): ReadCounts {
  const readers = new Map<string, () => Promise<Counted[]>>();
  const count = async (shopIds: string[] | null, month?: string): Promise<Counted[]> => {
    const { db } = services;
    if (!shopIds) return month ? countInvoices(db, null, month) : [];
    return [...(await countInvoices(db, shopIds, month)), ...(await countReceipts(db, shopIds, month))];
  };
  return (month) => {
    const key = `${seoulDate()} ${month}`;
    const read = readers.get(key) ?? keptCount(services, (shopIds) => count(shopIds, month));
    readers.delete(key);
    readers.set(key, read);
    for (const oldest of [...readers.keys()].slice(0, -MONTHS_KEPT)) readers.delete(oldest);
    return read();
  };
}
