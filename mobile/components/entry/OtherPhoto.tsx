import { sheetsOf, type Receipt } from '@flower/domain/receipts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusTag } from '@/components/ui/StatusTag';
import { ZoomablePhoto } from '@/components/ui/ZoomablePhoto';
import { Pager } from './Pager';

/** The sheets of a probable duplicate. */
export function OtherPhoto({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('entry');
  const sheets = sheetsOf(receipt);
  const [index, setIndex] = useState(0);
  return (
    <View className="flex-1 gap-1">
      <StatusTag tone="warning" icon="copy-outline" label={t('duplicate.other')} />
      <ZoomablePhoto
        url={sheets[index] ?? receipt.photoUrl}
        label={t('duplicate.other')}
        tabbable={false}
        className="flex-1"
        actions={<Pager of="sheets" index={index} count={sheets.length} onChange={setIndex} />}
      />
    </View>
  );
}
