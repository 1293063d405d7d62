import { useDeferredValue, type ReactElement } from 'react';
import { CaptureWork } from '@/components/capture/CaptureWork';
import { useChatUpdates } from '@/hooks/chat/useChatUpdates';
import { useLiveSession } from '@/hooks/api/useLiveSession';
import { useStanding } from '@/hooks/account/useMe';
import { ReadAhead } from './ReadAhead';

function LiveSession(): null {
  useLiveSession();
  return null;
}

/** Runs what goes on behind every screen while someone is signed in. It starts afresh for each account. */
export function SignedInWork(): ReactElement {
  // The connection can wait for the first screen. The outbox and the capture queue must be open before she can act.
  const drawn = useDeferredValue(true, false);
  useChatUpdates();
  const standing = useStanding();
  return (
    <>
      {drawn && <LiveSession />}
      {standing === 'owner' && <CaptureWork />}
      {drawn && standing === 'owner' && <ReadAhead />}
    </>
  );
}
