import { sum } from '@flower/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { DeskSelection } from '@/hooks/desk/useDeskSelection';
import { formatWon } from '@/utils/format/format';
import { subjectsOf, fullestAction, type SelectionAction } from '@/utils/desk/selectionActions';

interface Props {
  selection: DeskSelection;
  onRun: (action: SelectionAction) => void;
}

export function SelectionBar({ selection: { invoices, clear }, onRun }: Props): ReactElement | null {
  const { t } = useTranslation('desk');
  if (invoices.length === 0) return null;
  const main = fullestAction(invoices);
  const total = formatWon(sum(invoices.map(({ totalAmount }) => totalAmount)));
  return (
    <View className="my-2 flex-row flex-wrap items-center gap-x-2 rounded-2xl border border-brand bg-card p-2">
      <View className="max-w-full grow-[99] flex-row items-center">
        <IconButton icon="close" label={t('clearSelection')} onPress={clear} />
        <Text bold tabular aria-live="polite" className="shrink">
          {t('selected', { count: invoices.length })} · {total}
        </Text>
      </View>
      <View className="max-w-full grow flex-row gap-2">
        {main === 'issueAndEmail' && (
          <Button variant="secondary" label={t('selection.issue')} onPress={() => onRun('issue')} />
        )}
        {subjectsOf(invoices, main).length > 0 ? (
          <Button className="shrink grow" label={t(`selection.${main}`)} onPress={() => onRun(main)} />
        ) : (
          <Text variant="caption" className="px-2">
            {t('selection.nothing')}
          </Text>
        )}
      </View>
    </View>
  );
}
