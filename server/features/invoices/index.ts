import type { Feature } from '../../core/feature';
import { invoiceRoutes } from './routes';

export const invoices: Feature = { routes: [invoiceRoutes] };
