import { isUndated } from '@flower/domain/undated';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useReceipt } from '@/hooks/receipts/useReceipts';
import { hasCode } from '@/utils/api/errors';
import { formatDay } from '@/utils/format/format';

/** Names the receipt that her next messages will link to. */
export function SubjectBar({ receiptId, onClear }: { receiptId: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation('chat');
  const { data: receipt, error } = useReceipt(receiptId);
  const facts = [
    t('receipt.subject'),
    receipt && !isUndated(receipt) && formatDay(receipt.purchaseDate),
    receipt?.wholesalerName ?? receipt?.unlistedWholesaler,
  ];
  return (
    <View className="flex-row items-center gap-2 border-t border-ink/15 bg-card pl-4 pr-2">
      <Icon name="receipt-outline" />
      <Text variant="caption" className="flex-1 py-1">
        {hasCode(error, 'not_found') ? t('receipt.gone') : facts.filter(Boolean).join(' · ')}
      </Text>
      <IconButton icon="close" label={t('receipt.clear')} onPress={onClear} />
    </View>
  );
}
