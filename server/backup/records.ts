// Rows go out and in as JSON that PostgreSQL itself writes and reads, whatever tables and columns there are.
import { sql, type SQL } from 'drizzle-orm';
import { rawRows, type Db } from '../db/database';
import type { Store } from '../storage/store';
import { damaged, partName, partNames, readPart, ROWS_PER_PART, tableNames, writePart, type Manifest } from './format';
import { namedFiles } from './namedFiles';

type Contents = Pick<Manifest, 'tables' | 'sequences'>;

/** The column `value` of a query of any size, within a transaction. */
export async function* inBatches(tx: Db, query: SQL): AsyncIterable<string[]> {
  await tx.execute(sql`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const rows = await rawRows<{ value: string }>(tx, sql.raw(`fetch ${ROWS_PER_PART} from batches`));
    if (rows.length === 0) break;
    yield rows.map(({ value }) => value);
  }
  await tx.execute(sql`close batches`);
}

/** `fileKeys` are the files that these very rows name. */
export async function writeRecords(snapshot: Db, backup: Store): Promise<Contents & { fileKeys: Set<string> }> {
  const fileKeys = new Set<string>();
  const tables: Contents['tables'] = {};
  for (const table of await tableNames(snapshot)) {
    let count = 0;
    const query = sql`select row_to_json(whole_row)::text as value from ${sql.identifier(table)} whole_row`;
    for await (const rows of inBatches(snapshot, query)) {
      const json = `[${rows.join(',\n')}]`;
      await writePart(backup, partName(`records/${table}`, count / ROWS_PER_PART), json);
      for (const key of namedFiles(json)) fileKeys.add(key);
      count += rows.length;
    }
    tables[table] = count;
  }
  const sequences = await rawRows<{ name: string; next: string }>(
    snapshot,
    sql`select sequencename as name, coalesce(last_value + increment_by, start_value)::text as next
        from pg_sequences where schemaname = 'public'`,
  );
  return { tables, fileKeys, sequences: Object.fromEntries(sequences.map(({ name, next }) => [name, next])) };
}

async function loadTable(tx: Db, backup: Store, table: string, count: number): Promise<void> {
  const name = sql.identifier(table);
  const [stored] = await rawRows<{ columns: string }>(
    tx,
    sql`select string_agg(quote_ident(attname), ', ') as columns from pg_attribute
        where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
  );
  const columns = sql.raw(stored!.columns);
  for (const part of partNames(`records/${table}`, count, ROWS_PER_PART)) {
    await tx.execute(
      sql`insert into ${name} (${columns}) overriding system value
          select ${columns} from json_populate_recordset(null::${name}, ${await readPart(backup, part)}::text::json)`,
    );
  }
  if ((await tx.$count(sql`${name}`)) !== count) throw damaged(`records/${table}`);
}

/** Fills empty tables. The foreign keys come off meanwhile, so order does not matter; putting them back checks them. */
export async function loadRecords(tx: Db, backup: Store, { tables, sequences }: Contents): Promise<void> {
  const foreignKeys = await rawRows<{ drop: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { drop } of foreignKeys) await tx.execute(sql.raw(drop));
  for (const [table, count] of Object.entries(tables)) {
    await tx.execute(sql`truncate ${sql.identifier(table)}`);
    await loadTable(tx, backup, table, count);
    await tx.execute(sql`analyze ${sql.identifier(table)}`);
  }
  for (const { add } of foreignKeys) await tx.execute(sql.raw(add));
  for (const [name, next] of Object.entries(sequences)) {
    await tx.execute(sql`select setval(quote_ident(${name})::regclass, ${next}::text::bigint, false)`);
  }
}
