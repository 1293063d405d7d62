import { isCounted, isUnreadable } from '@flower/domain/receipts';
import { isUndated } from '@flower/domain/undated';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatDay, formatWon } from '@/utils/format/format';
import { describeItems } from '@/utils/receipts/describeItems';
import { photoOf, sellerOf, type ReceiptItem } from '@/utils/receipts/receiptRows';
import { ReceiptStatusTag } from './ReceiptStatusTag';
import { RejectionNote } from './RejectionNote';
import { RowMarks } from './RowMarks';
import { SheetThumbnail } from './SheetThumbnail';
import { UploadState } from './UploadState';

interface Props {
  receipt: ReceiptItem;
  /** A heading above it gives its date. */
  underDay?: boolean;
  /** Opens the receipt's detail unless given. */
  onPress?: () => void;
}

export const ReceiptRow = memo(function ReceiptRow({ receipt, underDay, onPress }: Props): ReactElement {
  const { t } = useTranslation('receipts');
  const queued = receipt.status === 'uploading';
  const photo = photoOf(receipt);
  const seller = sellerOf(receipt);
  const date = !queued && isUndated(receipt) ? t('undated') : !underDay && formatDay(receipt.purchaseDate);
  const bought = !queued && receipt.firstItem && describeItems(receipt.firstItem, receipt.lineCount);
  const caption = [date, bought].filter(Boolean).join(' · ');
  const tag = <ReceiptStatusTag receipt={receipt} />;
  return (
    <Card testID="receipt-row" onPress={onPress ?? (() => router.push(`/receipt/${receipt.id}`))}>
      <View className="flex-row items-center gap-3">
        {photo ? (
          <SheetThumbnail url={photo} degrees={queued ? 0 : receipt.turn} className="h-14 w-14 rounded-xl" />
        ) : (
          <IconTile icon="document-text-outline" size={56} />
        )}
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text bold={Boolean(seller)} numberOfLines={1} className="shrink">
              {seller ?? t('noWholesaler')}
            </Text>
            {!queued && isCounted(receipt) && (
              <Text bold tabular className="shrink-0">
                {formatWon(receipt.totalAmount)}
              </Text>
            )}
            {!caption && tag}
          </View>
          {caption ? (
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
              <Text variant="caption" numberOfLines={2} className="shrink">
                {caption}
              </Text>
              {tag}
            </View>
          ) : null}
          <RowMarks receipt={receipt} />
        </View>
      </View>
      {queued && <UploadState capture={receipt.capture} />}
      {!queued && isUnreadable(receipt) && <RejectionNote receipt={receipt} />}
    </Card>
  );
});
