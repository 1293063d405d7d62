import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FileTile } from '@/components/capture/FileTile';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { SheetViewer } from '@/hooks/receipts/useSheetViewer';
import { SheetThumbnail } from './SheetThumbnail';

/** Every sheet of a receipt in small, to choose the one that is shown. */
export function SheetStrip({ viewer: { sheets, index, open } }: { viewer: SheetViewer }): ReactElement {
  const { t } = useTranslation('receipts');
  return (
    <View role="radiogroup" aria-label={t('photo.sheetCount', { number: sheets.length })}>
      <ScrollView horizontal contentContainerClassName="gap-2">
        {sheets.map(({ url, turns }, at) => (
          <Tappable
            key={at}
            role="radio"
            aria-checked={at === index}
            aria-label={t('photo.sheet', { number: at + 1, total: sheets.length })}
            onPress={() => open(at)}
            className={`items-center overflow-hidden rounded-xl border-2 active:opacity-60 ${at === index ? 'border-brand bg-brand' : 'border-card bg-card'}`}
          >
            {url ? (
              <SheetThumbnail url={url} degrees={turns * 90} className="h-12 w-12" />
            ) : (
              <FileTile className="h-12 w-12" />
            )}
            <Text variant="caption" bold tabular tone={at === index ? 'onBrand' : 'ink'}>
              {at + 1}
            </Text>
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}
