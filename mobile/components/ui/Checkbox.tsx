import type { ReactElement } from 'react';
import { OptionRow } from './OptionRow';
import { pressOnSpace } from './pressOnSpace';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ value, onChange, ...row }: Props): ReactElement {
  const toggle = (): void => onChange(!value);
  return (
    <OptionRow
      repeats
      role="checkbox"
      aria-checked={value}
      icon={value ? 'checkbox' : 'square-outline'}
      onPress={toggle}
      {...pressOnSpace(toggle, row.disabled)}
      {...row}
    />
  );
}
