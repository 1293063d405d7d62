import { operatorRoutes } from './accounts/operatorRoutes';
import { passwordRoutes } from './accounts/passwordRoutes';
import { accountRoutes } from './accounts/routes';
import { forgetExpiredSessions } from './accounts/sessions';
import { forgetOldAttempts } from './accounts/throttle';
import { chatEvents } from './chat/events';
import { chatRoutes } from './chat/routes';
import { documentRoutes } from './documents/routes';
import { queueRoutes } from './entry/queueRoutes';
import { entryRoutes } from './entry/routes';
import { exportRoutes } from './export/routes';
import type { Routes } from './http/api';
import { invoiceRoutes } from './invoices/routes';
import type { Job } from './jobs';
import { closeExpiredSockets } from './live/expiry';
import type { SocketEvents } from './live/live';
import { readBounceMailbox } from './mail/mailbox';
import { sendDeliveries } from './mail/outbox';
import { mailRoutes } from './mail/routes';
import { mediaRoutes } from './media/routes';
import { dropStaleUploads } from './media/staleUploads';
import { receiptRoutes } from './receipts/routes';
import { reportRoutes } from './reports/routes';
import { scanRoutes } from './scans/routes';
import { shopRoutes } from './shops/routes';
import { removeDiscardedFiles } from './storage/discard';
import { wholesalerRoutes } from './wholesalers/routes';

export const ROUTES: Routes[] = [
  // Sign-up to entry
  accountRoutes,
  passwordRoutes,
  operatorRoutes,
  mediaRoutes,
  shopRoutes,
  receiptRoutes,
  queueRoutes,
  entryRoutes,
  wholesalerRoutes,
  invoiceRoutes,
  documentRoutes,
  mailRoutes,
  reportRoutes,
  exportRoutes,
  chatRoutes,
  scanRoutes,
];

export const JOBS: Job[] = [
  sendDeliveries,
  readBounceMailbox,
  // Clean-ups
  dropStaleUploads,
  removeDiscardedFiles,
  forgetExpiredSessions,
  forgetOldAttempts,
  closeExpiredSockets,
];

export const SOCKET_EVENTS: SocketEvents[] = [chatEvents];
