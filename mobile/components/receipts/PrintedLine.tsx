import type { ReceiptLine } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatWon } from '@/utils/format/format';
import { describeItems } from '@/utils/receipts/describeItems';
import { formatUnit } from '@/utils/reports/items';

/** A line with the figures that are on the paper, so that she can check the one against the other. */
export function PrintedLine({ line }: { line: ReceiptLine }): ReactElement {
  const { t } = useTranslation('receipts');
  const { itemName, quantity, unit } = line;
  const price = line.printedUnitPrice ?? line.unitPrice;
  const facts = [
    quantity !== null &&
      (unit ? t('detail.quantityIn', { quantity, unit: formatUnit(unit) }) : t('detail.quantity', { quantity })),
    price !== null && t('detail.unitPrice', { price: formatWon(price) }),
  ].filter(Boolean);
  return (
    <View>
      <ValueRow label={describeItems(itemName)} value={formatWon(line.printedAmount ?? line.amount)} />
      {facts.length > 0 && <Text variant="caption">{facts.join(' · ')}</Text>}
    </View>
  );
}
