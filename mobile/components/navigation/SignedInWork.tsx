import type { ReactElement } from 'react';
import { CaptureWork } from '@/components/capture/CaptureWork';
import { useChatUpdates } from '@/hooks/useChatUpdates';
import { useLiveSession } from '@/hooks/useLiveSession';
import { useStanding } from '@/hooks/useMe';

/** Runs what goes on behind every screen while someone is signed in. It starts afresh for each account. */
export function SignedInWork(): ReactElement | null {
  useLiveSession();
  useChatUpdates();
  return useStanding() === 'owner' ? <CaptureWork /> : null;
}
