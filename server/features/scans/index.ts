import { on } from '../../core/events';
import type { Feature } from '../../core/feature';
import { shopClosed } from '../../ledger/events';
import { keepReturnAddresses } from './paperReturns';
import { scanRoutes } from './routes';

export const scans: Feature = { routes: [scanRoutes], reactions: [on(shopClosed, keepReturnAddresses)] };
