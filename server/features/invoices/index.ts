import { on } from '../../core/events';
import type { Feature } from '../../core/feature';
import { shopClosed } from '../../ledger/events';
import { invoiceRoutes } from './routes';
import { keepUnsentCorrections } from './unsentCorrections';
import { unsentRoutes } from './unsentRoutes';

export const invoices: Feature = {
  routes: [invoiceRoutes, unsentRoutes],
  reactions: [on(shopClosed, keepUnsentCorrections)],
};
