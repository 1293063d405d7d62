import type { Feature } from '../../core/feature';
import { closeExpiredSockets } from '../../core/live/expiry';
import { forgetExpiredSessions } from '../../core/sessions';
import { forgetOldAttempts } from '../../core/throttle';
import { eraseAccounts } from './erasure';
import { operatorRoutes } from './operatorRoutes';
import { passwordRoutes } from './passwordRoutes';
import { sendResetCodes } from './resetCodes';
import { accountRoutes } from './routes';

export const accounts: Feature = {
  routes: [accountRoutes, passwordRoutes, operatorRoutes],
  jobs: [sendResetCodes, eraseAccounts, forgetExpiredSessions, forgetOldAttempts, closeExpiredSockets],
};
