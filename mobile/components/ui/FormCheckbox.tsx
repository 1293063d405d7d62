import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Checkbox } from './Checkbox';

interface Props<Typed extends FieldValues, Valid> {
  control: Control<Typed, unknown, Valid>;
  name: Path<Typed>;
  label: string;
  hint?: string;
}

export function FormCheckbox<Typed extends FieldValues, Valid>({
  control,
  name,
  ...words
}: Props<Typed, Valid>): ReactElement {
  const { field } = useController({ control, name });
  return <Checkbox value={Boolean(field.value)} onChange={field.onChange} {...words} />;
}
