import { monthOf, seoulDate, seoulTime, shiftMonth } from '@flower/domain/dates';
import { reminderDay } from '@flower/domain/requests';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { SYSTEM } from '../../core/actors';
import { change } from '../../core/change';
import type { Job } from '../../core/jobs';
import { isLinkLive } from '../../core/links';
import type { Services } from '../../core/services';
import { enqueue } from '../../core/tasks';
import { NOW } from '../../db/columns';
import { invoiceRequests } from '../../db/schema/requests';
import { resolveWholesaler } from '../../ledger/wholesalers/directory';
import { reminderLetter } from '../../templates/requestLetter';
import { defineLetter } from '../mail/letters';
import { noteRequest } from './change';
import { readRequest, unansweredCount } from './read';

const EARLIEST_TIME = '08:00';

export const sendReminders = defineLetter({
  name: 'remind a wholesaler',
  payload: z.object({ requestId: z.string() }),
  compose: async (services, { requestId }) => {
    const request = await readRequest(services, requestId);
    const { email: to } = await resolveWholesaler(services.db, request.wholesalerId);
    return to && request.isLinkLive && request.unansweredCount > 0 ? { to, ...reminderLetter(request) } : undefined;
  },
  record: async (services, { requestId }, { outcome }) =>
    outcome === 'accepted' && noteRequest(services, SYSTEM, requestId, { remindedAt: NOW }),
});

/** Queues a reminder for each of last month's requests that was e-mailed before this day of reminding and is unanswered. */
export async function queueReminders(services: Services, now = Date.now()): Promise<void> {
  const lastMonth = shiftMonth(monthOf(seoulDate(now)), -1);
  const day = reminderDay(lastMonth, seoulDate(now));
  if (!day || seoulTime(now) < EARLIEST_TIME) return;
  const { id, yearMonth, delivery, askedAt, remindedFor } = invoiceRequests;
  const isSilent = and(eq(yearMonth, lastMonth), eq(delivery, 'sent'), isLinkLive, gt(unansweredCount, 0));
  await change(services, SYSTEM, [], async (tx) => {
    const due = await tx
      .update(invoiceRequests)
      .set({ remindedFor: day })
      .where(and(sql`${remindedFor} is distinct from ${day}`, lt(askedAt, `${day}T00:00:00+09:00`), isSilent))
      .returning({ requestId: id });
    await enqueue(tx, sendReminders, due);
  });
}

export const remindSilentPartners: Job = {
  name: 'remind silent wholesalers',
  everyMs: 15 * 60_000,
  run: (services) => queueReminders(services),
};
