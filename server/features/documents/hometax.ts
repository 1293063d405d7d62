import {
  fileNamePart,
  FORM_TITLES,
  HOMETAX_MANDATORY_FIELDS,
  HOMETAX_ROWS_PER_FILE,
  type HometaxPlan,
  type HometaxQuery,
} from '@flower/domain/documents';
import type { Party } from '@flower/domain/invoices';
import { sum, TAX_TYPES, type TaxType } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';
import { and, eq } from 'drizzle-orm';
import { XLSX_TYPE } from '../../core/http/files';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { invoices } from '../../db/schema/invoices';
import { loadInvoiceContents, type InvoiceContent } from '../../ledger/invoices/content';
import { noteHandedOut } from '../../ledger/invoices/handouts';
import { ofWholesaler } from '../../ledger/wholesalers/directory';
import { hometaxSheet } from '../../templates/hometaxSheet';

interface Batch {
  name: string;
  taxType: TaxType;
  part: number;
  rows: InvoiceContent[];
}

function loadRequested(db: Db, { yearMonth, wholesalerId }: HometaxQuery): Promise<InvoiceContent[]> {
  return loadInvoiceContents(
    db,
    and(
      ofWholesaler(invoices.wholesalerId, wholesalerId),
      eq(invoices.yearMonth, yearMonth),
      eq(invoices.status, 'requested'),
    ),
  );
}

/** Bulk issue makes new invoices only: a revision's row would bill the month a second time. */
const isNew = ({ revision }: InvoiceContent): boolean => revision === 1;

function toBatches(contents: InvoiceContent[]): Batch[] {
  const byBuyer = contents.toSorted((a, b) => a.buyer.name.localeCompare(b.buyer.name, 'ko'));
  return TAX_TYPES.flatMap((taxType) => {
    const all = byBuyer.filter((content) => content.taxType === taxType);
    return Array.from({ length: Math.ceil(all.length / HOMETAX_ROWS_PER_FILE) }, (_, index) => {
      const rows = all.slice(index * HOMETAX_ROWS_PER_FILE, (index + 1) * HOMETAX_ROWS_PER_FILE);
      const { yearMonth, supplier } = rows[0]!;
      const name = `${yearMonth}_${fileNamePart(supplier.name)}_${FORM_TITLES[taxType]}_홈택스_${index + 1}.xlsx`;
      return { name, taxType, part: index + 1, rows };
    });
  });
}

function findMissing(contents: InvoiceContent[]): HometaxPlan['missing'] {
  const parties = new Map<string, Party & { party: 'wholesaler' | 'shop' }>(
    contents.flatMap(({ wholesalerId, supplier, shopId, buyer }) => [
      [wholesalerId, { party: 'wholesaler', ...supplier }],
      [shopId!, { party: 'shop', ...buyer }],
    ]),
  );
  return [...parties].flatMap(([id, details]) => {
    const fields = HOMETAX_MANDATORY_FIELDS.filter((field) => !details[field]);
    return fields.length > 0 ? { party: details.party, id, name: details.name, fields } : [];
  });
}

/** The spreadsheets for what a partner has yet to issue in a month, and what must be filled in first. */
export async function planHometax(db: Db, query: HometaxQuery): Promise<HometaxPlan> {
  const requested = await loadRequested(db, query);
  const contents = requested.filter(isNew);
  return {
    missing: findMissing(contents),
    revisedCount: requested.length - contents.length,
    files: toBatches(contents).map(({ rows, ...batch }) => ({
      ...batch,
      url: `/invoices/hometax/file?${new URLSearchParams({ ...query, taxType: batch.taxType, part: `${batch.part}` })}`,
      rowCount: rows.length,
      totalAmount: sum(rows.map(({ totalAmount }) => totalAmount)),
    })),
  };
}

export async function exportHometax(
  services: Services,
  query: HometaxQuery & Pick<Batch, 'taxType' | 'part'>,
): Promise<{ name: string; type: string; body: Buffer }> {
  const batches = toBatches((await loadRequested(services.db, query)).filter(isNew));
  const { name, taxType, rows } = found(
    batches.find(({ taxType, part }) => taxType === query.taxType && part === query.part),
  );
  const [missing] = findMissing(rows);
  if (missing) throw new Refusal('hometax_fields_missing', { params: { name: missing.name } });
  const body = await hometaxSheet(taxType, rows);
  await noteHandedOut(services, rows);
  return { name, type: XLSX_TYPE, body };
}
