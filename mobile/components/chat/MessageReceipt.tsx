import type { ChatMessage } from '@flower/domain/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/utils/format/format';

/** Leads from a message to the receipt that it is about, if any. */
export function MessageReceipt({ message }: { message: ChatMessage }): ReactElement | null {
  const { t } = useTranslation('chat');
  const { receiptId, about, isReceiptGone } = message;
  if (!about || about.kind === 'notice') return null;
  const name = [formatDay(about.purchaseDate), about.wholesalerName].filter(Boolean).join(' ');
  if (isReceiptGone) return <Text variant="caption">{`${name} · ${t('receipt.gone')}`}</Text>;
  return (
    <Button
      variant="secondary"
      icon="receipt-outline"
      label={t('receipt.open', { name })}
      onPress={() => router.push(`/receipt/${receiptId}`)}
      className="max-w-full"
    />
  );
}
