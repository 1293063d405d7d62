import { proofOf, type Proof } from '@flower/domain/coverage';
import { sum, type Amounts, type TaxType } from '@flower/domain/money';
import type { IssuedInvoice, Purchase, Supplier } from './records';

export const FORMS = ['electronic', 'paper', 'unsaid'] as const;
export type Form = (typeof FORMS)[number];

/** Only an electronic invoice has an approval number. */
export function formOf({ approvalNo, medium }: IssuedInvoice): Form {
  return approvalNo ? 'electronic' : (medium ?? 'unsaid');
}

/**
 * Closed revisions as the tax office lists them: a correction or cancellation is an invoice of its own, for the
 * difference. A cancellation has the form of what it cancels, and is left out if nothing had been issued.
 */
export function asFiled(revisions: IssuedInvoice[]): IssuedInvoice[] {
  const latest = new Map<string, IssuedInvoice>();
  return revisions
    .map((revision) => {
      const before = latest.get(revision.id);
      latest.set(revision.id, revision);
      const added = (key: keyof Amounts): number => revision[key] - (before?.[key] ?? 0);
      const medium = revision.medium ?? (revision.receiptCount === 0 ? (before?.medium ?? null) : null);
      return {
        ...revision,
        medium,
        supplyAmount: added('supplyAmount'),
        vatAmount: added('vatAmount'),
        totalAmount: added('totalAmount'),
      };
    })
    .filter(({ receiptCount, totalAmount }) => receiptCount > 0 || totalAmount !== 0);
}

export interface Tally extends Amounts {
  count: number;
}

/** A record with no `count` is one. */
export function tally(parts: (Amounts & { count?: number })[]): Tally {
  return {
    count: sum(parts.map((part) => part.count ?? 1)),
    supplyAmount: sum(parts.map((part) => part.supplyAmount)),
    vatAmount: sum(parts.map((part) => part.vatAmount)),
    totalAmount: sum(parts.map((part) => part.totalAmount)),
  };
}

export interface SupplierTotal {
  year: number;
  taxType: TaxType;
  supplier: Supplier;
  /** Purchases by their proof, and invoices by their form. */
  tallies: Partial<Record<Proof | Form, Tally>>;
}

export function tallyOf(rows: SupplierTotal[], kinds: readonly (Proof | Form)[]): Tally {
  return tally(rows.flatMap(({ tallies }) => kinds.flatMap((kind) => tallies[kind] ?? [])));
}

export interface SupplierTotals {
  addPurchase: (purchase: Purchase) => void;
  addInvoice: (invoice: IssuedInvoice) => void;
  list: () => SupplierTotal[];
}

/** The filing goes by year, tax type and registration number, so wholesalers that share a number share a row. */
export function startTotals(): SupplierTotals {
  const rows = new Map<string, SupplierTotal>();
  function add(record: Purchase | IssuedInvoice, date: string, kind: Proof | Form): void {
    const { taxType, supplier } = record;
    const year = Number(date.slice(0, 4));
    const key = [year, taxType, supplier.bizRegNo ?? supplier.id].join();
    const row = rows.get(key) ?? { year, taxType, supplier, tallies: {} };
    row.tallies[kind] = tally([tallyOf([row], [kind]), record]);
    rows.set(key, row);
  }
  return {
    addPurchase: (purchase) => add(purchase, purchase.purchaseDate, proofOf(purchase)),
    addInvoice: (invoice) => add(invoice, invoice.yearMonth, formOf(invoice)),
    list: () =>
      [...rows.values()].sort(
        (a, b) =>
          a.year - b.year || a.taxType.localeCompare(b.taxType) || a.supplier.name.localeCompare(b.supplier.name, 'ko'),
      ),
  };
}
