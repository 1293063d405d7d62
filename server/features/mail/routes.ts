import { idParamsSchema, idSchema } from '@flower/domain/api';
import { invoiceOutcomeSchema, invoiceSchema, MAX_SELECTION } from '@flower/domain/invoices';
import { deliverySchema, emailRequestSchema } from '@flower/domain/mail';
import { Refusal } from '@flower/domain/problems';
import { z } from 'zod';
import type { Routes } from '../../core/http/api';
import { readInvoice } from '../../ledger/invoices/read';
import { outcomesOf } from '../invoices/routes';
import { receiveBounce } from './bounces';
import { listDeliveries } from './deliveries';
import { requestEmails } from './requests';

/** Room for a returned message that carries the largest PDF. */
const MAX_BOUNCE_BYTES = 25 * 2 ** 20;

export const mailRoutes: Routes = (api, services) => {
  api.post(
    '/invoices/:id/email',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Queue an issued invoice for e-mail; a repeat sends nothing unless `resend` is set',
        params: idParamsSchema,
        body: emailRequestSchema.extend({ revision: z.int32().min(1).optional() }),
        response: { 202: invoiceSchema },
      },
    },
    async ({ caller, params, body }, reply) => {
      const refusal = (await requestEmails(services, caller, [params.id], body.resend, body.revision)).get(params.id);
      if (refusal) throw refusal;
      return reply.code(202).send(await readInvoice(services.db, caller, params.id));
    },
  );

  api.post(
    '/invoices/email',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Queue a selection for e-mail, with a result for each',
        body: emailRequestSchema.extend({ ids: z.array(idSchema).min(1, 'required').max(MAX_SELECTION) }),
        response: { 202: z.object({ results: z.array(invoiceOutcomeSchema) }) },
      },
    },
    async (request, reply) => {
      const refusals = await requestEmails(services, request.caller, request.body.ids, request.body.resend);
      return reply.code(202).send({ results: outcomesOf(request, request.body.ids, refusals) });
    },
  );

  api.get(
    '/invoices/:id/deliveries',
    {
      config: { access: 'verified' },
      schema: {
        summary: "An invoice's e-mails with each attempt, newest first",
        params: idParamsSchema,
        response: { 200: z.object({ items: z.array(deliverySchema) }) },
      },
    },
    async ({ caller, params }) => {
      await readInvoice(services.db, caller, params.id);
      const items = await listDeliveries(services.db, params.id);
      // A failure's text can name the team's own servers.
      if (caller.role !== 'operator') for (const attempt of items.flatMap((item) => item.attempts)) attempt.detail = '';
      return { items };
    },
  );

  // Its own scope, so that no other route takes this content type.
  api.register(async (scope: typeof api) => {
    scope.addContentTypeParser('message/rfc822', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    scope.post(
      '/mail/bounces',
      {
        config: { access: 'operator' },
        bodyLimit: MAX_BOUNCE_BYTES,
        schema: {
          summary: 'Hand in one returned message',
          description:
            'Send it raw, as `message/rfc822`. `bounced` is false if it is no bounce, not ours, or a repeat.',
          consumes: ['message/rfc822'],
          response: { 200: z.object({ bounced: z.boolean() }) },
        },
      },
      async ({ body }) => {
        if (!Buffer.isBuffer(body)) throw new Refusal('wrong_content_type');
        return { bounced: await receiveBounce(services, body) };
      },
    );
  });
};
