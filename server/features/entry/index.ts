import type { Feature } from '../../core/feature';
import { claimReactions } from './claims';
import { queueRoutes } from './queueRoutes';
import { entryRoutes } from './routes';
import { sheetRoutes } from './sheetRoutes';

export const entry: Feature = { routes: [queueRoutes, entryRoutes, sheetRoutes], reactions: claimReactions };
