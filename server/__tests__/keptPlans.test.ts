import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { rawRows } from '../db/database';
import { useServer } from './support/server';

const server = useServer();

test('a plan that was kept while a table was empty does not read all of it once it has grown', async () => {
  const rowsRead = await server.services.db.transaction(async (tx) => {
    await tx.execute(sql`create temp table growing (id int primary key, body text) on commit drop; analyze growing`);
    const lookUp = () => rawRows(tx, sql`select body from growing where id = ${7}`);
    for (let round = 0; round < 10; round += 1) await lookUp();
    await tx.execute(sql`insert into growing select n, 'x' from generate_series(1, 1000) n`);
    expect(await lookUp()).toEqual([{ body: 'x' }]);
    return rawRows(tx, sql`select pg_stat_get_xact_tuples_returned('growing'::regclass)::int as count`);
  });
  expect(rowsRead).toEqual([{ count: 0 }]);
});
