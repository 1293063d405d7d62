import type { Feature } from '../../core/feature';
import { sendRequestLetters } from './letter';
import { pageRoutes } from './pageRoutes';
import { remindSilentPartners, sendReminders } from './reminders';
import { requestRoutes } from './routes';

export const requests: Feature = {
  routes: [requestRoutes, pageRoutes],
  jobs: [sendRequestLetters, sendReminders, remindSilentPartners],
};
