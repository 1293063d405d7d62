import type { ItemDecision, ItemPair } from '@flower/domain/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDecideItems } from '@/hooks/items/useItems';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ItemSummary } from './ItemSummary';

export function PairCard({
  item,
  into,
  onDecided,
}: ItemPair & { onDecided: (made: ItemDecision) => void }): ReactElement {
  const { t } = useTranslation('items');
  const { mutateAsync } = useDecideItems();
  const names = { itemName: item.itemName, intoName: into.itemName };
  const decide = (same: boolean): Promise<void> =>
    mutateAsync({ ...names, same }).then(onDecided, (error: unknown) => showToast(errorMessage(error), 'bad'));
  return (
    <Card testID="item-pair">
      <View role="group" aria-label={t('question', names)} className="flex-row flex-wrap items-center gap-3">
        <View className="shrink grow-[20] basis-72 flex-row items-center gap-3">
          <ItemSummary item={item} />
          <Icon name="arrow-forward" />
          <ItemSummary item={into} />
        </View>
        <View className="grow flex-row gap-2">
          <Button variant="secondary" label={t('keepApart')} className="grow" onPress={() => decide(false)} />
          <Button icon="git-merge-outline" label={t('merge')} className="grow" onPress={() => decide(true)} />
        </View>
      </View>
    </Card>
  );
}
