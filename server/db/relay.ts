import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

/** A longer event goes through a table. */
const MAX_NOTIFY_BYTES = 7999;

export interface Relay {
  /** Resolves once this server hears the others. */
  attach: (io: Server, log: Logger) => Promise<void>;
  close: () => Promise<void>;
}

/** Calls back if the adapter takes this connection to listen on, once its LISTEN has returned. */
function whenListening(client: pg.PoolClient, listening: () => void): void {
  client.addListener('newListener', (event) => {
    if (event !== 'notification') return;
    // The adapter takes a new connection after a cut, and never gives the dead one back to the pool.
    client.once('drain', listening).once('end', () => client.release(true));
  });
}

/** Passes socket events between servers through PostgreSQL's LISTEN and NOTIFY. */
export function createRelay(config: pg.PoolConfig): Relay {
  // One connection listens. The other keeps events in order, and keeps them from waiting behind requests.
  const pool = new pg.Pool({ ...config, max: 2 });
  let isClosing = false;
  let detach: (() => unknown) | undefined;

  const attach: Relay['attach'] = (io, log) =>
    new Promise((attached) => {
      const warn = (err: unknown): void => log.warn({ err }, 'lost touch with the other servers');
      pool.on('error', warn).on('connect', (client) =>
        whenListening(client.on('error', warn), () => {
          // A reconnection that was under way at the close would keep the pool from ending.
          if (isClosing) return void setImmediate(() => detach?.());
          // Events were missed meanwhile. A client that reconnects signs in again and refetches.
          for (const socket of io.sockets.sockets.values()) socket.conn.close();
          attached();
        }),
      );
      const tableName = 'housekeeping.socket_events';
      io.adapter(createAdapter(pool, { tableName, payloadThreshold: MAX_NOTIFY_BYTES, errorHandler: warn }));
      detach = () => io.sockets.adapter.close();
    });

  return {
    attach,
    close: async () => {
      isClosing = true;
      await detach?.();
      // The pool would drop what is still queued.
      if (pool.totalCount > 0) await pool.query('').catch(() => undefined);
      await pool.end();
    },
  };
}
