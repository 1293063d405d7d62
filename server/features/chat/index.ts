import type { Feature } from '../../core/feature';
import { chatEvents } from './events';
import { chatRoutes } from './routes';

export const chat: Feature = { routes: [chatRoutes], socketEvents: [chatEvents] };
