import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../db/database';
import type { Settings } from '../settings';
import type { Store } from '../storage/store';
import type { Reaction } from './events';
import type { Jobs } from './jobs';
import type { Live } from './live/live';

/** What every operation is given. */
export interface Services {
  settings: Settings;
  db: Db;
  /** For long work to call between its steps: lets requests go first, briefly. */
  giveWay: () => Promise<void>;
  /** For a request that joins a line: long work does not rest for it until the returned function is called. */
  standAside: () => () => void;
  store: Store;
  live: Live;
  jobs: Jobs;
  reactions: Reaction[];
  /** The start of every link that leaves the app, with no closing slash. */
  publicUrl: () => string;
  log: FastifyBaseLogger;
}
