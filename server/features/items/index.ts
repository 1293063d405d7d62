import { on } from '../../core/events';
import type { Feature } from '../../core/feature';
import { receiptChanged, receiptDeleted } from '../../ledger/events';
import { followReceipt, forgetReceipt } from './follow';
import { itemRoutes } from './routes';

export const items: Feature = {
  routes: [itemRoutes],
  reactions: [on(receiptChanged, followReceipt), on(receiptDeleted, forgetReceipt)],
};
