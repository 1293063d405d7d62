import { rankByName, type Completion } from '@flower/domain/completion';
import type { EntryDraft } from '@flower/domain/entryDraft';
import { isCounted, type Receipt } from '@flower/domain/receipts';
import { useContext, useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { stallLabel } from '@/components/wholesalers/stallLabel';
import { WholesalerFormSheet } from '@/components/wholesalers/WholesalerFormSheet';
import { useKeys } from '@/hooks/ui/useKeys';
import { useStallDirectory, type Stall } from '@/hooks/wholesalers/useStallDirectory';
import { CompletingInput } from './CompletingInput';
import { FieldFocusContext } from './fieldFocus';
import { SHORTCUTS } from './shortcuts';

export function StallInput({ receipt, className }: { receipt: Receipt; className?: string }): ReactElement {
  const { t } = useTranslation('entry');
  const focus = useContext(FieldFocusContext);
  const { control, setValue } = useFormContext<EntryDraft>();
  const { field, fieldState } = useController({ control, name: 'wholesalerId' });
  const { data: directory = [] } = useStallDirectory();
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState<Stall>();
  const [adding, setAdding] = useState(false);
  useKeys({ [SHORTCUTS.wholesaler]: () => focus.moveTo('wholesalerId'), [SHORTCUTS.addStall]: () => setAdding(true) });

  const chosen = picked?.id === field.value ? picked : directory.find(({ id }) => id === field.value);
  const text = chosen ? stallLabel(chosen) : field.value ? (receipt.wholesalerName ?? '') : typed;
  const error = fieldState.error && t('chooseStall');

  function complete(name: string): Completion<Stall> {
    // An old receipt may be from a stall that has closed since, so those come last but do come.
    const offers = rankByName(
      name,
      [...directory].sort((a, b) => Number(b.active) - Number(a.active)),
      (stall) => stall.name,
    );
    const namesakes = offers[0]?.name === offers[1]?.name;
    return { offers, confident: !namesakes };
  }

  function choose(stall: Stall): void {
    const taxTypeSettled = isCounted(receipt) || receipt.paperId || stall.id === (picked?.id ?? receipt.wholesalerId);
    if (!taxTypeSettled) setValue('taxType', stall.defaultTaxType);
    setPicked(stall);
    field.onChange(stall.id);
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
            placeholder={t('stallExample')}
            value={text}
            onChangeText={(name) => {
              setTyped(name);
              field.onChange('');
            }}
            complete={complete}
            describe={(stall) => (stall.active ? stallLabel(stall) : t('inactiveStall', { name: stallLabel(stall) }))}
            mustChoose
            onChoose={choose}
            onDone={(stall) => {
              if (stall || field.value) toDate();
              else if (typed.trim() && complete(typed).offers.length === 0) setAdding(true);
            }}
            keys={{ ArrowDown: toDate }}
          />
        </View>
        <IconButton
          icon="add-circle-outline"
          label={t('keys.addStall')}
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
