import { nextStop } from '@flower/domain/checking';
import type { EntryDraft } from '@flower/domain/entryDraft';
import { readDate } from '@flower/domain/typed';
import { useContext, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { useFieldMessage } from '@/hooks/ui/useFieldMessage';
import { useKeys } from '@/hooks/ui/useKeys';
import { EntryInput } from './EntryInput';
import { FieldFocusContext } from '@/utils/entry/fieldFocus';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

export function DateInput({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation('entry');
  const focus = useContext(FieldFocusContext);
  const { control, getValues } = useFormContext<EntryDraft>();
  const { field, fieldState } = useController({ control, name: 'purchaseDate' });
  const error = useFieldMessage(fieldState.error);
  const toLines = (): void => focus.moveTo('lines.0.itemName');
  useKeys({ [SHORTCUTS.date]: () => focus.moveTo('purchaseDate') });

  function writeOut(): void {
    const date = readDate(field.value, getValues('dateNear'));
    if (date && date !== field.value) field.onChange(date);
  }

  return (
    <Field label={t('date')} error={error} className={className}>
      <EntryInput
        figure
        name="purchaseDate"
        label={t('date')}
        error={error}
        placeholder={t('dateExample')}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={writeOut}
        onEnter={() => (getValues('reading') ? focus.moveTo(nextStop(getValues(), 'purchaseDate')) : toLines())}
        keys={{ ArrowDown: toLines, ArrowUp: () => focus.moveTo('wholesalerId') }}
      />
    </Field>
  );
}
