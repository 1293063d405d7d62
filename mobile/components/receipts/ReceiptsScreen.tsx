import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useReceiptRows } from '@/hooks/receipts/useReceiptRows';
import type { TabFilter } from '@/utils/receipts/receiptRows';
import { QueueNotice } from './QueueNotice';
import { ReceiptFilters } from './ReceiptFilters';
import { ReceiptList } from './ReceiptList';

function FilteredReceipts(): ReactElement {
  const { t } = useTranslation(['receipts', 'common']);
  const [filter, setFilter] = useState<TabFilter>({});
  const { list, rows } = useReceiptRows(filter);
  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState icon="funnel-outline" message={t('noneMatch')}>
      <Button label={t('filter.clear')} variant="secondary" onPress={() => setFilter({})} />
    </EmptyState>
  ) : (
    <EmptyState icon="receipt-outline" message={t('none')}>
      <Button label={t('common:tabs.capture')} icon="camera" onPress={() => router.navigate('/capture')} />
    </EmptyState>
  );
  const header = (
    <View className="gap-2 px-4 pb-1">
      <QueueNotice />
    </View>
  );
  return (
    <>
      <ReceiptFilters filter={filter} onChange={setFilter} />
      <ReceiptList key={JSON.stringify(filter)} list={list} rows={rows} header={header} empty={empty} />
    </>
  );
}

export function ReceiptsScreen(): ReactElement {
  const { t } = useTranslation('receipts');
  // Each round of capture opens the list afresh, unfiltered and at its top.
  const { round } = useLocalSearchParams<{ round?: string }>();
  const [shownRound, setShownRound] = useState(round);
  if (round && round !== shownRound) setShownRound(round);
  return (
    <Screen tab title={t('title')} scroll={false}>
      <FilteredReceipts key={shownRound} />
    </Screen>
  );
}
