import type { Feature } from '../../core/feature';
import { claimReactions } from './claims';
import { queueRoutes } from './queueRoutes';
import { entryRoutes } from './routes';

export const entry: Feature = { routes: [queueRoutes, entryRoutes], reactions: claimReactions };
