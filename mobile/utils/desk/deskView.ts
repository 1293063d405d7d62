import type { DeskCount, DeskGroup, DeskGrouping } from '@flower/domain/desk';
import { INVOICE_FILTERS, type Invoice, type InvoiceFilter, type InvoiceQuery } from '@flower/domain/invoices';
import { searchIndex } from '@flower/domain/search';

/** What the operator has chosen to look at. */
export interface DeskView {
  yearMonth: string;
  by: DeskGrouping;
  filter: DeskCount | undefined;
  search: string;
}

export type DeskRow =
  | { kind: 'group'; key: string; group: DeskGroup; open: boolean }
  | { kind: 'tools'; key: string; group: DeskGroup; loading: boolean; error: Error | null }
  | { kind: 'invoice'; key: string; invoice: Invoice };

export const groupKey = ({ id }: Pick<DeskGroup, 'id'>): string => id ?? 'none';

export function groupKeyOf(invoice: Invoice, by: DeskGrouping): string {
  return groupKey({ id: invoice[`${by}Id`] });
}

/** The party that the grouping leaves to be named. */
export function otherParty(invoice: Invoice, by: DeskGrouping): string {
  return by === 'shop' ? invoice.wholesalerName : invoice.shopName;
}

/** What tells apart each group that shares its name with another, by id. */
export function namesakeDetails(groups: DeskGroup[]): Map<string | null, string | null> {
  const uses = new Map<string | null, number>();
  for (const { name } of groups) uses.set(name, (uses.get(name) ?? 0) + 1);
  return new Map(groups.filter(({ name }) => uses.get(name)! > 1).map(({ id, detail }) => [id, detail]));
}

/** A filter on receipts picks groups, and leaves their invoices whole. */
function invoiceFilter({ filter }: DeskView): InvoiceFilter | undefined {
  return INVOICE_FILTERS.find((name) => name === filter);
}

export function shownGroups(groups: DeskGroup[], { filter, search }: DeskView): DeskGroup[] {
  return groups.filter(({ counts, name }) => (!filter || counts[filter] > 0) && searchIndex(name ?? '', search) >= 0);
}

export function shownInvoiceCount(group: DeskGroup, view: DeskView): number {
  const only = invoiceFilter(view);
  return only ? group.counts[only] : group.invoiceCount;
}

export function groupScope({ id }: DeskGroup, by: DeskGrouping): { shopId?: string; wholesalerId?: string } {
  return id ? { [`${by}Id`]: id } : {};
}

/** The list call for the invoices in view: one group's, or everyone's. */
export function invoiceParams(view: DeskView, group?: DeskGroup): Partial<InvoiceQuery> {
  const scope = group && (group.id ? groupScope(group, view.by) : { orphaned: true });
  return { yearMonth: view.yearMonth, only: invoiceFilter(view), ...scope };
}

const names = new Intl.Collator('ko', { numeric: true });

export function sortInvoices(invoices: Invoice[], by: DeskGrouping): Invoice[] {
  return [...invoices].sort(
    (a, b) => names.compare(otherParty(a, by), otherParty(b, by)) || a.taxType.localeCompare(b.taxType),
  );
}
