import type { Amounts, TaxType } from '@flower/domain/money';
import type { ExportedReceipt, IssuedInvoice } from './records';

interface Supplier {
  year: number;
  taxType: TaxType;
  bizRegNo: string | null;
  name: string;
}

export interface SupplierTotal extends Supplier {
  invoices: Amounts[];
  receipts: Amounts[];
}

/**
 * The filing goes by year, tax type and registration number, so wholesalers that share a number share a row. A revised
 * invoice counts once, as it was last issued, and not at all if that left it no receipts.
 */
export function groupBySupplier(counted: ExportedReceipt[], issued: IssuedInvoice[]): SupplierTotal[] {
  const rows = new Map<string, SupplierTotal>();
  const rowOf = (supplier: Supplier, wholesalerId: string): SupplierTotal => {
    const key = [supplier.year, supplier.taxType, supplier.bizRegNo ?? wholesalerId].join();
    return rows.get(key) ?? rows.set(key, { ...supplier, invoices: [], receipts: [] }).get(key)!;
  };
  const yearOf = (date: string): number => Number(date.slice(0, 4));
  // A wholesaler's number may have been added only after its invoice closed.
  const numbers = new Map(counted.map(({ wholesalerId, bizRegNo }) => [wholesalerId, bizRegNo]));

  for (const invoice of new Map(issued.map((revision) => [revision.id, revision])).values()) {
    const { yearMonth, taxType, supplier, wholesalerId } = invoice;
    if (invoice.receiptCount === 0) continue;
    const bizRegNo = supplier.bizRegNo ?? numbers.get(wholesalerId) ?? null;
    rowOf({ year: yearOf(yearMonth), taxType, bizRegNo, name: supplier.name }, wholesalerId).invoices.push(invoice);
  }
  for (const receipt of counted) {
    const { purchaseDate, taxType, bizRegNo, wholesalerName, wholesalerId } = receipt;
    rowOf({ year: yearOf(purchaseDate), taxType, bizRegNo, name: wholesalerName! }, wholesalerId!).receipts.push(
      receipt,
    );
  }
  return [...rows.values()].sort(
    (a, b) => a.year - b.year || a.taxType.localeCompare(b.taxType) || a.name.localeCompare(b.name, 'ko'),
  );
}
