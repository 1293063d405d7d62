import { changedFields, lacksPartnerNumber, type ImportResult } from '@flower/domain/wholesalers';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Db } from '../../../db/database';
import { wholesalers } from '../../../db/schema/wholesalers';
import { followPartnership } from '../../../ledger/invoices/wholesalerChanges';
import type { Services } from '../../../core/services';
import { changeStalls } from '../../../ledger/wholesalers/directory';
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

async function saveStalls(tx: Db, rows: (typeof wholesalers.$inferInsert)[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await tx
      .insert(wholesalers)
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflictDoUpdate({ target: wholesalers.id, set: AS_GIVEN });
  }
}

/** Adds the file's new stalls and updates the listed ones, or throws `BadRows` and changes nothing. */
export async function importWholesalers(services: Services, bytes: Buffer): Promise<ImportResult> {
  const { entries, faults: badCells, ignoredColumns } = readEntries(await readSheets(bytes));
  return changeStalls(services, async (tx) => {
    const matches = matchEntries(entries, await tx.select().from(wholesalers));
    const current = [...matches.stalls].filter(([, stall]) => !stall.mergedInto);
    const created = matches.fresh.map(({ source, fields }) => ({
      source,
      stall: { marketName: '', isPartner: false, ...fields },
    }));
    const updated = current
      .map(([{ source, fields }, before]) => ({ source, before, stall: { ...before, ...fields } }))
      .filter(({ before, stall }) => Object.keys(changedFields(before, stall)).length > 0);
    const written = [...created, ...updated];

    const unnumbered = written
      .filter(({ stall }) => lacksPartnerNumber(stall))
      .map(({ source }): Fault => ({ source, field: 'bizRegNo', cause: 'partner_needs_biz_reg_no' }));
    const faults = [...badCells, ...matches.faults, ...unnumbered];
    if (faults.length > 0) throw new BadRows(faults);

    await saveStalls(
      tx,
      written.map(({ stall }) => stall),
    );
    for (const { before, stall } of updated) {
      if (before.isPartner && !stall.isPartner) await followPartnership(tx, stall.id);
    }
    return {
      created: created.length,
      updated: updated.length,
      unchanged: current.length - updated.length,
      merged: matches.stalls.size - current.length,
      ignoredColumns,
    };
  });
}
