import type { FastifyBaseLogger } from 'fastify';
import type { Database, Db } from '../db/database';
import type { Settings } from '../settings';
import type { Store } from '../storage/store';
import type { Reaction } from './events';
import type { Jobs } from './jobs';
import type { Live } from './live/live';

/** What every operation is given. */
export interface Services {
  settings: Settings;
  db: Db;
  giveWay: Database['giveWay'];
  store: Store;
  live: Live;
  jobs: Jobs;
  reactions: Reaction[];
  /** The start of every link that leaves the app, with no closing slash. */
  publicUrl: () => string;
  log: FastifyBaseLogger;
}
