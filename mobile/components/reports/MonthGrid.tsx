import { thisMonth } from '@flower/domain/dates';
import { FIRST_YEAR, monthsEnding } from '@flower/domain/periods';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatShortMonth, formatShortMonthOfYear } from '@/utils/format/format';
import { Button } from '../ui/Button';
import { Stepper } from './Stepper';

interface Props {
  /** The month whose year shows first. */
  near: string;
  chosen?: string;
  onChoose: (month: string) => void;
}

/** Any past month, a year at a time. */
export function MonthGrid({ near, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const [year, setYear] = useState(Number(near.slice(0, 4)));
  return (
    <View className="gap-1">
      <Stepper
        text={t('period.year', { year })}
        back={{ label: t('period.previousYear'), enabled: year > FIRST_YEAR }}
        forward={{ label: t('period.nextYear'), enabled: `${year}-12` < thisMonth() }}
        onStep={(direction) => setYear(year + direction)}
      />
      <View className="-mx-1 flex-row flex-wrap">
        {monthsEnding(`${year}-12`, 12).map((month) => (
          <View key={month} className="w-1/4 p-1">
            <Button
              label={formatShortMonth(month)}
              aria-label={formatShortMonthOfYear(month)}
              variant={month === chosen ? 'primary' : 'secondary'}
              disabled={month > thisMonth()}
              onPress={() => onChoose(month)}
              className="!px-0"
            />
          </View>
        ))}
      </View>
    </View>
  );
}
