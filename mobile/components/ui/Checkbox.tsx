import type { ReactElement } from 'react';
import { OptionRow } from './OptionRow';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ value, onChange, ...row }: Props): ReactElement {
  const toggle = (): void => onChange(!value);
  // react-native-web presses on Space only for buttons.
  const keyboard = {
    onKeyDownCapture(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      if (event.nativeEvent.key !== ' ' || row.disabled) return;
      event.preventDefault();
      toggle();
    },
  };
  return (
    <OptionRow
      role="checkbox"
      aria-checked={value}
      icon={value ? 'checkbox' : 'square-outline'}
      onPress={toggle}
      {...keyboard}
      {...row}
    />
  );
}
