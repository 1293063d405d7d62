import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { AllItems } from './AllItems';
import { DecisionList } from './DecisionList';
import { PairList } from './PairList';

const VIEWS = ['pairs', 'all', 'decisions'] as const;

export function ItemsScreen(): ReactElement {
  const { t } = useTranslation('items');
  const [view, setView] = useState<(typeof VIEWS)[number]>('pairs');
  return (
    <Screen title={t('title')} scroll={false}>
      <View className="gap-2 px-4 pb-2 pt-1">
        <Segmented
          label={t('title')}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <Text variant="caption">{t(`hints.${view}`)}</Text>
      </View>
      {view === 'pairs' && <PairList />}
      {view === 'all' && <AllItems />}
      {view === 'decisions' && <DecisionList />}
    </Screen>
  );
}
