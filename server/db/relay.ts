import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

export interface Relay {
  /** Resolves once this server hears the others. */
  attach: (io: Server, log: Logger) => Promise<void>;
  close: () => Promise<void>;
}

/** Passes socket events between servers through PostgreSQL's LISTEN and NOTIFY. */
export function createRelay(config: pg.ClientConfig): Relay {
  // One connection keeps events in order, and keeps them from waiting behind requests.
  const sender = new pg.Pool({ ...config, max: 1, options: `${config.options} -c synchronous_commit=off` });
  let listener: pg.Client | undefined;
  let detach: (() => unknown) | undefined;
  let isClosed = false;

  const attach: Relay['attach'] = (io, log) =>
    new Promise((attached) => {
      const warn = (err: unknown): void => log.warn({ err }, 'lost touch with the other servers');
      sender.on('error', warn).on('connect', (client) => client.on('error', warn));

      /** The adapter calls this for the connection that it listens on, and again whenever that one ends. */
      const connect = async (): Promise<unknown> => {
        if (isClosed) return new Promise(() => undefined);
        const client = (listener = new pg.Client(config).on('error', warn));
        await client.connect();
        return {
          on: client.on.bind(client),
          removeAllListeners: () => undefined,
          release: () => undefined,
          query: async (listen: string) => {
            await client.query(listen);
            // Events were missed meanwhile. A client that reconnects signs in again and refetches.
            for (const socket of io.sockets.sockets.values()) socket.conn.close();
            attached();
          },
        };
      };

      // The adapter tells this server's own sockets only after a NOTIFY returns. They need not wait for it.
      const query = async (text: string, values?: unknown[]): Promise<unknown> =>
        text.includes('pg_notify') ? void sender.query(text, values).catch(warn) : sender.query(text, values);

      const pool = { connect, query } as unknown as pg.Pool;
      io.adapter(createAdapter(pool, { tableName: 'housekeeping.socket_events', errorHandler: warn }));
      detach = () => io.sockets.adapter.close();
    });

  return {
    attach,
    close: async () => {
      isClosed = true;
      await listener?.end();
      await detach?.();
      // The pool would drop what is still queued.
      if (sender.totalCount > 0) await sender.query('').catch(() => undefined);
      await sender.end();
    },
  };
}
