import type { Checklist } from '@flower/domain/collecting';
import type { Invoice } from '@flower/domain/invoices';
import type { UseQueryResult } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { api } from '@/utils/api/client';
import { showFailure, usePdfDownload } from './useInvoiceFiles';

export function useChecklist(): UseQueryResult<Checklist> {
  return useApiQuery('invoices', '/invoices/to-collect');
}

export function useReminderChoice(): ApiMutation<boolean> {
  return useApiMutation<boolean>((remindsByEmail) => api.put('/invoice-reminders', { remindsByEmail }), ['invoices']);
}

export function useNoteCall(id: string): ApiMutation {
  return useApiMutation<void>(() => api.post(`/invoices/${id}/call`), ['invoices']);
}

export interface FormSending {
  /** Shows its own failure. */
  send: () => Promise<void>;
  /** Set once she has sent the form as it now is. */
  message: string | undefined;
  isCopied: boolean;
  copy: (message: string) => Promise<void>;
}

/** The share sheet takes a file and no words, so the message goes by the clipboard. */
export function useFormSending(invoice: Invoice): FormSending {
  const sharing = usePdfDownload('share');
  const taking = useApiMutation(() => api.post(`/invoices/${invoice.id}/share`), ['invoices']);
  const [isCopied, setIsCopied] = useState(false);
  const copy = (message: string): Promise<void> => setStringAsync(message).then(setIsCopied);

  async function send(): Promise<void> {
    await copy((await taking.mutateAsync()).message);
    await sharing.run(invoice);
  }

  const taken = taking.data;
  const isCurrent = taken?.totalAmount === invoice.totalAmount && taken.revision === invoice.revision;
  return { send: () => send().catch(showFailure), message: isCurrent ? taken.message : undefined, isCopied, copy };
}
