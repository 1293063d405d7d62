import type { Role } from '@flower/domain/accounts';
import type { Shop } from '@flower/domain/shops';

/** A signed-in operator or owner. */
export interface Caller {
  role: Role;
  userId: string;
  email: string;
  shopId: string | null;
  shopStatus: Shop['status'] | null;
  tokenHash: string;
}

/** Someone with no account, who may touch only the record that her link was made for. */
export interface LinkHolder {
  role: 'link';
  recordId: string;
  /** The link's path on this server. It holds the secret, so it is never logged. */
  path: string;
}

/** The server by itself: a task, a job or a command. */
export const SYSTEM = { role: 'system' } as const;

export type Actor = Caller | LinkHolder | typeof SYSTEM;

export function isCaller(actor: Actor): actor is Caller {
  return actor.role === 'operator' || actor.role === 'owner';
}
