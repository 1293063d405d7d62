import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { invoiceRequests } from '../db/schema/requests';
import type { LinkHolder } from './actors';

/** A route with the access `link` lies under `linkPath(':token')`. */
export const linkPath = (token: string): string => `/r/${token}`;

export const isLinkLive = sql<boolean>`(${invoiceRequests.expiresAt} > now() and ${invoiceRequests.delivery} <> 'draft')`;

export async function findLinkHolder(db: Db, token: string): Promise<LinkHolder | undefined> {
  if (!/^[\w-]+$/.test(token)) return undefined;
  const [request] = await db
    .select({ id: invoiceRequests.id })
    .from(invoiceRequests)
    .where(and(eq(invoiceRequests.token, token), isLinkLive));
  return request && { role: 'link', recordId: request.id, path: linkPath(token) };
}
