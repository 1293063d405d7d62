import { operatorPatchSchema, operatorSchema, signUpSchema } from '@flower/domain/accounts';
import { idParamsSchema, pageQuerySchema, pageSchema } from '@flower/domain/api';
import type { Routes } from '../../core/http/api';
import { addOperator, listOperators, setOperatorDisabled } from './operators';

const config = { access: 'operator' } as const;
const response = { 200: operatorSchema };

export const operatorRoutes: Routes = (api, services) => {
  api.get(
    '/operators',
    {
      config,
      schema: {
        summary: 'The care team, oldest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(operatorSchema) },
      },
    },
    ({ query }) => listOperators(services.db, query),
  );

  api.post(
    '/operators',
    { config, schema: { summary: 'Add an operator', body: signUpSchema, response } },
    ({ caller, body }) => addOperator(services, caller, body),
  );

  api.patch(
    '/operators/:id',
    {
      config,
      schema: { summary: 'Disable or enable an operator', params: idParamsSchema, body: operatorPatchSchema, response },
    },
    ({ caller, params, body }) => setOperatorDisabled(services, caller, params.id, body.disabled),
  );
};
