import type { MonthChange } from '@flower/domain/prices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMonth, formatWon } from '@/utils/format/format';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

const signed = (amount: number): string => (amount > 0 ? '+' : '') + formatWon(amount);

export function WhyChanged({ change }: { change: MonthChange }): ReactElement | null {
  const { t } = useTranslation('prices');
  const causes = change.causes.filter(({ amount, items }) => amount !== 0 || items.length > 0);
  if (causes.length === 0) return null;
  const [month, against] = [formatMonth(change.month), formatMonth(change.against)];
  return (
    <Card icon="git-compare-outline" title={t('why.title')} subtitle={t('why.against', { against })}>
      {causes.map(({ cause, amount, items }) => (
        <View key={cause} testID="cause" className="gap-0.5">
          <ValueRow bold label={t(`why.${cause}`, { month, against })} value={signed(amount)} />
          <Text variant="caption" tabular>
            {cause === 'other'
              ? t('why.otherHint')
              : items.map((item) => `${item.itemName}\u00a0${signed(item.amount)}`).join(', ')}
          </Text>
        </View>
      ))}
      <View className="border-t border-ink/30 pt-2">
        <ValueRow bold label={t('why.total')} value={signed(change.difference)} />
      </View>
    </Card>
  );
}
