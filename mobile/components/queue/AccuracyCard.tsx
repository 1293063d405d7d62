import { groupDigits } from '@flower/domain/money';
import { ACCURACY_DAYS, type FieldScore } from '@flower/domain/reading/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meter } from '@/components/charts/Meter';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/ui/usePalette';

/** How often operators saved each field just as the machine read it. */
export function AccuracyCard({ scores }: { scores: FieldScore[] }): ReactElement {
  const { t } = useTranslation('queue');
  const { brand } = usePalette();
  const anyEntered = scores.some(({ entered }) => entered > 0);
  return (
    <Card
      testID="accuracy"
      icon="scan"
      title={t('accuracy.title')}
      subtitle={t(anyEntered ? 'accuracy.about' : 'accuracy.none', { days: ACCURACY_DAYS })}
    >
      {anyEntered && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-3">
          {scores.map(({ field, entered, read, kept }) => (
            <View key={field} className="min-w-32 grow basis-[30%] gap-1">
              <View className="flex-row justify-between gap-2">
                <Text>{t(`accuracy.fields.${field}`)}</Text>
                <Text bold tabular>
                  {read > 0 ? `${Math.floor((100 * kept) / read)}%` : '–'}
                </Text>
              </View>
              <Meter value={kept} of={read} color={brand} />
              <Text variant="caption">
                {t('accuracy.counts', {
                  kept: groupDigits(kept),
                  read: groupDigits(read),
                  entered: groupDigits(entered),
                })}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
