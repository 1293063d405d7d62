import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

export function EmailField<Typed extends FieldValues, Valid>(props: FormTextFieldProps<Typed, Valid>): ReactElement {
  return <FormTextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}
