import type { Desk, DeskQuery } from '@flower/domain/desk';
import type { HometaxPlan, HometaxQuery } from '@flower/domain/documents';
import { type Invoice, type InvoiceScope } from '@flower/domain/invoices';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { api, download, upload } from '@/utils/api/client';
import { actOnSelection, type SelectionAction, type SelectionResult } from '@/utils/desk/selectionActions';
import { pickFile } from '@/utils/device/pickFile';
import { saveFile } from '@/store/files';
import { useApiMutation, type ApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';

const CREATE_TIMEOUT_MS = 120_000;

export function useDesk(params: DeskQuery): UseQueryResult<Desk> {
  return useApiQuery('invoices', '/invoices/desk', { params });
}

export function useCreateInvoices(): ApiMutation<InvoiceScope, number> {
  return useApiMutation(async (scope: InvoiceScope) => {
    const { items } = await api.post('/invoices', scope, { timeout: CREATE_TIMEOUT_MS });
    return items.length;
  }, RECEIPT_TOPICS);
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

export function useEmailInvoice(id: string): ApiMutation<{ resend: boolean }> {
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

export function useSaveHometaxFile({ url, name }: HometaxPlan['files'][number]): ApiMutation {
  return useApiMutation(async () => saveFile(await download(url, name)));
}
