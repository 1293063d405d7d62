import { useMemo } from 'react';
import { useQueuedCaptures } from '@/hooks/capture/useCaptureQueue';
import { useIsOperator } from '@/hooks/account/useMe';
import { useReceipts } from '@/hooks/receipts/useReceipts';

const MOST = 12;

/** The wholesalers of an owner's latest receipts, latest first. An operator has none. */
export function useRecentWholesalerIds(): string[] {
  const queued = useQueuedCaptures();
  const operator = useIsOperator();
  const { items } = useReceipts({}, !operator);
  return useMemo(() => {
    const ids = operator ? [] : [...queued, ...items].flatMap(({ wholesalerId }) => wholesalerId ?? []);
    return [...new Set(ids)].slice(0, MOST);
  }, [operator, queued, items]);
}
