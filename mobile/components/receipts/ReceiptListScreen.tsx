import { receiptQuerySchema } from '@flower/domain/receipts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useReceiptGroups } from '@/hooks/receipts/useReceiptGroups';
import { ListSummary } from './ListSummary';
import { ReceiptList } from './ReceiptList';

/** The receipts behind a figure. Its route takes a `title` and any filter of `GET /receipts`. */
export function ReceiptListScreen(): ReactElement {
  const { t } = useTranslation('receipts');
  const { title, ...params } = useLocalSearchParams<{ title?: string }>();
  const filter = receiptQuerySchema.safeParse(params);
  const { list, groups } = useReceiptGroups(filter.data, filter.success);
  return (
    <Screen title={title || t('title')} scroll={false}>
      {filter.success ? (
        <ReceiptList
          list={list}
          groups={groups}
          header={<ListSummary filter={filter.data} totals={groups.totals} />}
          empty={<EmptyState icon="receipt-outline" message={t('noneMatch')} />}
        />
      ) : (
        <EmptyState icon="alert-circle-outline" message={t('badFilter')} />
      )}
    </Screen>
  );
}
