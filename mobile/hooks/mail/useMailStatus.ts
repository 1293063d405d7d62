import type { MailStatus } from '@flower/domain/mail';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { api } from '@/utils/api/client';

/** For operators: whether mail goes out, is held, and has its bounces read. */
export function useMailStatus(): UseQueryResult<MailStatus> {
  return useApiQuery('mail', '/mail/status');
}

export function useRetryMail(): ApiMutation {
  return useApiMutation(() => api.post('/mail/retry'), ['mail', 'invoices']);
}

export function useReleaseMail(): ApiMutation {
  return useApiMutation(() => api.post('/mail/release'), ['mail', 'invoices']);
}
