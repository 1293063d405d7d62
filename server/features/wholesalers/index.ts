import type { Feature } from '../../core/feature';
import { wholesalerRoutes } from './routes';

export const wholesalers: Feature = { routes: [wholesalerRoutes] };
