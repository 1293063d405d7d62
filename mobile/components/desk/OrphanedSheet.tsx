import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceOverview } from '@/components/invoices/InvoiceOverview';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { useInvoiceList } from '@/hooks/invoices/useInvoices';
import { formatMonth } from '@/utils/format/format';

/** The tax records that outlived their shops, of every month. */
export function OrphanedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('desk');
  const list = useInvoiceList({ orphaned: true });
  return (
    <Sheet visible scroll={false} title={t('orphaned.title')} onClose={onClose}>
      <PagedList
        list={list}
        rows={list.items}
        keyExtractor={({ id }) => id}
        empty={<EmptyState icon="archive-outline" message={t('orphaned.none')} />}
        renderRow={(invoice) => (
          <InvoiceOverview
            invoice={invoice}
            title={`${invoice.shopName} · ${invoice.wholesalerName} · ${formatMonth(invoice.yearMonth)}`}
            onPress={() => router.push(`/invoice/${invoice.id}`)}
          />
        )}
      />
    </Sheet>
  );
}
