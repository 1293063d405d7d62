import type { Feature } from '../../core/feature';
import { exportRoutes } from './routes';

export const exporting: Feature = { routes: [exportRoutes] };
