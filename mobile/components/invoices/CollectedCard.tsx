import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { useInvoiceDetail } from '@/hooks/invoices/useInvoices';
import { formatMonth } from '@/utils/format/format';
import { InvoiceOverview } from './InvoiceOverview';
import { UndoButton } from './UndoButton';

/** An invoice that has just left the checklist, kept in sight in case that was a slip. */
export function CollectedCard({ id }: { id: string }): ReactElement {
  return (
    <QueryState query={useInvoiceDetail(id)} offlineTag={false}>
      {(invoice) => (
        <InvoiceOverview
          invoice={invoice}
          title={invoice.wholesalerName}
          subtitle={formatMonth(invoice.yearMonth)}
          onPress={() => router.push(`/invoice/${id}`)}
        >
          <UndoButton invoice={invoice} />
        </InvoiceOverview>
      )}
    </QueryState>
  );
}
