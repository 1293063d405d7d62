import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { reasonOf } from '../outage';
import { StartError } from '../settings';
import { DRIZZLE_OPTIONS, type Database } from './database';
import { ignore, openConnections } from './pool';
import { createRelay } from './relay';
import { configureSession, type SessionSettings } from './sessionSettings';

/** A stalled query or a frozen server gives up its locks after this long. */
const PATIENCE_MS = 120_000;

function connectionConfig(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    application_name: 'flower-receipts',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

function poolConfig(url: string, settings?: SessionSettings): pg.PoolConfig {
  const limits = { statement_timeout: PATIENCE_MS, idle_in_transaction_session_timeout: PATIENCE_MS };
  return {
    ...connectionConfig(url),
    query_timeout: PATIENCE_MS + 5000,
    onConnect: (client) => configureSession(client, { ...limits, ...settings }),
  };
}

/** One connection with no time limits, for migrations, backups and restores. */
export async function openSession(url: string): Promise<Database> {
  const client = new pg.Client(connectionConfig(url)).on('error', ignore);
  await client
    .connect()
    .then(() => configureSession(client))
    .catch((error: unknown) => {
      throw new StartError(`Cannot connect to the database at DATABASE_URL: ${reasonOf(error)}`);
    });
  return { db: drizzle({ client, ...DRIZZLE_OPTIONS }), giveWay: async () => undefined, close: () => client.end() };
}

export function openPool(url: string, connections: number): Database {
  const { db, giveWay, close } = openConnections({ ...poolConfig(url), max: connections, idleTimeoutMillis: 300_000 });
  const relay = createRelay(poolConfig(url, { synchronous_commit: 'off' }));
  return { db, giveWay, relay: relay.attach, close: () => relay.close().then(close) };
}
