import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InvoiceTags } from '@/components/invoices/InvoiceTags';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOneLineRows } from '@/hooks/ui/useOneLineRows';
import { formatWon } from '@/utils/format/format';
import { Tappable } from '@/components/ui/Tappable';
import { DeskStatusTag } from './DeskStatusTag';
import { TickBox } from './TickBox';

interface Props {
  invoice: Invoice;
  title: string;
  ticked: boolean;
  onTick: () => void;
  onOpen: () => void;
}

/** One line in a wide window, and a small card on a phone. */
export function DeskInvoiceRow({ invoice, title, ticked, onTick, onOpen }: Props): ReactElement {
  const { t } = useTranslation(['desk', 'invoiceState']);
  const wide = useOneLineRows();
  const form = t(`invoiceState:form.${invoice.taxType}`);
  const facts = (
    <Text variant="caption" className={wide ? 'w-48' : ''}>
      {form} · {t('invoiceState:receipts', { count: invoice.receiptCount })}
    </Text>
  );
  const tags = <InvoiceTags invoice={invoice} status={<DeskStatusTag invoice={invoice} />} />;
  const total = (
    <Text bold tabular className="text-right">
      {formatWon(invoice.totalAmount)}
    </Text>
  );
  return (
    <View
      className={`mb-1.5 flex-row items-center rounded-xl border bg-card ${ticked ? 'border-brand' : 'border-transparent'}`}
    >
      <TickBox label={t('select', { name: `${title} ${form}` })} ticked={ticked} onPress={onTick} />
      <Tappable
        role="button"
        onPress={() => onOpen()}
        className="min-h-12 flex-1 flex-row items-center gap-3 py-1.5 pr-2 active:opacity-60"
      >
        {wide ? (
          <>
            <Text className="flex-1">{title}</Text>
            {facts}
            <View className="flex-1">{tags}</View>
            <View className="min-w-28">{total}</View>
            <Icon name="ellipsis-vertical" size={18} />
          </>
        ) : (
          <View className="flex-1 gap-1 pb-1 pr-1">
            <View className="flex-row justify-between gap-2">
              <Text className="flex-1">{title}</Text>
              {total}
            </View>
            {facts}
            {tags}
          </View>
        )}
      </Tappable>
    </View>
  );
}
