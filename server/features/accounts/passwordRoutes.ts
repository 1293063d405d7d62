import { passwordChangeSchema, passwordResetSchema, resetRequestSchema, signedInSchema } from '@flower/domain/accounts';
import { addressOf } from '../../core/http/address';
import { DONE, doneSchema, type Routes } from '../../core/http/api';
import { languageOf } from '../../core/http/errors';
import { changePassword, resetPassword } from './passwords';
import { requestResetCode } from './resetCodes';

export const passwordRoutes: Routes = (api, services) => {
  api.post(
    '/account/password',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Change the password and sign out other devices',
        body: passwordChangeSchema,
        response: { 200: doneSchema },
      },
    },
    ({ caller, body }) => changePassword(services, caller, body).then(() => DONE),
  );

  api.post(
    '/auth/password-reset',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'E-mail a reset code; the reply is the same for an address with no account',
        body: resetRequestSchema,
        response: { 200: doneSchema },
      },
    },
    (request) => requestResetCode(services, request.body.email, languageOf(request)).then(() => DONE),
  );

  api.post(
    '/auth/password-reset/confirm',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Set a new password with the code, sign in, and sign out other devices',
        body: passwordResetSchema,
        response: { 200: signedInSchema },
      },
    },
    ({ body, ip }) => resetPassword(services, body, addressOf({ ip })),
  );
};
