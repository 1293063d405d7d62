import type { Comparison } from '@flower/domain/hometaxList';
import { groupBy } from '@flower/domain/lists';
import { sum, type Amounts } from '@flower/domain/money';
import { tradeKey } from './lists';
import type { OurInvoice } from './ours';
import type { ListedRow } from './table';

function net(added: Amounts[], taken: Amounts[] = []): Amounts {
  const of = (field: keyof Amounts): number =>
    sum(added.map((amounts) => amounts[field])) - sum(taken.map((amounts) => amounts[field]));
  return { supplyAmount: of('supplyAmount'), vatAmount: of('vatAmount'), totalAmount: of('totalAmount') };
}

/** Oldest first, without each row and the one that cancels it. No column names the original, so amounts pair them. */
function standing(rows: ListedRow[]): ListedRow[] {
  const age = (row: ListedRow): string => row.issuedOn + row.approvalNo;
  const left: ListedRow[] = [];
  for (const row of rows.toSorted((a, b) => (age(a) < age(b) ? -1 : 1))) {
    const cancelled = left.findIndex(({ totalAmount }) => totalAmount === -row.totalAmount);
    if (cancelled >= 0) left.splice(cancelled, 1);
    else left.push(row);
  }
  return left;
}

/**
 * One business in two markets is two wholesalers here, so a month's rows may stand for several invoices. If they come
 * to exactly the invoices whose totals they show, the others were not issued.
 */
function issuedAmong(invoices: OurInvoice[], rows: ListedRow[]): OurInvoice[] {
  const unclaimed = standing(rows).map(({ totalAmount }) => totalAmount);
  const shown = invoices.filter(({ ours }) => {
    const at = unclaimed.indexOf(ours.totalAmount);
    return at >= 0 && unclaimed.splice(at, 1);
  });
  return shown.length > 0 && unclaimed.length === 0 ? shown : invoices;
}

/** Sets each of our invoices beside the net of its month's rows. */
export function compareRows(allInvoices: OurInvoice[], allRows: ListedRow[]): Comparison {
  const comparison: Comparison = { matched: [], differing: [], onlyHere: [], onlyThere: [] };
  const byTrade = groupBy(allInvoices, tradeKey);
  const unlisted = new Set(allInvoices);
  for (const [key, rows] of groupBy(allRows, tradeKey)) {
    const invoices = issuedAmong(byTrade.get(key) ?? [], rows);
    const live = standing(rows);
    if (invoices.length === 0 && net(rows).totalAmount !== 0) {
      const { supplierName, supplierNo, buyerName, yearMonth, taxType, approvalNo } = live.at(-1)!;
      comparison.onlyThere.push({
        supplierName,
        supplierNo,
        buyerName,
        yearMonth,
        taxType,
        approvalNo,
        listed: net(rows),
      });
    }
    for (const invoice of invoices) {
      const { ours } = invoice;
      const others = invoices.filter((other) => other !== invoice).map((other) => other.ours);
      const listed = net(rows, others);
      // The row of its own amount, or else the newest. No two invoices take one number.
      const ownRow = live.findLastIndex(({ totalAmount }) => totalAmount === ours.totalAmount);
      const approvalNo = live.splice(ownRow, 1)[0]?.approvalNo;
      const agrees = listed.totalAmount === ours.totalAmount && listed.vatAmount === ours.vatAmount;
      comparison[agrees ? 'matched' : 'differing'].push({ ...invoice, listed, approvalNo });
      unlisted.delete(invoice);
    }
  }
  // An invoice of nothing is not expected there.
  comparison.onlyHere = [...unlisted].filter(({ ours }) => ours.totalAmount !== 0);
  return comparison;
}
