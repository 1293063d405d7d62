import type { Feature } from '../../core/feature';
import { receiptRoutes } from './routes';

export const receipts: Feature = { routes: [receiptRoutes] };
