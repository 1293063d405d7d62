import type { Feature } from '../../core/feature';
import { followCalendar } from './calendar';
import { sendCollectLetters } from './reminders';
import { collectingRoutes } from './routes';

export const collecting: Feature = { routes: [collectingRoutes], jobs: [followCalendar, sendCollectLetters] };
