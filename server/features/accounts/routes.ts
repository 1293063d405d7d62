import { firstOperatorSchema, meSchema, signedInSchema, signInSchema, signUpSchema } from '@flower/domain/accounts';
import { addressOf } from '../../core/http/address';
import { DONE, doneSchema, type Routes } from '../../core/http/api';
import { endSession, startSession } from '../../core/sessions';
import { deleteAccount } from './deletion';
import { createFirstOperator } from './firstOperator';
import { createUser, readMe, signIn } from './users';

/** Has a browser drop the photos in its cache, which the app cannot reach. */
const CLEAR_CACHE = { 'clear-site-data': '"cache"' };

export const accountRoutes: Routes = (api, services) => {
  const { db, live } = services;

  api.post(
    '/auth/signup',
    {
      config: { access: 'anyone' },
      schema: { summary: "Create an owner's account", body: signUpSchema, response: { 200: signedInSchema } },
    },
    async ({ body }) => startSession(db, await createUser(db, body, 'owner')),
  );

  api.post(
    '/auth/login',
    {
      config: { access: 'anyone' },
      schema: { summary: 'Sign in', body: signInSchema, response: { 200: signedInSchema } },
    },
    ({ body, ip }) => signIn(db, body, addressOf({ ip })),
  );

  api.post(
    '/auth/first-operator',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Create the first operator with the code of the set-up link',
        body: firstOperatorSchema,
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => createFirstOperator(db, body),
  );

  api.post(
    '/auth/logout',
    { config: { access: 'signedIn' }, schema: { summary: 'Revoke this token', response: { 200: doneSchema } } },
    async ({ caller }, reply) => {
      await endSession(db, caller.tokenHash);
      live.closeSession(caller.tokenHash);
      reply.headers(CLEAR_CACHE);
      return DONE;
    },
  );

  api.delete(
    '/account',
    {
      config: { access: 'owner' },
      schema: { summary: 'Delete the account and all it holds, except closed invoices', response: { 200: doneSchema } },
    },
    async ({ caller }, reply) => {
      await deleteAccount(services, caller);
      reply.headers(CLEAR_CACHE);
      return DONE;
    },
  );

  api.get(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'The signed-in user and her shop', response: { 200: meSchema } },
    },
    ({ caller }) => readMe(db, caller.userId),
  );
};
