import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

// A question names the keys of its own answers.
const { keep: _keep, take: _take, year: _year, previous: _previous, next: _next, ...STANDING } = SHORTCUTS;
const LEGEND = { next: 'Enter', ...STANDING, zoom: 'Alt+ + −', pan: 'Alt+←↑↓→', sheet: 'PgUp PgDn' };

export const ShortcutLegend = memo(function ShortcutLegend() {
  const { t } = useTranslation('entry');
  return (
    <View role="list" aria-label={t('shortcuts')} className="flex-row flex-wrap gap-x-3 gap-y-1">
      {Object.entries(LEGEND).map(([action, keys]) => (
        <View key={action} role="listitem" className="flex-row items-center gap-1">
          <Text variant="tiny" bold className="rounded border border-ink/30 bg-card px-1">
            {keys}
          </Text>
          <Text variant="caption">{t(`keys.${action as keyof typeof LEGEND}`)}</Text>
        </View>
      ))}
    </View>
  );
});
