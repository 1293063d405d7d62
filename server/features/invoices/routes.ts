import { idParamsSchema, pageSchema } from '@flower/domain/api';
import { attentionSchema, deskQuerySchema, deskSchema } from '@flower/domain/desk';
import {
  closingSchema,
  invoiceDetailSchema,
  invoiceOutcomeSchema,
  invoiceQuerySchema,
  invoiceSchema,
  invoiceScopeSchema,
  issueSelectionSchema,
  receivingSchema,
  revisionInputSchema,
  settlementSchema,
  type InvoiceOutcome,
} from '@flower/domain/invoices';
import type { Refusal } from '@flower/domain/problems';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../core/http/api';
import { languageOf, refusalBody } from '../../core/http/errors';
import { cancelInvoice, closeInvoice, issueSelection } from '../../ledger/invoices/closingMoves';
import { createInvoices } from '../../ledger/invoices/create';
import { inInvoiceScope, listInvoices, readInvoiceDetail, selectManyInvoices } from '../../ledger/invoices/read';
import { reassignInvoice, recordApprovalNo, reviseInvoice } from '../../ledger/invoices/revise';
import { settleInvoice } from '../../ledger/invoices/settle';
import { unreceiveInvoice } from '../../ledger/invoices/unreceive';
import { keepCounts, type Counted } from './counts';
import { attentionOf, readDesk } from './desk';

export const oneInvoice = { params: idParamsSchema, response: { 200: invoiceSchema } };

/** Works something out once for each array of counts, and keeps it for as long as that lives. */
function oncePer<Value>(build: (counted: Counted[]) => Value): (counted: Counted[]) => Value {
  const built = new WeakMap<Counted[], Value>();
  return (counted) => built.get(counted) ?? built.set(counted, build(counted)).get(counted)!;
}

/** The reply for each invoice of a selection. */
export function outcomesOf(request: FastifyRequest, ids: string[], refusals: Map<string, Refusal>): InvoiceOutcome[] {
  return ids.map((id) => {
    const refusal = refusals.get(id);
    return { id, ok: !refusal, error: refusal && refusalBody(refusal, languageOf(request)) };
  });
}

const operator = { access: 'operator' } as const;
const verified = { access: 'verified' } as const;

export const invoiceRoutes: Routes = (api, services) => {
  const readCounts = keepCounts(services);
  // Open desks all ask at the same moment, and share one reply for as long as the counts stay the same.
  const deskReplies = oncePer(() => new Map<string, Promise<string>>());
  const attention = oncePer(attentionOf);

  api.post(
    '/invoices',
    {
      config: operator,
      schema: {
        summary: "Create a month's invoices, or one shop's or wholesaler's; safe to repeat",
        body: invoiceScopeSchema,
        response: {
          200: z.object({
            items: z.array(invoiceSchema),
            filledCount: z.number().describe('How many were made, or gained receipts'),
          }),
        },
      },
    },
    async ({ caller, body }) => ({
      filledCount: await createInvoices(services, caller, body),
      items: await selectManyInvoices(services, inInvoiceScope(body)),
    }),
  );

  api.get(
    '/invoices',
    {
      config: verified,
      schema: {
        summary: 'Invoices, newest month first',
        querystring: invoiceQuerySchema,
        response: { 200: pageSchema(invoiceSchema) },
      },
    },
    ({ caller, query }) => listInvoices(services.db, caller, query),
  );

  api.get(
    '/invoices/desk',
    {
      config: operator,
      schema: {
        summary: "How far a month's close has come, by wholesaler or by shop",
        querystring: deskQuerySchema,
        response: { 200: deskSchema },
      },
    },
    async ({ query }, reply) => {
      const counted = await readCounts(query.yearMonth);
      const written = deskReplies(counted);
      const key = JSON.stringify(query);
      if (!written.has(key)) {
        const writing = readDesk(services.db, counted, query).then((desk) => String(reply.serialize(desk)));
        written.set(key, writing);
        writing.catch(() => written.delete(key));
      }
      return (reply as FastifyReply).type('application/json; charset=utf-8').send(await written.get(key));
    },
  );

  api.get(
    '/invoices/attention',
    {
      config: operator,
      schema: { summary: 'Whatever calls for an operator, in any month', response: { 200: attentionSchema } },
    },
    () => readCounts().then(attention),
  );

  api.get(
    '/invoices/:id',
    {
      config: verified,
      schema: {
        summary: 'An invoice with its parties, receipts and history',
        params: idParamsSchema,
        response: { 200: invoiceDetailSchema },
      },
    },
    ({ caller, params }) => readInvoiceDetail(services.db, caller, params.id),
  );

  api.post(
    '/invoices/:id/issue',
    { config: operator, schema: { summary: 'Record that the partner issued it', body: closingSchema, ...oneInvoice } },
    ({ caller, params, body }) => closeInvoice(services, caller, params.id, 'issue', body),
  );

  api.post(
    '/invoices/issue',
    {
      config: operator,
      schema: {
        summary: 'Issue a selection, with a result for each',
        body: issueSelectionSchema,
        response: { 200: z.object({ results: z.array(invoiceOutcomeSchema) }) },
      },
    },
    async (request) => {
      const refusals = await issueSelection(services, request.caller, request.body.items);
      const ids = request.body.items.map(({ id }) => id);
      return { results: outcomesOf(request, ids, refusals) };
    },
  );

  api.post(
    '/invoices/:id/receive',
    {
      config: verified,
      schema: { summary: 'Mark a self-issue invoice received', body: receivingSchema, ...oneInvoice },
    },
    ({ caller, params, body }) => closeInvoice(services, caller, params.id, 'receive', body),
  );

  api.post(
    '/invoices/:id/unreceive',
    {
      config: verified,
      schema: {
        summary: 'Undo Received for that revision',
        body: z.object({ revision: z.int32().min(1) }),
        ...oneInvoice,
      },
    },
    ({ caller, params, body }) => unreceiveInvoice(services, caller, params.id, body.revision),
  );

  api.post(
    '/invoices/:id/cancel',
    {
      config: verified,
      schema: {
        summary: 'Record that the wholesaler has cancelled a void invoice, or never issued it',
        body: closingSchema.pick({ shownRevision: true }),
        ...oneInvoice,
      },
    },
    ({ caller, params, body }) => cancelInvoice(services, caller, params.id, body),
  );

  api.post(
    '/invoices/:id/settle',
    {
      config: operator,
      schema: { summary: 'Settle a differing amount in favour of the receipts', body: settlementSchema, ...oneInvoice },
    },
    ({ caller, params, body }) => settleInvoice(services, caller, params.id, body),
  );

  api.post(
    '/invoices/:id/self-issue',
    { config: operator, schema: { summary: 'Leave an open invoice to its owner', ...oneInvoice } },
    ({ caller, params }) => reassignInvoice(services, caller, params.id, 'selfIssue'),
  );

  api.post(
    '/invoices/:id/request',
    { config: operator, schema: { summary: "Take a partner's open self-issue invoice back", ...oneInvoice } },
    ({ caller, params }) => reassignInvoice(services, caller, params.id, 'request'),
  );

  api.put(
    '/invoices/:id/approval',
    {
      config: operator,
      schema: {
        summary: "Set a closed invoice's approval number",
        body: z.object({ approvalNo: closingSchema.shape.approvalNo.unwrap() }),
        ...oneInvoice,
      },
    },
    ({ caller, params, body }) => recordApprovalNo(services, caller, params.id, body.approvalNo),
  );

  api.post(
    '/invoices/:id/revise',
    {
      config: operator,
      schema: { summary: 'Open a closed invoice as its next revision', body: revisionInputSchema, ...oneInvoice },
    },
    ({ caller, params, body }) => reviseInvoice(services, caller, params.id, body),
  );
};
