import { sheetsOf, type ReceiptDetail } from '@flower/domain/receipts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SheetThumbnail } from '@/components/receipts/SheetThumbnail';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { useParting } from '@/hooks/entry/useSheets';
import { useKeys } from '@/hooks/ui/useKeys';
import { RegroupSheet } from './RegroupSheet';

interface Props {
  receipt: ReceiptDetail;
  onParted: (kept: ReceiptDetail) => void;
  onClose: () => void;
}

/** Parts a receipt that is two papers. One photo that shows both goes with both. */
export function PartSheet({ receipt, onParted, onClose }: Props): ReactElement {
  const { t } = useTranslation('entry');
  const sheets = sheetsOf(receipt);
  const several = sheets.length > 1;
  const [photoUrls, setPhotoUrls] = useState(sheets.slice(-1));
  const [shared, setShared] = useState(!several);
  const parting = useParting(receipt.id);
  const toggle = (url: string): void =>
    setPhotoUrls(photoUrls.includes(url) ? photoUrls.filter((each) => each !== url) : [...photoUrls, url]);
  const sheetKeys = sheets.map((url, index) => [`Alt+${(index + 1) % 10}`, () => toggle(url)]);
  useKeys(Object.fromEntries(sheetKeys), ({ inSheet }) => inSheet && several);
  const part = (): void =>
    parting.mutate({ photoUrls, shared, version: receipt.version }, { onSuccess: (kept) => onParted(kept) });

  return (
    <RegroupSheet
      title={t('part.title')}
      keys={t(several ? 'part.keys' : 'part.oneKeys')}
      confirmLabel={t('keys.part')}
      write={parting}
      onConfirm={photoUrls.length > 0 ? part : undefined}
      onClose={onClose}
    >
      <Text>{t(several ? 'part.about' : 'part.oneAbout')}</Text>
      {several && (
        <>
          <View className="flex-row flex-wrap gap-3">
            {sheets.map((url, index) => (
              <View key={url}>
                <SheetThumbnail url={url} degrees={receipt.turns[url]} className="h-28 w-28 rounded-xl" />
                <Checkbox
                  label={t('part.sheet', { number: index + 1 })}
                  value={photoUrls.includes(url)}
                  onChange={() => toggle(url)}
                />
              </View>
            ))}
          </View>
          <Checkbox label={t('part.shared')} value={shared} onChange={setShared} />
        </>
      )}
    </RegroupSheet>
  );
}
