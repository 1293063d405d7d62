import type { Receipt, ReceiptLine } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatWon } from '@/utils/format/format';
import { PrintedLine } from './PrintedLine';

interface Props {
  receipt: Receipt;
  lines: ReceiptLine[] | undefined;
  offline: boolean;
}

/** What the care team read from the paper. */
export function ReceiptAmounts({ receipt, lines, offline }: Props): ReactElement {
  const { t } = useTranslation(['receipts', 'common']);
  const { evidence, source, taxType } = receipt;
  return (
    <Card
      icon="flower-outline"
      title={t('detail.items')}
      subtitle={receipt.vatIncluded ? t('detail.vatIncluded') : undefined}
    >
      {lines?.map((line) => <PrintedLine key={line.id} line={line} />) ?? (
        <Text variant="caption">{offline ? t('detail.itemsOffline') : t('common:loading')}</Text>
      )}
      <View className="gap-2 border-t border-ink/20 pt-3">
        <ValueRow label={t('detail.supply')} value={formatWon(receipt.supplyAmount)} />
        <ValueRow label={t('detail.vat')} value={formatWon(receipt.vatAmount)} />
        <ValueRow label={t('detail.total')} value={formatWon(receipt.totalAmount)} bold />
      </View>
      <View className="gap-2 border-t border-ink/20 pt-3">
        <ValueRow label={t('detail.taxType')} value={t(`detail.${taxType}`)} />
        {source === 'scan_proxy' && <ValueRow label={t('detail.source')} value={t('detail.scanProxy')} />}
        {evidence !== 'none' && (
          <>
            <ValueRow label={t('detail.paidBy')} value={t(`detail.${evidence}`)} />
            <Text variant="caption">{t('detail.noInvoiceNeeded')}</Text>
          </>
        )}
      </View>
    </Card>
  );
}
