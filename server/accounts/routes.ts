import { firstOperatorSchema, meSchema, signedInSchema, signInSchema, signUpSchema } from '@flower/domain/accounts';
import { DONE, doneSchema, type Routes } from '../http/api';
import { createFirstOperator } from './firstOperator';
import { endSession, startSession } from './sessions';
import { createUser, readMe, signIn } from './users';

export const accountRoutes: Routes = (api, { db, live }) => {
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
    ({ body, ip }) => signIn(db, body, ip),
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
    async ({ caller }) => {
      await endSession(db, caller.tokenHash);
      live.closeSession(caller.tokenHash);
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
