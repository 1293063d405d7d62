import type { Reading } from '@flower/domain/reading/reading';
import { sheetsOf, type Receipt } from '@flower/domain/receipts';
import type { UseQueryOptions } from '@tanstack/react-query';
import { api } from '@/utils/api/client';

/** Entry never waits longer than this for a reading. */
const PATIENCE_MS = 2000;

/** With `wholesalerId`, that wholesaler's sales name the items. A finished reading is never fetched again. */
export function readingQuery(receipt: Receipt | undefined, wholesalerId?: string): UseQueryOptions<Reading> {
  const params = { wholesalerId };
  return {
    queryKey: ['readings', receipt && [receipt.id, receipt.version, ...sheetsOf(receipt)], params],
    queryFn: () => api.get(`/receipts/${receipt?.id}/reading`, { params, timeout: PATIENCE_MS }),
    staleTime: ({ state }) => (state.data && state.data.status !== 'waiting' ? 'static' : 0),
    enabled: receipt !== undefined,
  };
}
