import { sql } from 'drizzle-orm';
import { sha256 } from '../../core/secrets';
import { openBacking } from '../../backing';
import { readSettings } from '../../settings';

/** Every row of every table as PostgreSQL prints it, every constraint, and the hash of every file. */
export async function contentsOf({ db, store }) {
  const column = async (query) => (await db.execute(query)).rows.map(({ value }) => value).sort();
  const tables = {};
  for (const table of await column(sql`select tablename as value from pg_tables where schemaname = 'public'`)) {
    tables[table] = await column(sql`select r::text as value from ${sql.identifier(table)} r`);
  }
  // A task's tries and claim move while a server runs, and a restore marks it.
  tables.tasks = await column(sql`select (id, token, kind, payload)::text as value from tasks`);
  const constraints = await column(
    sql`select conname || pg_get_constraintdef(oid) as value from pg_constraint
        where connamespace = 'public'::regnamespace and contype <> 'n'`,
  );
  const files = {};
  for await (const key of store.keys()) files[key] = sha256(await store.get(key));
  return { tables, constraints, files };
}

/** Opens the data of a server that is not running, or that is on PostgreSQL. */
export async function withBacking(env, work) {
  const backing = await openBacking(readSettings(env));
  try {
    return await work(backing);
  } finally {
    await backing.close();
  }
}
