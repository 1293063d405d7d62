import type { Me } from '@flower/domain/accounts';
import { useSession } from '@/store/session';

/** How far an account has come, which decides the screens it may open. */
export type Standing = 'stranger' | 'signingUp' | 'waiting' | 'owner' | 'operator';

export function standingOf(me: Me | null): Standing {
  if (!me) return 'stranger';
  if (me.user.role === 'operator') return 'operator';
  if (!me.shop) return 'signingUp';
  return me.shop.status === 'verified' ? 'owner' : 'waiting';
}

/** Null when signed out, which a guarded screen also sees for a moment as it closes. */
export function useMe(): Me | null {
  return useSession(({ me }) => me);
}

export function useStanding(): Standing {
  return useSession(({ me }) => standingOf(me));
}

export function useIsOperator(): boolean {
  return useStanding() === 'operator';
}
