import type { InvoiceDetail } from '@flower/domain/invoices';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDay, formatWon } from '@/utils/format/format';
import { Tappable } from '@/components/ui/Tappable';

const FIRST_SHOWN = 10;

/** The invoice's own list of its receipts, which stays after a deleted shop's receipts have gone. */
export function InvoiceReceipts({ invoice: { receipts, orphaned } }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation(['invoices', 'invoiceState']);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? receipts : receipts.slice(0, FIRST_SHOWN);
  return (
    <Card icon="receipt-outline" title={t('invoiceState:receipts', { count: receipts.length })}>
      <View>
        {shown.map(({ id, purchaseDate, itemName, lineCount, totalAmount }) => (
          <Tappable
            key={id}
            role="button"
            disabled={orphaned}
            onPress={() => router.push(`/receipt/${id}`)}
            className="min-h-12 flex-row items-center gap-2 border-t border-ink/15 py-2 active:opacity-60"
          >
            <View className="flex-1">
              <Text>{lineCount > 1 ? t('andOthers', { itemName, count: lineCount - 1 }) : itemName}</Text>
              <Text variant="caption">{formatDay(purchaseDate)}</Text>
            </View>
            <Text tabular>{formatWon(totalAmount)}</Text>
            {!orphaned && <Icon name="chevron-forward" size={18} />}
          </Tappable>
        ))}
      </View>
      {shown.length < receipts.length && (
        <Button variant="quiet" label={t('allReceipts')} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}
