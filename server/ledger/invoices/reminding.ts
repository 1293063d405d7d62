import { monthOf, seoulDate, shiftMonth } from '@flower/domain/dates';
import { reminderDay } from '@flower/domain/requests';
import { sql, type SQL } from 'drizzle-orm';
import { isLinkLive } from '../../core/links';
import { invoices } from '../../db/schema/invoices';
import { invoiceRequests } from '../../db/schema/requests';
import { itsAwaitedAsks } from './standing';

const { id, yearMonth, delivery, askedAt, remindedAt } = invoiceRequests;

/**
 * Last month's latest day of reminding, if there is one today. `isDue` picks the requests that went out before it, and
 * is for those of them that are still unanswered.
 */
export function reminding(today = seoulDate()): { day: string; since: string; isDue: SQL } | undefined {
  const lastMonth = shiftMonth(monthOf(today), -1);
  const day = reminderDay(lastMonth, today);
  if (!day) return undefined;
  const since = `${day}T00:00:00+09:00`;
  return { day, since, isDue: sql`(${yearMonth} = ${lastMonth} and ${askedAt} < ${since} and ${isLinkLive})` };
}

/** For an unanswered request: no e-mail can carry the reminder that is due, and no operator has passed it on. */
export function isRemindedByHand(): SQL<boolean> {
  const now = reminding();
  if (!now) return sql`false`;
  return sql`((${now.isDue} and ${delivery} not in ('sending', 'sent')
    and (${remindedAt} >= ${now.since}) is not true) is true)`;
}

/** For an invoice: it waits for the answer to such a request. */
export function awaitsReminder(): SQL<boolean> {
  return sql`(${invoices}.status = 'requested'
    and exists (select ${itsAwaitedAsks} and q.id in (select ${id} from ${invoiceRequests} where ${isRemindedByHand()})))`;
}
