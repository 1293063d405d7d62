import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

/** Either database, or a transaction on it. Inside a transaction, the pool's own handle throws. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** For long work to call between its steps: waits, briefly, while requests have every connection in use. */
  giveWay: () => Promise<void>;
  /** Housekeeping that a PostgreSQL server does by itself. */
  maintain?: () => Promise<void>;
  /** Shares socket events with the other servers on this database. */
  relay?: (io: Server, log: Logger) => Promise<void>;
  close: () => Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/**
 * Builds a prepared query once for the pool, and once for each connection's transactions. PostgreSQL keeps one plan for
 * it, so prepare only a look-up by key or a one-row write: never a query whose best plan depends on a shop's size.
 */
export function perDatabase<Value>(build: (db: Db) => Value): (db: Db) => Value {
  const built = new WeakMap<object, Value>();
  return (db) => built.get(db._.session) ?? built.set(db._.session, build(db)).get(db._.session)!;
}

/** The rows of a raw query. A 64-bit integer comes as a string. */
export async function rawRows<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}
