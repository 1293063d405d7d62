import { Refusal } from '@flower/domain/problems';
import { MAX_IMPORT_ROWS, type ImportQuery, type ImportResult } from '@flower/domain/wholesalerImport';
import type { Caller } from '../../../core/actors';
import type { Services } from '../../../core/services';
import { readSheets } from '../../../core/spreadsheets/read';
import { wholesalers } from '../../../db/schema/wholesalers';
import { changeWholesalers } from '../../../ledger/wholesalers/directory';
import { saveWholesalers } from '../save';
import { KNOWN_HEADINGS } from './columns';
import { readEntries } from './entries';
import { planImport } from './plan';

/** Adds the file's new wholesalers and updates the listed ones, or throws `BadRows` and changes nothing. */
export async function importWholesalers(
  services: Services,
  caller: Caller,
  bytes: Buffer,
  { preview, previewKey }: ImportQuery,
): Promise<ImportResult> {
  const file = readEntries(
    await readSheets(caller.userId, bytes, { headings: KNOWN_HEADINGS, maxRows: MAX_IMPORT_ROWS }),
  );
  if (preview) return { ...planImport(file, await services.db.select().from(wholesalers)).result, applied: false };
  return changeWholesalers(services, caller, async (tx) => {
    const { writes, result } = planImport(file, await tx.select().from(wholesalers));
    // A repeat after a lost reply finds nothing left to write, and is no conflict.
    if (previewKey && previewKey !== result.previewKey && writes.length > 0) throw new Refusal('import_outdated');
    await saveWholesalers(tx, writes);
    return { ...result, applied: true };
  });
}
