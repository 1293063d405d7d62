// The self-issue invoices that an owner has yet to get from her wholesalers.
import { z } from 'zod';
import { monthOf, shiftMonth } from './dates';
import { invoiceDueDate, isPastDue } from './dueDate';
import { invoiceSchema } from './invoices';

export const checklistRowSchema = invoiceSchema.extend({
  marketName: z.string().nullable(),
  phone: z.string().nullable(),
  /** The due date, unless it is a correction or a cancellation, which have none. */
  deadline: z.string().nullable(),
  /** When she last pressed Call, or Send. What came of it is not known. */
  calledAt: z.string().nullable(),
  sharedAt: z.string().nullable(),
});
export type ChecklistRow = z.infer<typeof checklistRowSchema>;

export const reminderChoiceSchema = z.object({ remindsByEmail: z.boolean() });

export const checklistSchema = reminderChoiceSchema.extend({ items: z.array(checklistRowSchema) });
export type Checklist = z.infer<typeof checklistSchema>;

/** The latest to have come of the 1st, the 7th and the day when last month's invoices are due; none after that. */
export function collectReminderDay(today: string): string | undefined {
  const month = monthOf(today);
  const dueDate = invoiceDueDate(shiftMonth(month, -1));
  if (isPastDue(dueDate, today)) return undefined;
  return [`${month}-01`, `${month}-07`, dueDate].findLast((day) => day <= today);
}

/** The first number in a phone field such as `02) 535-1234~5, 010-1234-5678`, as a dialler takes it. */
export function numberToDial(phone: string | null): string | undefined {
  return phone?.match(/(?:\+82\W*)?(?:\d{1,4}[-.) ]*)?\d{3,4}[-. ]*\d{4}(?!\d)/)?.[0].replace(/[^\d+]/g, '');
}
