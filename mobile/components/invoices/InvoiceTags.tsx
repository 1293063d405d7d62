import { earlierAmounts, isOverdue } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusTag } from '@/components/ui/StatusTag';
import { InvoiceStatusTag } from './InvoiceStatusTag';

/** An invoice's stage, or `status` in its place, then whatever about it needs attention. */
export function InvoiceTags({ invoice, status }: { invoice: Invoice; status?: ReactNode }): ReactElement {
  const { t } = useTranslation('invoiceState');
  const { revision, lateCount, waitingCount, underReviewCount } = invoice;
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {status ?? <InvoiceStatusTag invoice={invoice} />}
      {isOverdue(invoice) && <StatusTag tone="bad" label={t('overdue')} />}
      {earlierAmounts(invoice).length > 0 && <StatusTag tone="warning" label={t('changed')} />}
      {underReviewCount > 0 && <StatusTag tone="warning" label={t('underReview', { count: underReviewCount })} />}
      {lateCount > 0 && <StatusTag tone="warning" label={t('late', { count: lateCount })} />}
      {waitingCount > 0 && <StatusTag icon="add-circle-outline" label={t('waiting', { count: waitingCount })} />}
      {revision > 1 && <StatusTag icon="create-outline" label={t('revision', { count: revision - 1 })} />}
    </View>
  );
}
