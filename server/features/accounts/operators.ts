import type { Credentials, Operator } from '@flower/domain/accounts';
import type { Page, PageQuery } from '@flower/domain/api';
import { Refusal } from '@flower/domain/problems';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../core/actors';
import { change } from '../../core/change';
import { defineEvent } from '../../core/events';
import { keyset, pageRows } from '../../core/http/paging';
import type { Services } from '../../core/services';
import { NOW } from '../../db/columns';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { sessions, users } from '../../db/schema/accounts';
import { createUser } from './users';

const operatorsChanged = defineEvent(['operators']);
const isOperator = eq(users.role, 'operator');
const oldestFirst = keyset('asc', { createdAt: users.createdAt, id: users.id });

function asOperator({ id, email, disabledAt, createdAt }: typeof users.$inferSelect): Operator {
  return { id, email, disabled: disabledAt !== null, createdAt };
}

export async function listOperators(db: Db, query: PageQuery): Promise<Page<Operator>> {
  const rows = await db
    .select()
    .from(users)
    .where(and(isOperator, oldestFirst.after(query.cursor)))
    .orderBy(...oldestFirst.orderBy)
    .limit(pageRows(query));
  return oldestFirst.page(rows.map(asOperator), query);
}

export async function addOperator(services: Services, caller: Caller, credentials: Credentials): Promise<Operator> {
  return change(services, caller, [], async (tx) => {
    await tx.emit(operatorsChanged);
    return asOperator(await createUser(tx, credentials, 'operator'));
  });
}

/** No one disables herself, and two cannot disable each other at once, so one enabled operator always remains. */
export async function setOperatorDisabled(
  services: Services,
  caller: Caller,
  id: string,
  disabled: boolean,
): Promise<Operator> {
  if (disabled && id === caller.userId) throw new Refusal('cannot_disable_self');
  return change(services, caller, [], async (tx) => {
    const team = await tx.select().from(users).where(isOperator).orderBy(users.id).for('no key update');
    if (team.find((member) => member.id === caller.userId)?.disabledAt) throw new Refusal('unauthorized');
    found(team.find((member) => member.id === id));
    if (disabled) await tx.delete(sessions).where(eq(sessions.userId, id));
    const [changed] = await tx
      .update(users)
      .set({ disabledAt: disabled ? NOW : null })
      .where(eq(users.id, id))
      .returning();
    if (disabled) tx.afterCommit(({ live }) => live.closeUser(id));
    await tx.emit(operatorsChanged);
    return asOperator(changed!);
  });
}
