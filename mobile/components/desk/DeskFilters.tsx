import { DESK_COUNTS, type Desk, type DeskCount } from '@flower/domain/desk';
import { groupDigits } from '@flower/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { COUNT_LOOKS } from './countLooks';

interface Props {
  desk: Desk;
  value: DeskCount | undefined;
  onChange: (filter: DeskCount | undefined) => void;
}

/** The month's counts, each of which narrows the list. Those at zero are left out. */
export function DeskFilters({ desk, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('desk');
  const wide = useIsWide();
  const filters = [
    { kind: undefined, name: t('everything'), count: desk.invoiceCount },
    ...DESK_COUNTS.map((kind) => ({ kind, name: t(`count.${kind}`), count: desk.counts[kind] })).filter(
      ({ kind, count }) => count > 0 || kind === value,
    ),
  ];

  if (!wide) {
    const options = filters.map(({ kind, name, count }) => ({ value: kind, label: `${name} ${groupDigits(count)}` }));
    return <Select label={t('show')} hideLabel options={options} value={value} onChange={onChange} />;
  }
  return (
    <View role="radiogroup" aria-label={t('show')}>
      {filters.map(({ kind, name, count }) => {
        const chosen = kind === value;
        const look = kind && COUNT_LOOKS[kind];
        const tone = chosen ? 'onBrand' : look?.tone === 'bad' ? 'bad' : 'ink';
        return (
          <Pressable
            key={name}
            role="radio"
            aria-checked={chosen}
            aria-label={`${name} ${groupDigits(count)}`}
            onPress={() => onChange(kind)}
            className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 active:opacity-70 ${chosen ? 'bg-brand' : ''}`}
          >
            <Icon name={look?.icon ?? 'documents-outline'} size={20} tone={tone} />
            <Text tone={tone} bold={chosen} className="flex-1">
              {name}
            </Text>
            <Text tone={tone} bold tabular>
              {groupDigits(count)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
