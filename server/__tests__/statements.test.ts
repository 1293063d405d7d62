import { sql } from 'drizzle-orm';
import { integer, pgTable } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { instant } from '../db/columns';
import { perDatabase, rawRows } from '../db/database';
import { openInMemory } from '../db/embedded/embedded';
import { MAX_STATEMENTS } from '../db/pool';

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

const keptPlans = () => db.$count(sql`pg_prepared_statements`, sql`name like 'repeated%'`);

test('a refused statement leaves the connection and its plans in place', async () => {
  const double = (value) => rawRows(db, sql`select 2 * ${value}::int as result`);
  for (const value of [1, 2]) await double(value);
  const before = await keptPlans();
  await expect(double('text')).rejects.toMatchObject({ cause: { code: '22P02' } });
  expect(before).toBeGreaterThan(0);
  expect(await keptPlans()).toBeGreaterThanOrEqual(before);
  expect(await double(4)).toEqual([{ result: 8 }]);
});

test('statements that come once leave room for those that repeat', async () => {
  const before = await keptPlans();
  for (let n = 0; n < MAX_STATEMENTS + 20; n++) await rawRows(db, sql`select ${sql.raw(String(n))} * ${1}::int`);
  for (const value of [1, 2]) await rawRows(db, sql`select 3 - ${value}::int`);
  expect(await keptPlans()).toBe(before + 1);
});

test('only so many plans are kept, and statements past them still run', async () => {
  for (let n = 0; n < MAX_STATEMENTS + 20; n++) {
    const add = (value) => rawRows(db, sql`select ${sql.raw(String(n))} + ${value}::int as result`);
    expect([await add(1), await add(2)]).toEqual([[{ result: n + 1 }], [{ result: n + 2 }]]);
  }
  expect(await keptPlans()).toBeLessThanOrEqual(MAX_STATEMENTS);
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
