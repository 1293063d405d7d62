import { chunks } from '@flower/domain/lists';
import { changedFields, lacksPartnerNumber, type ImportResult } from '@flower/domain/wholesalers';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Caller } from '../../../core/actors';
import type { Services } from '../../../core/services';
import type { Db } from '../../../db/database';
import { wholesalers } from '../../../db/schema/wholesalers';
import { followPartnership } from '../../../ledger/invoices/wholesalerChanges';
import { changeWholesalers } from '../../../ledger/wholesalers/directory';
import { readEntries } from './entries';
import { BadRows, type Fault } from './faults';
import { readSheets } from './files';
import { matchEntries } from './match';

const ROWS_PER_STATEMENT = 1000;
const AS_GIVEN = Object.fromEntries(
  Object.keys(getTableColumns(wholesalers))
    .filter((field) => field !== 'id')
    .map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
);

async function saveWholesalers(tx: Db, rows: (typeof wholesalers.$inferInsert)[]): Promise<void> {
  for (const some of chunks(rows, ROWS_PER_STATEMENT)) {
    await tx.insert(wholesalers).values(some).onConflictDoUpdate({ target: wholesalers.id, set: AS_GIVEN });
  }
}

/** Adds the file's new wholesalers and updates the listed ones, or throws `BadRows` and changes nothing. */
export async function importWholesalers(services: Services, caller: Caller, bytes: Buffer): Promise<ImportResult> {
  const { entries, faults: badCells, ignoredColumns } = readEntries(await readSheets(bytes));
  return changeWholesalers(services, caller, async (tx) => {
    const matches = matchEntries(entries, await tx.select().from(wholesalers));
    const current = [...matches.wholesalers].filter(([, wholesaler]) => !wholesaler.mergedInto);
    const created = matches.fresh.map(({ source, fields }) => ({
      source,
      wholesaler: { marketName: '', isPartner: false, ...fields },
    }));
    const updated = current
      .map(([{ source, fields }, before]) => ({ source, before, wholesaler: { ...before, ...fields } }))
      .filter(({ before, wholesaler }) => Object.keys(changedFields(before, wholesaler)).length > 0);
    const written = [...created, ...updated];

    const unnumbered = written
      .filter(({ wholesaler }) => lacksPartnerNumber(wholesaler))
      .map(({ source }): Fault => ({ source, field: 'bizRegNo', cause: 'partner_needs_biz_reg_no' }));
    const faults = [...badCells, ...matches.faults, ...unnumbered];
    if (faults.length > 0) throw new BadRows(faults);

    await saveWholesalers(
      tx,
      written.map(({ wholesaler }) => wholesaler),
    );
    for (const { before, wholesaler } of updated) {
      if (before.isPartner && !wholesaler.isPartner) await followPartnership(tx, wholesaler.id);
    }
    return {
      created: created.length,
      updated: updated.length,
      unchanged: current.length - updated.length,
      merged: matches.wholesalers.size - current.length,
      ignoredColumns,
    };
  });
}
