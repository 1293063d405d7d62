import { sql } from 'drizzle-orm';
import { integer, pgTable } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { instant } from '../db/columns';
import { perDatabase, rawRows } from '../db/database';
import { openInMemory } from '../db/embedded/embedded';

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

test('using the pool inside a transaction fails at once, and undoes the transaction', async () => {
  const mistaken = db.transaction(async (tx) => {
    await tx.update(numbers).set({ value: 100 });
    await divided.execute({ by: 1 });
  });
  const beside = divided.execute({ by: 1 });
  await expect(mistaken).rejects.toMatchObject({ cause: { message: expect.stringContaining('inside a transaction') } });
  expect(await beside).toEqual([{ result: 12 }]);
});

test('a query prepared in one transaction serves the next, and is undone with it', async () => {
  let builds = 0;
  const add = perDatabase((tx) => {
    builds += 1;
    return tx
      .insert(numbers)
      .values({ value: sql.placeholder('value') })
      .prepare('add');
  });
  const addBoth = (first, second) =>
    db.transaction(async (tx) => {
      await add(tx).execute({ value: first });
      await add(tx).execute({ value: second });
    });
  await expect(addBoth(1, 'text')).rejects.toMatchObject({ cause: { code: '22P02' } });
  await addBoth(2, 3);
  expect(await db.select().from(numbers).orderBy(numbers.value)).toEqual([{ value: 2 }, { value: 3 }, { value: 12 }]);
  expect(builds).toBe(1);
});

test.each(['00.000', '33.500', '33.050', '59.999'])(
  'an instant at %s seconds is read as its ISO string',
  async (end) => {
    const moments = pgTable('moments', { at: instant() });
    const at = `2026-03-01T23:09:${end}Z`;
    const read = db.select({ at: sql`${at}::timestamptz`.mapWith(moments.at) }).from(sql`(select) one`);
    expect(await read).toEqual([{ at }]);
  },
);

const keptPlans = () => db.$count(sql`pg_prepared_statements`);

test('a plain statement is planned for its own values, however often it comes', async () => {
  const before = await keptPlans();
  for (let value = 0; value < 10; value += 1) await rawRows(db, sql`select 2 * ${value}::int`);
  expect(await keptPlans()).toBe(before);
});

test('a run of queries does not hold the event loop', async () => {
  let hasTurned = false;
  setImmediate(() => (hasTurned = true));
  await db.transaction((tx) => tx.execute(sql`select pg_sleep(0.01)`));
  expect(hasTurned).toBe(true);
});

test('after an outage drops the connection, the next one starts clean', async () => {
  await divided.execute({ by: 1 });
  const full = db.transaction((tx) => tx.execute(sql`do $$ begin raise disk_full; end $$`));
  await expect(full).rejects.toMatchObject({ cause: { code: '53100' } });
  expect(await keptPlans()).toBe(0);
  expect(await divided.execute({ by: 1 })).toContainEqual({ result: 12 });
});
