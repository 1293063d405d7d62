import type { ReactElement } from 'react';
import { Field, inputBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tappable } from './Tappable';

interface Props extends FieldProps {
  text: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a chooser. */
export function PickerField({ text, icon = 'chevron-down', onPress, ...field }: Props): ReactElement {
  return (
    <Field {...field}>
      <Tappable
        role="button"
        aria-label={`${field.label}: ${text}`}
        onPress={onPress}
        className={`${inputBox(field.error)} flex-row items-center gap-2 active:opacity-70`}
      >
        <Text className="shrink grow">{text}</Text>
        <Icon name={icon} size={20} />
      </Tappable>
    </Field>
  );
}
