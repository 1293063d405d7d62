import type { ItemList } from '@flower/domain/reports';
import { searchIndex } from '@flower/domain/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { OptionRow } from '../ui/OptionRow';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface Props extends ItemList {
  itemName: string;
  onItem: (itemKey: string) => void;
}

function ItemSearch({ items, itemName, onItem }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const [typed, setTyped] = useState('');
  return (
    <View className="flex-1 gap-2 px-5">
      <TextField
        hideLabel
        label={t('prices.search')}
        placeholder={t('prices.search')}
        value={typed}
        onChangeText={setTyped}
      />
      <FlatList
        data={items.filter((item) => searchIndex(item.itemName, typed) >= 0)}
        keyExtractor={(item) => item.itemKey}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="search" message={t('prices.noMatch')} />}
        renderItem={({ item }) => (
          <OptionRow
            icon={item.itemName === itemName ? 'radio-button-on' : 'radio-button-off'}
            label={item.itemName}
            hint={t('purchases', { count: item.purchaseCount })}
            onPress={() => onItem(item.itemKey)}
          />
        )}
      />
    </View>
  );
}

export function ItemPicker({ items, itemName, onItem }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField label={t('prices.item')} text={itemName} icon="search" onPress={() => setOpen(true)} />
      <Sheet visible={open} scroll={false} title={t('prices.item')} onClose={() => setOpen(false)}>
        <ItemSearch
          items={items}
          itemName={itemName}
          onItem={(itemKey) => {
            setOpen(false);
            onItem(itemKey);
          }}
        />
      </Sheet>
    </>
  );
}
