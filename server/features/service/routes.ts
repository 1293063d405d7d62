import { crashReportSchema } from '@flower/domain/crashes';
import { entryPaceSchema } from '@flower/domain/entryPace';
import { addressOf } from '../../core/http/address';
import { DONE, doneSchema, type Routes } from '../../core/http/api';
import { logCrash } from './crashes';
import { readEntryPace } from './pace';

export const serviceRoutes: Routes = (api, services) => {
  api.post(
    '/crash-reports',
    {
      config: { access: 'anyone' },
      schema: { summary: 'Log a crash of the app', body: crashReportSchema, response: { 200: doneSchema } },
    },
    ({ body, ip }) => logCrash(services, body, addressOf({ ip })).then(() => DONE),
  );

  api.get(
    '/queue/pace',
    {
      config: { access: 'operator' },
      schema: { summary: 'How long the latest entries took from photo to entry', response: { 200: entryPaceSchema } },
    },
    () => readEntryPace(services.db),
  );
};
