import type { Feature } from '../../core/feature';
import { mergeLockedShops, merging } from '../../ledger/merge';
import { wholesalerRoutes } from './routes';

export const wholesalers: Feature = { routes: [wholesalerRoutes], jobs: [merging], reactions: [mergeLockedShops] };
