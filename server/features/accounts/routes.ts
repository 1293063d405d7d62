import {
  firstOperatorSchema,
  meSchema,
  ownerSignUpSchema,
  signedInSchema,
  signInSchema,
} from '@flower/domain/accounts';
import { addressOf } from '../../core/http/address';
import { DONE, doneSchema, type Routes } from '../../core/http/api';
import { endSession } from '../../core/sessions';
import { recordAgreement } from './agreements';
import { deleteAccount } from './deletion';
import { createFirstOperator } from './firstOperator';
import { readMe, signIn, signUp } from './users';

/** Has a browser drop the photos in its cache, which the app cannot reach. */
const CLEAR_CACHE = { 'clear-site-data': '"cache"' };

export const accountRoutes: Routes = (api, services) => {
  const { db, live } = services;

  api.post(
    '/auth/signup',
    {
      config: { access: 'anyone' },
      schema: { summary: "Create an owner's account", body: ownerSignUpSchema, response: { 200: signedInSchema } },
    },
    ({ body }) => signUp(services, body),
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

  api.post(
    '/account/agreement',
    {
      config: { access: 'owner' },
      schema: { summary: 'Agree to the present terms and privacy policy', response: { 200: meSchema } },
    },
    async ({ caller }) => {
      await recordAgreement(db, caller.userId, services.settings.POLICY_VERSION);
      return readMe(services, caller.userId);
    },
  );

  api.delete(
    '/account',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Delete the account and all it holds, except invoices closed or asked for',
        response: { 200: doneSchema },
      },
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
    ({ caller }) => readMe(services, caller.userId),
  );
};
