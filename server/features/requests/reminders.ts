import { seoulDate, seoulTime } from '@flower/domain/dates';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { SYSTEM } from '../../core/actors';
import { change } from '../../core/change';
import type { Job } from '../../core/jobs';
import type { Services } from '../../core/services';
import { enqueue } from '../../core/tasks';
import { NOW } from '../../db/columns';
import { invoiceRequests } from '../../db/schema/requests';
import { reminding } from '../../ledger/invoices/reminding';
import { resolveWholesaler } from '../../ledger/wholesalers/directory';
import { reminderLetter } from '../../templates/requestLetter';
import { defineLetter } from '../mail/letters';
import { noteRequest, type RequestFields } from './change';
import { readRequest, unansweredCount } from './read';

const EARLIEST_TIME = '08:00';

const wasEmailed = eq(invoiceRequests.delivery, 'sent');

/** When e-mail no longer reaches the wholesaler, the desk puts its reminder before an operator. */
function leaveToOperator(services: Services, id: string, fields: RequestFields): Promise<unknown> {
  return noteRequest(services, SYSTEM, id, fields, wasEmailed);
}

export const sendReminders = defineLetter({
  name: 'remind a wholesaler',
  payload: z.object({ requestId: z.string() }),
  compose: async (services, { requestId }) => {
    const request = await readRequest(services, requestId);
    const { email: to } = await resolveWholesaler(services.db, request.wholesalerId);
    if (!request.isLinkLive || request.unansweredCount === 0) return undefined;
    if (!to) return void (await leaveToOperator(services, requestId, { delivery: 'by_hand' }));
    return { to, ...reminderLetter(request) };
  },
  record: async (services, { requestId }, { outcome, detail, recipient, isLastTry }) => {
    if (outcome === 'accepted') await noteRequest(services, SYSTEM, requestId, { remindedAt: NOW }, wasEmailed);
    else if (outcome === 'refused' || isLastTry)
      await leaveToOperator(services, requestId, { delivery: 'undelivered', failure: detail, recipient });
  },
  returned: async (services, { requestId }, { detail }) =>
    !!(await leaveToOperator(services, requestId, { delivery: 'undelivered', failure: detail, remindedAt: null })),
});

/** Queues a reminder for each of last month's requests that was e-mailed before this day of reminding and is unanswered. */
export async function queueReminders(services: Services, now = Date.now()): Promise<void> {
  const today = reminding(seoulDate(now));
  if (!today || seoulTime(now) < EARLIEST_TIME) return;
  const { day, isDue } = today;
  const { id, remindedFor } = invoiceRequests;
  await change(services, SYSTEM, [], async (tx) => {
    const due = await tx
      .update(invoiceRequests)
      .set({ remindedFor: day })
      .where(and(sql`${remindedFor} is distinct from ${day}`, isDue, wasEmailed, gt(unansweredCount, 0)))
      .returning({ requestId: id });
    await enqueue(tx, sendReminders, due);
  });
}

export const remindSilentPartners: Job = {
  name: 'remind silent wholesalers',
  everyMs: 15 * 60_000,
  run: (services) => queueReminders(services),
};
