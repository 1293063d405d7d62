import { collectReminderDay } from '@flower/domain/collecting';
import { monthOf, seoulDate, seoulTime, shiftMonth } from '@flower/domain/dates';
import type { Job } from '../../core/jobs';
import type { Services } from '../../core/services';
import { prepareForms } from './forms';
import { remindOwners } from './reminders';

const EARLIEST_REMINDER = '08:00';

/** Does what is due at `now`. The forms come first, so that a reminder names them all. */
export async function catchUp(services: Services, now: number, stopping?: AbortSignal): Promise<void> {
  const today = seoulDate(now);
  await prepareForms(services, shiftMonth(monthOf(today), -1), stopping);
  const day = collectReminderDay(today);
  if (day && seoulTime(now) >= EARLIEST_REMINDER) await remindOwners(services, day, stopping);
}

export const followCalendar: Job = {
  name: "prepare last month's forms",
  everyMs: 60_000,
  run: async (services, stopping) => {
    if (services.settings.MONTHLY_FORMS === 'on') await catchUp(services, Date.now(), stopping);
  },
};
