import { isBizRegNo, normalizeBizRegNo } from '@flower/domain/bizRegNo';
import { RECEIPT_TOPICS, type Topic } from '@flower/domain/live';
import { similarlyNamed } from '@flower/domain/search';
import type { ImportResult } from '@flower/domain/wholesalerImport';
import {
  changedFields,
  type RunningMerge,
  type Wholesaler,
  type WholesalerInput,
  type WholesalerQuery,
} from '@flower/domain/wholesalers';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { api, upload } from '@/utils/api/client';
import type { LocalFile } from '@/utils/device/fileTypes';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList, type PagedResult } from '@/hooks/api/usePagedList';
import { useWholesalerDirectory, type ListedWholesaler } from './useWholesalerDirectory';

const TOPICS: Topic[] = ['wholesalers', ...RECEIPT_TOPICS];
const MAX_LOOKALIKES = 3;

export function useWholesalers(params: Pick<WholesalerQuery, 'q' | 'includeInactive'>): PagedResult<Wholesaler> {
  return usePagedList('wholesalers', '/wholesalers', { params, keepPrevious: true });
}

export function useWholesaler(id: string | undefined): UseQueryResult<Wholesaler> {
  return useApiQuery('wholesalers', `/wholesalers/${id}`, { enabled: id !== undefined });
}

/** Adds a wholesaler, or sends only what changed of `wholesaler`, which leaves another operator's edits alone. */
export function useSaveWholesaler(wholesaler: Wholesaler | undefined): ApiMutation<WholesalerInput, Wholesaler> {
  return useApiMutation(
    (input: WholesalerInput) =>
      wholesaler
        ? api.patch(`/wholesalers/${wholesaler.id}`, changedFields(wholesaler, input))
        : api.post('/wholesalers', input),
    wholesaler ? TOPICS : ['wholesalers'],
  );
}

export function useMergeWholesaler(id: string): ApiMutation<string, Wholesaler> {
  return useApiMutation((intoId: string) => api.post(`/wholesalers/${id}/merge`, { intoId }), TOPICS);
}

export function useRunningMerges(): RunningMerge[] {
  return useApiQuery('wholesalers', '/wholesalers/merges').data?.items ?? [];
}

interface ImportStep {
  file: LocalFile;
  /** Imports what that preview showed. Left out, the file is only previewed. */
  previewKey?: string;
}

export function useImportWholesalers(): ApiMutation<ImportStep, ImportResult> {
  return useApiMutation(
    ({ file, previewKey }: ImportStep) =>
      upload('/wholesalers/import', file, { params: { preview: !previewKey, previewKey } }),
    TOPICS,
  );
}

/** Listed wholesalers that the one being typed may already be: those with its number, then those with a name like it. */
export function useLookalikeWholesalers(name: string, typedNumber: string): ListedWholesaler[] {
  const number = normalizeBizRegNo(typedNumber);
  const { data: directory } = useWholesalerDirectory();
  const { items } = usePagedList('wholesalers', '/wholesalers', {
    params: { q: number, includeInactive: true },
    enabled: isBizRegNo(number),
  });
  // A query that is switched off still shows what the list's own search has cached under the same key.
  const numbered = items.filter(({ bizRegNo }) => bizRegNo === number);
  const typed = useDeferredValue(name);
  const named = useMemo(() => similarlyNamed(directory ?? [], typed), [directory, typed]);
  return [...new Map([...numbered, ...named].map((wholesaler) => [wholesaler.id, wholesaler])).values()].slice(
    0,
    MAX_LOOKALIKES,
  );
}
