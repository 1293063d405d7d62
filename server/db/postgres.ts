import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { createRelay } from '../live/relay';
import { outageCode, reasonOf } from '../outage';
import { StartError } from '../settings';
import { DRIZZLE_OPTIONS, type Database, type Db } from './database';

/** A stalled query or a frozen server gives up its locks after this long. */
const PATIENCE_MS = 120_000;

/** A cut connection fails its queries, and then emits an error that would end the process if nothing listened. */
const ignore = (): void => undefined;

function connectionConfig(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    application_name: 'flower-receipts',
    options: '-c timezone=UTC -c datestyle=ISO -c jit=off',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

/** One connection with no time limits, for migrations, backups and restores. */
export async function openSession(url: string): Promise<Database> {
  const client = new pg.Client(connectionConfig(url)).on('error', ignore);
  await client.connect().catch((error: unknown) => {
    throw new StartError(`Cannot connect to the database at DATABASE_URL: ${reasonOf(error)}`);
  });
  return { db: drizzle({ client, ...DRIZZLE_OPTIONS }), close: () => client.end() };
}

/** Drizzle's own never returns a connection whose BEGIN failed, so each cut would shrink the pool for good. */
function pooledTransactions(pool: pg.Pool): Db['transaction'] {
  const handles = new WeakMap<pg.PoolClient, Db>();
  return async (work, config) => {
    const client = await pool.connect();
    if (!handles.has(client)) handles.set(client, drizzle({ client, ...DRIZZLE_OPTIONS }));
    let isBroken = false;
    try {
      return await handles.get(client)!.transaction(work, config);
    } catch (error) {
      isBroken = outageCode(error) !== undefined;
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
}

export function openPool(url: string, connections: number): Database {
  const config = {
    ...connectionConfig(url),
    statement_timeout: PATIENCE_MS,
    idle_in_transaction_session_timeout: PATIENCE_MS,
    query_timeout: PATIENCE_MS + 5000,
  };
  const pool = new pg.Pool({ ...config, max: connections, idleTimeoutMillis: 300_000 });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db: Db = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  db.transaction = pooledTransactions(pool);
  const relay = createRelay(config);
  return { db, relay: relay.attach, close: () => relay.close().then(() => pool.end()) };
}
