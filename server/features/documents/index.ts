import type { Feature } from '../../core/feature';
import { documentRoutes } from './routes';

export const documents: Feature = { routes: [documentRoutes] };
