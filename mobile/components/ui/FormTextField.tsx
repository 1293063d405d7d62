import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useFieldMessage } from '@/hooks/ui/useFieldMessage';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Typed extends FieldValues, Valid> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Typed, unknown, Valid>;
  name: Path<Typed>;
}

export function FormTextField<Typed extends FieldValues, Valid>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Typed, Valid>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldMessage(fieldState.error);
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
      {...rest}
    />
  );
}
