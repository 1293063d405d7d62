import type { Feature } from '../../core/feature';
import { scoreEntry } from './accuracy';
import { readingRoutes } from './routes';
import { readingReactions, readReceiptTask, sweepReadings } from './tasks';
import { keepReadTurns } from './turns';

export const reading: Feature = {
  routes: [readingRoutes],
  jobs: [readReceiptTask, sweepReadings],
  reactions: [...readingReactions, scoreEntry, keepReadTurns],
};
