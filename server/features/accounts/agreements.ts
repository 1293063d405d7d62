import type { Me } from '@flower/domain/accounts';
import { desc, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { agreements } from '../../db/schema/accounts';

/** A repeat keeps the first time. */
export async function recordAgreement(db: Db, userId: string, version: string): Promise<void> {
  await db.insert(agreements).values({ userId, version }).onConflictDoNothing();
}

/** Her agreement to this version, or else her latest. */
export async function readAgreement(db: Db, userId: string, current: string): Promise<Me['agreement']> {
  const given = await db
    .select({ version: agreements.version, agreedAt: agreements.agreedAt })
    .from(agreements)
    .where(eq(agreements.userId, userId))
    .orderBy(desc(agreements.agreedAt));
  return given.find(({ version }) => version === current) ?? given[0] ?? null;
}
