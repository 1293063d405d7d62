import type { Feature } from '../../core/feature';
import { reportRoutes } from './routes';

export const reports: Feature = { routes: [reportRoutes] };
