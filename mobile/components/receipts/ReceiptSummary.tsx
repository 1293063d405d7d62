import { isCounted, isUnreadable, isWaiting, needsRescan } from '@flower/domain/receipts';
import { PRESET_REASONS, rejectReasonIn } from '@flower/domain/rejections';
import { isUndated } from '@flower/domain/undated';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsOperator } from '@/hooks/account/useMe';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { formatDate, formatWon } from '@/utils/format/format';
import { sellerOf, type ReceiptItem } from '@/utils/receipts/receiptRows';
import { ReceiptStatusTag } from './ReceiptStatusTag';
import { UploadState } from './UploadState';

function Explanation({ receipt }: { receipt: ReceiptItem }): ReactElement | null {
  const { t } = useTranslation('receipts');
  const language = useLanguage();
  const owner = !useIsOperator();
  if (receipt.status === 'uploading') return <UploadState capture={receipt.capture} />;
  if (isCounted(receipt)) return null;
  if (isWaiting(receipt)) return owner ? <Text variant="caption">{t('detail.processing')}</Text> : null;
  const reason = rejectReasonIn(receipt.rejectReason ?? '', language);
  if (!isUnreadable(receipt)) {
    return (
      <>
        <Text>{t('detail.duplicate')}</Text>
        {reason !== PRESET_REASONS.duplicate[language] && <Text>{reason}</Text>}
      </>
    );
  }
  return (
    <>
      <Text tone="bad">{t('detail.rejected', { reason })}</Text>
      {owner && needsRescan(receipt) && <Text>{t('detail.mailedIn')}</Text>}
    </>
  );
}

/** Whose receipt it is, from when, where it stands, and what she wrote on it. */
export function ReceiptSummary({ receipt }: { receipt: ReceiptItem }): ReactElement {
  const { t } = useTranslation('receipts');
  return (
    <Card
      icon="storefront-outline"
      title={sellerOf(receipt) ?? t('noWholesaler')}
      subtitle={receipt.status !== 'uploading' && isUndated(receipt) ? t('undated') : formatDate(receipt.purchaseDate)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ReceiptStatusTag receipt={receipt} />
        {receipt.status !== 'uploading' && isCounted(receipt) && (
          <Text variant="title" tabular>
            {formatWon(receipt.totalAmount)}
          </Text>
        )}
      </View>
      <Explanation receipt={receipt} />
      {receipt.unlistedWholesaler ? (
        <Text variant="caption">
          {receipt.wholesalerName ? t('detail.writtenAs', { name: receipt.unlistedWholesaler }) : t('detail.unlisted')}
        </Text>
      ) : null}
      {receipt.note ? (
        <View className="border-t border-ink/20 pt-3">
          <Text variant="caption" bold>
            {t('note.label')}
          </Text>
          <Text selectable>{receipt.note}</Text>
        </View>
      ) : null}
    </Card>
  );
}
