import { mailStatusSchema } from '@flower/domain/mail';
import type { Routes } from '../../core/http/api';
import { checkMailAccount } from './accountCheck';
import { readBounceMailbox } from './mailbox';
import { readMailStatus, releaseLetters, retryLetters } from './queue';

const response = { 200: mailStatusSchema };

export const mailQueueRoutes: Routes = (api, services) => {
  api.get(
    '/mail/status',
    {
      config: { access: 'operator' },
      schema: { summary: 'Whether mail goes out and bounces are read, and if not, why', response },
    },
    () => readMailStatus(services),
  );

  api.post(
    '/mail/retry',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Try the mail server and the bounce mailbox now',
        description: 'The reply comes before the tries have ended.',
        response,
      },
    },
    async ({ caller }) => {
      await retryLetters(services, caller);
      for (const job of [checkMailAccount, readBounceMailbox]) void services.jobs.wake(job);
      return readMailStatus(services);
    },
  );

  api.post(
    '/mail/release',
    {
      config: { access: 'operator' },
      schema: { summary: 'Send the mail that has been held since a restore', response },
    },
    ({ caller }) => releaseLetters(services, caller).then(() => readMailStatus(services)),
  );
};
