import { accountRoutes } from './accounts/routes';
import { forgetExpiredSessions } from './accounts/sessions';
import { forgetOldAttempts } from './accounts/throttle';
import { entryRoutes } from './entry/routes';
import type { Routes } from './http/api';
import type { Job } from './jobs';
import type { SocketEvents } from './live/live';
import { mediaRoutes } from './media/routes';
import { receiptRoutes } from './receipts/routes';
import { shopRoutes } from './shops/routes';
import { removeDiscardedFiles } from './storage/discard';
import { wholesalerRoutes } from './wholesalers/routes';

export const ROUTES: Routes[] = [
  // Sign-up to entry
  accountRoutes,
  mediaRoutes,
  shopRoutes,
  receiptRoutes,
  entryRoutes,
  wholesalerRoutes,
];

export const JOBS: Job[] = [
  // Clean-ups
  removeDiscardedFiles,
  forgetExpiredSessions,
  forgetOldAttempts,
];

export const SOCKET_EVENTS: SocketEvents[] = [];
