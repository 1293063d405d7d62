import { distinctFileNames, invoiceFileName } from '@flower/domain/documents';
import { invoicePdfUrl, type Invoice } from '@flower/domain/invoices';
import { groupBy } from '@flower/domain/lists';

export interface ZipEntry {
  name: string;
  url: string;
}

/** Every revision of each invoice. Wholesalers that share a name are told apart by their market. */
export function zipEntries(invoices: Invoice[], marketOf: (id: string) => string | null | undefined): ZipEntry[] {
  const namesakes = groupBy(invoices, ({ wholesalerName }) => wholesalerName);
  const entries = invoices.flatMap((invoice) => {
    const { id, wholesalerId, wholesalerName } = invoice;
    const isShared = namesakes.get(wholesalerName)!.some((other) => other.wholesalerId !== wholesalerId);
    const market = isShared && marketOf(wholesalerId);
    const named = market ? { ...invoice, wholesalerName: `${wholesalerName}(${market})` } : invoice;
    const earlier = Array.from({ length: invoice.revision - 1 }, (_, index) => ({
      name: invoiceFileName({ ...named, revision: index + 1, closedAt: undefined }),
      url: invoicePdfUrl(id, index + 1),
    }));
    return [...earlier, { name: invoiceFileName(named), url: invoice.pdfUrl }];
  });
  const names = distinctFileNames(entries.map(({ name }) => name));
  return entries.map(({ url }, index) => ({ url, name: names[index]! }));
}
