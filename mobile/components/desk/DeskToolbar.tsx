import { DESK_GROUPINGS, type DeskGroup } from '@flower/domain/desk';
import { sum } from '@flower/domain/money';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { DeskSelection } from '@/hooks/desk/useDeskSelection';
import { useOneLineRows } from '@/hooks/ui/useOneLineRows';
import { shownInvoiceCount, type DeskView } from '@/utils/desk/deskView';
import { TickBox } from './TickBox';

interface Props {
  view: DeskView;
  groups: DeskGroup[];
  selection: DeskSelection;
  searchRef: Ref<TextInput>;
  onChange: (change: Partial<DeskView>) => void;
}

export function DeskToolbar({ view, groups, selection, searchRef, onChange }: Props): ReactElement {
  const { t } = useTranslation('desk');
  const wide = useOneLineRows();
  const count = sum(groups.map((group) => shownInvoiceCount(group, view)));
  return (
    <View className={wide ? 'flex-row-reverse items-center gap-3 pb-2' : 'gap-2'}>
      <View className={wide ? 'w-64' : ''}>
        <Segmented
          label={t('groupBy')}
          options={DESK_GROUPINGS.map((value) => ({ value, label: t(`by.${value}`) }))}
          value={view.by}
          onChange={(by) => onChange({ by, search: '' })}
        />
      </View>
      <TextField
        ref={searchRef}
        className={wide ? 'w-64 shrink' : ''}
        label={t(`find.${view.by}`)}
        placeholder={t(`find.${view.by}`)}
        hideLabel
        inputMode="search"
        value={view.search}
        onChangeText={(search) => onChange({ search })}
      />
      <View className="grow flex-row items-center">
        <TickBox
          label={t('selectAll')}
          ticked={selection.covers(groups)}
          disabled={count === 0}
          onPress={() => selection.toggleGroups(groups)}
        />
        <Text aria-live="polite">
          {selection.loading
            ? t('selecting')
            : [t('selectAll'), count > 0 && t('invoices', { count })].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
