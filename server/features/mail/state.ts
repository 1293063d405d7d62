import type { MailCause, MailFault } from '@flower/domain/mail';
import { SYSTEM } from '../../core/actors';
import { change } from '../../core/change';
import { defineEvent } from '../../core/events';
import type { Services } from '../../core/services';
import { NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { mailState } from '../../db/schema/mail';
import { tidyDetail, withoutAddresses } from './blame';
import { getTableColumns, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

export type MailState = Omit<typeof mailState.$inferSelect, 'only' | 'nextSendAt'> & { isPaused: boolean };

export const mailStateChanged = defineEvent(['mail']);

const UNTROUBLED: MailState = {
  sendingFault: null,
  failures: 0,
  retryAt: null,
  isPaused: false,
  mailboxFault: null,
  mailboxReadAt: null,
};

export async function readMailState(db: Db): Promise<MailState> {
  const isPaused = sql<boolean>`coalesce(${mailState.retryAt} > ${NOW}::timestamptz(3), false)`;
  const [state] = await db.select({ ...getTableColumns(mailState), isPaused }).from(mailState);
  return state ?? UNTROUBLED;
}

/** One server at a time decides from the state as it stands. Resolves to whether `decide` gave anything to change. */
export function changeMailState(
  services: Services,
  decide: (state: MailState) => PgUpdateSetSource<typeof mailState> | undefined,
): Promise<boolean> {
  return change(services, SYSTEM, [], async (tx) => {
    // Makes the row, or locks it.
    await tx
      .insert(mailState)
      .values({})
      .onConflictDoUpdate({ target: mailState.only, set: { only: true } });
    const fields = decide(await readMailState(tx));
    if (!fields) return false;
    await tx.update(mailState).set(fields);
    await tx.emit(mailStateChanged);
    return true;
  });
}

/** It names no recipient, since it is logged and may outlast her account. */
export function newFault(cause: MailCause, detail: string, earlier: MailFault | null = null): MailFault {
  return { cause, detail: withoutAddresses(tidyDetail(detail)), since: earlier?.since ?? new Date().toISOString() };
}
