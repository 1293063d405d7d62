import { shiftMonth, thisMonth } from '@flower/domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMonth } from '@/utils/format/format';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** `YYYY-MM` */
  value: string;
  onChange: (month: string) => void;
  max?: string;
}

export function MonthStepper({ value, onChange, max = thisMonth() }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between rounded-xl bg-card">
      <IconButton
        repeats
        icon="chevron-back"
        label={t('previousMonth')}
        onPress={() => onChange(shiftMonth(value, -1))}
      />
      <Text bold aria-live="polite" className="shrink px-2 text-center">
        {formatMonth(value)}
      </Text>
      <IconButton
        repeats
        icon="chevron-forward"
        label={t('nextMonth')}
        disabled={value >= max}
        onPress={() => onChange(shiftMonth(value, 1))}
      />
    </View>
  );
}
