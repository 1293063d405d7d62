import type { Reaction } from './events';
import type { Routes } from './http/api';
import type { Job } from './jobs';
import type { SocketEvents } from './live/live';

/** All that a folder of `features/` adds to the server. */
export interface Feature {
  routes?: Routes[];
  /** Recurring jobs, and the kinds of task that it defines. */
  jobs?: Job[];
  reactions?: Reaction[];
  socketEvents?: SocketEvents[];
}
