import { earlierAmounts, isOverdue } from '@flower/domain/invoiceRules';
import type { InvoiceDetail } from '@flower/domain/invoices';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/utils/format/format';

const STEPS = ['send', 'stamp', 'mark'] as const;

/** Where an invoice stands in plain words and, if it is the owner's to get, what to do by when. */
export function NextStep({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'next' });
  const { stage, lateCount } = invoice;
  const date = formatDay(invoice.dueDate);

  if (stage !== 'self_issue') {
    return (
      <>
        <Text>{t(stage)}</Text>
        {stage === 'undelivered' && (
          <Button variant="secondary" label={t('checkAddress')} onPress={() => router.push('/settings')} />
        )}
        <Notice tone="warning" message={lateCount > 0 ? t('late', { count: lateCount }) : null} />
      </>
    );
  }
  const overdue = isOverdue(invoice);
  return (
    <>
      <Text bold>{invoice.revision > 1 ? t('correction') : overdue ? t('now') : t('by', { date })}</Text>
      <Notice tone="warning" message={overdue ? t('overdue', { date }) : null} />
      <Notice tone="warning" message={earlierAmounts(invoice).length > 0 ? t('changed') : null} />
      <View role="list" className="gap-1.5">
        {STEPS.map((step, index) => (
          <View key={step} role="listitem" className="flex-row gap-2">
            <Text bold tabular>
              {index + 1}.
            </Text>
            <Text className="flex-1">{t(`steps.${step}`)}</Text>
          </View>
        ))}
      </View>
      {!invoice.supplier.bizRegNo && <Text variant="caption">{t('noNumber')}</Text>}
    </>
  );
}
