import type { Feature } from '../../core/feature';
import { shopRoutes } from './routes';

export const shops: Feature = { routes: [shopRoutes] };
