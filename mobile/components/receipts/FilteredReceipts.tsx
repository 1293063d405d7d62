import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useReceiptRows } from '@/hooks/receipts/useReceiptRows';
import { useSearchPhrase } from '@/hooks/receipts/useSearchPhrase';
import { isFiltering, type TabFilter } from '@/utils/receipts/receiptRows';
import { ListSummary } from './ListSummary';
import { QueueNotice } from './QueueNotice';
import { ReceiptFilters } from './ReceiptFilters';
import { ReceiptList } from './ReceiptList';
import { ReceiptSearch } from './ReceiptSearch';

export function FilteredReceipts(): ReactElement {
  const { t } = useTranslation(['receipts', 'common']);
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<TabFilter>({});
  const q = useSearchPhrase(typed);
  const filter = { ...chosen, q };
  const { list, groups, partial } = useReceiptRows(filter);
  const anyRows = groups.added.length + groups.dated.length > 0;

  const empty = isFiltering(filter) ? (
    <EmptyState icon={q ? 'search' : 'funnel-outline'} message={q ? t('search.none', { phrase: q }) : t('noneMatch')}>
      {isFiltering(chosen) && <Button label={t('filter.clear')} variant="secondary" onPress={() => setChosen({})} />}
    </EmptyState>
  ) : (
    <EmptyState icon="receipt-outline" message={t('none')}>
      <Button label={t('common:tabs.capture')} icon="camera" onPress={() => router.navigate('/capture')} />
    </EmptyState>
  );
  const header = (
    <>
      <QueueNotice />
      {partial === 'offline' && <Notice tone="warning" message={t(q ? 'search.offline' : 'list.offline')} />}
      {partial === 'loading' && anyRows && <Notice message={t('list.looking')} />}
      {isFiltering(filter) && <ListSummary filter={filter} totals={groups.totals} />}
    </>
  );
  return (
    <>
      <ReceiptSearch typed={typed} onChange={setTyped} />
      <ReceiptFilters filter={chosen} onChange={setChosen} />
      <ReceiptList key={JSON.stringify(filter)} {...{ list, groups, header, empty }} />
    </>
  );
}
