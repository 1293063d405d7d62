import type { ItemList } from '@flower/domain/prices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { searchItems } from '@/utils/reports/items';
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
  const { t } = useTranslation(['prices', 'reports']);
  const [typed, setTyped] = useState('');
  return (
    <View className="flex-1 gap-2 px-5">
      <TextField hideLabel label={t('search')} placeholder={t('search')} value={typed} onChangeText={setTyped} />
      <FlatList
        data={searchItems(items, typed)}
        keyExtractor={(item) => item.itemKey}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="search" message={t('noMatch')} />}
        renderItem={({ item }) => (
          <OptionRow
            icon={item.itemName === itemName ? 'radio-button-on' : 'radio-button-off'}
            label={item.itemName}
            hint={t('reports:purchases', { count: item.purchaseCount })}
            onPress={() => onItem(item.itemKey)}
          />
        )}
      />
    </View>
  );
}

export function ItemPicker({ items, itemName, onItem }: Props): ReactElement {
  const { t } = useTranslation(['prices', 'reports']);
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField hideLabel label={t('item')} text={itemName} icon="search" onPress={() => setOpen(true)} />
      <Sheet visible={open} scroll={false} title={t('item')} onClose={() => setOpen(false)}>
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
