import type { Attention, Desk, DeskQuery } from '@flower/domain/desk';
import type { HometaxPlan, HometaxQuery } from '@flower/domain/documents';
import { type Invoice, type InvoiceScope } from '@flower/domain/invoices';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { ConfirmedOutcome, ConfirmedScope } from '@flower/domain/requests';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { api, download, upload } from '@/utils/api/client';
import { actOnSelection, type SelectionAction, type SelectionResult } from '@/utils/desk/selectionActions';
import { pickFile } from '@/utils/device/pickFile';
import { saveFile } from '@/store/files';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';

/** For a call that works through thousands of invoices. */
export const WHOLE_MONTH = { timeout: 120_000 };

// A screen stays mounted behind the entry form, where each save would have it count again. So these rest while covered.

export function useDesk(params: DeskQuery): UseQueryResult<Desk> {
  return useApiQuery('invoices', '/invoices/desk', { params, enabled: useIsFocused() });
}

export function useAttention(): UseQueryResult<Attention> {
  return useApiQuery('invoices', '/invoices/attention', { enabled: useIsFocused() });
}

/** Resolves to the number of invoices that were made or gained a receipt. */
export function useCreateInvoices(): ApiMutation<InvoiceScope, number> {
  return useApiMutation(
    async (scope: InvoiceScope) => (await api.post('/invoices', scope, WHOLE_MONTH)).filledCount,
    RECEIPT_TOPICS,
  );
}

export function useIssueConfirmed(): ApiMutation<ConfirmedScope, ConfirmedOutcome> {
  return useApiMutation((scope) => api.post('/invoices/issue-confirmed', scope, WHOLE_MONTH), RECEIPT_TOPICS);
}

export function useSelectionAction(action: SelectionAction): {
  run: ApiMutation<Invoice[], SelectionResult[]>;
  done: number;
} {
  const [done, setDone] = useState(0);
  return {
    run: useApiMutation((invoices: Invoice[]) => actOnSelection(invoices, action, setDone), RECEIPT_TOPICS),
    done,
  };
}

export function useEmailInvoice(id: string): ApiMutation<{ resend: boolean; revision?: number }> {
  return useApiMutation((body) => api.post(`/invoices/${id}/email`, body), ['invoices']);
}

/** `attach` asks for the issued PDF; `remove` goes back to the generated one. */
export function useInvoicePdf(id: string): ApiMutation<'attach' | 'remove'> {
  return useApiMutation(
    async (change) => {
      const path = `/invoices/${id}/pdf` as const;
      if (change === 'remove') return api.post(path);
      const file = await pickFile(['application/pdf']);
      if (file) await upload(path, file);
    },
    ['invoices'],
  );
}

export function useChangeInvoiceEmail(shopId: string | null): ApiMutation<{ invoiceEmail: string }> {
  return useApiMutation((patch) => api.patch(`/shops/${shopId}`, patch), ['shops', 'invoices']);
}

export function useHometaxPlan(params: HometaxQuery): UseQueryResult<HometaxPlan> {
  return useApiQuery('invoices', '/invoices/hometax', { params });
}

/** Taking a Hometax file fixes its rows, and counts as asking for them. */
export function useSaveDeskFile(url: string, name: string): ApiMutation {
  return useApiMutation(async () => saveFile(await download(url, name)), ['invoices']);
}
