import { canMove, isOverdue, isVoid } from '@flower/domain/invoiceRules';
import type { InvoiceDetail } from '@flower/domain/invoices';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatDay, formatWon } from '@/utils/format/format';
import { standingOf } from '@/utils/invoices/standing';
import { FormNotices } from './FormNotices';

const STEPS = ['send', 'stamp', 'mark'] as const;

/** Where an invoice stands in plain words and, if it is the owner's to get, what to do by when. */
export function NextStep({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'next' });
  const { stage, lateCount, word } = invoice;
  const date = formatDay(invoice.dueDate);

  if (!canMove(invoice, 'receive')) {
    return (
      <>
        <Text>{t(`standing.${standingOf(invoice)}`, { amount: formatWon(word?.amount ?? invoice.totalAmount) })}</Text>
        {(stage === 'sending' || stage === 'undelivered' || stage === 'emailed') && <Text>{t(stage)}</Text>}
        {stage === 'undelivered' && (
          <Button variant="secondary" label={t('checkAddress')} onPress={() => router.push('/settings')} />
        )}
        <Notice tone="warning" message={lateCount > 0 ? t('late', { count: lateCount }) : null} />
      </>
    );
  }
  if (isVoid(invoice)) return <FormNotices invoice={invoice} />;
  if (invoice.totalAmount <= 0 && invoice.revision === 1) {
    return (
      <>
        <Text>{t('standing.held')}</Text>
        <FormNotices invoice={invoice} />
      </>
    );
  }
  const overdue = isOverdue(invoice);
  return (
    <>
      <Text bold>{invoice.revision > 1 ? t('correction') : overdue ? t('now') : t('by', { date })}</Text>
      <Notice tone="warning" message={overdue ? t('overdue', { date }) : null} />
      <FormNotices invoice={invoice} />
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
