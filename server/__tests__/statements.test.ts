import { sql } from 'drizzle-orm';
import { integer, pgTable } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { rawRows } from '../db/database';
import { openInMemory } from '../db/embedded';

const numbers = pgTable('numbers', { value: integer() });
let database, db, divided;
beforeAll(async () => {
  database = await openInMemory();
  db = database.db;
  await db.execute(sql`create table numbers as select 12 as value`);
  divided = db
    .select({ result: sql`${numbers.value} / ${sql.placeholder('by')}` })
    .from(numbers)
    .prepare('divided');
});
afterAll(() => database.close());

test('the embedded database keeps a named query prepared, and binds it anew each time', async () => {
  const replies = await Promise.all([2, 3, null].map((by) => divided.execute({ by })));
  expect(replies).toEqual([[{ result: 6 }], [{ result: 4 }], [{ result: null }]]);
  expect(await rawRows(db, sql`select name from pg_prepared_statements`)).toEqual([{ name: 'divided' }]);
});

test.each([0, 'text'])('a named query that fails on %s leaves the database usable', async (by) => {
  await expect(divided.execute({ by })).rejects.toMatchObject({ cause: { code: expect.stringMatching(/^22/) } });
  expect(await divided.execute({ by: 4 })).toEqual([{ result: 3 }]);
});

test('a named query does not see into a transaction that is open', async () => {
  let reading;
  const undone = db.transaction(async (tx) => {
    await tx.update(numbers).set({ value: 100 });
    reading = divided.execute({ by: 1 });
    await tx.execute(sql`select 1`);
    tx.rollback();
  });
  await expect(undone).rejects.toThrow('Rollback');
  expect(await reading).toEqual([{ result: 12 }]);
});
