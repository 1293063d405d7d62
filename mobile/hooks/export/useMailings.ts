import type { Period } from '@flower/domain/dates';
import type { Mailing, Mailings } from '@flower/domain/exports';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { api } from '@/utils/api/client';

export function useMailings(): UseQueryResult<Mailings> {
  return useApiQuery('mail', '/reports/mailings');
}

/** One mailing, however often it is tried. */
export function useNewMailing(): ApiMutation<Period, Mailing> {
  const [id] = useState(() => uuid.v4());
  return useApiMutation((period: Period) => api.post('/reports/mailings', { id, ...period }), ['mail']);
}
