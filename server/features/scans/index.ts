import type { Feature } from '../../core/feature';
import { scanRoutes } from './routes';

export const scans: Feature = { routes: [scanRoutes] };
