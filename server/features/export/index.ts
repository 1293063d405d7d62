import type { Feature } from '../../core/feature';
import { sendWorkbooks } from './mailings';
import { exportRoutes } from './routes';

export const exporting: Feature = { routes: [exportRoutes], jobs: [sendWorkbooks] };
