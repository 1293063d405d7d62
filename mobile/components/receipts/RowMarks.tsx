import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatWon } from '@/utils/format/format';
import { paperTotal, type ReceiptItem } from '@/utils/receipts/receiptRows';
import { shownSheets } from '@/utils/receipts/sheets';

function mark(icon: IconName, words: string): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} />
      <Text variant="caption" numberOfLines={2} className="shrink">
        {words}
      </Text>
    </View>
  );
}

/** What sets a row apart from a plain receipt, which has none of these. */
export function RowMarks({ receipt }: { receipt: ReceiptItem }): ReactElement {
  const { t } = useTranslation('receipts');
  const stored = receipt.status === 'uploading' ? undefined : receipt;
  const sheetCount = shownSheets(receipt).length;
  const total = stored && paperTotal(stored);
  const paper = total === undefined ? t('split.paper') : t('split.paperOf', { total: formatWon(total) });
  return (
    <>
      {stored?.otherHalf && mark('link-outline', t(`split.${stored.taxType}Of`, { paper }))}
      {sheetCount > 1 && mark('documents-outline', t('photo.sheetCount', { number: sheetCount }))}
      {receipt.note ? mark('create-outline', receipt.note) : null}
      {stored?.complaint ? mark('flag-outline', t('complaint.mark')) : null}
    </>
  );
}
