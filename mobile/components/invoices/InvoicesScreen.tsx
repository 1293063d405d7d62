import type { Invoice } from '@flower/domain/invoices';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useOwnInvoices } from '@/hooks/invoices/useOwnInvoices';
import { groupInvoices, invoiceRows, type GroupView, type InvoiceRow } from '@/utils/invoices/invoiceGroups';
import { CloseInvoiceSheet } from './CloseInvoiceSheet';
import { InvoiceOverview } from './InvoiceOverview';
import { InvoiceGroupHeader } from './InvoiceGroupHeader';
import { InvoicesToolbar } from './InvoicesToolbar';
import { PdfButtons } from './PdfButtons';

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const [period, setPeriod] = useState('');
  const [views, setViews] = useState<Record<string, GroupView>>({});
  const [receivingId, setReceivingId] = useState<string>();
  const list = useOwnInvoices(period);
  const rows = useMemo(() => invoiceRows(groupInvoices(list.data ?? []), views), [list.data, views]);
  const receiving = list.data?.find(({ id }) => id === receivingId);

  const setView = (wholesalerId: string, view: GroupView): void => setViews({ ...views, [wholesalerId]: view });

  function startReceiving({ id, wholesalerId }: Invoice): void {
    // The group would otherwise fold as soon as nothing in it is left to do.
    setView(wholesalerId, views[wholesalerId] ?? 'newest');
    setReceivingId(id);
  }

  function renderRow(row: InvoiceRow): ReactElement {
    if (row.kind === 'group') {
      const toggle = (): void => setView(row.group.wholesalerId, row.open ? 'folded' : 'newest');
      return <InvoiceGroupHeader group={row.group} open={row.open} onToggle={toggle} />;
    }
    if (row.kind === 'older') {
      const label = t('older', { count: row.count });
      return <Button variant="quiet" label={label} onPress={() => setView(row.wholesalerId, 'all')} />;
    }
    const { invoice } = row;
    return (
      <InvoiceOverview invoice={invoice} onPress={() => router.push(`/invoice/${invoice.id}`)}>
        {invoice.stage === 'self_issue' && (
          <PdfButtons key={invoice.id} invoice={invoice} onReceive={() => startReceiving(invoice)} />
        )}
      </InvoiceOverview>
    );
  }

  return (
    <Screen tab scroll={false} title={t('common:tabs.invoices')}>
      <InvoicesToolbar period={period} onPeriod={setPeriod} invoices={list.data ?? []} />
      <PagedList
        list={list}
        rows={rows}
        renderRow={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        empty={<EmptyState icon="document-text-outline" message={t(period ? 'emptyPeriod' : 'empty')} />}
      />
      {receiving && <CloseInvoiceSheet invoice={receiving} onClose={() => setReceivingId(undefined)} />}
    </Screen>
  );
}
