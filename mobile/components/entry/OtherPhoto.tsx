import type { Receipt } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusTag } from '@/components/ui/StatusTag';
import { ZoomablePhoto } from '@/components/ui/ZoomablePhoto';
import { useReceipt } from '@/hooks/receipts/useReceipts';
import { useSheetViewer } from '@/hooks/receipts/useSheetViewer';
import { shownSheets } from '@/utils/receipts/sheets';
import { Pager } from './Pager';

/** The sheets of a probable duplicate. */
export function OtherPhoto({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('entry');
  const { sheets, index, open, turn } = useSheetViewer(shownSheets(receipt, useReceipt(receipt.id).data?.turns));
  const { url, turns } = sheets[index]!;
  return (
    <View className="flex-1 gap-1">
      <StatusTag tone="warning" icon="copy-outline" label={t('duplicate.other')} />
      <ZoomablePhoto
        url={url!}
        turns={turns}
        onTurn={(quarters) => turn(url!, quarters)}
        label={t('duplicate.other')}
        tabbable={false}
        className="flex-1"
        actions={<Pager of="sheets" index={index} count={sheets.length} onChange={open} />}
      />
    </View>
  );
}
