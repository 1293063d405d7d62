import { numberToDial, type ChecklistRow } from '@flower/domain/collecting';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormSending } from '@/hooks/invoices/useChecklist';
import { formatDateTime, formatMonth } from '@/utils/format/format';
import { CallButton } from './CallButton';
import { FinishFormButton } from './FinishFormButton';
import { FormNotices } from './FormNotices';
import { InvoiceOverview } from './InvoiceOverview';
import { ReadyMessage } from './ReadyMessage';

export function CollectCard({ row, onFinish }: { row: ChecklistRow; onFinish: () => void }): ReactElement {
  const { t } = useTranslation('collect');
  const sending = useFormSending(row);
  const number = numberToDial(row.phone);
  return (
    <InvoiceOverview
      invoice={row}
      title={row.wholesalerName}
      subtitle={[row.marketName, formatMonth(row.yearMonth)].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/invoice/${row.id}`)}
    >
      <FormNotices invoice={row} />
      {row.sharedAt && <Text variant="caption">{t('shared', { time: formatDateTime(row.sharedAt) })}</Text>}
      {row.calledAt && <Text variant="caption">{t('called', { time: formatDateTime(row.calledAt) })}</Text>}
      {!number && <Text variant="caption">{t('noPhone')}</Text>}
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" icon="share-outline" label={t('send')} onPress={sending.send} />
        {number && <CallButton invoiceId={row.id} number={number} />}
        <FinishFormButton invoice={row} onPress={onFinish} />
      </View>
      <ReadyMessage sending={sending} />
    </InvoiceOverview>
  );
}
