import { completeWholesaler, type Completion } from '@flower/domain/completion';
import type { EntryDraft } from '@flower/domain/entryDraft';
import type { Receipt } from '@flower/domain/receipts';
import { isNamed } from '@flower/domain/search';
import { isTaxOpen } from '@flower/domain/suggestions';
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

/** The last offer, for a name that is not in the directory. */
const ADD = 'add';
type Offer = ListedWholesaler | typeof ADD;

interface Props {
  receipt: Receipt;
  adding: boolean;
  setAdding: (adding: boolean) => void;
  className?: string;
}

export function WholesalerInput({ receipt, adding, setAdding, className }: Props): ReactElement {
  const { t } = useTranslation('entry');
  const focus = useContext(FieldFocusContext);
  const { control, getValues, setValue } = useFormContext<EntryDraft>();
  const { field, fieldState } = useController({ control, name: 'wholesalerId' });
  const { data: directory = [] } = useWholesalerDirectory();
  const [typed, setTyped] = useState(receipt.unlistedWholesaler ?? '');
  const [picked, setPicked] = useState<ListedWholesaler>();
  useKeys({
    [SHORTCUTS.wholesaler]: () => focus.moveTo('wholesalerId'),
    [SHORTCUTS.addWholesaler]: () => setAdding(true),
  });

  const chosen = picked?.id === field.value ? picked : directory.find(({ id }) => id === field.value);
  const text = chosen ? wholesalerLabel(chosen) : field.value ? (receipt.wholesalerName ?? '') : typed;
  const error = fieldState.error && t('chooseWholesaler');

  function complete(name: string): Completion<Offer> {
    const { offers, confident } = completeWholesaler(name, directory);
    const mayBeNew = !confident && offers[0] && !isNamed(offers[0], name);
    return { offers: mayBeNew ? [...offers, ADD] : offers, confident };
  }

  function describe(offer: Offer): string {
    if (offer === ADD) return t('newWholesaler', { name: typed.trim() });
    return offer.active ? wholesalerLabel(offer) : t('inactiveWholesaler', { name: wholesalerLabel(offer) });
  }

  function choose(wholesaler: ListedWholesaler): void {
    if (isTaxOpen(getValues())) setValue('taxType', wholesaler.defaultTaxType);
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
            describe={describe}
            mustChoose
            openOnFocus={!field.value}
            onChoose={(offer) => (offer === ADD ? setAdding(true) : choose(offer))}
            onDone={() => {
              if (getValues('wholesalerId')) toDate();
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
