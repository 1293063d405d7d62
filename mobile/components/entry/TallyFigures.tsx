import type { Tally } from '@flower/domain/entryDraft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatWon } from '@/utils/format/format';

export function TallyFigures({ tally }: { tally: Tally }): ReactElement {
  const { t } = useTranslation('entry');
  const figures = [tally.vatIncluded ? 'supplyAmount' : 'linesTotal', 'vatAmount', 'totalAmount'] as const;
  return (
    <View className="max-w-full flex-row flex-wrap justify-end gap-x-4">
      {figures.map((figure) => (
        <View key={figure} className="items-end">
          <Text variant="caption">{t(`totals.${figure}`)}</Text>
          <Text tabular bold={figure === 'totalAmount'}>
            {formatWon(tally[figure])}
          </Text>
        </View>
      ))}
    </View>
  );
}
