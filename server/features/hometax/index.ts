import type { Feature } from '../../core/feature';
import { hometaxListRoutes } from './routes';

export const hometax: Feature = { routes: [hometaxListRoutes] };
