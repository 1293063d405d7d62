import type { Feature } from '../../core/feature';
import { receiptNotices } from './remarks';
import { receiptRoutes } from './routes';

export const receipts: Feature = { routes: [receiptRoutes], reactions: receiptNotices };
