import { operatorRoutes } from './accounts/operatorRoutes';
import { passwordRoutes } from './accounts/passwordRoutes';
import { accountRoutes } from './accounts/routes';
import { forgetExpiredSessions } from '../core/sessions';
import { forgetOldAttempts } from '../core/throttle';
import { chatEvents } from './chat/events';
import { chatRoutes } from './chat/routes';
import { documentRoutes } from './documents/routes';
import { queueRoutes } from './entry/queueRoutes';
import { entryRoutes } from './entry/routes';
import { exportRoutes } from './export/routes';
import type { Routes } from '../core/http/api';
import { invoiceRoutes } from './invoices/routes';
import type { Job } from '../core/jobs';
import { closeExpiredSockets } from '../core/live/expiry';
import type { SocketEvents } from '../core/live/live';
import { readBounceMailbox } from './mail/mailbox';
import { sendDeliveries } from './mail/outbox';
import { mailRoutes } from './mail/routes';
import { mediaRoutes } from './media/routes';
import { dropStaleUploads } from './media/staleUploads';
import { receiptRoutes } from './receipts/routes';
import { reportRoutes } from './reports/routes';
import { scanRoutes } from './scans/routes';
import { shopRoutes } from './shops/routes';
import { removeDiscardedFiles } from '../core/discard';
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
