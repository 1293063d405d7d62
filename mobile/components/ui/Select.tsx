import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './choices';
import type { FieldProps } from './Field';
import { OptionRow } from './OptionRow';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface Props<Value> extends ChoiceProps<Value>, FieldProps {
  /** Draws it as a filter chip, which is lit unless the first option is chosen. */
  chip?: boolean;
  /** What the chip says while it is not lit, where the first option's label is too long. */
  restingLabel?: string;
}

/** A choice whose options slide up in a sheet. */
export function Select<Value>({ options, value, onChange, chip, restingLabel, ...field }: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const resting = chosen === options[0];
  const text = (resting && restingLabel) || (chosen?.label ?? t('choose'));

  function choose(next: Value): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      {chip ? (
        <Chip label={text} icon="chevron-down" selected={!resting} onPress={() => setOpen(true)} />
      ) : (
        <PickerField {...field} text={text} onPress={() => setOpen(true)} />
      )}
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={field.label}>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              role="radio"
              aria-checked={option === chosen}
              icon={option === chosen ? 'radio-button-on' : 'radio-button-off'}
              label={option.label}
              onPress={() => choose(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
