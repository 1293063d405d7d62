import type { KnownItem } from '@flower/domain/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function ItemSummary({ item }: { item: KnownItem }): ReactElement {
  const { t } = useTranslation('items');
  const others = item.spellings.filter((spelling) => spelling !== item.itemName).join(', ');
  return (
    <View className="flex-1">
      <Text bold>{item.itemName}</Text>
      <Text variant="caption" numberOfLines={2}>
        {[t('shops', { count: item.shopCount }), others].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
