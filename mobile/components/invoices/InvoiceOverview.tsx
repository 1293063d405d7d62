import { isOpen, isVoid } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatDay, formatMonth, formatWon } from '@/utils/format/format';
import { Tappable } from '@/components/ui/Tappable';
import { InvoiceTags } from './InvoiceTags';

interface Props {
  invoice: Invoice;
  /** The invoice's month, unless the list needs something else to tell its cards apart. */
  title?: string;
  subtitle?: string;
  /** Stands in place of its stage's tag. */
  status?: ReactNode;
  onPress: () => void;
  /** Buttons below the summary. */
  children?: ReactNode;
}

export function InvoiceOverview({ invoice, title, subtitle, status, onPress, children }: Props): ReactElement {
  const { t } = useTranslation('invoiceState');
  const facts: string[] = [t(`form.${invoice.taxType}`), t('receipts', { count: invoice.receiptCount })];
  if (isOpen(invoice) && invoice.revision === 1 && !isVoid(invoice))
    facts.push(t('due', { date: formatDay(invoice.dueDate) }));
  return (
    <Card>
      <Tappable role="button" onPress={onPress} className="gap-2 active:opacity-70">
        <View className="flex-row items-center gap-3">
          <IconTile icon="document-text-outline" />
          <View className="flex-1">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text bold className="shrink">
                {title ?? formatMonth(invoice.yearMonth)}
              </Text>
              <Text bold tabular>
                {formatWon(invoice.totalAmount)}
              </Text>
            </View>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
            <Text variant="caption">{facts.join(' · ')}</Text>
          </View>
        </View>
        <InvoiceTags invoice={invoice} status={status} />
      </Tappable>
      {children}
    </Card>
  );
}
