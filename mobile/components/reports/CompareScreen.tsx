import { monthPeriod, monthSchema, shiftMonth, thisMonth } from '@flower/domain/dates';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMonthChange, useWholesalerReport } from '@/hooks/reports/useReports';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Comparison } from './Comparison';
import { MonthField } from './MonthField';
import type { Months } from './MonthPair';

/** Any two months: why they differ, and each wholesaler's part. */
export function CompareScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const opened = monthSchema.safeParse(useLocalSearchParams().month).data ?? thisMonth();
  const [months, setMonths] = useState<Months>({ first: opened, second: shiftMonth(opened, -1) });
  const first = useWholesalerReport(monthPeriod(months.first));
  const second = useWholesalerReport(monthPeriod(months.second));
  const change = useMonthChange({ month: months.first, against: months.second });
  const older = first.dataUpdatedAt <= second.dataUpdatedAt ? first : second;
  return (
    <Screen title={t('compare.title')}>
      <View className="flex-row flex-wrap gap-3">
        {(['first', 'second'] as const).map((side) => (
          <MonthField
            key={side}
            label={t(`compare.${side}`)}
            value={months[side]}
            onChange={(month) => setMonths({ ...months, [side]: month })}
          />
        ))}
      </View>
      {Object.values(months).includes(thisMonth()) && <Text variant="caption">{t('compare.running')}</Text>}
      <QueryState query={first} offlineTag={older === first}>
        {(firstReport) => (
          <QueryState query={second} offlineTag={older === second}>
            {(secondReport) => <Comparison months={months} first={firstReport} second={secondReport} change={change} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
