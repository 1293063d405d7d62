import { rankByName, type Completion } from '@flower/domain/completion';
import type { EntryDraft } from '@flower/domain/entryDraft';
import { isCounted, type Receipt } from '@flower/domain/receipts';
import { useContext, useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { wholesalerLabel } from '@/components/wholesalers/wholesalerLabel';
import { WholesalerFormSheet } from '@/components/wholesalers/WholesalerFormSheet';
import { useKeys } from '@/hooks/ui/useKeys';
import { useWholesalerDirectory, type ListedWholesaler } from '@/hooks/wholesalers/useWholesalerDirectory';
import { CompletingInput } from './CompletingInput';
import { FieldFocusContext } from '@/utils/entry/fieldFocus';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

export function WholesalerInput({ receipt, className }: { receipt: Receipt; className?: string }): ReactElement {
  const { t } = useTranslation('entry');
  const focus = useContext(FieldFocusContext);
  const { control, setValue } = useFormContext<EntryDraft>();
  const { field, fieldState } = useController({ control, name: 'wholesalerId' });
  const { data: directory = [] } = useWholesalerDirectory();
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState<ListedWholesaler>();
  const [adding, setAdding] = useState(false);
  useKeys({
    [SHORTCUTS.wholesaler]: () => focus.moveTo('wholesalerId'),
    [SHORTCUTS.addWholesaler]: () => setAdding(true),
  });

  const chosen = picked?.id === field.value ? picked : directory.find(({ id }) => id === field.value);
  const text = chosen ? wholesalerLabel(chosen) : field.value ? (receipt.wholesalerName ?? '') : typed;
  const error = fieldState.error && t('chooseWholesaler');

  function complete(name: string): Completion<ListedWholesaler> {
    // An old receipt may be from a wholesaler that has closed since, so those come last but do come.
    const offers = rankByName(
      name,
      [...directory].sort((a, b) => Number(b.active) - Number(a.active)),
      (wholesaler) => wholesaler.name,
    );
    const namesakes = offers[0]?.name === offers[1]?.name;
    return { offers, confident: !namesakes };
  }

  function choose(wholesaler: ListedWholesaler): void {
    const taxTypeSettled =
      isCounted(receipt) || receipt.paperId || wholesaler.id === (picked?.id ?? receipt.wholesalerId);
    if (!taxTypeSettled) setValue('taxType', wholesaler.defaultTaxType);
    setPicked(wholesaler);
    field.onChange(wholesaler.id);
  }

  const toDate = (): void => focus.moveTo('purchaseDate');
  return (
    <Field label={t('wholesaler')} error={error} className={className}>
      <View className="z-10 flex-row">
        <View className="flex-1">
          <CompletingInput
            name="wholesalerId"
            label={t('wholesaler')}
            error={error}
            placeholder={t('wholesalerExample')}
            value={text}
            onChangeText={(name) => {
              setTyped(name);
              field.onChange('');
            }}
            complete={complete}
            describe={(wholesaler) =>
              wholesaler.active
                ? wholesalerLabel(wholesaler)
                : t('inactiveWholesaler', { name: wholesalerLabel(wholesaler) })
            }
            mustChoose
            onChoose={choose}
            onDone={(wholesaler) => {
              if (wholesaler || field.value) toDate();
              else if (typed.trim() && complete(typed).offers.length === 0) setAdding(true);
            }}
            keys={{ ArrowDown: toDate }}
          />
        </View>
        <IconButton
          icon="add-circle-outline"
          label={t('keys.addWholesaler')}
          tabIndex={-1}
          onPress={() => setAdding(true)}
        />
      </View>
      {adding && (
        <WholesalerFormSheet
          initialName={field.value ? '' : typed.trim()}
          onSaved={choose}
          onClose={() => setAdding(false)}
        />
      )}
    </Field>
  );
}
