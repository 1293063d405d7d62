// The wholesaler's page. No GET changes anything, since messengers and mail scanners fetch links by themselves.
import { taxTypeSchema } from '@flower/domain/money';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { LinkHolder } from '../../core/actors';
import { DONE, doneSchema, type Api, type Routes } from '../../core/http/api';
import { MULTIPART, sendDownload } from '../../core/http/files';
import { linkPath } from '../../core/links';
import type { Services } from '../../core/services';
import { found } from '../../db/results';
import { invoiceAsks } from '../../db/schema/requests';
import { answerAll, answerRow } from '../../ledger/invoices/answers';
import { loadAskHeads, loadAsks, type Ask, type AskHead } from '../../ledger/invoices/asks';
import { recordListed } from '../../ledger/invoices/listed';
import { overviewPage } from '../../templates/requestPage/overview';
import { rowPage } from '../../templates/requestPage/row';
import { listPage, listRefusedPage, pdfsPage } from '../../templates/requestPage/uploads';
import { describeTaken } from '../documents/hometaxFiles';
import { compareLists, listedInvoices } from '../hometax/compare';
import { readHometaxUploads } from '../hometax/uploads';
import { uprightPhoto } from '../media/upright';
import { noteRequest } from './change';
import { markOpened } from './delivery';
import { checkPayment, listedFormSchema, paymentFormSchema, readRowAnswer, rowFormSchema } from './forms';
import { attachIssuedPdfs, chosenRow, rowNamedIn } from './issuedPdfs';
import { sendPage, servePlainPages } from './pageScope';
import { filesOf, readRequest, rowsOf, writeRequestFile } from './read';
import { sheetsOfRow } from './receiptPhotos';
import { statementPdf } from './statement';

const PAGE = linkPath(':token');
const ROW = `${PAGE}/rows/:row`;
const config = { access: 'link' } as const;

const count = z.coerce.number().pipe(z.int32().min(0));
const params = z.object({ token: z.string() });
const rowParams = params.extend({ row: count });

const readRows = (services: Services, { recordId }: LinkHolder): Promise<AskHead[]> =>
  rowsOf(services, recordId, loadAskHeads);

async function readRow(
  { db }: Services,
  request: Pick<FastifyRequest, 'linkHolder'> & { params: { row: number } },
): Promise<Ask> {
  const [row] = await loadAsks(
    db,
    and(eq(invoiceAsks.id, request.params.row), eq(invoiceAsks.requestId, request.linkHolder.recordId)),
  );
  return found(row);
}

const reading: Routes = (api, services) => {
  const { db } = services;

  api.get(
    PAGE,
    { config, schema: { summary: "The wholesaler's page for one request", params } },
    async ({ linkHolder }, reply) => {
      const request = await readRequest(services, linkHolder.recordId);
      const files = await filesOf(db, request.id);
      const view = { request, rows: await readRows(services, linkHolder), files: await describeTaken(db, files) };
      return sendPage(reply, overviewPage(linkHolder.path, view));
    },
  );

  api.get(
    ROW,
    { config, schema: { summary: "One shop's part of that page", params: rowParams } },
    async (request, reply) => {
      const row = await readRow(services, request);
      return sendPage(reply, rowPage(request.linkHolder.path, row, await sheetsOfRow(db, row)));
    },
  );

  api.get(
    `${ROW}/photos/:receiptId/:sheet`,
    {
      config,
      schema: {
        summary: "One sheet of a requested receipt's photo",
        params: rowParams.extend({ receiptId: z.string(), sheet: count }),
        querystring: z.object({ size: z.literal('thumb').optional() }),
      },
    },
    async (request, reply) => {
      const sheets = await sheetsOfRow(db, await readRow(services, request));
      const url = found(sheets.get(request.params.receiptId)?.[request.params.sheet]);
      const bytes = await uprightPhoto(services, url, request.query.size ? 'thumbnail' : 'photo');
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=600').send(bytes);
    },
  );

  api.get(
    `${PAGE}/statement`,
    { config, schema: { summary: "The request's statement", params } },
    async ({ linkHolder }, reply) => sendDownload(reply, await statementPdf(services, linkHolder.recordId)),
  );

  api.get(
    `${PAGE}/files/:taxType/:part`,
    {
      config,
      schema: {
        summary: "One of the request's Hometax files",
        params: params.extend({ taxType: taxTypeSchema, part: count }),
        querystring: paymentFormSchema,
      },
    },
    async ({ linkHolder, params, query }, reply) =>
      sendDownload(reply, await writeRequestFile(db, linkHolder.recordId, params, query.payment)),
  );
};

const answering: Routes = (api, services) => {
  api.post(
    `${PAGE}/opened`,
    { config, schema: { summary: 'A browser has shown the page', params, response: { 200: doneSchema } } },
    () => DONE,
  );

  api.post(
    `${PAGE}/issued`,
    {
      config,
      schema: {
        summary: 'The wholesaler has done all that it has not answered for singly',
        params,
        body: paymentFormSchema,
      },
    },
    async ({ linkHolder, body: { payment } }, reply) => {
      checkPayment(await readRows(services, linkHolder), payment);
      if (payment) await noteRequest(services, linkHolder, linkHolder.recordId, { payment });
      await answerAll(services, linkHolder, payment);
      return reply.redirect(linkHolder.path, 303);
    },
  );

  api.post(
    ROW,
    { config, schema: { summary: "The wholesaler's answer for one shop", params: rowParams, body: rowFormSchema } },
    async (request, reply) => {
      const { linkHolder, body } = request;
      const row = await readRow(services, request);
      const answer = readRowAnswer(body);
      if (!answer)
        return sendPage(reply.code(400), rowPage(linkHolder.path, row, await sheetsOfRow(services.db, row), body));
      if (answer.amount === undefined) checkPayment([row], answer.payment);
      await answerRow(services, linkHolder, row.id, answer);
      return reply.redirect(`${linkHolder.path}#row-${row.id}`, 303);
    },
  );
};

const uploading: Routes = (api, services) => {
  api.post(
    `${PAGE}/list`,
    {
      config,
      schema: { summary: "Compare Hometax's list with the request, changing no invoice", params, ...MULTIPART },
    },
    async (request, reply) => {
      const rows = await readRows(services, request.linkHolder);
      const scope = {
        supplierNo: found(rows[0]?.supplier.bizRegNo),
        invoiceIds: rows.map(({ invoiceId }) => invoiceId),
      };
      const comparison = await compareLists(services, await readHometaxUploads(request), scope);
      return sendPage(
        reply,
        listPage(request.linkHolder.path, rows, listedInvoices(comparison), comparison.onlyThere.length),
      );
    },
  );

  api.post(
    `${PAGE}/listed`,
    { config, schema: { summary: 'Record what that comparison found', params, body: listedFormSchema } },
    async ({ linkHolder, body }, reply) => {
      const rows = await readRows(services, linkHolder);
      const own = new Set(rows.map(({ invoiceId }) => invoiceId));
      const refusals = await recordListed(
        services,
        linkHolder,
        body.listed.filter(({ invoiceId }) => own.has(invoiceId)),
      );
      return refusals.size > 0
        ? sendPage(reply, listRefusedPage(linkHolder.path, rows, refusals))
        : reply.redirect(linkHolder.path, 303);
    },
  );

  api.post(
    `${PAGE}/pdfs`,
    { config, schema: { summary: 'Attach issued PDFs, each to the shop that it names', params, ...MULTIPART } },
    async (request, reply) => {
      const findRow = rowNamedIn(await readRows(services, request.linkHolder));
      return sendPage(reply, pdfsPage(request.linkHolder.path, await attachIssuedPdfs(services, request, findRow)));
    },
  );

  api.post(
    `${ROW}/pdf`,
    { config, schema: { summary: "Attach one shop's issued PDF", params: rowParams, ...MULTIPART } },
    async (request, reply) => {
      const findRow = chosenRow(await readRows(services, request.linkHolder), await readRow(services, request));
      return sendPage(reply, pdfsPage(request.linkHolder.path, await attachIssuedPdfs(services, request, findRow)));
    },
  );
};

export const pageRoutes: Routes = (api, services) => {
  api.register(async (scope: Api) => {
    await servePlainPages(scope);
    // Whatever she sends shows that the request has reached her.
    scope.addHook('preHandler', async ({ method, linkHolder }) => {
      if (method === 'POST') await markOpened(services, linkHolder);
    });
    for (const mount of [reading, answering, uploading]) mount(scope, services);
  });
};
