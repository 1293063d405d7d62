import { percentChange } from '@flower/domain/comparisons';
import { groupDigits } from '@flower/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICONS = { up: 'caret-up', down: 'caret-down', same: 'remove' } as const;

/** How a figure moved, in percent. Nothing shows when there was nothing before. Spending more is neither good nor bad. */
export function Change({ now, before, large }: { now: number; before: number; large?: boolean }): ReactElement | null {
  const { t } = useTranslation('reports');
  const percent = percentChange(now, before);
  if (percent === null) return null;
  const direction = now === before ? 'same' : now > before ? 'up' : 'down';
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name={ICONS[direction]} size={14} />
      <Text variant={large ? 'body' : 'caption'} bold tabular>
        {percent === 0 && direction !== 'same'
          ? t(`slightChange.${direction}`)
          : t(`change.${direction}`, { percent: groupDigits(Math.abs(percent)) })}
      </Text>
    </View>
  );
}
