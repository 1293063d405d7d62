// How queries reach either database: through node-postgres, over a socket or straight into the embedded engine.
import { drizzle } from 'drizzle-orm/node-postgres';
import { AsyncLocalStorage } from 'node:async_hooks';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pg from 'pg';
import { outageCode } from '../outage';
import { DRIZZLE_OPTIONS, type Database, type Db } from './database';

/** Long work goes on after this long even if requests keep coming. */
const GIVE_WAY_MS = 50;

type Query = (config: pg.QueryConfig, values: unknown[]) => Promise<pg.QueryResult>;

/** A cut connection fails its queries, and then emits an error that would end the process if nothing listened. */
export const ignore = (): void => undefined;

const drizzleOver = (query: Query): Db => drizzle({ client: { query } as pg.Client, ...DRIZZLE_OPTIONS });

export interface Connections extends Database {
  /** So far: queries and transactions, and steps after which long work gave way. */
  activity: { calls: number; longWorkSteps: number };
}

export function openConnections(config: pg.PoolConfig): Connections {
  const activity = { calls: 0, longWorkSteps: 0 };
  const pool = new pg.Pool(config);
  const sessions = new WeakMap<pg.PoolClient, Db>();
  const transaction = new AsyncLocalStorage<{ isOpen: boolean }>();
  pool.on('error', ignore).on('connect', (client) => {
    sessions.set(
      client.on('error', ignore),
      drizzleOver((...call) => client.query(...call)),
    );
  });

  // The pool's own `query` drops a connection after any refused statement, and Drizzle's own transaction never
  // returns one whose BEGIN failed.
  const borrow = async <Result>(work: (client: pg.PoolClient) => Promise<Result>): Promise<Result> => {
    // It would wait for ever for the embedded database's one connection, and miss the transaction's writes elsewhere.
    if (transaction.getStore()?.isOpen) throw new Error('The pool was used inside a transaction. Use its own handle.');
    activity.calls += 1;
    const client = await pool.connect();
    let isBroken = false;
    try {
      return await work(client);
    } catch (error) {
      isBroken = outageCode(error) !== undefined;
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
  const db = drizzleOver((...call) => borrow((client) => client.query(...call)));
  db.transaction = (work, options) =>
    borrow((client) => {
      const state = { isOpen: true };
      return transaction
        .run(state, () => sessions.get(client)!.transaction(work, options))
        .finally(() => (state.isOpen = false));
    });

  const giveWay = async (): Promise<void> => {
    activity.longWorkSteps += 1;
    const deadline = performance.now() + GIVE_WAY_MS;
    do await nextTurn();
    while (pool.totalCount - pool.idleCount === config.max && performance.now() < deadline);
  };
  return { db, giveWay, activity, close: () => pool.end().finally(() => transaction.disable()) };
}
