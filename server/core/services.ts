import type { FastifyBaseLogger } from 'fastify';
import type { Database, Db } from '../db/database';
import type { Jobs } from './jobs';
import type { Live } from './live/live';
import type { Settings } from '../settings';
import type { Store } from '../storage/store';

/** What every operation is given. */
export interface Services {
  settings: Settings;
  db: Db;
  giveWay: Database['giveWay'];
  store: Store;
  live: Live;
  jobs: Jobs;
  log: FastifyBaseLogger;
}
