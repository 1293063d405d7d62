import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { FilteredReceipts } from './FilteredReceipts';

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
