import { useLiveSession } from '@/hooks/useLiveSession';

/** Runs what goes on behind every screen while someone is signed in. It starts afresh for each account. */
export function SignedInWork(): null {
  useLiveSession();
  return null;
}
