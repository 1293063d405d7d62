import { and, eq, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { SYSTEM } from '../../core/actors';
import type { Services } from '../../core/services';
import { invoiceRequests } from '../../db/schema/requests';
import { loadAskHeads } from '../../ledger/invoices/asks';
import { resolveWholesaler } from '../../ledger/wholesalers/directory';
import { reminderLetter, requestLetter } from '../../templates/requestLetter';
import { writeHometaxFile, type Download, type HometaxFile } from '../documents/hometaxFiles';
import { defineLetter } from '../mail/letters';
import { noteRequest, type RequestFields } from './change';
import { filesOf, readRequest, rowsOf } from './read';
import { statementPdf } from './statement';

/** For when the request is known to have gone to the wholesaler. */
export const REACHED = { askedAt: sql`coalesce(${invoiceRequests.askedAt}, now())` };

async function attachmentsOf(services: Services, requestId: string, files: HometaxFile[]): Promise<Download[]> {
  const written = [];
  for (const file of files) {
    written.push(await writeHometaxFile(services.db, file));
    await services.giveWay();
  }
  return [...written, await statementPdf(services, requestId)];
}

/** A wholesaler that has had the request gets only the link again: a second copy of a file might be uploaded too. */
export const sendRequestLetters = defineLetter({
  name: 'e-mail a request',
  payload: z.object({ requestId: z.string(), sending: z.number(), isFirst: z.boolean() }),
  compose: async (services, { requestId, sending, isFirst }) => {
    const request = await readRequest(services, requestId);
    if (request.sending !== sending || request.delivery !== 'sending') return undefined;
    const { email: to } = await resolveWholesaler(services.db, request.wholesalerId);
    const rows = await rowsOf(services, requestId, loadAskHeads);
    if (!to || rows.length === 0) return void (await noteRequest(services, SYSTEM, requestId, { delivery: 'by_hand' }));
    if (!isFirst) return { to, ...reminderLetter(request) };
    const files = (await filesOf(services.db, requestId)).filter(({ askIds }) =>
      rows.some(({ id }) => askIds.includes(id)),
    );
    const attachments = await attachmentsOf(services, requestId, files);
    return {
      to,
      ...requestLetter(request, rows, files[0]?.payment),
      attachments: attachments.map(({ name, type, body }) => ({ filename: name, contentType: type, content: body })),
    };
  },
  record: (services, { requestId, sending }, { outcome, detail, recipient, isLastTry }) => {
    const isOver = outcome === 'refused' || isLastTry;
    const fields: RequestFields =
      outcome === 'accepted'
        ? { ...REACHED, delivery: 'sent', failure: null }
        : { delivery: isOver ? 'undelivered' : 'sending', failure: detail };
    const isAwaited = and(eq(invoiceRequests.sending, sending), eq(invoiceRequests.delivery, 'sending'));
    return noteRequest(services, SYSTEM, requestId, { ...fields, recipient }, isAwaited);
  },
  returned: async (services, { requestId, sending, isFirst }, { detail }) => {
    const fields: RequestFields = {
      delivery: 'undelivered',
      failure: detail,
      askedAt: isFirst ? invoiceRequests.openedAt : undefined,
    };
    const { delivery } = invoiceRequests;
    const isNews = and(eq(invoiceRequests.sending, sending), ne(delivery, 'undelivered'), ne(delivery, 'handed'));
    return !!(await noteRequest(services, SYSTEM, requestId, fields, isNews));
  },
});
