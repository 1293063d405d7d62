import type { ImportedRow, ImportResult } from '@flower/domain/wholesalerImport';
import { changedFields, lacksPartnerNumber, type WholesalerPatch } from '@flower/domain/wholesalers';
import { sha256 } from '../../../core/secrets';
import type { WholesalerRow } from '../../../ledger/wholesalers/directory';
import type { WholesalerWrite } from '../save';
import type { Field } from './columns';
import type { Entry, FileContents } from './entries';
import { BadRows, type Fault } from './faults';
import { matchEntries } from './match';

function reported(entry: Entry, outcome: ImportedRow['outcome']): ImportedRow {
  const { source, fields, leftOut } = entry;
  return { sheet: source.sheet, row: source.row.number, name: fields.name, outcome, leftOut };
}

function listChanges(fields: WholesalerPatch, before?: WholesalerRow): ImportedRow['changes'] {
  return (Object.keys(fields) as Field[]).map((field) => ({
    field,
    from: before?.[field] ?? null,
    to: fields[field]!,
  }));
}

/** What importing a file would write, and the account of it. Throws `BadRows` if any row is wrong. */
export function planImport(
  file: FileContents,
  listed: WholesalerRow[],
): { writes: WholesalerWrite[]; result: Omit<ImportResult, 'applied'> } {
  const matches = matchEntries(file.entries, listed);
  const current = [...matches.wholesalers].filter(([, { mergedInto }]) => !mergedInto);
  const merged = [...matches.wholesalers].filter(([, { mergedInto }]) => mergedInto);
  const created = matches.fresh.map((entry) => ({
    entry,
    after: { marketName: '', isPartner: false, ...entry.fields },
  }));
  const updated = current
    .map(([entry, before]) => ({
      entry,
      before,
      after: { ...before, ...entry.fields },
      changes: changedFields(before, entry.fields),
    }))
    .filter(({ changes }) => Object.keys(changes).length > 0);
  const writes = [...created, ...updated];

  const unnumbered = writes
    .filter(({ after }) => lacksPartnerNumber(after))
    .map(({ entry }): Fault => ({ source: entry.source, field: 'bizRegNo', cause: 'partner_needs_biz_reg_no' }));
  const faults = [...file.faults, ...matches.faults, ...unnumbered];
  if (faults.length > 0) throw new BadRows(faults);

  const names = new Map(listed.map(({ id, name }) => [id, name]));
  const rows: ImportedRow[] = [
    ...created.map(({ entry }) => {
      const { name, ...details } = entry.fields;
      return { ...reported(entry, 'added'), changes: listChanges(details) };
    }),
    ...updated.map(({ entry, before, changes }) => ({
      ...reported(entry, 'changed'),
      name: before.name,
      changes: listChanges(changes, before),
    })),
    ...merged.map(([entry, { mergedInto }]) => ({
      ...reported(entry, 'skipped'),
      reason: 'merged' as const,
      keptName: names.get(mergedInto!),
    })),
    ...file.skipped,
  ];
  return {
    writes,
    result: {
      created: created.length,
      updated: updated.length,
      unchanged: current.length - updated.length,
      merged: merged.length,
      ignoredColumns: file.ignoredColumns,
      rows,
      previewKey: sha256(JSON.stringify(rows)),
    },
  };
}
