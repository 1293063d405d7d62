import { canMove } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useOwnInvoices } from '@/hooks/invoices/useOwnInvoices';
import { useHomeReport } from '@/hooks/reports/useReports';
import { groupInvoices, invoiceRows, type GroupView, type InvoiceRow } from '@/utils/invoices/invoiceGroups';
import { CollectLink } from './CollectLink';
import { FinishFormSheet } from './FinishFormSheet';
import { InvoiceOverview } from './InvoiceOverview';
import { InvoiceGroupHeader } from './InvoiceGroupHeader';
import { InvoicesToolbar } from './InvoicesToolbar';
import { PdfButtons } from './PdfButtons';

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const [period, setPeriod] = useState('');
  const [views, setViews] = useState<Record<string, GroupView>>({});
  const [finishingId, setFinishingId] = useState<string>();
  const list = useOwnInvoices(period);
  const report = useHomeReport().data;
  const rows = useMemo(() => invoiceRows(groupInvoices(list.data ?? []), views), [list.data, views]);
  const finishing = list.data?.find(({ id }) => id === finishingId);

  const setView = (wholesalerId: string, view: GroupView): void => setViews({ ...views, [wholesalerId]: view });

  function startFinishing({ id, wholesalerId }: Invoice): void {
    // The group would otherwise fold as soon as nothing in it is left to do.
    setView(wholesalerId, views[wholesalerId] ?? 'newest');
    setFinishingId(id);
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
        {canMove(invoice, 'receive') && (
          <PdfButtons key={invoice.id} invoice={invoice} onFinish={() => startFinishing(invoice)} />
        )}
      </InvoiceOverview>
    );
  }

  return (
    <Screen tab scroll={false} title={t('common:tabs.invoices')}>
      <InvoicesToolbar period={period} onPeriod={setPeriod} invoices={list.data ?? []} />
      <PagedList
        list={list}
        ListHeaderComponent={<CollectLink report={report} className="mx-4 mb-2" />}
        rows={rows}
        renderRow={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        empty={<EmptyState icon="document-text-outline" message={t(period ? 'emptyPeriod' : 'empty')} />}
      />
      {finishing && <FinishFormSheet invoice={finishing} onClose={() => setFinishingId(undefined)} />}
    </Screen>
  );
}
