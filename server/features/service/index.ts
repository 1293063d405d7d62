import type { Feature } from '../../core/feature';
import { serviceRoutes } from './routes';

export const service: Feature = { routes: [serviceRoutes] };
