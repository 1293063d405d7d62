import { idParamsSchema } from '@flower/domain/api';
import { taxTypeSchema } from '@flower/domain/money';
import {
  confirmedOutcomeSchema,
  confirmedScopeSchema,
  invoiceRequestSchema,
  requestDetailSchema,
  requestPreviewSchema,
  requestScopeSchema,
} from '@flower/domain/requests';
import { z } from 'zod';
import type { Routes } from '../../core/http/api';
import { sendDownload } from '../../core/http/files';
import { issueConfirmed } from './confirmed';
import { markHanded, markReminded, resendRequest, revokeLink } from './delivery';
import { listRequests, readRequestDetail, writeRequestFile } from './read';
import { previewRequests, sendRequests } from './send';
import { statementPdf } from './statement';

const config = { access: 'operator' } as const;
const someRequests = { response: { 200: z.object({ items: z.array(invoiceRequestSchema) }) } };

const MOVES = [
  ['resend', resendRequest, 'Send a request again, with a new link in place of a dead one'],
  ['revoke', revokeLink, "End a request's link"],
  ['handed', markHanded, 'Record that an operator has passed the message on herself'],
  ['reminded', markReminded, 'Record that an operator has passed the reminder on herself'],
] as const;

export const requestRoutes: Routes = (api, services) => {
  api.post(
    '/invoice-requests',
    {
      config,
      schema: {
        summary: 'Ask each partner for what it has not been asked yet; a repeat sends nothing',
        body: requestScopeSchema,
        ...someRequests,
      },
    },
    async ({ caller, body }) => ({ items: await sendRequests(services, caller, body) }),
  );

  api.get(
    '/invoice-requests',
    {
      config,
      schema: { summary: "A month's requests, oldest first", querystring: requestScopeSchema, ...someRequests },
    },
    async ({ query }) => ({ items: await listRequests(services, query) }),
  );

  api.get(
    '/invoice-requests/preview',
    {
      config,
      schema: {
        summary: 'What sending would ask for, of the invoices made so far',
        querystring: requestScopeSchema,
        response: { 200: requestPreviewSchema },
      },
    },
    ({ query }) => previewRequests(services, query),
  );

  api.get(
    '/invoice-requests/:id',
    {
      config,
      schema: {
        summary: 'A request with its rows, answers and files',
        params: idParamsSchema,
        response: { 200: requestDetailSchema },
      },
    },
    ({ params }) => readRequestDetail(services, params.id),
  );

  api.get(
    '/invoice-requests/:id/statement',
    { config, schema: { summary: "A request's statement by shop and date, as a PDF", params: idParamsSchema } },
    async ({ params }, reply) => sendDownload(reply, await statementPdf(services, params.id)),
  );

  api.get(
    '/invoice-requests/:id/files/:taxType/:part',
    {
      config,
      schema: {
        summary: "One of a request's Hometax files",
        params: idParamsSchema.extend({ taxType: taxTypeSchema, part: z.coerce.number() }),
      },
    },
    async ({ params }, reply) => sendDownload(reply, await writeRequestFile(services.db, params.id, params)),
  );

  for (const [name, move, summary] of MOVES) {
    api.post(
      `/invoice-requests/:id/${name}`,
      { config, schema: { summary, params: idParamsSchema, response: { 200: invoiceRequestSchema } } },
      ({ caller, params }) => move(services, caller, params.id),
    );
  }

  api.post(
    '/invoices/issue-confirmed',
    {
      config,
      schema: {
        summary: 'Issue and e-mail every invoice that the wholesaler or Hometax has confirmed',
        body: confirmedScopeSchema,
        response: { 200: confirmedOutcomeSchema },
      },
    },
    ({ caller, body }) => issueConfirmed(services, caller, body),
  );
};
