import { shiftMonth } from '@flower/domain/dates';
import { canMove, isOpen } from '@flower/domain/invoiceRules';
import { INVOICE_STAGES, type Invoice, type InvoiceStage } from '@flower/domain/invoices';
import { groupBy } from '@flower/domain/lists';
import { sum } from '@flower/domain/money';

/** A group starts with this many of its newest invoices, beside any older ones that are unfinished. */
const NEWEST_SHOWN = 3;
/** Tax records are kept for five years. */
const PAST_YEARS = 5;

export interface InvoiceGroup {
  wholesalerId: string;
  name: string;
  invoices: Invoice[];
  totalAmount: number;
  stages: { stage: InvoiceStage; count: number }[];
}

/** `folded` shows the heading alone, and `newest` leaves out older, finished invoices. */
export type GroupView = 'folded' | 'newest' | 'all';

export type InvoiceRow =
  | { kind: 'group'; key: string; group: InvoiceGroup; open: boolean }
  | { kind: 'invoice'; key: string; invoice: Invoice }
  | { kind: 'older'; key: string; wholesalerId: string; count: number };

const needsOwner = (invoice: Invoice): boolean =>
  canMove(invoice, 'receive') || invoice.stage === 'undelivered' || invoice.lateCount > 0;

/** By the wholesaler's name. Each group keeps the order that its invoices came in. */
export function groupInvoices(all: readonly Invoice[]): InvoiceGroup[] {
  return [...groupBy(all, ({ wholesalerId }) => wholesalerId)]
    .map(([wholesalerId, invoices]) => ({
      wholesalerId,
      name: invoices[0]!.wholesalerName,
      invoices,
      totalAmount: sum(invoices.map(({ totalAmount }) => totalAmount)),
      stages: INVOICE_STAGES.map((stage) => ({
        stage,
        count: invoices.filter((invoice) => invoice.stage === stage).length,
      })).filter(({ count }) => count > 0),
    }))
    .sort((a, b) => a.name.localeCompare(b.name, 'ko') || a.wholesalerId.localeCompare(b.wholesalerId));
}

/** Until she chooses otherwise, a group is open if it is the only one or has something for her to do. */
export function invoiceRows(groups: InvoiceGroup[], chosen: Record<string, GroupView>): InvoiceRow[] {
  return groups.flatMap((group) => {
    const { wholesalerId, invoices } = group;
    const view = chosen[wholesalerId] ?? (groups.length === 1 || invoices.some(needsOwner) ? 'newest' : 'folded');
    const rows: InvoiceRow[] = [{ kind: 'group', key: wholesalerId, group, open: view !== 'folded' }];
    if (view === 'folded') return rows;
    const shown = invoices.filter(
      (invoice, index) => view === 'all' || index < NEWEST_SHOWN || isOpen(invoice) || needsOwner(invoice),
    );
    for (const invoice of shown) rows.push({ kind: 'invoice', key: invoice.id, invoice });
    const count = invoices.length - shown.length;
    if (count > 0) rows.push({ kind: 'older', key: `${wholesalerId} older`, wholesalerId, count });
    return rows;
  });
}

/** A period is a year such as `2026`, a month such as `2026-05`, or empty for all time. */
export function periodChoices(thisMonth: string): string[] {
  const months = Array.from({ length: 12 * (PAST_YEARS + 1) }, (_, back) => shiftMonth(thisMonth, -back));
  const years = Array.from({ length: PAST_YEARS + 1 }, (_, back) => String(Number(thisMonth.slice(0, 4)) - back));
  return ['', ...years.flatMap((year) => [year, ...months.filter((month) => month.startsWith(year))])];
}

export const isYear = (period: string): boolean => period.length === 4;

export function monthsOfPeriod(period: string): { from?: string; to?: string } {
  if (!period) return {};
  return isYear(period) ? { from: `${period}-01`, to: `${period}-12` } : { from: period, to: period };
}
