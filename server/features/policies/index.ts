import type { Feature } from '../../core/feature';
import { policyRoutes } from './routes';

export const policies: Feature = { routes: [policyRoutes] };
