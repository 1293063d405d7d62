// An operator's own download of a partner's Hometax files. A file's rows are fixed, and count as asked, once it is taken.
import {
  HOMETAX_ROWS_PER_FILE,
  type HometaxFileQuery,
  type HometaxPlan,
  type HometaxQuery,
} from '@flower/domain/documents';
import { chunks } from '@flower/domain/lists';
import { TAX_TYPES, type TaxType } from '@flower/domain/money';
import { Refusal } from '@flower/domain/problems';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { invoices } from '../../db/schema/invoices';
import { hometaxFiles, invoiceAsks } from '../../db/schema/requests';
import { shops } from '../../db/schema/shops';
import { loadAskHeads, recordAsks } from '../../ledger/invoices/asks';
import { changeInvoices } from '../../ledger/invoices/change';
import { inInvoiceScope, selectInvoices } from '../../ledger/invoices/read';
import { neverWentOut } from '../../ledger/invoices/standing';
import { idsOf } from '../../ledger/invoices/words';
import { resolveWholesaler } from '../../ledger/wholesalers/directory';
import {
  describeFile,
  describeTaken,
  filesOfMonth,
  freeParts,
  lockFilesOfMonth,
  usualPayment,
  writeHometaxFile,
  type Download,
  type HometaxFile,
} from './hometaxFiles';
import { missingFields, readOutgoing } from './outgoing';

/** Bulk issue makes new invoices only: the row of one that has gone out in any way would bill its month again. */
const isNew = and(eq(invoices.status, 'requested'), gt(invoices.totalAmount, 0), neverWentOut);

function newRows(db: Db, { yearMonth, wholesalerId }: HometaxQuery, taxType: TaxType) {
  return db
    .select({ id: invoices.id, totalAmount: invoices.totalAmount })
    .from(invoices)
    .innerJoin(shops, eq(shops.id, invoices.shopId))
    .where(and(inInvoiceScope({ yearMonth, wholesalerId }), eq(invoices.taxType, taxType), isNew))
    .orderBy(shops.name, invoices.id);
}

/** The spreadsheets that were downloaded and those that can be, but not those that went with a request. */
export async function planHometax(services: Services, query: HometaxQuery): Promise<HometaxPlan> {
  const { db } = services;
  const { rows, ...cautions } = await readOutgoing(services, query);
  const taken = await filesOfMonth(db, query);
  const files = await describeTaken(
    db,
    taken.filter(({ requestId }) => !requestId),
  );
  for (const taxType of TAX_TYPES) {
    const sheets = chunks(await newRows(db, query, taxType), HOMETAX_ROWS_PER_FILE);
    if (sheets.length === 0) continue;
    const supplier = await resolveWholesaler(db, query.wholesalerId);
    const parts = freeParts(taken, taxType, sheets.length);
    const month = { yearMonth: query.yearMonth, wholesalerId: supplier.id, taxType };
    files.push(...sheets.map((sheet, index) => describeFile({ ...month, part: parts[index]! }, supplier, sheet)));
  }
  return { ...cautions, files, revisedCount: rows.filter(({ kind }) => kind !== 'new').length };
}

/** After a merge two files may share a number, and then the address's own wholesaler decides. */
function findFile(taken: HometaxFile[], query: HometaxFileQuery): HometaxFile | undefined {
  const numbered = taken.filter(({ taxType, part }) => taxType === query.taxType && part === query.part);
  return numbered.find(({ wholesalerId }) => wholesalerId === query.wholesalerId) ?? numbered[0];
}

/** The file if it has been taken, and else the invoices that it would hold. */
function lookUp(db: Db, query: HometaxFileQuery): Promise<HometaxFile | string[]> {
  const read = async (tx: Db): Promise<HometaxFile | string[]> => {
    const taken = await filesOfMonth(tx, query);
    const place = freeParts(taken, query.taxType, query.part).indexOf(query.part);
    return (
      findFile(taken, query) ??
      idsOf(
        await newRows(tx, query, query.taxType)
          .limit(HOMETAX_ROWS_PER_FILE)
          .offset(place * HOMETAX_ROWS_PER_FILE),
      )
    );
  };
  // One snapshot, since taking another file moves the rest up.
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}

function takeFile(services: Services, caller: Caller, query: HometaxFileQuery, ids: string[]): Promise<HometaxFile> {
  return changeInvoices(services, caller, ids, async (tx) => {
    const takenMeanwhile = findFile(await lockFilesOfMonth(tx, query), query);
    if (takenMeanwhile) return takenMeanwhile;
    const wanted = await selectInvoices(tx, and(inArray(invoices.id, ids), isNew));
    if (wanted.length === 0) throw new Refusal('not_found');
    const askIds = await recordAsks(tx, wanted, null);
    const parties = (await loadAskHeads(tx, inArray(invoiceAsks.id, askIds))).flatMap(({ supplier, buyer }) => [
      supplier,
      buyer,
    ]);
    const lacking = parties.find((party) => missingFields(party).length > 0);
    if (lacking) throw new Refusal('hometax_fields_missing', { params: { name: lacking.name } });
    const payment = await usualPayment(tx, query.wholesalerId);
    return found(
      (
        await tx
          .insert(hometaxFiles)
          .values({ ...query, askIds, payment })
          .returning()
      )[0],
    );
  });
}

export async function exportHometax(services: Services, caller: Caller, query: HometaxFileQuery): Promise<Download> {
  const known = await lookUp(services.db, query);
  const file = Array.isArray(known) ? await takeFile(services, caller, query, known) : known;
  // An address that was listed before a request went would hand its rows out a second time.
  if (file.requestId) throw new Refusal('hometax_file_requested');
  return writeHometaxFile(services.db, file);
}
